import { useState, type ReactElement } from 'react'
import type { Transaction } from '@coop/contracts'
import { RowGroup, SectionLabel, Text } from '@/components/ui'
import { useTransaction } from '@/hooks/data/useTransaction'
import { isGone } from '@/lib/errors'
import { entryFrom } from '../entryValues'
import { SlipRow } from './SlipRow'
import type { Slip } from './slips'

const SHOWN_AT_FIRST = 5

/** Read afresh, since it may be corrected or deleted while this screen stays open. */
function PostedRow({ slip, row }: { slip: Slip; row: Transaction }): ReactElement {
  const { data, error } = useTransaction(row.id)
  const latest = { ...slip, values: entryFrom(data ?? row) }
  if (isGone(error)) return <SlipRow slip={latest} badge={{ label: 'Deleted', tone: 'debit' }} />
  return <SlipRow slip={latest} href={`/admin/accounts/${row.accountId}/transactions/${row.id}`} />
}

export function JustPosted({ slips }: { slips: Slip[] }): ReactElement {
  const [expanded, setExpanded] = useState(false)
  const newestFirst = [...slips].reverse()
  const waiting = newestFirst.filter(({ outcome }) => outcome.state === 'waiting')
  const posted = newestFirst.flatMap((slip) =>
    slip.outcome.state === 'posted' ? { slip, row: slip.outcome.row } : []
  )
  const toggle = {
    label: expanded ? 'Show fewer' : 'Show all',
    onPress: () => setExpanded(!expanded),
  }
  return (
    <>
      <SectionLabel
        title={posted.length > 0 ? `Just posted: ${posted.length}` : 'Just posted'}
        action={posted.length > SHOWN_AT_FIRST ? toggle : undefined}
      />
      {waiting.length + posted.length === 0 ? (
        <Text tone="muted">
          Type an account number and press Enter, then the amount and Enter. Go straight on to the
          next slip: any that can’t be posted will wait here for you.
        </Text>
      ) : (
        <RowGroup>
          {waiting.map((slip) => (
            <SlipRow key={slip.id} slip={slip} badge={{ label: 'Sending', tone: 'muted' }} />
          ))}
          {posted.slice(0, expanded ? undefined : SHOWN_AT_FIRST).map((each) => (
            <PostedRow key={each.slip.id} {...each} />
          ))}
        </RowGroup>
      )}
    </>
  )
}
