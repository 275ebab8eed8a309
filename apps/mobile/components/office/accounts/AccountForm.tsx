import Layers from 'lucide-react-native/icons/layers'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { HeldAccount, NewAccount, Scheme } from '@coop/contracts'
import { accountRules } from '@coop/domain'
import { LoanTerms } from '@/components/office/loans/LoanTerms'
import { MemberPicker, type PickedMember } from '@/components/office/members/MemberPicker'
import { SchemeForm } from '@/components/office/schemes/SchemeForm'
import {
  DateField,
  Form,
  Notice,
  QueryState,
  SelectField,
  TextField,
  verbatim,
} from '@/components/ui'
import { useSaveAccount } from '@/hooks/data/useOfficeAccounts'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useFormat } from '@/hooks/ui/useFormat'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { SheetButton } from '../admin/SheetButton'
import { accountFormSchema, accountValues } from './accountValues'
import { OwnTerms } from './OwnTerms'

interface AccountFormProps {
  account?: HeldAccount
  holder?: PickedMember
  /** The application that it lends on, which leaves only loan schemes to choose. */
  applicationId?: string
  onSaved: (account: HeldAccount) => void
  footer?: (edited: boolean) => ReactNode
}

/** Drops what was typed for another kind of account. An older loan may go on without terms. */
function withoutStrayTerms(values: NewAccount, isLoan: boolean, isNew: boolean): NewAccount {
  const hasLoanTerms = isLoan && (isNew || !!values.principal || !!values.instalments)
  return {
    ...values,
    ...(isLoan && { monthlyAmount: null, termMonths: null }),
    ...((isLoan || !values.termMonths) && { maturesOn: null, maturityValue: null }),
    ...(isNew && !isLoan && { balanceDate: null }),
    ...(!hasLoanTerms && { principal: null, instalments: null, repayment: null }),
  }
}

function Fields(props: AccountFormProps & { schemes: Scheme[] }): ReactElement {
  const { account, holder, applicationId, schemes, onSaved, footer } = props
  const today = useFormat().today()
  const form = useZodForm(accountFormSchema, {
    ...accountValues(account, today),
    ...(holder && { memberId: holder.id }),
    ...(schemes.length === 1 && { schemeId: schemes[0]?.id }),
  })
  const { control } = form
  const { save } = useSaveAccount(account)
  const [member, setMember] = useState(holder)
  const schemeId = useWatch({ control, name: 'schemeId' })
  const scheme = schemes.find(({ id }) => id === schemeId)

  const isLoan = scheme?.type === 'loan'

  // The usual number follows the scheme and the member, until another is typed over it.
  const usualNo =
    !account && member && scheme?.numberPrefix ? scheme.numberPrefix + member.membershipNo : ''
  const suggested = useRef('')
  useEffect(() => {
    if (form.getValues('accountNo') === suggested.current) form.setValue('accountNo', usualNo)
    suggested.current = usualNo
  }, [form, usualNo])

  const options = schemes.map(({ id, name, type }) => {
    const hasNamesake = schemes.some((other) => other.name === name && other.id !== id)
    return { value: id, label: hasNamesake ? `${name} (${accountRules[type].name})` : name }
  })
  return (
    <Form
      form={form}
      footer={footer?.(form.formState.isDirty)}
      submitLabel={account ? 'Save' : `Open ${isLoan ? 'loan' : 'account'}`}
      onSubmit={(values) =>
        save({ ...withoutStrayTerms(values, isLoan, !account), applicationId }).then(onSaved)
      }
    >
      <MemberPicker
        control={control}
        name="memberId"
        label="Member"
        initial={holder}
        onPick={setMember}
      />
      <SelectField control={control} name="schemeId" label="Scheme" options={options} />
      <TextField
        {...verbatim}
        control={control}
        name="accountNo"
        label="Account number"
        autoComplete="off"
      />
      <DateField
        control={control}
        name="openedOn"
        label="Opened on"
        max={today}
        hint="Nothing can be posted before this date"
      />
      {account?.balanceDate && (
        <DateField
          control={control}
          name="balanceDate"
          label="Opening balance date"
          optional
          max={today}
          hint="The opening balance already counts everything before it"
        />
      )}
      {isLoan && <LoanTerms {...{ control, scheme, account }} />}
      {scheme && !isLoan && <OwnTerms control={control} scheme={scheme} />}
    </Form>
  )
}

function FirstScheme({ loanOnly }: { loanOnly: boolean }): ReactElement {
  const message = loanOnly
    ? 'Every loan belongs to a scheme of the type Loan. Add one first.'
    : 'Every account belongs to a scheme, such as Thrift Deposit. Add one first.'
  return (
    <Notice message={message}>
      <SheetButton title="Add a scheme" label="Add a scheme" icon={Layers} variant="primary">
        {(close) => <SchemeForm onSaved={close} />}
      </SheetButton>
    </Notice>
  )
}

/** Opens or edits an account. Its scheme decides whether it asks for a loan's terms. */
export function AccountForm(props: AccountFormProps): ReactElement {
  const loanOnly = props.applicationId !== undefined
  return (
    <QueryState query={useSchemes()}>
      {(all) => {
        const schemes = loanOnly ? all.filter(({ type }) => type === 'loan') : all
        return schemes.length === 0 ? (
          <FirstScheme loanOnly={loanOnly} />
        ) : (
          <Fields {...props} schemes={schemes} />
        )
      }}
    </QueryState>
  )
}
