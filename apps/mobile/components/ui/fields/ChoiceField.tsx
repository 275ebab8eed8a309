import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Chips, type Option } from '../controls/Chips'
import { FieldFrame, useField, type FieldProps } from './Field'

export interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<string | number | boolean | null>[]
  disabled?: boolean
}

/** One of a few options, all on show. For many, use `SelectField`. */
export function ChoiceField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values>
): ReactElement {
  const { label, hint, options, disabled } = props
  const { field, error } = useField(props)
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Chips {...{ label, options, disabled }} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  )
}
