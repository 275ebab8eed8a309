import type { ReactElement } from 'react'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { widthInEms } from '@/lib/textWidth'
import { Text, type TextProps } from './Text'

const LARGE_SIZE = 30

interface MoneyProps extends Omit<TextProps, 'children'> {
  /** A decimal string, as the server sends it. */
  amount: string
  /** Adds the sign and the colour of a credit or a debit. */
  kind?: 'credit' | 'debit'
}

export function Money({ amount, kind, ...rest }: MoneyProps): ReactElement {
  const format = useFormat()
  return (
    <Text tone={kind} figures {...rest}>
      {kind ? format.signedMoney(amount, kind) : format.money(amount)}
    </Text>
  )
}

/** As large as it can be while it stays on one line of this width. */
export function LargeMoney({ width, ...money }: MoneyProps & { width: number }): ReactElement {
  const fitting = width / widthInEms(useFormat().money(money.amount) + (money.kind ? '+' : ''))
  const fontSize = Math.floor(Math.min(LARGE_SIZE * useTextScale(), fitting))
  const style = { fontSize, lineHeight: fontSize * 1.2 }
  return <Money {...money} strong allowFontScaling={false} style={style} />
}
