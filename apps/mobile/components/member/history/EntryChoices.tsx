import type { ReactElement } from 'react'
import { accountRules, categories, type AccountType } from '@coop/domain'
import { RowGroup, SectionLabel } from '@/components/ui'
import { categoryIcons } from './entryLooks'
import { ChoiceRow } from './PeriodChoices'
import type { EntryFilter } from './useFilters'

export function entryFilterName({ kind, category }: EntryFilter, type: AccountType): string {
  if (category) return accountRules[type].categoryNames[category]
  return kind ? { credit: 'Credits', debit: 'Debits' }[kind] : 'All entries'
}

const byCategory = categories.filter((name) => name !== 'opening').map((category) => ({ category }))

interface EntryChoicesProps {
  type: AccountType
  entries: EntryFilter
  /** The categories of the account's entries, where all of them are known. */
  used?: Set<string>
  onChange: (entries: EntryFilter) => void
}

export function EntryChoices({ type, entries, used, onChange }: EntryChoicesProps): ReactElement {
  const byKind: EntryFilter[] = accountRules[type].isSavings
    ? [{}, { kind: 'credit' }, { kind: 'debit' }]
    : [{}]
  const offered = byCategory.filter(({ category }) => used?.has(category) ?? true)
  const rowOf = (choice: EntryFilter): ReactElement => {
    const title = entryFilterName(choice, type)
    return (
      <ChoiceRow
        key={title}
        title={title}
        icon={choice.category && categoryIcons[choice.category]}
        chosen={title === entryFilterName(entries, type)}
        onPress={() => onChange(choice)}
      />
    )
  }
  return (
    <>
      <RowGroup>{byKind.map(rowOf)}</RowGroup>
      {offered.length > 0 && (
        <>
          <SectionLabel title="By category" />
          <RowGroup>{offered.map(rowOf)}</RowGroup>
        </>
      )}
    </>
  )
}
