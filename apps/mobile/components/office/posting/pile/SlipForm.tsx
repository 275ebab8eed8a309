import { useRef, useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { View, type TextInput } from 'react-native'
import { Button } from '@/components/ui'
import { FormContext } from '@/components/ui/fields/Form'
import { EntryFields } from '../EntryFields'
import type { EntryFormState } from '../entryValues'
import { AccountFinder, useFoundAccount, type Finding } from './AccountFinder'
import type { TypedSlip } from './slips'

interface SlipFormProps {
  form: EntryFormState
  finding: Finding
  onFinding: (finding: Finding) => void
  onSlip: (slip: TypedSlip) => void
}

/**
 * Enter hands the slip over and clears the form before the next key arrives. It does so for a
 * faulty slip too: left in the form, it would take in the next slip's keys.
 */
export function SlipForm({ form, finding, onFinding, onSlip }: SlipFormProps): ReactElement {
  const accountInput = useRef<TextInput>(null)
  const [fields] = useState(() => new Map<string, (() => void) | undefined>())
  const account = useFoundAccount(finding)
  const kind = useWatch({ control: form.control, name: 'kind' })
  const leaveAccount = (): void => onFinding({ ...finding, left: true })
  const focusAmount = (): void => fields.get('amount')?.()

  const submit = (): void => {
    const [number, values] = [finding.text.trim(), form.getValues()]
    if (number === '') {
      leaveAccount()
      return accountInput.current?.focus()
    }
    // A second press of Enter must not end the slip, or its amount would be read as an account.
    if (values.amount === '') {
      form.setError('amount', { message: 'Enter an amount' })
      return focusAmount()
    }
    onSlip({ number, account, values })
    form.reset({ ...values, amount: '', reference: '', forMonth: null }, { keepFieldsRef: true })
    onFinding({ text: '' })
    accountInput.current?.focus()
  }

  return (
    <FormContext value={{ submit, fields }}>
      <View className="w-full max-w-form gap-4">
        <AccountFinder
          inputRef={accountInput}
          finding={finding}
          onChange={onFinding}
          onDone={focusAmount}
        />
        <EntryFields
          form={form}
          account={account}
          amountInput={{
            onFocus: leaveAccount,
            onSubmitEditing: submit,
            onChange: () => form.clearErrors('amount'),
          }}
        />
        <Button
          label={`Post ${kind}`}
          needsInternet
          submits
          onPress={submit}
          className="min-h-12"
        />
      </View>
    </FormContext>
  )
}
