import { useFocusEffect } from 'expo-router'
import { useCallback, type ReactElement } from 'react'
import { societyChangesSchema, type Society, type SocietyChanges } from '@coop/contracts'
import { Screen } from '@/components/layout'
import {
  DetailRow,
  Form,
  RowGroup,
  SectionLabel,
  SwitchField,
  TextField,
  verbatim,
} from '@/components/ui'
import { UntilEdited } from '@/components/ui/fields/UntilEdited'
import { useHome } from '@/hooks/data/useHome'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useChangeSociety } from '@/hooks/data/useOffice'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { BooksLock } from './BooksLock'
import { RegionFields } from './RegionFields'

function settingsOf(society: Society): SocietyChanges {
  const { name, currency, locale, timeZone, yearStarts, activationRequired } = society
  const letterhead = { address: society.address, registrationNo: society.registrationNo }
  return { name, ...letterhead, currency, locale, timeZone, yearStarts, activationRequired }
}

function SettingsForm({ society }: { society: Society }): ReactElement {
  const form = useZodForm(societyChangesSchema, settingsOf(society))
  const { save } = useChangeSociety(society)
  return (
    <Form form={form} submitLabel="Save settings" onSubmit={save}>
      <SectionLabel title="The society" />
      <TextField control={form.control} name="name" label="Society name" autoCapitalize="words" />
      <TextField
        control={form.control}
        name="address"
        label="Address"
        optional
        multiline
        hint="Printed on statements and receipts, with the registration number."
      />
      <TextField
        control={form.control}
        name="registrationNo"
        label="Registration number"
        optional
        {...verbatim}
      />
      <RegionFields control={form.control} />
      <SectionLabel title="Registering" />
      <SwitchField
        control={form.control}
        name="activationRequired"
        label="Ask for an activation code"
        hint="Without it, anyone who knows the society code and the number of a member who has not registered can register as them and see their savings."
      />
    </Form>
  )
}

export function SettingsScreen(): ReactElement {
  const { society } = useIdentity()
  const { refetch } = useHome()
  // A colleague may have changed the settings since Home brought them.
  useFocusEffect(useCallback(() => void refetch(), [refetch]))
  return (
    <Screen title="Settings" back="/admin" narrow>
      <RowGroup>
        <DetailRow label="Society code" value={society.code} />
      </RowGroup>
      <BooksLock />
      <UntilEdited item={society}>{(latest) => <SettingsForm society={latest} />}</UntilEdited>
    </Screen>
  )
}
