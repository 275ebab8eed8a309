import { useState, type ReactElement } from 'react'
import { societyChangesSchema, type Society, type SocietyChanges } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { DetailRow, Form, RowGroup, SwitchField, TextField } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useChangeSociety } from '@/hooks/data/useOffice'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { RegionFields } from './RegionFields'

function settingsOf(society: Society): SocietyChanges {
  const { name, currency, locale, timeZone, yearStarts, activationRequired } = society
  return { name, currency, locale, timeZone, yearStarts, activationRequired }
}

interface SettingsFormProps {
  society: Society
  onSaved: (society: Society) => void
}

function SettingsForm({ society, onSaved }: SettingsFormProps): ReactElement {
  const form = useZodForm(societyChangesSchema, settingsOf(society))
  const { save } = useChangeSociety(society)
  return (
    <Form form={form} submitLabel="Save settings" onSubmit={(values) => save(values).then(onSaved)}>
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
  // A save starts the form afresh, with any colleague's changes in it.
  const [shown, setShown] = useState({ society, saves: 0 })
  return (
    <Screen title="Settings" back="/admin" narrow>
      <RowGroup>
        <DetailRow label="Society code" value={society.code} />
      </RowGroup>
      <SettingsForm
        key={shown.saves}
        society={shown.society}
        onSaved={(saved) => setShown({ society: saved, saves: shown.saves + 1 })}
      />
    </Screen>
  )
}
