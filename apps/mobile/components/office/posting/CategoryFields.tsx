import { useEffect, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'
import type { Account } from '@coop/contracts'
import {
  accountRules,
  addMonths,
  categoryFits,
  chosenCategories,
  defaultCategory,
  monthOf,
} from '@coop/domain'
import { MonthField, SelectField, Stretch } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { usualMonth, type EntryFormState } from './entryValues'

interface CategoryFieldsProps {
  form: EntryFormState
  account: Account | undefined
}

/** What an entry is for. */
export function CategoryFields({ form, account }: CategoryFieldsProps): ReactNode {
  const { control } = form
  const [kind, category, forMonth] = useWatch({ control, name: ['kind', 'category', 'forMonth'] })
  const format = useFormat()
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
      <Stretch from={130}>
        <SelectField control={control} name="category" label="Category" options={options} />
      </Stretch>
      {account && category === 'payment' && (account.behind !== null || !!forMonth) && (
        <Stretch from={185}>
          <MonthField
            control={control}
            name="forMonth"
            label="For the salary month"
            none="No month"
            preset={usualMonth(account)}
            hint={
              usualMonth(account) ? `Behind by ${format.money(account.behind ?? '0')}` : undefined
            }
            from={account.firstMonth ?? monthOf(account.openedOn)}
            to={addMonths(monthOf(format.today()), 1)}
          />
        </Stretch>
      )}
    </View>
  )
}
