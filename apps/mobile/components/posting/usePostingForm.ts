import type { Transaction } from '@coop/contracts'
import { toast } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { usePosting } from '@/hooks/usePosting'
import { useZodForm } from '@/hooks/useZodForm'
import { blankEntry, entryFormSchema, type EntryFormState, type EntryValues } from './entryValues'

interface PostingForm {
  form: EntryFormState
  unanswered: boolean
  onSave: (values: EntryValues) => Promise<void>
}

/** What an `EntryForm` needs to post a new transaction. */
export function usePostingForm(
  onPosted: (row: Transaction, form: EntryFormState) => void,
  startingAccountId?: string
): PostingForm {
  const format = useFormat()
  const form = useZodForm(entryFormSchema, blankEntry(format.today(), startingAccountId))
  const { post, unanswered } = usePosting()
  const onSave = async ({ accountId, reason: _, ...entry }: EntryValues): Promise<void> => {
    const row = await post(accountId, entry)
    toast(`Posted a ${row.kind} of ${format.money(row.amount)}`)
    onPosted(row, form)
  }
  return { form, unanswered, onSave }
}
