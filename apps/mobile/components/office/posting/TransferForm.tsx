import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { newTransferSchema, type HeldAccount, type NewTransfer } from '@coop/contracts'
import { AccountPicker } from '@/components/office/accounts/AccountPicker'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { AmountField, DateField, Form, NOT_SENT, Notice, TextField } from '@/components/ui'
import { useTransfer } from '@/hooks/data/usePosting'
import { useFormat } from '@/hooks/ui/useFormat'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { UNANSWERED } from './EntryFields'
import { ForecastCard } from './ForecastCard'
import { Holder } from './Holder'
import { NotToday } from './NotToday'
import { changeOf, isAgreed } from './shortfall'

interface TransferFormProps {
  from: HeldAccount
  onDone: () => void
}

function TransferForm({ from, onDone }: TransferFormProps): ReactElement {
  const format = useFormat()
  const today = format.today()
  const form = useZodForm(newTransferSchema, {
    fromAccountId: from.id,
    toAccountId: '',
    date: today,
    amount: '',
    description: '',
  })
  const { control } = form
  const [date, amount] = useWatch({ control, name: ['date', 'amount'] })
  const { save, unanswered } = useTransfer()
  const change = changeOf(from, { date, kind: 'debit', amount })
  const submit = async (values: NewTransfer): Promise<unknown> =>
    unanswered || (await isAgreed(change, format)) ? save(values).then(onDone) : NOT_SENT
  return (
    <Form form={form} submitLabel="Transfer" onSubmit={submit}>
      <Holder account={from} />
      <AccountPicker control={control} name="toAccountId" label="To" besides={from} />
      <AmountField control={control} name="amount" label="Amount" />
      {unanswered ? (
        <Notice kind="warning" message={UNANSWERED} />
      ) : (
        <ForecastCard
          change={change}
          complete={!!change.row}
          refused={!!form.formState.errors.amount}
        />
      )}
      <DateField control={control} name="date" label="Date" max={today} />
      {!unanswered && <NotToday date={date} onChange={(to) => form.setValue('date', to)} />}
      <TextField control={control} name="description" label="Description" optional />
    </Form>
  )
}

export function TransferButton({ from }: { from: HeldAccount }): ReactElement {
  return (
    <SheetButton
      title="Transfer to another account"
      label="Transfer"
      icon={ArrowLeftRight}
      className="grow"
    >
      {(close) => <TransferForm from={from} onDone={close} />}
    </SheetButton>
  )
}
