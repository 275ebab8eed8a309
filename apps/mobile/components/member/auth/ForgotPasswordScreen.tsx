import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import {
  limits,
  passwordResetSchema,
  signInNameSchema,
  type PasswordReset,
  type SignInName,
} from '@coop/contracts'
import { Button, Form, Notice, Skeleton, TextField, toast } from '@/components/ui'
import { requestResetCode, resetPassword, useSendsMail } from '@/hooks/data/useAuth'
import { useWrite } from '@/hooks/data/useWrite'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { randomId } from '@/lib/device/random'
import { carriedName } from '@/store/session'
import { AuthScreen } from './AuthScreen'
import { BackToLogin, goToLogin } from './BackToLogin'
import { NewPasswordFields, SocietyCodeField, UsernameField } from './fields'
import { repeatField, repeats } from './passwordTwice'

const resetSchema = passwordResetSchema.extend(repeatField).check(repeats('newPassword'))

const NO_MAIL =
  "Your society's server does not send e-mail. Ask the office to reset your sign-in, then choose Register."
const ASK_THE_OFFICE =
  "No e-mail address, or no code? Ask your society's office to reset your sign-in."
const HOW_OFTEN = `A code is sent at most once a minute and ${limits.resetCodesPerDay} times a day.`

interface Request {
  name: SignInName
  /** False for someone who came with a code. */
  asked: boolean
}

function Checking(): ReactElement {
  return (
    <AuthScreen title="Forgot password" intro="Checking how you can get back in…">
      <Skeleton className="h-20" />
      <BackToLogin getName={carriedName} />
    </AuthScreen>
  )
}

function AskTheOffice(): ReactElement {
  return (
    <AuthScreen
      title="Forgot password"
      intro="Your society's office can help you to sign in again."
    >
      <Notice message={NO_MAIL} />
      <BackToLogin getName={carriedName} />
    </AuthScreen>
  )
}

function AskForCode({ onNext }: { onNext: (request: Request) => void }): ReactElement {
  const form = useZodForm(signInNameSchema, carriedName())
  const haveCode = form.handleSubmit((name) => onNext({ name, asked: false }))
  return (
    <AuthScreen
      title="Forgot password"
      intro="We will send a 6-digit code to the e-mail address that your society has for you."
    >
      <Notice message={ASK_THE_OFFICE} />
      <Form
        form={form}
        onSubmit={(name) => requestResetCode(name).then(() => onNext({ name, asked: true }))}
        submitLabel="Send code"
        askBeforeLeaving={false}
        footer={
          <View>
            <Button variant="quiet" label="I already have a code" onPress={() => void haveCode()} />
            <BackToLogin getName={form.getValues} />
          </View>
        }
      >
        <SocietyCodeField control={form.control} name="societyCode" />
        <UsernameField control={form.control} name="username" />
      </Form>
    </AuthScreen>
  )
}

function ChooseNewPassword({ name, asked }: Request): ReactElement {
  const form = useZodForm(resetSchema, { ...name, code: '', newPassword: '', repeatPassword: '' })
  const [key] = useState(randomId)
  const resend = useWrite(requestResetCode, { done: `Asked again. ${HOW_OFTEN}`, changes: [] })
  const submit = async (reset: PasswordReset): Promise<void> => {
    await resetPassword(reset, key)
    toast('Password changed. Sign in with the new one.')
    goToLogin(name)
  }
  const lasts = `It lasts ${limits.resetCodeMinutes} minutes.`
  const heading = asked
    ? {
        title: 'Check your e-mail',
        intro: `If ${name.username} has an e-mail address with the society, the code goes there. ${lasts} ${HOW_OFTEN}`,
      }
    : {
        title: 'Enter your code',
        intro: `If you have a code for ${name.username}, enter it here. ${lasts}`,
      }
  return (
    <AuthScreen {...heading}>
      <Notice message={ASK_THE_OFFICE} />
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
            <BackToLogin getName={() => name} />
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
  const [request, setRequest] = useState<Request>()
  const sendsMail = useSendsMail()
  if (sendsMail === undefined) return <Checking />
  if (!sendsMail) return <AskTheOffice />
  return request ? <ChooseNewPassword {...request} /> : <AskForCode onNext={setRequest} />
}
