import type { ReactNode } from 'react'
import type { Account, ActivityEntry } from '@coop/contracts'
import { TransactionRow } from '@/components/member/history/TransactionRow'

/** One of the member's entries, in a list that mixes their accounts. */
export function ActivityRow({
  row,
  accounts,
}: {
  row: ActivityEntry
  accounts: Account[]
}): ReactNode {
  const account = accounts.find(({ id }) => id === row.accountId)
  if (!account) return null
  const { type, schemeName } = account
  return <TransactionRow {...{ row, type, schemeName }} base="/accounts" isNew={row.isNew} />
}
