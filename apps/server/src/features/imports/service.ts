import type { ImportKind, ImportOptions, ImportOutcome, ImportTotals } from '@coop/contracts'
import type { Page, PageQuery, PastImport } from '@coop/contracts'
import { countOf, formatDate, todayIn } from '@coop/domain'
import { toInstant } from '../../platform/clock'
import type { Context } from '../../platform/context'
import { csvStream } from '../../platform/csv'
import type { Tx } from '../../platform/database/database'
import type { ImportRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import type { Download } from '../../platform/download'
import type { UploadedFile } from '../../platform/file-kinds'
import { newId } from '../../platform/ids'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found, Refusal } from '../../platform/refusal'
import { writeOrRehearse } from '../../platform/rehearsal'
import { dropCodeBatch } from '../activation-codes/service'
import { recordUndoneImport } from '../ledger/service'
import { readTable } from '../tables/service'
import { accountsImporter } from './accounts'
import { membersImporter } from './members'
import { nameLines, type Importer, type Job, type Plan } from './plan'
import type { ReportProgress } from './progress'
import * as queries from './queries'
import { transactionsImporter } from './transactions'

const importers: Record<ImportKind, Importer> = {
  members: membersImporter,
  accounts: accountsImporter,
  transactions: transactionsImporter,
}

const LONGEST_NAME = 120

function toPastImport(row: ImportRow): PastImport {
  const { id, kind, fileName, importedBy, undoneBy, undoneAt } = row
  return {
    ...(JSON.parse(row.totals) as ImportTotals),
    ...{ id, kind, fileName, importedBy, undoneBy },
    importedAt: toInstant(row.importedAt),
    undoneAt: undoneAt === null ? null : toInstant(undoneAt),
  }
}

async function refuseSameFile(
  tx: Tx,
  { caller }: Context,
  file: Pick<ImportRow, 'kind' | 'fingerprint'>
): Promise<void> {
  const same = await queries.selectSameFile(tx, { societyId: caller.societyId, ...file })
  if (!same) return
  const { timeZone, dateOrder } = caller.society
  const day = formatDate(todayIn(timeZone, same.importedAt), dateOrder)
  throw new Refusal(
    'already_imported',
    `These rows were already imported on ${day} by ${same.importedBy}, from ${same.fileName}. ` +
      'To import them again, undo that import first.'
  )
}

function warningOf({ lines, because }: Plan['matches']): string | null {
  if (lines.length === 0) return null
  const count = countOf(lines.length, 'row seems', 'rows seem')
  return `${count} to be there already (${nameLines(lines)}): ${because}.`
}

async function recordImport(
  tx: Tx,
  { caller, clock }: Context,
  file: Pick<ImportRow, 'id' | 'kind' | 'fileName' | 'fingerprint'>,
  { totals }: Plan
): Promise<void> {
  const row: ImportRow = {
    ...file,
    societyId: caller.societyId,
    totals: JSON.stringify(totals),
    importedBy: caller.member.fullName,
    importedAt: clock.now(),
    undoneBy: null,
    undoneAt: null,
  }
  await insertRows(tx, 'imports', [row])
}

type Upload = ImportOptions & { kind: ImportKind; file: UploadedFile }

/** Checks and saves a file in one write, so that a preview sees exactly what saving would. */
export async function importFile(
  context: Context,
  { kind, file, dryRun, confirm }: Upload,
  report: ReportProgress
): Promise<ImportOutcome> {
  const table = await readTable(context, file.bytes, importers[kind].layout, (done, total) =>
    report({ stage: 'reading', done, total })
  )
  const total = table.rows.length + table.faultyRows.length
  const advance: Job<unknown>['advance'] = (stage, done) => report({ stage, done, total })
  advance('checking', 0)
  const { problems, fingerprint } = table
  const fileName = file.name.slice(-LONGEST_NAME).replace(/\p{C}/gu, '') || kind

  const { outcome, afterwards } = await writeOrRehearse(context, dryRun, async (tx) => {
    if (problems.count === 0) await refuseSameFile(tx, context, { kind, fingerprint })
    const id = newId()
    const plan = await importers[kind].plan({ tx, context, importId: id, table, advance })
    const warning = warningOf(plan.matches)
    const unconfirmed = confirm ? null : warning
    if (dryRun || unconfirmed || problems.count > 0) await plan.rehearse?.()
    problems.refuseIfAny()

    const notes = [...table.notes, ...plan.notes]
    const review = { sample: plan.sample, notes, matches: plan.matches.lines.length, warning }
    const outcome = { id, kind, fileName, ...plan.totals, ...review }
    if (dryRun) return { outcome: { ...outcome, id: null }, afterwards: undefined }
    if (unconfirmed) throw new Refusal('confirmation_required', `${unconfirmed} Confirm to import.`)
    advance('saving', 0)
    await recordImport(tx, context, { id, kind, fileName, fingerprint }, plan)
    return { outcome, afterwards: await plan.save() }
  })
  afterwards?.()
  return outcome
}

/** Undoing twice is harmless, so a retry after a lost reply gets the same answer. */
export function undoImport(context: Context, id: string): Promise<PastImport> {
  const { db, caller, clock } = context
  return db.write(caller.societyId, async (tx) => {
    const row = found(await queries.selectImport(tx, caller, id), 'import')
    const past = toPastImport(row)
    if (past.undoneAt) return past
    const removed = await importers[row.kind].undo(tx, context, row)
    await dropCodeBatch(tx, caller, id)
    const what = countOf(removed, row.kind.slice(0, -1))
    await recordUndoneImport(tx, context, `${what} from ${row.fileName}`)
    const undone = { ...row, undoneBy: caller.member.fullName, undoneAt: clock.now() }
    await queries.markUndone(tx, undone)
    return toPastImport(undone)
  })
}

export async function getImport({ db, caller }: Context, id: string): Promise<PastImport> {
  return toPastImport(found(await queries.selectImport(db.read, caller, id), 'import'))
}

export async function listImports(
  { db, caller }: Context,
  { cursor, limit }: PageQuery
): Promise<Page<PastImport>> {
  const beforeId = readCursor(cursor, textKey)
  const rows = await queries.selectImports(db.read, caller, { beforeId, limit: limit + 1 })
  return toPage(rows, limit, (row) => row.id, toPastImport)
}

/** Headings alone: a sample row would sooner or later be imported as real. */
export function templateOf({ caller }: Context, kind: ImportKind): Download {
  const table = { header: importers[kind].template, batches: [] }
  return {
    name: `${kind} template`,
    extension: 'csv',
    content: () => csvStream(table, caller.society.moneyStyle),
  }
}
