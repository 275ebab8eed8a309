import type { ReactElement } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { monthNames } from '@coop/domain'
import { SectionLabel, SelectField, TextField, verbatim } from '@/components/ui'

const months = monthNames.map((label, index) => ({ label, value: index + 1 }))

interface Region extends FieldValues {
  currency?: string
  locale?: string
  timeZone?: string
  yearStarts?: number
}

/** How a society writes money and dates. Asked at set-up, and editable in its settings. */
export function RegionFields<Values extends Region>(props: {
  control: Control<Values, unknown, unknown>
}): ReactElement {
  const field = (name: keyof Region): typeof props & { name: Path<Values> } => ({
    ...props,
    name: name as Path<Values>,
  })
  return (
    <>
      <SectionLabel title="Money and dates" />
      <TextField
        {...verbatim}
        {...field('currency')}
        label="Currency"
        hint="Three letters, such as INR, KES or USD. It is fixed once a transaction is posted."
        autoCapitalize="characters"
      />
      <TextField
        {...verbatim}
        {...field('locale')}
        label="Number and date format"
        hint="en-IN writes 1,25,000.50 and puts the day before the month. en-US writes 125,000.50 and puts the month first. de-DE writes 125.000,50."
      />
      <TextField
        {...verbatim}
        {...field('timeZone')}
        label="Time zone"
        hint="Such as Asia/Kolkata or Africa/Nairobi"
      />
      <SelectField {...field('yearStarts')} label="Financial year starts in" options={months} />
    </>
  )
}
