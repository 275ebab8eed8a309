import { useEffect, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'
import type { Account } from '@coop/contracts'
import { accountRules, categoryFits, chosenCategories, defaultCategory } from '@coop/domain'
import { SelectField, Stretch } from '@/components/ui'
import type { EntryFormState } from './entryValues'

interface CategoryFieldsProps {
  form: EntryFormState
  account: Account | undefined
}

/** What an entry is for. */
export function CategoryFields({ form, account }: CategoryFieldsProps): ReactNode {
  const { control } = form
  const [kind, category] = useWatch({ control, name: ['kind', 'category'] })
  useEffect(() => {
    if (category && !categoryFits(category, kind)) form.setValue('category', defaultCategory(kind))
  }, [form, category, kind])
  if (!category) return null
  const names = accountRules[account?.type ?? 'deposit'].categoryNames
  const options = chosenCategories
    .filter((value) => categoryFits(value, kind))
    .map((value) => ({ value, label: names[value] }))
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <Stretch from={160}>
        <SelectField control={control} name="category" label="Category" options={options} />
      </Stretch>
    </View>
  )
}
