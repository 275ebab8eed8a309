import { useRef, type ReactElement, type ReactNode } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { amountField, type HeldAccount, type Transaction } from '@coop/contracts'
import { toMinor, transactionKinds } from '@coop/domain'
import { kindLooks } from '@/components/member/history/TransactionRow'
import {
  AmountField,
  ChoiceField,
  confirm,
  DateField,
  Form,
  NOT_SENT,
  Notice,
  Stretch,
  TextField,
  verbatim,
} from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useOutlookReader } from '@/hooks/data/usePosting'
import { changedFields } from '@/lib/changedFields'
import type { EntryFormState, EntryInput, EntryValues } from './entryValues'
import { ForecastCard } from './ForecastCard'
import { placeOf, shortfallOf, type Change } from './shortfall'

const kinds = transactionKinds.map((value) => ({ value, label: kindLooks[value].name }))

const UNANSWERED =
  'No answer came, so this may already be saved. Send it again as it is: it won’t be posted twice.'

export const reasonProps = {
  name: 'reason',
  label: 'Reason',
  optional: true,
  hint: 'The member sees it beside the correction',
} as const

interface EntryFormProps {
  form: EntryFormState
  account: HeldAccount | undefined
  /** The row being edited. */
  old?: Transaction
  unanswered?: boolean
  onSave: (values: EntryValues) => Promise<void>
  /** Above the fields: whose account it is, or a way to find it. */
  children: ReactNode
  /** Just above the button, where a refusal shows too. */
  warning?: ReactNode
}

function changeOf(
  account: HeldAccount,
  values: Pick<EntryInput, 'date' | 'kind' | 'amount'>,
  old?: Transaction
): Change {
  const { date, kind, amount } = values
  const row = amountField.safeParse(amount).success ? { kind, amount: toMinor(amount) } : undefined
  return { account, date, row, old }
}

/** The fields of a transaction, with what it will do to the balance. */
export function EntryForm(props: EntryFormProps): ReactElement {
  const { form, account, old, unanswered } = props
  const { control } = form
  const format = useFormat()
  const readOutlook = useOutlookReader()
  const { errors, isSubmitting } = useFormState({ control, name: 'amount' })
  const [date, kind, amount] = useWatch({ control, name: ['date', 'kind', 'amount'] })
  const change = account && changeOf(account, { date, kind, amount }, old)

  const lastSent = useRef<EntryValues>(undefined)
  const isRetry = (values: EntryValues): boolean =>
    !!unanswered && Object.keys(changedFields(lastSent.current ?? {}, values)).length === 0
  // The server refuses a deposit's overdraft, and a retry has been agreed to already.
  const isAgreed = async (values: EntryValues): Promise<boolean> => {
    if (!account || account.type === 'deposit' || isRetry(values)) return true
    const asked = changeOf(account, values, old)
    const message = shortfallOf(asked, await readOutlook(placeOf(asked)), format)
    return !message || confirm({ title: 'Go below zero?', message, confirmLabel: 'Go below zero' })
  }
  const submit = async (values: EntryValues): Promise<unknown> => {
    if (!(await isAgreed(values))) return NOT_SENT
    lastSent.current = values
    return props.onSave(values)
  }

  return (
    <Form form={form} submitLabel={old ? 'Save correction' : `Post ${kind}`} onSubmit={submit}>
      {props.children}
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <ChoiceField control={control} name="kind" label="Kind" options={kinds} />
        <Stretch from={152}>
          <AmountField
            control={control}
            name="amount"
            label="Amount"
            autoFocus={!!account}
            readOnly={isSubmitting}
          />
        </Stretch>
      </View>
      {unanswered && <Notice kind="warning" message={UNANSWERED} />}
      {change && !unanswered && (
        <ForecastCard change={change} complete={!!change.row} refused={!!errors.amount} />
      )}
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <Stretch from={160}>
          <DateField
            control={control}
            name="date"
            label="Date"
            min={account?.balanceDate ?? account?.openedOn}
            max={format.today()}
          />
        </Stretch>
        <Stretch from={160}>
          <TextField
            {...verbatim}
            control={control}
            name="reference"
            label="Reference"
            optional
            autoComplete="off"
          />
        </Stretch>
      </View>
      <TextField control={control} name="description" label="Description" optional />
      {old && <TextField control={control} {...reasonProps} />}
      {props.warning}
    </Form>
  )
}
