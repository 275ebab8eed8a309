import type { ReactElement, ReactNode } from 'react'
import type { Application, AskedEntry as Entry } from '@coop/contracts'
import { kindNames } from '@/components/member/history/entryLooks'
import { ListRow, Money, Notice, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { usePane } from '@/hooks/ui/usePane'

const changesSince = {
  corrected: 'The office has corrected this entry since. Open it to see it as it is now.',
  deleted: 'The office has deleted this entry since.',
}

interface EntryCardProps {
  entry: Omit<Entry, 'since'>
  href?: string
}

export function EntryCard({ entry, href }: EntryCardProps): ReactElement {
  const format = useFormat()
  const { date, kind, amount, description, reference, schemeName, accountNo } = entry
  return (
    <RowGroup>
      <ListRow
        href={href}
        title={description ?? 'Entry'}
        subtitle={`${format.date(date)}\n${schemeName} · ${accountNo}`}
        status={reference ? { label: `Ref. ${reference}`, tone: 'muted' } : undefined}
        value={<Money strong amount={amount} tone={kind} />}
        // A word in place of a sign, which would mislead on a loan.
        note={kindNames[kind]}
      />
    </RowGroup>
  )
}

/** The entry that an application asks about, as it was then. */
export function AskedEntry({ application }: { application: Application }): ReactNode {
  const { entry, transactionId } = application
  const accounts = usePane()?.base === '/admin/applications' ? '/admin/accounts' : '/accounts'
  if (!entry) return null
  const href = `${accounts}/${entry.accountId}/transactions/${transactionId}`
  return (
    <>
      <SectionLabel title="The entry in question" />
      <EntryCard entry={entry} href={entry.since === 'deleted' ? undefined : href} />
      {entry.since !== 'unchanged' && <Notice message={changesSince[entry.since]} />}
    </>
  )
}
