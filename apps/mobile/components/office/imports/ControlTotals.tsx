import type { ImportKind, ImportTotals } from '@coop/contracts'
import { countOf } from '@coop/domain'
import type { ReactElement } from 'react'
import { DetailRow, ListRow, Money, RowGroup } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { importGuides } from './importGuides'

/** The figures to compare with the society's own books. */
export function ControlTotals({
  totals,
}: {
  totals: ImportTotals & { kind: ImportKind }
}): ReactElement {
  const format = useFormat()
  const { kind, rowCount, holders, credits, debits, from, to, schemes } = totals
  const count = <DetailRow label="Rows" value={countOf(rowCount, importGuides[kind].noun)} />
  if (kind === 'members' || !from || !to) return <RowGroup>{count}</RowGroup>

  const span = from === to ? format.date(from) : `${format.date(from)} to ${format.date(to)}`
  const areAccounts = kind === 'accounts'
  return (
    <RowGroup>
      {count}
      <DetailRow label="For" value={countOf(holders, areAccounts ? 'member' : 'account')} />
      <DetailRow label={areAccounts ? 'Opened' : 'Dated'} value={span} />
      <DetailRow
        label={areAccounts ? 'Balances in credit' : 'Total credits'}
        value={<Money strong amount={credits} kind="credit" />}
      />
      {(!areAccounts || debits !== '0.00') && (
        <DetailRow
          label={areAccounts ? 'Balances below zero' : 'Total debits'}
          value={<Money strong amount={debits} kind="debit" />}
        />
      )}
      {schemes.map(({ name, accounts, balance }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={countOf(accounts, 'account')}
          value={<Money amount={balance} />}
        />
      ))}
    </RowGroup>
  )
}
