import { writeAnswers } from '@coop/contracts'
import type { Answers, RecoveryRow, RowChanges, SheetOutcome } from '@coop/contracts'
import { api } from './api'
import { useRemoval } from './useRemoval'
import { useWrite, type Write } from './useWrite'

export interface RowEntry extends RowChanges {
  accountId: string
  reason?: string | null
  answers: Answers
}

interface RowSaver extends Write<RowEntry, SheetOutcome> {
  preview: (entry: RowEntry) => Promise<SheetOutcome>
}

/** Changes `row`, or without one adds a row to the sheet. */
export function useSaveRow(id: string, row?: RecoveryRow): RowSaver {
  const send = (entry: RowEntry, dryRun: boolean): Promise<SheetOutcome> => {
    const { accountId, reason, answers, ...amounts } = entry
    const query = { dryRun, reason, answers: writeAnswers(answers) }
    if (!row) return api.recovery.addRow({ params: { id }, query, body: { accountId, ...amounts } })
    const body = { ...amounts, version: row.version }
    return api.recovery.editRow({ params: { id, rowId: row.id }, query, body })
  }
  const done = row ? `Saved ${row.accountNo}` : 'Row added'
  return {
    ...useWrite((entry: RowEntry) => send(entry, false), { done }),
    preview: (entry) => send(entry, true),
  }
}

export function useRemoveRow({ id: rowId, sheetId: id }: RecoveryRow): Write<void, void> {
  return useRemoval(() => api.recovery.removeRow({ params: { id, rowId } }), {
    done: 'Row removed',
  })
}

/** Names the savings account that takes what a loan's row recovered beyond what was owed. */
export function useExcessAccount(id: string, rowId: string): Write<string, SheetOutcome> {
  return useWrite((excessAccountId: string) =>
    api.recovery.editRow({ params: { id, rowId }, body: { excessAccountId } })
  )
}
