import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Text } from '../display/Text'
import { FieldFrame } from './Field'
import { Input } from './Input'
import { useTypedField, type TextFieldProps } from './TextField'

interface NumberProps<Values extends FieldValues> {
  field: TextFieldProps<Values>
  unit?: string
  /** The form's value for what has been typed. */
  read: (text: string) => string | number | null
}

function NumberInput<Values extends FieldValues>(props: NumberProps<Values>): ReactElement {
  const { label, hint, optional } = props.field
  const { field, error, wiring } = useTypedField(props.field)
  return (
    <FieldFrame {...{ label, hint, optional, error }}>
      <Input
        autoComplete="off"
        {...wiring}
        value={String(field.value ?? '')}
        onChangeText={(text) => field.onChange(props.read(text))}
        invalid={error !== undefined}
        trailing={
          props.unit !== undefined && (
            <Text tone="muted" className="pr-3">
              {props.unit}
            </Text>
          )
        }
      />
    </FieldFrame>
  )
}

/** A yearly percentage, as text. Some keypads have only a decimal comma. */
export function RateField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const read = (text: string): string => text.replace(',', '.')
  return <NumberInput field={{ inputMode: 'decimal', ...props }} unit="% a year" read={read} />
}

/** A whole number, or null while it is empty. Any other text is kept, for the form to refuse. */
export function CountField<Values extends FieldValues>({
  unit,
  ...props
}: TextFieldProps<Values> & { unit?: string }): ReactElement {
  const read = (text: string): string | number | null =>
    /^\d{1,9}$/.test(text) ? Number(text) : text || null
  return <NumberInput field={{ inputMode: 'numeric', ...props }} unit={unit} read={read} />
}
