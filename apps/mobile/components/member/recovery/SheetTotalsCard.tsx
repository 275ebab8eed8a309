import type { ReactElement } from 'react'
import type { SheetTotals } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { isZero } from '@/components/member/payments/paymentLooks'
import { Hero } from '@/components/ui'

interface SheetTotalsCardProps {
  totals: SheetTotals
  /** Ends "Recovered …" or "To be deducted …": "from your salary". */
  source: string
  badge?: string
}

export function SheetTotalsCard({ totals, source, badge }: SheetTotalsCardProps): ReactElement {
  const { rowCount, unansweredRows, outstandingRows, shortfall, advance } = totals
  const count = countOf(rowCount, 'deduction')
  // Until payroll has answered, nothing is short.
  if (unansweredRows > 0) {
    const label = `To be deducted ${source}`
    return <Hero {...{ label, badge }} amount={totals.dueAmount} caption={count} />
  }
  const short = outstandingRows > 0 ? `, ${countOf(outstandingRows, 'is', 'are')} short` : ''
  return (
    <Hero
      label={`Recovered ${source}`}
      badge={badge}
      amount={totals.recoveredAmount}
      caption={count + short}
      figures={[
        { label: 'Due', amount: totals.dueAmount },
        { label: 'Outstanding', amount: shortfall },
        ...(isZero(advance) ? [] : [{ label: 'Advance', amount: advance }]),
      ]}
    />
  )
}
