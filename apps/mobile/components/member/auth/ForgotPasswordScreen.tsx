import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import {
  passwordResetSchema,
  signInNameSchema,
  type PasswordReset,
  type SignInName,
} from '@coop/contracts'
import { Button, Form, Notice, TextField, toast } from '@/components/ui'
import { requestResetCode, resetPassword } from '@/hooks/data/useAuth'
import { useWrite } from '@/hooks/data/useWrite'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { useSession } from '@/store/session'
import { AuthScreen } from './AuthScreen'
import { BackToLogin, goToLogin } from './BackToLogin'
import { NewPasswordFields, SocietyCodeField, UsernameField } from './fields'
import { repeatField, repeats } from './passwordTwice'

const resetSchema = passwordResetSchema.extend(repeatField).check(repeats('newPassword'))

function AskForCode({ onSent }: { onSent: (name: SignInName) => void }): ReactElement {
  const societyCode = useSession((state) => state.lastSocietyCode)
  const form = useZodForm(signInNameSchema, { societyCode, username: '' })
  return (
    <AuthScreen
      title="Forgot password"
      intro="We will send a 6-digit code to the e-mail address that your society has for you."
    >
      <Form
        form={form}
        onSubmit={(name) => requestResetCode(name).then(() => onSent(name))}
        submitLabel="Send code"
        askBeforeLeaving={false}
        footer={<BackToLogin />}
      >
        <SocietyCodeField control={form.control} name="societyCode" />
        <UsernameField control={form.control} name="username" />
        <Notice message="No e-mail address? Ask your society's office to reset your sign-in." />
      </Form>
    </AuthScreen>
  )
}

function ChooseNewPassword({ name }: { name: SignInName }): ReactElement {
  const form = useZodForm(resetSchema, { ...name, code: '', newPassword: '', repeatPassword: '' })
  const resend = useWrite(requestResetCode, {
    done: 'Asked again. A new code is sent at most once a minute.',
  })
  const submit = async (reset: PasswordReset): Promise<void> => {
    await resetPassword(reset)
    toast('Password changed. Sign in with the new one.')
    goToLogin()
  }
  return (
    <AuthScreen
      title="Check your e-mail"
      intro={`If ${name.username} has an e-mail address with the society, a code is on its way. It lasts 10 minutes.`}
    >
      <Form
        form={form}
        onSubmit={submit}
        submitLabel="Set new password"
        footer={
          <View>
            <Button
              variant="quiet"
              label="Send a new code"
              needsInternet
              busy={resend.busy}
              onPress={() => void resend.run(name)}
            />
            <BackToLogin />
          </View>
        }
      >
        <TextField
          control={form.control}
          name="code"
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <NewPasswordFields control={form.control} name="newPassword" label="New password" />
      </Form>
    </AuthScreen>
  )
}

export function ForgotPasswordScreen(): ReactElement {
  const [name, setName] = useState<SignInName>()
  return name ? <ChooseNewPassword name={name} /> : <AskForCode onSent={setName} />
}
