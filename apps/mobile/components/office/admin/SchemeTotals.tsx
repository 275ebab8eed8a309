import { useState, type ReactElement } from 'react'
import type { SchemeTotal } from '@coop/contracts'
import { SchemeRow } from '@/components/office/schemes/SchemeRow'
import { accountsOfScheme } from '@/components/office/schemes/schemeWords'
import { RowGroup, SectionLabel } from '@/components/ui'

const SHOWN_AT_FIRST = 6

export function SchemeTotals({ schemes }: { schemes: SchemeTotal[] }): ReactElement {
  const [expanded, setExpanded] = useState(false)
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
        {schemes.slice(0, expanded ? undefined : SHOWN_AT_FIRST).map((total) => (
          <SchemeRow
            key={total.schemeId}
            scheme={{ ...total, name: total.schemeName }}
            href={accountsOfScheme(total.schemeId)}
          />
        ))}
      </RowGroup>
    </>
  )
}
