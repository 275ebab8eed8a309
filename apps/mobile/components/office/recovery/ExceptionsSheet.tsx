import Search from 'lucide-react-native/icons/search'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { OfficeSheet, RecoveryRow } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { SheetRow } from '@/components/member/recovery/SheetRow'
import { noRowMatches } from '@/components/member/recovery/SheetRows'
import { Button, PagedList, SearchField, Sheet } from '@/components/ui'
import { useAllRecovered, useUndoAllRecovered } from '@/hooks/data/useOfficeSheets'
import { useSheetRows } from '@/hooks/data/useRecovery'
import { RowSheet } from './RowSheet'

interface ExceptionsProps {
  sheet: OfficeSheet
  onClose: () => void
  /** Every row has its answer. */
  onDone: () => void
}

const noneYet = {
  icon: Search,
  title: 'No exceptions yet',
  message:
    'Search for each deduction that payroll did not make in full, and type what it recovered.',
}

function restLabel({ unansweredRows, rowCount }: OfficeSheet): string {
  if (unansweredRows === 0) return 'Continue'
  if (unansweredRows === rowCount) return 'All were recovered in full'
  return `The other ${countOf(unansweredRows, 'was', 'were')} recovered in full`
}

/** Payroll's answer by hand: find a row, type its figure, and be back at the search. */
export function ExceptionsSheet({ sheet, onClose, onDone }: ExceptionsProps): ReactElement {
  const [q, setSearch] = useState('')
  const [row, setRow] = useState<RecoveryRow>()
  const rows = useSheetRows(sheet.id, q ? { q } : { q, only: 'exceptionsOnly' })
  const rest = useAllRecovered(sheet.id)
  const undo = useUndoAllRecovered(sheet.id)
  if (row) {
    const back = (): void => setRow(undefined)
    const next = (): void => {
      setSearch('')
      back()
    }
    return <RowSheet sheet={sheet} row={row} onClose={back} onSaved={next} />
  }
  return (
    <Sheet title="Exceptions" visible onClose={onClose} scroll={false}>
      <SearchField
        label="Name or number"
        value={q}
        onChange={setSearch}
        autoFocus
        className="px-4 pb-3"
      />
      <PagedList
        query={rows}
        keyOf={({ id }) => id}
        empty={q ? noRowMatches : noneYet}
        renderRow={(found) => (
          <SheetRow row={found} own={false} asTable={false} onPress={() => setRow(found)} />
        )}
      />
      {q === '' && (
        <View className="gap-2 border-t border-line p-4">
          <Button
            label={restLabel(sheet)}
            needsInternet
            submits
            busy={rest.busy}
            onPress={() => void rest.run().then((done) => done && onDone())}
            className="min-h-12"
          />
          {sheet.unansweredRows === 0 && (
            <Button
              variant="quiet"
              label="Undo “recovered in full”"
              needsInternet
              busy={undo.busy}
              onPress={() => void undo.run()}
            />
          )}
        </View>
      )}
    </Sheet>
  )
}
