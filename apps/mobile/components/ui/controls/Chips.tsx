import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { pressOnSpace } from './pressOnSpace'
import { Text } from '../display/Text'

export interface Option<Value> {
  value: Value
  label: string
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function Chips<Value>(props: ChoiceProps<Value> & { disabled?: boolean }): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="max-w-full flex-row flex-wrap gap-x-2"
    >
      {props.options.map(({ value, label }) => {
        const checked = value === props.value
        const choose = (): void => props.onChange(value)
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={checked}
            disabled={props.disabled}
            onPress={choose}
            {...pressOnSpace(choose)}
            className="min-h-11 max-w-full justify-center rounded-sheet py-1 active:opacity-70"
          >
            <View
              className={`min-h-9 min-w-11 items-center justify-center rounded-sheet border px-3 py-1 ${checked ? 'border-primary bg-primary' : 'border-outline/50 bg-card'}`}
            >
              <Text strong={checked} tone={props.disabled && !checked ? 'muted' : 'ink'}>
                {label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
