import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { newSocietySchema } from '@coop/contracts'
import { RegionFields } from '@/components/office/society/RegionFields'
import { Form, SectionLabel, TextField, verbatim } from '@/components/ui'
import { setUpSociety } from '@/hooks/data/useAuth'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { carriedName } from '@/store/session'
import { AuthScreen } from './AuthScreen'
import { BackToLogin } from './BackToLogin'
import { NewPasswordFields, SocietyCodeField, UsernameField } from './fields'
import { repeatField, repeats } from './passwordTwice'

const schema = newSocietySchema.extend(repeatField).check(repeats('adminPassword'))

function SetupForm({ token }: { token: string }): ReactElement {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  const form = useZodForm(schema, {
    name: '',
    code: '',
    currency: '',
    locale,
    timeZone,
    yearStarts: 4,
    adminName: '',
    adminUsername: '',
    adminEmail: '',
    adminPassword: '',
    repeatPassword: '',
  })
  const { control } = form
  return (
    <Form
      form={form}
      onSubmit={(society) => setUpSociety(society, token)}
      submitLabel="Create society"
    >
      <SectionLabel title="The society" />
      <TextField control={control} name="name" label="Society name" autoCapitalize="words" />
      <SocietyCodeField
        control={control}
        name="code"
        hint="6 to 10 letters or digits. Members type it to sign in."
      />
      <RegionFields control={control} />
      <SectionLabel title="You, its first administrator" />
      <TextField control={control} name="adminName" label="Your name" autoComplete="name" />
      <TextField
        {...verbatim}
        control={control}
        name="adminEmail"
        label="E-mail"
        optional
        hint="For a password reset code, if the server has mail set up"
        inputMode="email"
        autoComplete="email"
      />
      <UsernameField control={control} name="adminUsername" />
      <NewPasswordFields control={control} name="adminPassword" label="Password" />
    </Form>
  )
}

export function SetupScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>()
  const intro = token
    ? 'This is done once. Members, accounts and everything else come afterwards.'
    : 'Open the whole set-up link that the server printed when it started.'
  return (
    <AuthScreen title="Set up your society" intro={intro}>
      {token && <SetupForm token={token} />}
      <BackToLogin getName={carriedName} />
    </AuthScreen>
  )
}
