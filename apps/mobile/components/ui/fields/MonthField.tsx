import type { ReactElement } from 'react'
import { useWatch, type FieldValues } from 'react-hook-form'
import { addMonths, formatMonth, type Month } from '@coop/domain'
import type { FieldProps } from './Field'
import { SelectField } from './SelectField'

const MOST_OFFERED = 120

interface MonthFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  from: Month
  to: Month
  /** Offers to choose no month, which is the value '', in these words. */
  none?: string
}

/** One of the months in a range, newest first. */
export function MonthField<Values extends FieldValues>({
  from,
  to,
  none,
  ...field
}: MonthFieldProps<Values>): ReactElement {
  const chosen: Month | null | undefined = useWatch({ control: field.control, name: field.name })
  const months = Array.from({ length: MOST_OFFERED }, (_, back) => addMonths(to, -back))
  const offered = new Set([...months.filter((month) => month >= from), ...(chosen ? [chosen] : [])])
  const options = [...offered].map((value) => ({ value, label: formatMonth(value) }))
  if (none !== undefined) options.unshift({ value: '', label: none })
  return <SelectField {...field} options={options} />
}
