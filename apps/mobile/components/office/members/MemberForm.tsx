import type { ReactElement, ReactNode } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import type { z } from 'zod'
import { joiningSchema, type Joining, type Member } from '@coop/contracts'
import { roles } from '@coop/domain'
import { roleNames } from '@/components/member/profile/roleNames'
import { ChoiceField, Form, SwitchField, TextField, verbatim } from '@/components/ui'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useZodForm } from '@/hooks/ui/useZodForm'

type JoiningInput = z.input<typeof joiningSchema>

const roleOptions = roles.map((value) => ({ value, label: roleNames[value] }))

function OpenAccounts({
  control,
}: {
  control: Control<JoiningInput, unknown, Joining>
}): ReactNode {
  const number = useWatch({ control, name: 'membershipNo' }).trim()
  const accounts = (useSchemes().data ?? [])
    .filter(({ compulsory }) => compulsory)
    .map(({ name, numberPrefix }) => `${name} ${number && (numberPrefix ?? '') + number}`.trim())
  if (accounts.length === 0) return null
  return (
    <SwitchField
      control={control}
      name="openAccounts"
      label="Open the accounts that every member has"
      hint={accounts.join(' · ')}
    />
  )
}

interface MemberFormProps {
  member?: Member
  /** For a new member. */
  suggestedNo?: string | null
  onSubmit: (values: Joining) => Promise<void>
}

export function MemberForm({ member, suggestedNo, onSubmit }: MemberFormProps): ReactElement {
  const form = useZodForm(joiningSchema, {
    membershipNo: member?.membershipNo ?? suggestedNo ?? '',
    fullName: member?.fullName ?? '',
    employeeNo: member?.employeeNo ?? '',
    email: member?.email ?? '',
    phone: member?.phone ?? '',
    role: member?.role ?? 'member',
    openAccounts: member ? undefined : true,
  })
  const { control } = form
  return (
    <Form form={form} submitLabel={member ? 'Save' : 'Save member'} onSubmit={onSubmit}>
      <TextField
        {...verbatim}
        control={control}
        name="membershipNo"
        label="Membership number"
        hint={suggestedNo ? 'The next free number is filled in. You can change it.' : undefined}
        autoFocus={!member && !suggestedNo}
      />
      <TextField
        control={control}
        name="fullName"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!!suggestedNo}
      />
      <TextField
        {...verbatim}
        control={control}
        name="employeeNo"
        label="Employee number"
        optional
        hint="The number by which payroll knows them"
        autoComplete="off"
      />
      <TextField
        {...verbatim}
        control={control}
        name="email"
        label="E-mail"
        optional
        hint={
          member?.status === 'pending' && member.email
            ? 'Changing it ends their activation code. If mail is set up, a new one is sent here'
            : 'Activation and password codes are sent here'
        }
        inputMode="email"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        optional
        inputMode="tel"
        autoComplete="off"
      />
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        options={roleOptions}
        hint="Board members can also read every recovery sheet and application. Administrators can change everything."
      />
      {!member && <OpenAccounts control={control} />}
    </Form>
  )
}
