import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { RecoveryRow } from '@coop/contracts'
import {
  isZero,
  outstandingFigure,
  outstandingWords,
} from '@/components/member/payments/paymentLooks'
import { ListRow, Money, TableRow, Text, type Column } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Formats } from '@/lib/format'

export const sheetColumns: readonly Column[] = [
  { title: 'Account' },
  { title: 'Due', width: 104, align: 'right' },
  { title: 'Recovered', width: 104, align: 'right' },
  { title: 'Outstanding', width: 104, align: 'right' },
]

interface SheetRowProps {
  row: RecoveryRow
  /** One's own rows are named by scheme, and say what became of the money. */
  own: boolean
  asTable: boolean
  href?: string
  onPress?: () => void
}

function fateOf(row: RecoveryRow, format: Formats): string {
  const { answered, arrears, creditedOn } = row
  if (!answered)
    return isZero(arrears) ? 'To be deducted' : `With ${format.money(arrears)} of arrears`
  if (row.isReversed) return 'The credit was reversed'
  if (row.isHistory) return 'Counted in the opening balance'
  if (creditedOn) return `Credited ${format.day(creditedOn)}`
  return isZero(row.recoveredAmount) ? 'Not recovered' : 'Not yet credited from this sheet'
}

function textsOf(row: RecoveryRow, own: boolean, format: Formats): [string, string] {
  if (!own) {
    const aside = row.accountId ? '' : ' · No scheme account'
    return [row.fullName, `${row.membershipNo} · ${row.accountNo}${aside}`]
  }
  if (!row.schemeName) return [row.accountNo, 'Not credited: this is not one of your accounts']
  return [row.schemeName, `${row.accountNo} · ${fateOf(row, format)}`]
}

function OutstandingCell({ outstanding }: Pick<RecoveryRow, 'outstanding'>): ReactElement {
  const { label, amount } = outstandingFigure(outstanding)
  if (label === 'Outstanding') {
    return <Money amount={amount} tone={isZero(amount) ? 'muted' : 'warning'} />
  }
  return (
    <View className="items-end">
      <Money amount={amount} tone="credit" />
      <Text variant="caption" tone="credit">
        {label}
      </Text>
    </View>
  )
}

export function SheetRow({ row, own, asTable, ...action }: SheetRowProps): ReactElement {
  const format = useFormat()
  const { dueAmount, recoveredAmount, outstanding, answered } = row
  const [title, subtitle] = textsOf(row, own, format)
  const note = answered ? `of ${format.money(dueAmount)}` : 'due'
  const amount = answered ? recoveredAmount : dueAmount
  const rest = outstandingWords(outstanding, format)
  const figures = `${format.money(amount)} ${note}`
  const label = `${title}, ${subtitle}, ${answered ? `recovered ${figures}, ${rest}` : figures}`
  if (asTable) {
    const cells = [
      <View key="account" className="shrink">
        <Text>{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>,
      <Money key="due" amount={dueAmount} />,
      answered ? <Money key="recovered" amount={recoveredAmount} strong /> : '–',
      answered ? <OutstandingCell key="outstanding" outstanding={outstanding} /> : '–',
    ]
    return <TableRow {...action} {...{ cells, label }} columns={sheetColumns} />
  }
  const tone = outstanding.startsWith('-') ? 'credit' : 'warning'
  return (
    <ListRow
      {...action}
      {...{ title, subtitle, note, label }}
      badge={!answered || isZero(outstanding) ? undefined : { label: rest, tone }}
      value={<Money strong amount={amount} />}
    />
  )
}
