import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react'
import { transactionChangesSchema, type Transaction, type TransactionDetail } from '@coop/contracts'
import { fieldsOf } from '@/components/member/history/CorrectionRow'
import { Button, Form, Notice, Text, TextField, toast } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useDeleteTransaction, useEditTransaction } from '@/hooks/data/usePosting'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { changedFields } from '@/lib/changedFields'
import { isPassing } from '@/lib/errors'
import type { Formats } from '@/lib/format'
import { EntryForm, reasonProps } from './EntryForm'
import { entryFormSchema, entryFrom, holds, inWords, type EntryValues } from './entryValues'
import { ForecastCard } from './ForecastCard'
import { Holder } from './Holder'

const removalSchema = transactionChangesSchema.pick({ reason: true })

function changesInWords(opened: Transaction, latest: Transaction, format: Formats): string {
  const before = fieldsOf(opened, format)
  return Object.entries(fieldsOf(latest, format))
    .filter(([name, value]) => value !== before[name])
    .map(([name, value]) => `${name} is now ${value}.`)
    .join(' ')
}

interface NewerVersionProps {
  opened: Transaction
  latest: Transaction
  onReload: () => void
}

/** A form saves against the version that it opened with, until its user has seen the newer one. */
function NewerVersion({ opened, latest, onReload }: NewerVersionProps): ReactNode {
  const format = useFormat()
  if (latest.version === opened.version) return null
  const message = `Someone has changed this since you opened it. ${changesInWords(opened, latest, format)}`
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
    await edit.save({ ...values, version: opened.version }).catch((error: unknown) => {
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
  const [theirs, setTheirs] = useState('')
  const format = useFormat()
  const reload = (): void => {
    const typed = changedFields(entryFrom(opened), form.getValues())
    setTheirs(changesInWords(opened, latest, format))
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
      warning={
        <>
          {theirs !== '' && latest.version === opened.version && (
            <Notice
              message={`In the books: ${theirs} Saving replaces it with what is in this form.`}
            />
          )}
          <NewerVersion opened={opened} latest={latest} onReload={reload} />
        </>
      }
    />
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
        {opened.pairedId && ' So will its other half, in the other account.'}
      </Text>
      <ForecastCard complete change={{ account, date: opened.date, old: opened }} />
      <TextField control={form.control} {...reasonProps} />
      <NewerVersion opened={opened} latest={latest} onReload={() => setOpened(latest)} />
    </Form>
  )
}
