import type { ReactElement } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import type { HeldAccount, Transaction } from '@coop/contracts'
import { transactionKinds } from '@coop/domain'
import { kindNames } from '@/components/member/history/entryLooks'
import {
  AmountField,
  ChoiceField,
  DateField,
  Notice,
  Stretch,
  TextField,
  verbatim,
} from '@/components/ui'
import type { InputProps } from '@/components/ui/fields/Input'
import { useToday } from '@/hooks/ui/useToday'
import { CategoryFields } from './CategoryFields'
import type { EntryFormState } from './entryValues'
import { ForecastCard } from './ForecastCard'
import { NotToday } from './NotToday'
import { changeOf } from './shortfall'

const kinds = transactionKinds.map((value) => ({ value, label: kindNames[value] }))

export const UNANSWERED =
  'No answer came, so this may already be saved. Send it again as it is: it won’t be posted twice.'

export interface EntryFieldsProps {
  form: EntryFormState
  account: HeldAccount | undefined
  /** The row being edited. */
  old?: Transaction
  unanswered?: boolean
  amountInput?: Pick<
    InputProps,
    'autoFocus' | 'onFocus' | 'onChange' | 'onKeyPress' | 'onSubmitEditing'
  >
}

/** The fields of a transaction, with what it will do to the balance. */
export function EntryFields(props: EntryFieldsProps): ReactElement {
  const { form, account, old, unanswered } = props
  const { control } = form
  const today = useToday()
  const { errors, isSubmitting } = useFormState({ control, name: 'amount' })
  const [date, kind, amount] = useWatch({ control, name: ['date', 'kind', 'amount'] })
  const change = account && changeOf(account, { date, kind, amount }, old)
  const isLinked = !!(old?.pairedId ?? old?.reversesId)
  return (
    <>
      {old?.pairedId && <Notice message="The other account of this transfer changes with it." />}
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <ChoiceField
          control={control}
          name="kind"
          label="Kind"
          options={kinds}
          disabled={isLinked}
        />
        <Stretch from={152}>
          <AmountField
            control={control}
            name="amount"
            label="Amount"
            readOnly={isSubmitting || !!old?.reversesId}
            {...props.amountInput}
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
            max={today}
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
      {!old && !unanswered && <NotToday date={date} onChange={(to) => form.setValue('date', to)} />}
      <CategoryFields form={form} account={account} />
      <TextField control={control} name="description" label="Description" optional />
    </>
  )
}
