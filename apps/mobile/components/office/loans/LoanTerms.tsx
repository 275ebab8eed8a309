import { useState, type ReactElement, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { ApiError } from '@coop/client'
import { loanPreviewSchema, type HeldAccount, type Scheme } from '@coop/contracts'
import { formatMonth, formatRate } from '@coop/domain'
import { ScheduleTable } from '@/components/member/loans/ScheduleTable'
import type { AccountControl } from '@/components/office/accounts/accountValues'
import { FirstMonthField } from '@/components/office/accounts/FirstMonthField'
import {
  AmountField,
  Button,
  ChoiceField,
  CountField,
  DateField,
  DetailRow,
  NoData,
  Notice,
  RateField,
  RowGroup,
  SectionLabel,
} from '@/components/ui'
import { useLoanPreview } from '@/hooks/data/useLoanPreview'
import { useFormat } from '@/hooks/ui/useFormat'
import { isPassing } from '@/lib/errors'

const PREVIEWED_MONTHS = 3

const repayments = [
  { value: 'equal_principal', label: 'Equal principal' },
  { value: 'equal_instalments', label: 'Equal instalments' },
]

const repaymentHints = {
  equal_principal: 'The same part of the loan each month, plus its interest. The deduction falls.',
  equal_instalments: 'The same deduction each month (EMI).',
}

function SchedulePreview({ control }: { control: AccountControl }): ReactNode {
  const { money } = useFormat()
  const filled = Object.entries(useWatch({ control })).filter(([, value]) => !!value)
  const terms = loanPreviewSchema.safeParse(Object.fromEntries(filled)).data
  const preview = useLoanPreview(terms)
  if (!terms) return null
  const { data, error } = preview
  if (error instanceof ApiError && !isPassing(error)) {
    return <Notice kind="warning" message={Object.values(error.fields)[0] ?? error.message} />
  }
  const last = data?.items.at(-1)
  if (!data || !last) return <NoData query={preview} />
  return (
    <>
      <SectionLabel title="Schedule" />
      <RowGroup>
        <DetailRow label="Interest in all" value={money(data.totalInterest)} />
        <DetailRow
          label="Last instalment"
          value={`${money(last.due)} in ${formatMonth(last.month)}`}
        />
      </RowGroup>
      <ScheduleTable items={data.items} shownAtFirst={PREVIEWED_MONTHS} />
    </>
  )
}

interface LoanTermsProps {
  control: AccountControl
  scheme: Scheme
  /** The loan that is being edited. */
  account?: HeldAccount
}

/** A loan's part of the account form. A new loan's schedule follows what is typed. */
export function LoanTerms({ control, scheme, account }: LoanTermsProps): ReactElement {
  const today = useFormat().today()
  const [repayment, balanceDate] = useWatch({
    control,
    name: ['repayment', 'balanceDate'],
  })
  const [asksDate, setAsksDate] = useState(false)
  const payoutHint = account
    ? 'Correcting this corrects the loan’s first entry too.'
    : 'It is posted as paid out on the opening date.'
  return (
    <>
      <SectionLabel title="The loan’s terms" />
      {!account && !asksDate && (
        <Button
          variant="secondary"
          label="This loan comes from older books"
          onPress={() => setAsksDate(true)}
        />
      )}
      {asksDate && (
        <DateField
          control={control}
          name="balanceDate"
          label="Date of the balance"
          optional
          max={today}
          hint="Set “Opened on” to the day it was lent. Below, give what was owed on this date, and the instalments that were left."
        />
      )}
      <AmountField
        control={control}
        name="principal"
        label={balanceDate ? 'Owed on that date' : 'Amount lent'}
        hint={balanceDate && !account ? 'It is posted as the opening balance.' : payoutHint}
      />
      <CountField
        control={control}
        name="instalments"
        label={balanceDate ? 'Instalments left' : 'Instalments'}
        unit="months"
      />
      <RateField
        control={control}
        name="ratePercent"
        label="Rate"
        hint={
          scheme.ratePercent && !account
            ? `Leave it empty for the scheme’s ${formatRate(scheme.ratePercent)}.`
            : undefined
        }
      />
      <ChoiceField
        control={control}
        name="repayment"
        label="Repayment"
        options={repayments}
        hint={repayment ? repaymentHints[repayment] : undefined}
      />
      <FirstMonthField control={control} />
      {!account && <SchedulePreview control={control} />}
    </>
  )
}
