import { router } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { loginSchema } from '@coop/contracts'
import { Button, Form, Notice, PasswordField, Text } from '@/components/ui'
import { signIn } from '@/hooks/data/useAuth'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { dismissToast } from '@/store/overlays'
import { carriedName, carryName, useSession } from '@/store/session'
import { AuthScreen } from './AuthScreen'
import { SocietyCodeField, UsernameField } from './fields'

const whySignedOut = {
  ended: 'You were signed out. Sign in again to continue.',
  disabled: "Your sign-in has been disabled. Ask your society's office.",
}

function LoginForm(): ReactElement {
  const form = useZodForm(loginSchema, { ...carriedName(), password: '' })
  const { control } = form
  const open = (screen: '/forgot-password' | '/register'): void => {
    const { societyCode, username } = form.getValues()
    carryName({ societyCode, username })
    router.push(screen)
  }
  return (
    <>
      <Form
        form={form}
        onSubmit={signIn}
        submitLabel="Sign in"
        askBeforeLeaving={false}
        footer={
          <Button
            variant="quiet"
            label="Forgot password"
            onPress={() => open('/forgot-password')}
            className="-mt-2"
          />
        }
      >
        <SocietyCodeField control={control} name="societyCode" />
        <UsernameField control={control} name="username" />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
        />
      </Form>
      <View className="gap-3 border-t border-line pt-5">
        <Text tone="muted" className="text-center">
          New to the app, or was your sign-in reset?
        </Text>
        <Button variant="secondary" label="Register" onPress={() => open('/register')} />
      </View>
    </>
  )
}

export function LoginScreen(): ReactElement {
  const carried = useSession((state) => state.carried)
  const reason = useSession((state) => state.signOutReason)
  const mustRegister = carried?.resetMembershipNo !== undefined
  useEffect(() => {
    if (mustRegister) router.push('/register')
  }, [mustRegister])
  // A toast that asks the member to sign in must not follow them to Home.
  useEffect(() => dismissToast, [])
  return (
    <AuthScreen title="Sign in" intro="Follow your savings with your cooperative society.">
      {reason && reason !== 'chosen' && !carried && (
        <Notice kind="warning" message={whySignedOut[reason]} />
      )}
      {/* This screen stays open under the others. A new key drops its old error and password. */}
      <LoginForm key={carried?.serial} />
    </AuthScreen>
  )
}
