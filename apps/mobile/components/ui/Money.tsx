import type { ReactElement } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { Text, type TextProps } from './Text'

interface MoneyProps extends Omit<TextProps, 'children'> {
  /** A decimal string, as the server sends it. */
  amount: string
  /** Adds the sign and the colour of a credit or a debit. */
  kind?: 'credit' | 'debit'
}

export function Money({ amount, kind, style, ...rest }: MoneyProps): ReactElement {
  const format = useFormat()
  return (
    <Text tone={kind} style={[{ fontVariant: ['tabular-nums'] }, style]} {...rest}>
      {kind ? format.signedMoney(amount, kind) : format.money(amount)}
    </Text>
  )
}
