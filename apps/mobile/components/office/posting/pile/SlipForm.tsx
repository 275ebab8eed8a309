import { useRef, useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native'
import { readAmount, toDecimal } from '@coop/domain'
import { Button } from '@/components/ui'
import { FormContext } from '@/components/ui/fields/Form'
import { useIdentity } from '@/hooks/data/useIdentity'
import { EntryFields } from '../EntryFields'
import type { EntryFormState } from '../entryValues'
import { AccountFinder, useFoundAccount, type Finding } from './AccountFinder'
import { GapQuestion } from './GapQuestion'
import { GAP, type Reading } from './gaps'
import { isForwardTab } from './keys'
import type { TypedSlip } from './slips'

interface SlipFormProps {
  form: EntryFormState
  finding: Finding
  onFinding: (finding: Finding) => void
  /** The words that wait on a question about a gap. */
  unread: string[]
  onUnread: (words: string[]) => void
  onSlip: (slip: TypedSlip) => void
}

/**
 * Enter hands the slip over and clears the form before the next key arrives. It does so for a
 * faulty slip too: left in the form, it would take in the next slip's keys.
 */
export function SlipForm(props: SlipFormProps): ReactElement {
  const { form, finding, onFinding, unread, onUnread } = props
  const { moneyStyle } = useIdentity().society
  const accountInput = useRef<TextInput>(null)
  // The form holds 0073 as 73.00, and it may turn out to be an account number.
  const amountText = useRef('')
  const [fields] = useState(() => new Map<string, (() => void) | undefined>())
  const account = useFoundAccount(finding)
  const kind = useWatch({ control: form.control, name: 'kind' })
  const number = finding.text.trim()
  const leaveAccount = (): void => onFinding({ ...finding, left: true })
  const focusAmount = (): void => fields.get('amount')?.()

  const clear = (): void => {
    amountText.current = ''
    const blanks = { amount: '', reference: '', forMonth: null }
    form.reset({ ...form.getValues(), ...blanks }, { keepFieldsRef: true })
  }
  const post = (): void => {
    const values = form.getValues()
    if (number === '') {
      leaveAccount()
      return accountInput.current?.focus()
    }
    if (values.amount === '') {
      form.setError('amount', { message: 'Enter an amount' })
      return focusAmount()
    }
    props.onSlip({ number, account, values })
    clear()
    onFinding({ text: '' })
    accountInput.current?.focus()
  }
  const hasAmount = (): boolean => form.getValues('amount') !== ''
  const onEnter = (): void => {
    if (number !== '') return hasAmount() ? post() : onUnread([number, GAP])
    onUnread(hasAmount() ? [GAP, amountText.current || form.getValues('amount')] : [GAP])
    clear()
  }
  /** Tab goes on to the date from a whole slip or an empty form, but never from half a slip. */
  const onAmountKey = (event: TextInputKeyPressEvent): void => {
    if (!isForwardTab(event) || hasAmount() === (number !== '')) return
    event.preventDefault()
    onEnter()
  }

  const onAnswer = ({ pairs, rest }: Reading): void => {
    for (const [typedNumber, typedAmount] of pairs) {
      const read = readAmount(typedAmount, moneyStyle)
      const amount = read.ok ? toDecimal(read.units) : typedAmount
      props.onSlip({ number: typedNumber, values: { ...form.getValues(), amount } })
      clear()
    }
    const asksAgain = rest.includes(GAP)
    const text = (!asksAgain && rest[0]) || ''
    onUnread(asksAgain ? rest : [])
    onFinding({ text, left: text !== '' })
  }

  return (
    <FormContext value={{ submit: onEnter, fields }}>
      <View className="w-full max-w-form gap-4">
        {unread.length > 0 ? (
          <GapQuestion words={unread} onWords={onUnread} onAnswer={onAnswer} />
        ) : (
          <>
            <AccountFinder
              inputRef={accountInput}
              finding={finding}
              onChange={onFinding}
              onDone={focusAmount}
              onEmpty={() => onUnread([GAP])}
            />
            <EntryFields
              form={form}
              account={account}
              amountInput={{
                autoFocus: finding.left,
                onFocus: leaveAccount,
                onSubmitEditing: onEnter,
                onKeyPress: onAmountKey,
                onChange: ({ nativeEvent }) => {
                  amountText.current = nativeEvent.text
                  form.clearErrors('amount')
                },
              }}
            />
            <Button
              label={`Post ${kind}`}
              needsInternet
              submits
              onPress={post}
              className="min-h-12"
            />
          </>
        )}
      </View>
    </FormContext>
  )
}
