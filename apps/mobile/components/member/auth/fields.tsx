import type { ReactElement } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { PasswordField, TextField, verbatim } from '@/components/ui'
import { PASSWORD_HINT } from './passwordTwice'

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>
  name: Path<Values>
  hint?: string
}

export function SocietyCodeField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <TextField
      {...verbatim}
      label="Society code"
      autoCapitalize="characters"
      autoComplete="off"
      {...props}
    />
  )
}

export function UsernameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return <TextField {...verbatim} label="Username" autoComplete="username" {...props} />
}

export function NewPasswordFields<Values extends FieldValues & { repeatPassword: string }>(
  props: Props<Values> & { label: string }
): ReactElement {
  return (
    <>
      <PasswordField autoComplete="new-password" hint={PASSWORD_HINT} {...props} />
      <PasswordField
        control={props.control}
        name={'repeatPassword' as Path<Values>}
        label={`Repeat ${props.label.toLowerCase()}`}
        autoComplete="new-password"
      />
    </>
  )
}
