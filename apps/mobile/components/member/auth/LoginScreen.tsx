import { router } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { loginSchema } from '@coop/contracts'
import { Button, Form, Notice, PasswordField, Text } from '@/components/ui'
import { signIn } from '@/hooks/data/useAuth'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { useSession } from '@/store/session'
import { AuthScreen } from './AuthScreen'
import { SocietyCodeField, UsernameField } from './fields'

const whySignedOut = {
  ended: 'You were signed out. Sign in again to continue.',
  disabled: "Your sign-in has been disabled. Ask your society's office.",
}

export function LoginScreen(): ReactElement {
  const societyCode = useSession((state) => state.lastSocietyCode)
  const reason = useSession((state) => state.signOutReason)
  const form = useZodForm(loginSchema, { societyCode, username: '', password: '' })
  const { control, setValue } = form
  // Registering, on a screen above this one, is how a new member first gives the code.
  useEffect(() => setValue('societyCode', societyCode), [setValue, societyCode])
  return (
    <AuthScreen title="Sign in" intro="Follow your savings with your cooperative society.">
      {reason && reason !== 'chosen' && <Notice kind="warning" message={whySignedOut[reason]} />}
      <Form
        form={form}
        onSubmit={signIn}
        submitLabel="Sign in"
        askBeforeLeaving={false}
        footer={
          <Button
            variant="quiet"
            label="Forgot password"
            onPress={() => router.push('/forgot-password')}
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
          A member, but new to the app?
        </Text>
        <Button variant="secondary" label="Register" onPress={() => router.push('/register')} />
      </View>
    </AuthScreen>
  )
}
