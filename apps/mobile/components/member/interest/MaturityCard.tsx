import type { ReactNode } from 'react'
import type { Account } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { DetailRow, Money, RowGroup } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'

const DAYS_IN_A_MONTH = 365 / 12

/** "Matures in 5 months", or "Matured 3 days ago". */
export function timeToMaturity(days: number): string {
  if (days === 0) return 'Matures today'
  const count = Math.abs(days)
  const time =
    count > 60 ? countOf(Math.round(count / DAYS_IN_A_MONTH), 'month') : countOf(count, 'day')
  return days > 0 ? `Matures in ${time}` : `Matured ${time} ago`
}

/** When a deposit with a term matures, and what it will be worth. */
export function MaturityCard({ account }: { account: Account }): ReactNode {
  const format = useFormat()
  const { maturesOn, maturityValue, termMonths, monthlyAmount, status } = account
  if (maturesOn === null || termMonths === null) return null
  return (
    <RowGroup>
      <DetailRow label="Maturity date" value={format.date(maturesOn)} />
      {status === 'active' && maturityValue !== null && (
        <DetailRow
          label={monthlyAmount === null ? 'Expected value' : 'Expected, if every month is paid'}
          value={<Money strong amount={maturityValue} />}
        />
      )}
      <DetailRow label="Term" value={countOf(termMonths, 'month')} />
    </RowGroup>
  )
}
