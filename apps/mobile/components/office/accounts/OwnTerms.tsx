import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import type { Scheme } from '@coop/contracts'
import { formatRate } from '@coop/domain'
import {
  AmountField,
  Button,
  CountField,
  DateField,
  RateField,
  SectionLabel,
} from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { AccountControl } from './accountValues'
import { FirstMonthField } from './FirstMonthField'

interface OwnTermsProps {
  control: AccountControl
  scheme: Scheme
}

/** The terms of one savings account. Most have none of their own, so they start folded away. */
export function OwnTerms({ control, scheme }: OwnTermsProps): ReactElement {
  const format = useFormat()
  const [termMonths, monthlyAmount, ratePercent] = useWatch({
    control,
    name: ['termMonths', 'monthlyAmount', 'ratePercent'],
  })
  const [open, setOpen] = useState([termMonths, monthlyAmount, ratePercent].some(Boolean))
  if (!open) {
    const label = 'Set this account’s own terms'
    return <Button variant="secondary" icon={Plus} label={label} onPress={() => setOpen(true)} />
  }
  const optional = { control, optional: true }
  return (
    <>
      <SectionLabel title="This account’s own terms" />
      <AmountField
        {...optional}
        name="monthlyAmount"
        label="Monthly amount"
        hint={
          scheme.monthlyAmount
            ? `Leave it empty for the scheme’s ${format.money(scheme.monthlyAmount)}, or type 0 for no deduction.`
            : 'What is deducted from the member’s salary each month'
        }
      />
      {!!(monthlyAmount || scheme.monthlyAmount) && <FirstMonthField control={control} />}
      <RateField
        {...optional}
        name="ratePercent"
        label="Rate"
        hint={
          scheme.ratePercent
            ? `Leave it empty for the scheme’s ${formatRate(scheme.ratePercent)}.`
            : undefined
        }
      />
      <CountField
        {...optional}
        name="termMonths"
        label="Term"
        unit="months"
        hint="For a fixed or recurring deposit, which earns its interest when it is paid out"
      />
      {termMonths !== null && (
        <>
          <DateField
            {...optional}
            name="maturesOn"
            label="Matures on"
            hint="Leave it empty for the end of the term."
          />
          <AmountField
            {...optional}
            name="maturityValue"
            label="Value at maturity"
            hint="Leave it empty to have it worked out from the rate."
          />
        </>
      )}
    </>
  )
}
