import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { colors } from '@/lib/theme'

export interface InputProps extends TextInputProps {
  inputRef?: Ref<TextInput>
  invalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

export function inputBox(state: { invalid?: boolean; focused?: boolean }): string {
  const valid = state.focused ? 'border-ink' : 'border-outline'
  const border = state.invalid ? 'border-debit' : valid
  return `min-h-12 flex-row items-center rounded-control border ${border} ${state.focused ? 'bg-selected/40' : 'bg-transparent'}`
}

export function Input(props: InputProps): ReactElement {
  const { inputRef, invalid, leading, trailing, onFocus, onBlur, ...rest } = props
  const [focused, setFocused] = useState(false)
  return (
    <View className={inputBox({ invalid, focused })}>
      {leading && <View className="pl-3">{leading}</View>}
      <TextInput
        ref={inputRef}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        selectionColor={colors.link}
        keyboardAppearance="dark"
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        className={`min-w-0 flex-1 self-stretch rounded-control px-3 py-2.5 font-regular text-[1rem] web:outline-none ${rest.readOnly ? 'text-muted' : 'text-ink'} ${rest.multiline ? 'min-h-32 web:max-h-96 web:[field-sizing:content]' : ''}`}
        {...rest}
      />
      {trailing}
    </View>
  )
}
