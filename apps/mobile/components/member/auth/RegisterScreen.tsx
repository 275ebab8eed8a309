import { useState, type ReactElement } from 'react'
import { ApiError } from '@coop/client'
import { registrationSchema, type Registration } from '@coop/contracts'
import { Button, Form, Notice, TextField, toast, verbatim } from '@/components/ui'
import { register } from '@/hooks/data/useAuth'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { randomId } from '@/lib/device/random'
import { carriedName, useSession } from '@/store/session'
import { AuthScreen } from './AuthScreen'
import { BackToLogin, goToLogin } from './BackToLogin'
import { NewPasswordFields, SocietyCodeField, UsernameField } from './fields'
import { repeatField, repeats } from './passwordTwice'

const schema = registrationSchema.extend(repeatField).check(repeats('password'))

const steps = {
  details: {
    title: 'Register',
    intro: "Your society's office gives you its code and your membership number.",
  },
  code: {
    title: 'Enter your activation code',
    intro: 'It shows that this membership is yours. It comes from the office, or by e-mail.',
  },
}

const WAS_RESET =
  'The office has reset your sign-in. Choose a new password here, then enter the activation code that the office gives you.'

export function RegisterScreen(): ReactElement {
  const [step, setStep] = useState<keyof typeof steps>('details')
  const [key] = useState(randomId)
  const resetMembershipNo = useSession((state) => state.carried?.resetMembershipNo)
  const form = useZodForm(schema, {
    ...carriedName(),
    membershipNo: resetMembershipNo ?? '',
    password: '',
    repeatPassword: '',
    activationCode: '',
  })
  const { control } = form

  // A taken username comes to light only with the code, and is mended on the first step.
  const returnToFault = (error: unknown): never => {
    const message = error instanceof ApiError ? error.fields.username : undefined
    if (message === undefined) throw error
    setStep('details')
    form.setError('username', { message })
    throw error
  }

  const submit = async (values: Registration): Promise<void> => {
    const activationCode = step === 'code' ? values.activationCode : null
    const outcome = await register({ ...values, activationCode }, key).catch(returnToFault)
    if (outcome === 'registered') {
      toast('You are registered. Sign in to continue.')
      goToLogin({ ...values, societyCode: values.societyCode.toUpperCase() })
    } else if (step === 'details') setStep('code')
    else form.setError('activationCode', { message: 'Enter your activation code' })
  }

  return (
    <AuthScreen {...steps[step]}>
      {resetMembershipNo !== undefined && step === 'details' && (
        <Notice kind="warning" message={WAS_RESET} />
      )}
      <Form
        key={step}
        form={form}
        onSubmit={submit}
        submitLabel={step === 'details' ? 'Register' : 'Activate'}
        footer={
          step === 'details' ? (
            <BackToLogin getName={form.getValues} />
          ) : (
            <Button variant="quiet" label="Change my details" onPress={() => setStep('details')} />
          )
        }
      >
        {step === 'details' ? (
          <>
            <SocietyCodeField control={control} name="societyCode" />
            <TextField
              {...verbatim}
              control={control}
              name="membershipNo"
              label="Membership number"
              autoComplete="off"
            />
            <UsernameField control={control} name="username" hint="Choose one, with no spaces" />
            <NewPasswordFields control={control} name="password" label="Password" />
          </>
        ) : (
          <TextField
            {...verbatim}
            control={control}
            name="activationCode"
            label="Activation code"
            hint="8 letters and digits"
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoFocus
          />
        )}
      </Form>
    </AuthScreen>
  )
}
