import { useState, type ReactNode } from 'react'
import type { SchemeTotal } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { ListRow, Money, RowGroup, SectionLabel } from '@/components/ui'

const SHOWN_AT_FIRST = 6

function countsOf({ activeAccounts, closedAccounts }: SchemeTotal): string {
  if (activeAccounts === 0) return countOf(closedAccounts, 'closed account')
  const active = countOf(activeAccounts, 'account')
  return closedAccounts > 0 ? `${active} · ${countOf(closedAccounts, 'closed', 'closed')}` : active
}

export function SchemeTotals({ schemes }: { schemes: SchemeTotal[] }): ReactNode {
  const [expanded, setExpanded] = useState(false)
  if (schemes.length === 0) return null
  const toggle = {
    label: expanded ? 'Show fewer' : 'Show all',
    onPress: () => setExpanded(!expanded),
  }
  return (
    <>
      <SectionLabel
        title="By scheme"
        action={schemes.length > SHOWN_AT_FIRST ? toggle : undefined}
      />
      <RowGroup>
        {schemes.slice(0, expanded ? undefined : SHOWN_AT_FIRST).map((scheme) => (
          <ListRow
            key={`${scheme.type} ${scheme.schemeName}`}
            title={scheme.schemeName}
            subtitle={countsOf(scheme)}
            value={<Money strong amount={scheme.balance} />}
          />
        ))}
      </RowGroup>
    </>
  )
}
