import type { ReactElement } from 'react'
import type { SheetTotals } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { isZero } from '@/components/member/payments/paymentLooks'
import { Hero } from '@/components/ui'

interface SheetTotalsCardProps {
  totals: SheetTotals
  label: string
  badge?: string
}

export function SheetTotalsCard({ totals, label, badge }: SheetTotalsCardProps): ReactElement {
  const { rowCount, outstandingRows, shortfall, advance } = totals
  const short = outstandingRows > 0 ? `, ${countOf(outstandingRows, 'is', 'are')} short` : ''
  return (
    <Hero
      {...{ label, badge }}
      amount={totals.recoveredAmount}
      caption={countOf(rowCount, 'row') + short}
      figures={[
        { label: 'Due', amount: totals.dueAmount },
        { label: 'Outstanding', amount: shortfall },
        ...(isZero(advance) ? [] : [{ label: 'Advance', amount: advance }]),
      ]}
    />
  )
}
