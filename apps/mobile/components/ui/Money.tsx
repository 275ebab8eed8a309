import type { ReactElement } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { useTextScale } from '@/hooks/useTextScale'
import { Text, type TextProps } from './Text'

const LARGE_SIZE = 30
const DIGIT_WIDTH_EM = 0.62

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

/** As large as it can be while it stays on one line of this width. */
export function LargeMoney({ width, ...money }: MoneyProps & { width: number }): ReactElement {
  const length = useFormat().money(money.amount).length + (money.kind ? 1 : 0)
  const fitting = width / (length * DIGIT_WIDTH_EM)
  const fontSize = Math.floor(Math.min(LARGE_SIZE * useTextScale(), fitting))
  const style = { fontSize, lineHeight: fontSize * 1.2 }
  return <Money {...money} strong allowFontScaling={false} style={style} />
}
