import { countOf, dateAt, formatDate, formatMonth } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { ImportRow, TransactionRow } from '../../platform/database/tables'
import { forEachPaced, mapPaced } from '../../platform/pacing'
import { Refusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { dropCodeBatch } from '../activation-codes/service'
import { entriesOf, type Plan } from '../batches/service'
import { cannotUndo, refuseEdited, type Importer } from './plan'

async function refuseEditedRows(db: Db, context: Context, all: TransactionRow[]): Promise<void> {
  const edited = all.filter((row) => row.version > 1)
  const [first] = edited
  if (!first) return
  const { accountNo } = await requireAccount(db, context.caller, first.accountId)
  const day = formatDate(dateAt(first.position), context.caller.society.dateOrder)
  refuseEdited(edited.length, 'transactions', `${accountNo} on ${day}`)
}

/** Its sheet would go on saying that the money was credited. */
function refuseMatchedRows(all: TransactionRow[]): void {
  const months = new Set(all.flatMap((row) => (row.sheetId && row.forMonth) || []))
  if (months.size === 0) return
  const names = [...months].sort().map(formatMonth).join(', ')
  throw cannotUndo(
    `its credits are matched to the recovery sheet for ${names}. Undo that posting first.`
  )
}

/** Deletes the entries that an import made, each as a correction that its member can see. */
export async function planUndo(
  db: Db,
  context: Context,
  { id, kind, fileName }: ImportRow,
  importer: Importer
): Promise<Plan<void>> {
  const entries = await entriesOf(db, context.caller, id)
  if (!entries) return { source: null, changes: [], conclude: () => undefined }
  const own = await importer.undo?.(db, context, id)
  const touched: TransactionRow[] = []
  await forEachPaced(entries, (row) => (row.sheetId || row.version > 1) && touched.push(row))
  refuseMatchedRows(touched)
  await refuseEditedRows(db, context, touched)
  return {
    source: { kind: 'import', id, title: fileName },
    undoes: `${countOf(own?.removes ?? entries.length, kind.slice(0, -1))} from ${fileName}`,
    changes: await mapPaced(entries, (row) => ({ action: 'delete', row }) as const),
    conclude({ problems: [first] }) {
      if (first) throw new Refusal(first.code, cannotUndo(first.message).message)
    },
    async after(tx) {
      await (await importer.undo?.(tx, context, id))?.remove(tx)
      await dropCodeBatch(tx, context.caller, id)
    },
  }
}
