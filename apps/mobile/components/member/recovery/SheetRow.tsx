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
}

function textsOf(row: RecoveryRow, own: boolean, format: Formats): [string, string] {
  if (!own) {
    const aside = row.accountId ? '' : ' · No scheme account'
    return [row.fullName, `${row.membershipNo} · ${row.accountNo}${aside}`]
  }
  if (!row.schemeName) return [row.accountNo, 'Not a scheme account']
  const uncredited = isZero(row.recoveredAmount) ? 'Not recovered' : 'Not yet credited'
  const fate = row.creditedOn ? `Credited ${format.day(row.creditedOn)}` : uncredited
  return [row.schemeName, `${row.accountNo} · ${fate}`]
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

export function SheetRow({ row, own, asTable, href }: SheetRowProps): ReactElement {
  const format = useFormat()
  const { dueAmount, recoveredAmount, outstanding } = row
  const [title, subtitle] = textsOf(row, own, format)
  const note = `of ${format.money(dueAmount)}`
  const rest = outstandingWords(outstanding, format)
  const label = `${title}, ${subtitle}, recovered ${format.money(recoveredAmount)} ${note}, ${rest}`
  if (asTable) {
    const cells = [
      <View key="account" className="shrink">
        <Text>{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>,
      <Money key="due" amount={dueAmount} />,
      <Money key="recovered" amount={recoveredAmount} strong />,
      <OutstandingCell key="outstanding" outstanding={outstanding} />,
    ]
    return <TableRow {...{ cells, href, label }} columns={sheetColumns} />
  }
  const tone = outstanding.startsWith('-') ? 'credit' : 'warning'
  return (
    <ListRow
      {...{ title, subtitle, note, href, label }}
      badge={isZero(outstanding) ? undefined : { label: rest, tone }}
      value={<Money strong amount={recoveredAmount} />}
    />
  )
}
