import type { Account, NewTransaction, Transaction, TransactionDetail } from '@coop/contracts'
import { confirm, NOT_SENT, toast } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { AlreadyPosted, usePosting } from '@/hooks/data/usePosting'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { isRefusal } from '@/lib/errors'
import type { Formats } from '@/lib/format'
import {
  blankEntry,
  entryFormSchema,
  inWords,
  usualMonth,
  type EntryFormState,
  type EntryValues,
} from './entryValues'

interface PostingForm {
  form: EntryFormState
  unanswered: boolean
  onSave: (values: EntryValues) => Promise<unknown>
}

function askToPostAnother(first: TransactionDetail, format: Formats): Promise<boolean> {
  return confirm({
    title: 'Your first try was posted',
    message: `${first.account.accountNo} now has a ${inWords(first, format)}. If that is wrong, keep it, then open it and press Edit.`,
    confirmLabel: 'Post this as well',
    cancelLabel: 'Keep only the first',
    destructive: true,
  })
}

function askToRepeat(message: string): Promise<boolean> {
  return confirm({ title: 'Is this a new slip?', message, confirmLabel: 'Post it again' })
}

/** What an `EntryForm` needs to post a new transaction to one account. */
export function usePostingForm(account: Account, onPosted: () => void): PostingForm {
  const format = useFormat()
  const form = useZodForm(entryFormSchema, {
    ...blankEntry(format.today()),
    forMonth: usualMonth(account) ?? '',
  })
  const { post, unanswered } = usePosting()
  const send = async (entry: NewTransaction, mayRepeat = false): Promise<Transaction | null> => {
    try {
      return await post({ accountId: account.id, entry, mayRepeat })
    } catch (error) {
      if (error instanceof AlreadyPosted) {
        return (await askToPostAnother(error.row, format)) ? send(entry, true) : error.row
      }
      if (!isRefusal(error, 'confirmation_required')) throw error
      return (await askToRepeat(error.message)) ? send(entry, true) : null
    }
  }
  const onSave = async ({ reason: _, ...entry }: EntryValues): Promise<unknown> => {
    const row = await send(entry)
    if (!row) return NOT_SENT
    toast(`Posted a ${row.kind} of ${format.money(row.amount)}`)
    return onPosted()
  }
  return { form, unanswered, onSave }
}
