import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Pressable, View } from 'react-native'
import { FieldFrame, useField, type FieldProps } from './Field'
import { pressOnSpace } from '../controls/pressOnSpace'
import { Text } from '../display/Text'

interface SwitchRowProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const toggle = (): void => onChange(!value)
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className="min-h-11 flex-row items-center gap-4 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <Text strong>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={`w-12 rounded-full border p-0.5 ${value ? 'items-end border-link bg-primary' : 'items-start border-outline bg-bar'}`}
      >
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-ink' : 'bg-outline'}`} />
      </View>
    </Pressable>
  )
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { label, hint } = props
  const { field, error } = useField(props)
  return (
    <FieldFrame error={error}>
      <SwitchRow label={label} hint={hint} value={field.value === true} onChange={field.onChange} />
    </FieldFrame>
  )
}
