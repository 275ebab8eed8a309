import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactElement } from 'react'
import type { Entry, Transaction } from '@coop/contracts'
import { ListRow } from '@/components/ui/lists/ListRow'
import { Money } from '@/components/ui/display/Money'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'
import type { Formats } from '@/lib/format'

export const kindLooks = {
  credit: { name: 'Credit', icon: ArrowDownLeft },
  debit: { name: 'Debit', icon: ArrowUpRight },
} as const

export const CORRECTED = { label: 'Corrected', tone: 'warning' } as const

export const isCorrected = (row: Transaction): boolean => row.version > 1

export function titleOf({ description, reference, kind }: Entry): string {
  return description ?? reference ?? kindLooks[kind].name
}

/** `base` is the address of the list of accounts: a member's own, or the office's. */
export function transactionHref(base: string, accountId: string, id: string): string {
  return `${base}/${accountId}/transactions/${id}`
}

/** The row as a screen reader says it. */
export function sentenceOf(row: Transaction, format: Formats, schemeName?: string): string {
  const movement = `${kindLooks[row.kind].name} of ${format.money(row.amount)}`
  return [
    row.description ?? row.reference,
    `${movement} on ${format.date(row.date)}`,
    schemeName,
    `balance ${format.money(row.balanceAfter)}`,
    isCorrected(row) && 'corrected',
  ]
    .filter(Boolean)
    .join(', ')
}

interface TransactionRowProps {
  row: Transaction
  href: string
  /** Names the account, in a list that mixes several. */
  schemeName?: string
}

export function TransactionRow({ row, href, schemeName }: TransactionRowProps): ReactElement {
  const format = useFormat()
  const { name, icon } = kindLooks[row.kind]
  const title = titleOf(row)
  const about = schemeName ?? name
  return (
    <ListRow
      href={href}
      label={sentenceOf(row, format, schemeName)}
      icon={useSlimPane() ? undefined : icon}
      tone={row.kind}
      title={title}
      subtitle={about === title ? format.date(row.date) : `${format.date(row.date)} · ${about}`}
      badge={isCorrected(row) ? CORRECTED : undefined}
      value={<Money strong amount={row.amount} kind={row.kind} />}
      note={format.money(row.balanceAfter)}
    />
  )
}
