import type { ReactNode } from 'react'
import type { BatchTotal } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { ListRow, RowGroup } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Formats } from '@/lib/format'

/** "₹500.00 in credits" and "₹20.00 in debits", without a side that is zero. An undoing has less. */
export function movementsOf({ credits, debits }: BatchTotal, format: Formats): string[] {
  return Object.entries({ 'in credits': credits, 'in debits': debits })
    .filter(([, amount]) => amount !== '0.00')
    .map(([side, amount]) =>
      amount.startsWith('-')
        ? `${format.money(amount.slice(1))} less ${side}`
        : `${format.money(amount)} ${side}`
    )
}

/** What a batch posts to each scheme. */
export function BatchTotals({ totals }: { totals: readonly BatchTotal[] }): ReactNode {
  const format = useFormat()
  if (totals.length === 0) return null
  return (
    <RowGroup>
      {totals.map((total) => {
        const [value, note] = movementsOf(total, format)
        const count = countOf(Math.abs(total.entries), 'entry', 'entries')
        // Corrections add no entry.
        const subtitle =
          total.entries < 0 ? `${count} removed` : total.entries > 0 ? count : undefined
        return (
          <ListRow key={total.schemeId} title={total.schemeName} {...{ subtitle, value, note }} />
        )
      })}
    </RowGroup>
  )
}
