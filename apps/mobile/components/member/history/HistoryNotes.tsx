import type { ReactNode } from 'react'
import { messages, type Account } from '@coop/contracts'
import { Button, Notice } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { HistoryRows } from '@/hooks/data/useHistoryRows'
import type { PeriodSummary } from '@/hooks/data/usePeriodSummary'
import type { AccountState } from '@/hooks/data/useRecentHistory'
import { savedFrom } from '@/lib/savedHistory'
import { useOnline } from '@/store/connectivity'
import { BehindNote } from './BehindNote'

interface HistoryNotesProps {
  account: Account
  recent: AccountState['recent']
  rows: HistoryRows
  summary: PeriodSummary
}

/** Says so whenever the history on show is older than the balance, or is only a part. */
export function HistoryNotes({ account, recent, rows, summary }: HistoryNotesProps): ReactNode {
  const format = useFormat()
  const online = useOnline()
  if (!recent.data) return null

  if (rows.outdated || account.revision > recent.data.account.revision) {
    return <BehindNote older="This history" newer="The balance above" query={rows} />
  }

  const start = summary.booksStart ?? summary.summary?.startsOn
  if (start) {
    const what = summary.booksStart
      ? `This account's records start on ${format.date(start)}.`
      : `This period starts on ${format.date(start)}, with the opening balance.`
    return <Notice kind="info" message={`${what} Ask the office about anything earlier.`} />
  }

  const from = savedFrom(recent.data)
  const rowsArePartial = rows.savedOnly && (!online || rows.error !== null)
  if (!from || !(rowsArePartial || summary.partialFrom)) return null
  const lines = [
    `Only history from ${format.date(from)} on is saved in full on this device.`,
    summary.partialFrom && summary.summary && 'The chart and figures start there.',
    online ? `${messages.loadFailed}.` : 'Connect to see anything earlier.',
  ]
  return (
    <Notice kind="warning" message={lines.filter(Boolean).join(' ')}>
      {online && summary.retry && (
        <Button variant="secondary" label="Load the whole period" onPress={summary.retry} />
      )}
    </Notice>
  )
}
