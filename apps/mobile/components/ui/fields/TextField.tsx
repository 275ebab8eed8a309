import { use, useRef, useState, type ReactElement } from 'react'
import type { ControllerRenderProps, FieldValues } from 'react-hook-form'
import { Platform, type TextInput } from 'react-native'
import { Button } from '../controls/Button'
import { FieldFrame, useField, type FieldProps } from './Field'
import { FormContext } from './Form'
import { Input, type InputProps } from './Input'

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'inputRef' | 'invalid'>

interface TypedField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>
  error: string | undefined
  wiring: InputProps
}

/** Enter submits in a browser. A phone's return key moves on, and submits from the last field. */
export function useTypedField<Values extends FieldValues>(
  props: TextFieldProps<Values>
): TypedField<Values> {
  const { control, name, label, hint, optional: _optional, ...input } = props
  const form = use(FormContext)
  const element = useRef<TextInput>(null)
  const { field, error } = useField({ control, name }, () => element.current?.focus())
  const onReturn = (): void => {
    const entries = [...(form?.fields ?? [])]
    const later = entries.slice(entries.findIndex(([other]) => other === name) + 1)
    const next = Platform.OS === 'web' ? undefined : later.find(([, focus]) => focus)?.[1]
    ;(next ?? form?.submit)?.()
  }
  const wiring: InputProps = {
    'aria-label': label,
    accessibilityHint: error ?? hint,
    inputRef: (node) => {
      element.current = node
      field.ref(node)
    },
    onBlur: field.onBlur,
    ...(!input.multiline && { onSubmitEditing: onReturn, blurOnSubmit: false }),
    ...input,
  }
  return { field, error, wiring }
}

/** For codes, numbers and usernames, which a keyboard must not improve. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { field, error, wiring } = useTypedField(props)
  return (
    <FieldFrame label={props.label} hint={props.hint} optional={props.optional} error={error}>
      <Input
        {...wiring}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        invalid={error !== undefined}
      />
    </FieldFrame>
  )
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>
): ReactElement {
  const [shown, setShown] = useState(false)
  const action = shown ? 'Hide' : 'Show'
  return (
    <TextField
      {...verbatim}
      secureTextEntry={!shown}
      trailing={
        <Button
          variant="quiet"
          label={action}
          accessibilityLabel={`${action} ${props.label.toLowerCase()}`}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  )
}
