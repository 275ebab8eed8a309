import Banknote from 'lucide-react-native/icons/banknote'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactElement, type ReactNode } from 'react'
import { payoutSchema, renewalSchema, type HeldAccount, type Payout } from '@coop/contracts'
import { AccountPicker } from '@/components/office/accounts/AccountPicker'
import { SheetButton } from '@/components/office/admin/SheetButton'
import {
  Chips,
  CountField,
  FieldFrame,
  Form,
  RateField,
  Text,
  TextField,
  verbatim,
} from '@/components/ui'
import { usePayOut, useRenew } from '@/hooks/data/useDeposits'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIsLocked } from '@/hooks/ui/useIsLocked'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { ClosingFields } from './ClosingFields'

interface ClosingProps {
  deposit: HeldAccount
  onDone: () => void
}

const destinations = [
  { value: false, label: 'Paid to the member' },
  { value: true, label: 'Moved to an account' },
]

function PayOutForm({ deposit, onDone }: ClosingProps): ReactElement {
  const date = useFormat().today()
  const form = useZodForm(payoutSchema, { date, interest: '', toAccountId: null, reference: '' })
  const [isMoved, setMoved] = useState(false)
  const { save } = usePayOut(deposit.id)
  const { control } = form
  const choose = (moved: boolean): void => {
    if (moved !== isMoved) form.setValue('toAccountId', moved ? '' : null)
    setMoved(moved)
  }
  return (
    <Form
      form={form}
      submitLabel="Pay out and close"
      onSubmit={(values: Payout) => save(values).then(onDone)}
    >
      <ClosingFields form={form} deposit={deposit} totalLabel="To pay out" />
      <FieldFrame label="The money is">
        <Chips label="The money is" options={destinations} value={isMoved} onChange={choose} />
      </FieldFrame>
      {isMoved && (
        <AccountPicker control={control} name="toAccountId" label="To" besides={deposit} />
      )}
      <TextField control={control} name="reference" label="Reference" optional />
    </Form>
  )
}

function RenewForm({ deposit, onDone }: ClosingProps): ReactElement {
  const today = useFormat().today()
  const isLocked = useIsLocked()
  const { maturesOn } = deposit
  const scheme = useSchemes().data?.find(({ id }) => id === deposit.schemeId)
  const form = useZodForm(renewalSchema, {
    // The new term usually starts on the day that the old one ended.
    date: maturesOn && maturesOn < today && !isLocked(maturesOn) ? maturesOn : today,
    interest: '',
    accountNo: '',
    termMonths: deposit.termMonths ?? undefined,
    ratePercent: scheme?.ratePercent ?? '',
  })
  const { save } = useRenew(deposit.id)
  const { control } = form
  return (
    <Form form={form} submitLabel="Renew" onSubmit={(values) => save(values).then(onDone)}>
      <ClosingFields form={form} deposit={deposit} totalLabel="Goes into the new term" />
      <TextField control={control} name="accountNo" label="New account number" {...verbatim} />
      <CountField control={control} name="termMonths" label="New term" unit="months" />
      <RateField control={control} name="ratePercent" label="New rate" />
      <Text
        variant="caption"
        tone="muted"
      >{`Renewing closes ${deposit.accountNo}. Its history is kept.`}</Text>
    </Form>
  )
}

/** Pay out and Renew, for an open deposit with a term. */
export function DepositActions({ account }: { account: HeldAccount }): ReactNode {
  if (account.termMonths === null || account.status === 'closed') return null
  return (
    <>
      <SheetButton
        title={`Pay out ${account.accountNo}`}
        label="Pay out"
        icon={Banknote}
        className="grow"
      >
        {(close) => <PayOutForm deposit={account} onDone={close} />}
      </SheetButton>
      <SheetButton
        title={`Renew ${account.accountNo}`}
        label="Renew"
        icon={RefreshCw}
        className="grow"
      >
        {(close) => <RenewForm deposit={account} onDone={close} />}
      </SheetButton>
    </>
  )
}
