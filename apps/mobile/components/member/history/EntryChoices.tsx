import type { ReactElement } from 'react'
import { RowGroup } from '@/components/ui'
import { ChoiceRow } from './PeriodChoices'
import type { EntryFilter } from './useFilters'

export function entryFilterName({ kind }: EntryFilter): string {
  return kind ? { credit: 'Credits', debit: 'Debits' }[kind] : 'All entries'
}

const byKind: EntryFilter[] = [{}, { kind: 'credit' }, { kind: 'debit' }]

interface EntryChoicesProps {
  entries: EntryFilter
  onChange: (entries: EntryFilter) => void
}

export function EntryChoices({ entries, onChange }: EntryChoicesProps): ReactElement {
  const rowOf = (choice: EntryFilter): ReactElement => {
    const title = entryFilterName(choice)
    const chosen = title === entryFilterName(entries)
    return <ChoiceRow key={title} title={title} chosen={chosen} onPress={() => onChange(choice)} />
  }
  return <RowGroup>{byKind.map(rowOf)}</RowGroup>
}
