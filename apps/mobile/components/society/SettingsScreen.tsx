import type { ReactElement } from 'react'
import { societyChangesSchema, type Society, type SocietyChanges } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { DetailRow, Form, RowGroup, SwitchField, TextField } from '@/components/ui'
import { useIdentity } from '@/hooks/useIdentity'
import { useChangeSociety } from '@/hooks/useOffice'
import { useZodForm } from '@/hooks/useZodForm'
import { changedFields } from '@/lib/changedFields'
import { RegionFields } from './RegionFields'

function settingsOf(society: Society): SocietyChanges {
  const { name, currency, locale, timeZone, yearStarts, activationRequired } = society
  return { name, currency, locale, timeZone, yearStarts, activationRequired }
}

function SettingsForm({ society }: { society: Society }): ReactElement {
  const form = useZodForm(societyChangesSchema, settingsOf(society))
  const change = useChangeSociety()
  const save = async (values: SocietyChanges): Promise<void> => {
    form.reset(settingsOf(await change.save(changedFields(form.formState.defaultValues, values))))
  }
  return (
    <Form form={form} submitLabel="Save settings" onSubmit={save}>
      <TextField control={form.control} name="name" label="Society name" autoCapitalize="words" />
      <RegionFields control={form.control} />
      <SwitchField
        control={form.control}
        name="activationRequired"
        label="Ask for an activation code"
        hint="Without it, anyone who knows the society code and a pending member’s number can register as them and see their savings."
      />
    </Form>
  )
}

export function SettingsScreen(): ReactElement {
  const { society } = useIdentity()
  return (
    <Screen title="Settings" back="/admin" narrow>
      <RowGroup>
        <DetailRow label="Society code" value={society.code} />
      </RowGroup>
      <SettingsForm society={society} />
    </Screen>
  )
}
