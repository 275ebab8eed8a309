import type { ImportKind, ImportTotals } from '@coop/contracts'
import { countOf, shownBalance } from '@coop/domain'
import type { ReactElement } from 'react'
import { DetailRow, ListRow, Money, RowGroup } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { contentsOf } from './importGuides'

/** The figures to compare with the society's own books. */
export function ControlTotals({
  totals,
}: {
  totals: ImportTotals & { kind: ImportKind }
}): ReactElement {
  const format = useFormat()
  const { kind, holders, credits, debits, from, to, schemes } = totals
  const count = <DetailRow label="Rows" value={contentsOf(totals)} />
  if (!from || !to) return <RowGroup>{count}</RowGroup>

  const span = from === to ? format.date(from) : `${format.date(from)} to ${format.date(to)}`
  const areAccounts = kind !== 'transactions'
  const showsSums = schemes.length === 0 || kind === 'accounts'
  return (
    <RowGroup>
      {count}
      {kind !== 'members' && (
        <DetailRow label="For" value={countOf(holders, areAccounts ? 'member' : 'account')} />
      )}
      <DetailRow label={areAccounts ? 'Opened' : 'Dated'} value={span} />
      {showsSums && (
        <DetailRow
          label={areAccounts ? 'Balances in credit' : 'Total credits'}
          value={<Money strong amount={credits} kind="credit" />}
        />
      )}
      {showsSums && (!areAccounts || debits !== '0.00') && (
        <DetailRow
          label={areAccounts ? 'Owed or below zero' : 'Total debits'}
          value={<Money strong amount={debits} kind="debit" />}
        />
      )}
      {schemes.map(({ name, accounts, balance, isOwed }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={countOf(accounts, 'account')}
          value={<Money strong amount={isOwed ? shownBalance('loan', balance) : balance} />}
          note={isOwed ? 'owed' : undefined}
        />
      ))}
    </RowGroup>
  )
}
