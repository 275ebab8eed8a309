import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Pressable } from 'react-native'
import { dismissKeyboard } from '@/lib/device/keyboard'
import { colors } from '@/lib/theme'
import type { ChoiceProps } from '../controls/Chips'
import { RowGroup } from '../display/Card'
import type { ChoiceFieldProps } from './ChoiceField'
import { FieldFrame, useField } from './Field'
import { inputBox } from './Input'
import { ListRow } from '../lists/ListRow'
import { Sheet } from '../overlays/Sheet'
import { Text } from '../display/Text'

interface SelectButtonProps {
  label: string
  /** What is chosen, in words. */
  chosen: string | undefined
  onPress: () => void
  invalid?: boolean
  disabled?: boolean
}

/** Looks like a field, and opens a sheet to choose from. */
export function SelectButton(props: SelectButtonProps): ReactElement {
  const { label, chosen, onPress, invalid, disabled } = props
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${chosen ?? 'choose'}`}
      disabled={disabled}
      onPress={() => {
        dismissKeyboard()
        onPress()
      }}
      className={`${inputBox({ invalid })} gap-2 px-3 py-2 active:opacity-70`}
    >
      <Text variant="large" tone={chosen && !disabled ? 'ink' : 'muted'} className="flex-1">
        {chosen ?? 'Choose'}
      </Text>
      <ChevronDown size={18} color={colors.muted} />
    </Pressable>
  )
}

/** One of many options, chosen in a sheet. */
export function SelectInput<Value>(
  props: ChoiceProps<Value> & Pick<SelectButtonProps, 'invalid' | 'disabled'>
): ReactElement {
  const { label, options, value, onChange, invalid, disabled } = props
  const [open, setOpen] = useState(false)
  const chosen = options.find((option) => option.value === value)
  return (
    <>
      <SelectButton
        {...{ label, invalid, disabled }}
        chosen={chosen?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet title={label} visible={open} onClose={() => setOpen(false)}>
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              selected={option === chosen}
              value={option === chosen && <Check size={18} color={colors.link} />}
              onPress={() => {
                onChange(option.value)
                setOpen(false)
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  )
}

export function SelectField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values>
): ReactElement {
  const { label, hint, options, disabled } = props
  const { field, error } = useField(props)
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SelectInput
        {...{ label, options, disabled }}
        value={field.value}
        onChange={field.onChange}
        invalid={error !== undefined}
      />
    </FieldFrame>
  )
}
