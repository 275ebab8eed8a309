import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { addMonths, formatMonth, type Month } from '@coop/domain'
import { FieldFrame, useField, type FieldProps } from './Field'
import { SelectInput } from './SelectField'

const MOST_OFFERED = 120

interface MonthFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  from: Month
  to: Month
  /** Offers to choose no month, which is the value '', in these words. */
  none?: string
  /** Shown while the value is null, which is until a choice is made. */
  preset?: Month | null
}

/** One of the months in a range, newest first. */
export function MonthField<Values extends FieldValues>(
  props: MonthFieldProps<Values>
): ReactElement {
  const { label, hint, from, to, none, preset } = props
  const { field, error } = useField(props)
  const chosen: string = field.value ?? preset ?? ''
  const months = Array.from({ length: MOST_OFFERED }, (_, back) => addMonths(to, -back))
  const offered = new Set([...months.filter((month) => month >= from), ...(chosen ? [chosen] : [])])
  const options = [...offered].map((value) => ({ value, label: formatMonth(value) }))
  if (none !== undefined) options.unshift({ value: '', label: none })
  return (
    <FieldFrame {...{ label, hint, error }}>
      <SelectInput
        {...{ label, options }}
        value={chosen}
        onChange={field.onChange}
        invalid={error !== undefined}
      />
    </FieldFrame>
  )
}
