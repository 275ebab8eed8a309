import type { ReactNode } from 'react'
import type { BatchTotal } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { ListRow, RowGroup } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'

const NOTHING = '0.00'

/** What a batch posts to each scheme. */
export function BatchTotals({ totals }: { totals: readonly BatchTotal[] }): ReactNode {
  const format = useFormat()
  if (totals.length === 0) return null
  return (
    <RowGroup>
      {totals.map(({ schemeId, schemeName, entries, credits, debits }) => {
        const [credited, debited] = [
          `${format.money(credits)} credited`,
          `${format.money(debits)} debited`,
        ]
        const hasCredits = credits !== NOTHING || debits === NOTHING
        return (
          <ListRow
            key={schemeId}
            title={schemeName}
            subtitle={countOf(entries, 'entry', 'entries')}
            value={hasCredits ? credited : debited}
            note={hasCredits && debits !== NOTHING ? debited : undefined}
          />
        )
      })}
    </RowGroup>
  )
}
