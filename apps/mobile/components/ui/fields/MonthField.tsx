import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { monthOf, type Month } from '@coop/domain'
import { useFormat } from '@/hooks/ui/useFormat'
import { FieldFrame, useField, type FieldProps } from './Field'
import { MonthInput } from './MonthPicker'

interface MonthFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  from: Month
  to: Month
  /** Offers to choose no month, which is the value '', in these words. */
  none?: string
  /** Shown while the value is null, which is until a choice is made. */
  preset?: Month | null
}

/** One of the months in a range. */
export function MonthField<Values extends FieldValues>(
  props: MonthFieldProps<Values>
): ReactElement {
  const { label, hint, from, to, none, preset } = props
  const { field, error } = useField(props)
  const now = monthOf(useFormat().today())
  return (
    <FieldFrame {...{ label, hint, error }}>
      <MonthInput
        {...{ label, from, to, none }}
        near={now < to ? now : to}
        value={field.value ?? preset ?? ''}
        onChange={field.onChange}
        invalid={error !== undefined}
      />
    </FieldFrame>
  )
}
