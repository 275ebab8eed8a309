import { useState, type ReactElement } from 'react'
import { passwordChangeSchema, type PasswordChange } from '@coop/contracts'
import { NewPasswordFields } from '@/components/member/auth/fields'
import { repeatField, repeats } from '@/components/member/auth/passwordTwice'
import { Form, PasswordField } from '@/components/ui'
import { changePassword } from '@/hooks/data/useAuth'
import { useWrite } from '@/hooks/data/useWrite'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { randomId } from '@/lib/device/random'

const schema = passwordChangeSchema.extend(repeatField).check(repeats('newPassword'))

export function ChangePasswordForm({ onDone }: { onDone: () => void }): ReactElement {
  const form = useZodForm(schema, { currentPassword: '', newPassword: '', repeatPassword: '' })
  const [key] = useState(randomId)
  const change = useWrite((values: PasswordChange) => changePassword(values, key), {
    done: 'Password changed. Your other devices are signed out.',
    changes: [],
  })
  return (
    <Form
      form={form}
      onSubmit={(values) => change.save(values).then(onDone)}
      submitLabel="Save password"
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <NewPasswordFields control={form.control} name="newPassword" label="New password" />
    </Form>
  )
}
