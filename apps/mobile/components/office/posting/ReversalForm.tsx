import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { newReversalSchema, type TransactionDetail } from '@coop/contracts'
import { DateField, Form, Notice, Text, TextField } from '@/components/ui'
import { useReversal } from '@/hooks/data/usePosting'
import { useFormat } from '@/hooks/ui/useFormat'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { UNANSWERED } from './EntryFields'
import { inWords } from './entryValues'
import { ForecastCard } from './ForecastCard'
import { Holder } from './Holder'
import { NotToday } from './NotToday'
import { changeOf } from './shortfall'

interface ReversalFormProps {
  row: TransactionDetail
  onDone: () => void
}

export function ReversalForm({ row, onDone }: ReversalFormProps): ReactElement {
  const { account, amount } = row
  const format = useFormat()
  const today = format.today()
  const form = useZodForm(newReversalSchema, { date: today, reason: '' })
  const { control } = form
  const date = useWatch({ control, name: 'date' })
  const { save, unanswered } = useReversal(row.id)
  const kind = row.kind === 'credit' ? 'debit' : 'credit'
  return (
    <Form form={form} submitLabel="Reverse" onSubmit={(values) => save(values).then(onDone)}>
      <Holder account={account} />
      <Text>
        The {inWords(row, format)} stays in the history, marked “Reversed”, and a {kind} of the same
        amount is posted.{row.pairedId && ' The other account of this transfer is put back too.'}
      </Text>
      {unanswered ? (
        <Notice kind="warning" message={UNANSWERED} />
      ) : (
        <ForecastCard complete change={changeOf(account, { date, kind, amount })} />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="The member sees it, such as “Cheque returned”"
        autoFocus
      />
      <DateField control={control} name="date" label="Date" min={row.date} max={today} />
      {!unanswered && <NotToday date={date} onChange={(to) => form.setValue('date', to)} />}
    </Form>
  )
}
