import type { ReactElement, ReactNode } from 'react'
import type { Account } from '@coop/contracts'
import { countOf, formatMonth, monthName } from '@coop/domain'
import { DetailRow, QueryState, RowGroup, SectionLabel, Text } from '@/components/ui'
import { useHome } from '@/hooks/data/useHome'
import { useSchedule } from '@/hooks/data/useSchedule'
import { useFormat } from '@/hooks/ui/useFormat'
import { ScheduleTable } from './ScheduleTable'

function MonthsToCome({ account }: { account: Account }): ReactElement {
  const { money } = useFormat()
  const isOwn = useHome().data?.accounts.some(({ id }) => id === account.id) ?? false
  return (
    <QueryState query={useSchedule(account, isOwn)}>
      {({ items, totalInterest }) => (
        <>
          <SectionLabel title={`${countOf(items.length, 'instalment')} left`} />
          <ScheduleTable items={items} />
          <Text variant="caption" tone="muted">
            If each is paid in full, the interest still to come is {money(totalInterest)}.
          </Text>
        </>
      )}
    </QueryState>
  )
}

/** A loan's terms and its schedule. One that has no terms shows neither. */
export function LoanDetails({ account }: { account: Account }): ReactNode {
  const format = useFormat()
  const { loanProgress, nextDeduction: next, principal, ratePercent, balanceDate } = account
  if (!loanProgress || !principal) return null
  const { endsIn, interestSoFar } = loanProgress
  const since = balanceDate && format.date(balanceDate)
  return (
    <>
      <RowGroup>
        {next && (
          <DetailRow
            label={`${monthName(next.month)} instalment`}
            value={format.money(next.amount)}
          />
        )}
        <DetailRow label="Interest" value={`${ratePercent}% a year, on what is left`} />
        <DetailRow
          label={since ? `Interest since ${since}` : 'Interest so far'}
          value={format.money(interestSoFar)}
        />
        <DetailRow
          label={since ? `Owed on ${since}` : 'Borrowed'}
          value={format.money(principal)}
        />
        {endsIn && <DetailRow label="Last instalment" value={formatMonth(endsIn)} />}
      </RowGroup>
      {endsIn && <MonthsToCome account={account} />}
    </>
  )
}
