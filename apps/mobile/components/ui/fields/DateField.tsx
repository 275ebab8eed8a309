import { use, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { DateInput } from './DateInput'
import type { DateInputProps } from './dateInputProps'
import { FieldFrame, useField, type FieldProps } from './Field'
import { FormContext } from './Form'

export function DateField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<DateInputProps, 'mode' | 'min' | 'max'>
): ReactElement {
  const { label, hint, optional, mode, min, max } = props
  const { field, error } = useField(props)
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error}>
      <DateInput
        {...{ label, mode, min, max }}
        value={field.value ?? ''}
        onChange={field.onChange}
        onEnter={use(FormContext)?.submit}
        invalid={error !== undefined}
        clearable={optional}
      />
    </FieldFrame>
  )
}
