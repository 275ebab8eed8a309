import { useState, type ReactElement, type ReactNode } from 'react'
import type { HeldAccount } from '@coop/contracts'
import { Columns } from '@/components/office/admin/Columns'
import { Screen } from '@/components/layout'
import { ListRow, Money, RowGroup, SectionLabel, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTransaction } from '@/hooks/data/useTransaction'
import { isGone } from '@/lib/errors'
import { AccountFinder } from './AccountFinder'
import { EntryForm } from './EntryForm'
import { blankEntry } from './entryValues'
import { usePostingForm } from './usePostingForm'

const RECENT_SHOWN = 5

/** Read afresh, since it may be corrected or deleted while this screen stays open. */
function PostedRow({ id }: { id: string }): ReactNode {
  const format = useFormat()
  const { data: row, error } = useTransaction(id)
  if (isGone(error)) return <ListRow title="Deleted" />
  if (!row) return <ListRow title="Posted" />
  return (
    <ListRow
      href={`/admin/accounts/${row.accountId}/transactions/${id}`}
      title={row.account.memberName}
      subtitle={`${row.account.accountNo} · ${format.day(row.date)}`}
      value={<Money strong amount={row.amount} kind={row.kind} />}
      note={format.money(row.account.balance)}
    />
  )
}

function JustPosted({ ids }: { ids: string[] }): ReactElement {
  return (
    <>
      <SectionLabel title={ids.length > 0 ? `Just posted: ${ids.length}` : 'Just posted'} />
      {ids.length === 0 ? (
        <Text tone="muted">
          Type an account number and press Enter, then the amount and Enter. The kind, date and
          description stay for the next slip.
        </Text>
      ) : (
        <RowGroup>
          {ids.slice(0, RECENT_SHOWN).map((id) => (
            <PostedRow key={id} id={id} />
          ))}
        </RowGroup>
      )}
    </>
  )
}

export function PostScreen(): ReactElement {
  const [account, setAccount] = useState<HeldAccount>()
  const [postedIds, setPostedIds] = useState<string[]>([])
  const posting = usePostingForm((rows, form) => {
    const [{ date, kind, description }] = rows
    setPostedIds((ids) => [...rows.map(({ id }) => id), ...ids])
    setAccount(undefined)
    form.reset(
      { ...blankEntry(date), kind, description: description ?? '' },
      { keepFieldsRef: true }
    )
  })
  return (
    <Screen title="Post transactions" back="/admin">
      <Columns
        left={
          <EntryForm {...posting} account={account}>
            {/* A new finder for each slip starts empty and takes the focus. */}
            <AccountFinder
              key={postedIds.length}
              form={posting.form}
              account={account}
              onChange={setAccount}
            />
          </EntryForm>
        }
        right={<JustPosted ids={postedIds} />}
      />
    </Screen>
  )
}
