import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { readAmount, toDecimal } from '@coop/domain'
import { useIdentity } from '@/hooks/data/useIdentity'
import { usePaneWidth } from '@/hooks/ui/usePane'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { widthInEms } from '@/lib/textWidth'
import { FieldFrame } from './Field'
import { Input, type InputProps } from './Input'
import { Text } from '../display/Text'
import { useTypedField, type TextFieldProps } from './TextField'

const FONT_SIZE = 16
/** The gutters, the field's padding and its currency sign. */
const MARGINS = 96

/** Large text gives way to a long amount, whose first digits would otherwise scroll out of sight. */
function useFitting(text: string): InputProps {
  const scale = useTextScale()
  const fitting = Math.max(FONT_SIZE, Math.floor((usePaneWidth() - MARGINS) / widthInEms(text)))
  return fitting < FONT_SIZE * scale
    ? { allowFontScaling: false, style: { fontSize: fitting } }
    : {}
}

type AmountFieldProps<Values extends FieldValues> = TextFieldProps<Values> & {
  /** The error for an empty field, where "Enter an amount" would not say enough. */
  emptyError?: string
}

/** Takes an amount as people type it ("1,25,000.5") and gives the form a decimal ("125000.50"). */
export function AmountField<Values extends FieldValues>({
  emptyError,
  ...props
}: AmountFieldProps<Values>): ReactElement {
  const style = useIdentity().society.moneyStyle
  const { field, error, wiring } = useTypedField(props)
  const value: string = field.value ?? ''
  const [typed, setTyped] = useState({ text: '', value: '' })
  const text = typed.value === value ? typed.text : value.replace('.', style.decimalMark)
  const reading = readAmount(text, style)
  const fitting = useFitting(text)
  const fault = (text.trim() === '' && emptyError) || (reading.ok ? error : reading.message)

  const onChangeText = (next: string): void => {
    const read = readAmount(next, style)
    const decimal = read.ok ? toDecimal(read.units) : next
    setTyped({ text: next, value: decimal })
    field.onChange(decimal)
  }

  return (
    <FieldFrame
      label={props.label}
      hint={props.hint}
      optional={props.optional}
      error={error === undefined ? undefined : fault}
    >
      <Input
        inputMode="decimal"
        autoComplete="off"
        leading={
          <Text variant="large" tone="muted">
            {(style.prefix || style.suffix).trim()}
          </Text>
        }
        {...wiring}
        {...fitting}
        value={text}
        onChangeText={onChangeText}
        invalid={error !== undefined}
      />
    </FieldFrame>
  )
}
