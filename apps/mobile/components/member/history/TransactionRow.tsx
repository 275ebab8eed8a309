import type { ReactElement } from 'react'
import type { Transaction } from '@coop/contracts'
import { accountRules, daysBetween, type AccountType } from '@coop/domain'
import { Money } from '@/components/ui/display/Money'
import { ListRow } from '@/components/ui/lists/ListRow'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'
import { balanceText, lookOf, sentenceOf } from './entryLooks'

const RECENT_DAYS = 180
const loanWords = { credit: 'repaid', debit: 'added' }

/** `base` is the address of the list of accounts: a member's own, or the office's. */
export function transactionHref(base: string, accountId: string, id: string): string {
  return `${base}/${accountId}/transactions/${id}`
}

export interface TransactionRowProps {
  row: Transaction
  type: AccountType
  base: string
  isNew: boolean
  /** Names the account, in a list that mixes several. */
  schemeName?: string
  /** Said on a line of its own. */
  more?: string[]
}

export function TransactionRow(props: TransactionRowProps): ReactElement {
  const { row, type, base, isNew, schemeName, more = [] } = props
  const format = useFormat()
  const look = lookOf(row, type, isNew)
  const { title, icon, tone, marks } = look
  const { isSavings } = accountRules[type]
  const balance = balanceText(row, type, format)
  // A loan's amount has no sign, so a word under it says which way it went.
  const direction = row.category === 'opening' ? undefined : loanWords[row.kind]
  const about = schemeName ?? (isSavings ? look.kindName : balance)
  // Beside an account's name, a recent date leaves out its year to keep to one line.
  const isBrief = schemeName !== undefined && daysBetween(row.date, format.today()) < RECENT_DAYS
  const date = isBrief ? format.day(row.date) : format.date(row.date)
  const subtitle = [date, ...(about === title ? [] : [about])].join(' · ')
  return (
    <ListRow
      {...{ title, subtitle, tone, marks }}
      status={more.length > 0 ? { label: more.join(' · '), tone: 'muted' } : undefined}
      href={transactionHref(base, row.accountId, row.id)}
      label={sentenceOf(row, type, look, format, schemeName ? [schemeName, ...more] : more)}
      icon={useSlimPane() ? undefined : icon}
      value={<Money strong amount={row.amount} kind={look.sign} tone={tone} />}
      note={isSavings ? balance : direction}
    />
  )
}
