import { useEffect, type ReactElement } from 'react'
import { useWatch, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { HeldAccount, TypedInterestReason } from '@coop/contracts'
import { parseDecimal, toDecimal, toMinor } from '@coop/domain'
import { Holder } from '@/components/office/posting/Holder'
import { AmountField, DateField, DetailRow, Money, RowGroup } from '@/components/ui'
import { usePayoutPreview } from '@/hooks/data/useDeposits'
import { useFormat } from '@/hooks/ui/useFormat'

const typeItBecause: Record<TypedInterestReason, string> = {
  early: 'It has not matured by this date, so type the interest that your rules allow.',
  behind: 'Not every month was paid, so type the interest that your rules allow.',
  taken_out: 'Money was taken out during the term, so type the interest that your rules allow.',
  added_to: 'More was paid in during the term, so type the interest that your rules allow.',
  no_rate: 'This deposit has no rate, so type its interest.',
}

type Closing = { date: string; interest?: string }

interface ClosingFieldsProps<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, unknown>
  deposit: HeldAccount
  /** What happens to the whole sum: "To pay out". */
  totalLabel: string
}

/** The date and the interest, which paying out and renewing share. */
export function ClosingFields<Values extends Closing>(
  props: ClosingFieldsProps<Values>
): ReactElement {
  const { deposit, totalLabel } = props
  const form = props.form as unknown as UseFormReturn<Closing>
  const control: Control<Closing> = form.control
  const format = useFormat()
  const [date, interest] = useWatch({ control, name: ['date', 'interest'] })
  const preview = usePayoutPreview(deposit.id, date).data
  const preset = preview && (preview.interest ?? '')
  useEffect(() => {
    const isTyped = form.getFieldState('interest').isDirty
    if (preset !== undefined && !isTyped) form.resetField('interest', { defaultValue: preset })
  }, [form, preset])
  const balance = preview?.balance ?? deposit.balance
  const typed = parseDecimal(interest ?? '')
  const because = preview?.mustTypeBecause
  const presetHint =
    preview && 'The expected value, less what was paid in and any interest already credited.'
  return (
    <>
      <Holder account={deposit} />
      <DateField control={control} name="date" label="Date" max={format.today()} />
      <AmountField
        control={control}
        name="interest"
        label="Interest to credit"
        hint={because ? typeItBecause[because] : presetHint}
      />
      <RowGroup>
        <DetailRow label="Balance now" value={<Money amount={balance} />} />
        {typed !== null && (
          <DetailRow
            label={totalLabel}
            value={<Money strong amount={toDecimal(toMinor(balance) + typed)} />}
          />
        )}
      </RowGroup>
    </>
  )
}
