import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react'
import { transactionChangesSchema, type Transaction, type TransactionDetail } from '@coop/contracts'
import { Button, Form, Notice, Text, TextField, toast } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useDeleteTransaction, useEditTransaction } from '@/hooks/data/usePosting'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { changedFields } from '@/lib/changedFields'
import { isPassing } from '@/lib/errors'
import { EntryForm, reasonProps } from './EntryForm'
import { entryFormSchema, entryFrom, holds, inWords, type EntryValues } from './entryValues'
import { ForecastCard } from './ForecastCard'
import { Holder } from './Holder'

const removalSchema = transactionChangesSchema.pick({ reason: true })

interface NewerVersionProps {
  opened: Transaction
  latest: Transaction
  onReload: () => void
}

/** A form saves against the version that it opened with, until its user has seen the newer one. */
function NewerVersion({ opened, latest, onReload }: NewerVersionProps): ReactNode {
  const format = useFormat()
  if (latest.version === opened.version) return null
  const message = `This has changed since you opened it. It is now a ${inWords(latest, format)}.`
  return (
    <Notice kind="warning" message={message}>
      <Button variant="secondary" label="Reload" onPress={onReload} />
    </Notice>
  )
}

interface CorrectionFormProps {
  latest: TransactionDetail
  onDone: () => void
}

function useSaveCorrection(
  opened: Transaction,
  { latest, onDone }: CorrectionFormProps
): (values: EntryValues) => Promise<void> {
  const edit = useEditTransaction(opened.id)
  const [unanswered, setUnanswered] = useState<EntryValues>()
  // A save that got no answer has turned up in the books.
  const arrived = unanswered && latest.version > opened.version && holds(latest, unanswered)
  const finish = useEffectEvent(() => {
    onDone()
    toast('Transaction saved')
  })
  useEffect(() => {
    if (arrived) finish()
  }, [arrived])
  return async (values: EntryValues): Promise<void> => {
    const { accountId: _, ...changes } = values
    await edit.save({ ...changes, version: opened.version }).catch((error: unknown) => {
      if (isPassing(error)) setUnanswered(values)
      throw error
    })
    onDone()
  }
}

export function EditForm({ latest, onDone }: CorrectionFormProps): ReactElement {
  const [opened, setOpened] = useState(latest)
  const form = useZodForm(entryFormSchema, entryFrom(opened))
  const save = useSaveCorrection(opened, { latest, onDone })
  const reload = (): void => {
    const typed = changedFields(entryFrom(opened), form.getValues())
    form.reset(entryFrom(latest))
    form.reset({ ...entryFrom(latest), ...typed }, { keepDefaultValues: true })
    setOpened(latest)
  }
  return (
    <EntryForm
      key={opened.version}
      form={form}
      account={latest.account}
      old={opened}
      onSave={save}
      warning={<NewerVersion opened={opened} latest={latest} onReload={reload} />}
    >
      <Holder account={latest.account} />
    </EntryForm>
  )
}

export function DeleteForm({ latest, onDone }: CorrectionFormProps): ReactElement {
  const [opened, setOpened] = useState(latest)
  const format = useFormat()
  const form = useZodForm(removalSchema, { reason: '' })
  const remove = useDeleteTransaction(opened.id)
  const { account } = latest
  return (
    <Form
      key={opened.version}
      form={form}
      submitLabel="Delete"
      submitVariant="danger"
      onSubmit={({ reason }) => remove.save({ reason, version: opened.version }).then(onDone)}
    >
      <Holder account={account} />
      <Text>
        The {inWords(opened, format)} will leave the history, and be kept as a correction.
      </Text>
      <ForecastCard complete change={{ account, date: opened.date, old: opened }} />
      <TextField control={form.control} {...reasonProps} />
      <NewerVersion opened={opened} latest={latest} onReload={() => setOpened(latest)} />
    </Form>
  )
}
