import type { Transaction, TransactionDetail } from '@coop/contracts'
import { confirm, toast } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { AlreadyPosted, usePosting } from '@/hooks/data/usePosting'
import { useZodForm } from '@/hooks/ui/useZodForm'
import type { Formats } from '@/lib/format'
import {
  blankEntry,
  entryFormSchema,
  inWords,
  type EntryFormState,
  type EntryValues,
} from './entryValues'

interface PostingForm {
  form: EntryFormState
  unanswered: boolean
  onSave: (values: EntryValues) => Promise<void>
}

/** The newest first. There are two where a try that got no answer turned out to be posted too. */
type Posted = [Transaction, ...Transaction[]]

function askToPostAnother(first: TransactionDetail, format: Formats): Promise<boolean> {
  return confirm({
    title: 'Your first try was posted',
    message: `${first.account.accountNo} now has a ${inWords(first, format)}. If that is wrong, keep it, then open it and press Edit.`,
    confirmLabel: 'Post this as well',
    cancelLabel: 'Keep only the first',
    destructive: true,
  })
}

/** What an `EntryForm` needs to post a new transaction. */
export function usePostingForm(
  onPosted: (rows: Posted, form: EntryFormState) => void,
  startingAccountId?: string
): PostingForm {
  const format = useFormat()
  const form = useZodForm(entryFormSchema, blankEntry(format.today(), startingAccountId))
  const { post, unanswered } = usePosting()
  const send = async ({ accountId, reason: _, ...entry }: EntryValues): Promise<Posted> => {
    try {
      return [await post(accountId, entry)]
    } catch (error) {
      if (!(error instanceof AlreadyPosted)) throw error
      if (!(await askToPostAnother(error.row, format))) return [error.row]
      return [await post(accountId, entry), error.row]
    }
  }
  const onSave = async (values: EntryValues): Promise<void> => {
    const rows = await send(values)
    toast(`Posted a ${rows[0].kind} of ${format.money(rows[0].amount)}`)
    onPosted(rows, form)
  }
  return { form, unanswered, onSave }
}
