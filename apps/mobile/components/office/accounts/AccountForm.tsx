import type { ReactElement, ReactNode } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { accountChangesSchema, newAccountSchema, type HeldAccount } from '@coop/contracts'
import { accountTypes } from '@coop/domain'
import { accountLooks } from '@/components/member/accounts/accountLooks'
import { MemberPicker, type PickedMember } from '@/components/office/members/MemberPicker'
import { Chips, ChoiceField, DateField, Form, TextField, verbatim } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useOverview } from '@/hooks/data/useOffice'
import { useSaveAccount } from '@/hooks/data/useOfficeAccounts'
import { useZodForm } from '@/hooks/ui/useZodForm'

const SCHEMES_OFFERED = 6

const types = accountTypes.map((value) => ({ value, label: accountLooks[value].name }))

const schema = newAccountSchema.extend({
  memberId: z.string().min(1, 'Choose a member'),
  balanceDate: accountChangesSchema.shape.balanceDate,
})
type Values = z.output<typeof schema>

/** Picking a scheme that exists keeps its spelling, and so its totals, in one piece. */
function KnownSchemes({
  form,
}: {
  form: UseFormReturn<z.input<typeof schema>, unknown, Values>
}): ReactNode {
  const name = useWatch({ control: form.control, name: 'schemeName' })
  const byName = new Map(useOverview().data?.schemes.map((scheme) => [scheme.schemeName, scheme]))
  const options = [...byName.values()]
    .sort((left, right) => right.activeAccounts - left.activeAccounts)
    .slice(0, SCHEMES_OFFERED)
    .map((scheme) => ({ value: scheme, label: scheme.schemeName }))
  if (options.length === 0) return null
  return (
    <Chips
      label="Existing schemes"
      options={options}
      value={byName.get(name ?? '')}
      onChange={(scheme) => {
        if (!scheme) return
        form.setValue('schemeName', scheme.schemeName, { shouldDirty: true, shouldValidate: true })
        form.setValue('type', scheme.type, { shouldDirty: true })
      }}
    />
  )
}

interface AccountFormProps {
  account?: HeldAccount
  holder?: PickedMember
  onSaved: (account: HeldAccount) => void
  footer?: (edited: boolean) => ReactNode
}

export function AccountForm({ account, holder, onSaved, footer }: AccountFormProps): ReactElement {
  const today = useFormat().today()
  const form = useZodForm(schema, {
    memberId: holder?.id ?? '',
    accountNo: account?.accountNo ?? '',
    schemeName: account?.schemeName ?? '',
    type: account?.type ?? 'deposit',
    openedOn: account?.openedOn ?? today,
    balanceDate: account?.balanceDate ?? '',
  })
  const { control } = form
  const { save } = useSaveAccount(account)
  return (
    <Form
      form={form}
      footer={footer?.(form.formState.isDirty)}
      submitLabel={account ? 'Save' : 'Open account'}
      onSubmit={(values) => save(values).then(onSaved)}
    >
      <MemberPicker control={control} name="memberId" label="Member" initial={holder} />
      <TextField
        {...verbatim}
        control={control}
        name="accountNo"
        label="Account number"
        autoComplete="off"
      />
      <TextField control={control} name="schemeName" label="Scheme name" autoCapitalize="words" />
      {!account && <KnownSchemes form={form} />}
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        options={types}
        hint="A deposit can never go below zero. The others can, after a warning."
      />
      <DateField
        control={control}
        name="openedOn"
        label="Opened on"
        max={today}
        hint="Nothing can be posted before this date"
      />
      {account?.balanceDate && (
        <DateField
          control={control}
          name="balanceDate"
          label="Opening balance date"
          optional
          max={today}
          hint="The opening balance already counts everything before it"
        />
      )}
    </Form>
  )
}
