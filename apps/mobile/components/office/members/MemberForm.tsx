import type { ReactElement } from 'react'
import { newMemberSchema, type Member, type NewMember } from '@coop/contracts'
import { roles } from '@coop/domain'
import { roleNames } from '@/components/member/profile/roleNames'
import { ChoiceField, Form, TextField, verbatim } from '@/components/ui'
import { useZodForm } from '@/hooks/ui/useZodForm'

const roleOptions = roles.map((value) => ({ value, label: roleNames[value] }))

interface MemberFormProps {
  member?: Member
  onSubmit: (values: NewMember) => Promise<void>
}

export function MemberForm({ member, onSubmit }: MemberFormProps): ReactElement {
  const form = useZodForm(newMemberSchema, {
    membershipNo: member?.membershipNo ?? '',
    fullName: member?.fullName ?? '',
    email: member?.email ?? '',
    phone: member?.phone ?? '',
    role: member?.role ?? 'member',
  })
  const { control } = form
  return (
    <Form form={form} submitLabel={member ? 'Save' : 'Save member'} onSubmit={onSubmit}>
      <TextField
        {...verbatim}
        control={control}
        name="membershipNo"
        label="Membership number"
        autoFocus={!member}
      />
      <TextField
        control={control}
        name="fullName"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        {...verbatim}
        control={control}
        name="email"
        label="E-mail"
        optional
        hint="Activation and password codes are sent here"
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
    </Form>
  )
}
