import { useRef, type ReactElement, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { HeldAccount } from '@coop/contracts'
import { Form, NOT_SENT, TextField } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { changedFields } from '@/lib/changedFields'
import { EntryFields, type EntryFieldsProps } from './EntryFields'
import type { EntryValues } from './entryValues'
import { Holder } from './Holder'
import { changeOf, isAgreed } from './shortfall'

export const reasonProps = {
  name: 'reason',
  label: 'Reason',
  optional: true,
  hint: 'The member sees it beside the correction',
} as const

interface EntryFormProps extends Omit<EntryFieldsProps, 'amountInput'> {
  account: HeldAccount
  onSave: (values: EntryValues) => Promise<unknown>
  /** Just above the button, where a refusal shows too. */
  warning?: ReactNode
}

/** Posts or corrects one transaction of a known account. */
export function EntryForm({ onSave, warning, ...fields }: EntryFormProps): ReactElement {
  const { form, account, old, unanswered } = fields
  const format = useFormat()
  const kind = useWatch({ control: form.control, name: 'kind' })

  const lastSent = useRef<EntryValues>(undefined)
  const isRetry = (values: EntryValues): boolean =>
    !!unanswered && Object.keys(changedFields(lastSent.current ?? {}, values)).length === 0
  const submit = async (values: EntryValues): Promise<unknown> => {
    if (!isRetry(values) && !(await isAgreed(changeOf(account, values, old), format)))
      return NOT_SENT
    lastSent.current = values
    return onSave(values)
  }

  return (
    <Form form={form} submitLabel={old ? 'Save correction' : `Post ${kind}`} onSubmit={submit}>
      <Holder account={account} />
      <EntryFields {...fields} amountInput={{ autoFocus: true }} />
      {old && <TextField control={form.control} {...reasonProps} />}
      {warning}
    </Form>
  )
}
