import type { ImportKind, ImportOptions, ImportOutcome, ImportTotals } from '@coop/contracts'
import type { Page, PageQuery, PastImport } from '@coop/contracts'
import { formatDate, todayIn } from '@coop/domain'
import { toInstant } from '../../platform/clock'
import type { Context } from '../../platform/context'
import { csvStream } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import type { ImportRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import type { Download } from '../../platform/download'
import type { UploadedFile } from '../../platform/file-kinds'
import { newId } from '../../platform/ids'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found, Refusal } from '../../platform/refusal'
import { runBatch } from '../batches/service'
import { readTable } from '../spreadsheets/service'
import { accountsImporter } from './accounts'
import { membersImporter } from './members'
import type { Importer, Job } from './plan'
import type { ReportProgress } from './progress'
import * as queries from './queries'
import { transactionsImporter } from './transactions'
import { planUndo } from './undo'

const importers: Record<ImportKind, Importer> = {
  members: membersImporter,
  accounts: accountsImporter,
  transactions: transactionsImporter,
}

function toPastImport(row: queries.ImportRecord): PastImport {
  const { id, kind, fileName, undoneBy, undoneAt } = row
  return {
    ...(JSON.parse(row.totals) as ImportTotals),
    ...{ id, kind, fileName, importedBy: row.postedBy, undoneBy },
    importedAt: toInstant(row.postedAt),
    undoneAt: undoneAt === null ? null : toInstant(undoneAt),
  }
}

async function refuseSameFile(
  db: Db,
  { caller }: Context,
  file: Pick<ImportRow, 'kind' | 'fingerprint'>
): Promise<void> {
  const same = await queries.selectSameFile(db, { societyId: caller.societyId, ...file })
  if (!same) return
  const { timeZone, dateOrder } = caller.society
  const day = formatDate(todayIn(timeZone, same.postedAt), dateOrder)
  throw new Refusal(
    'already_imported',
    `These rows were already imported on ${day} by ${same.postedBy}, from ${same.fileName}. ` +
      'To import them again, undo that import first.'
  )
}

type Upload = Partial<ImportOptions> & { kind: ImportKind; file: UploadedFile }

export async function importFile(
  context: Context,
  { kind, file, ...options }: Upload,
  report: ReportProgress
): Promise<ImportOutcome> {
  const table = await readTable(context, kind, file, {
    ...options,
    onProgress: (done, total) => report({ stage: 'reading', done, total }),
  })
  const total = table.rows.length + table.faultyRows.length
  const advance: Job['advance'] = (stage, done) =>
    report({ stage, done: Math.min(done, total), total })
  advance('checking', 0)
  const { fingerprint, fileName } = table

  return runBatch(context, { ...options, onProgress: advance }, async (db, questions) => {
    const problems = table.begin(questions)
    const isRead = problems.count === 0 && problems.openChoices.length === 0
    if (isRead) await refuseSameFile(db, context, { kind, fingerprint })
    const id = newId()
    const job = { db, questions, problems, context, importId: id, table, advance }
    const plan = await importers[kind].plan(job)
    const { totals, matches } = plan
    const sample = plan.sample.map((each) => ({
      ...each,
      line: problems.at(each.line, null, '').line,
    }))
    const row = { id, societyId: context.caller.societyId, kind, fileName, fingerprint }
    return {
      ...plan,
      source: { kind: 'import', id, title: fileName },
      changes: plan.changes ?? [],
      conclude(review) {
        plan.blame?.(review.problems)
        problems.refuseIfAny()
        return {
          ...{ id: options.dryRun ? null : id, kind, fileName, ...totals, sample },
          notes: [...table.notes, ...plan.notes],
          matches: matches.reduce((sum, { count }) => sum + count, 0),
          warning: matches.map(({ warning }) => warning).join(' ') || null,
          questions: review.questions,
        }
      },
      stillHolds: async (tx) => !(await queries.selectSameFile(tx, row)),
      async after(tx) {
        await insertRows(tx, 'imports', [{ ...row, totals: JSON.stringify(totals) }])
        await table.remember(tx)
      },
    }
  })
}

/** Undoing twice is harmless, so a retry after a lost reply gets the same answer. */
export async function undoImport(context: Context, id: string): Promise<PastImport> {
  await runBatch(context, {}, async (db) => {
    const past = found(await queries.selectImport(db, context.caller, id), 'import')
    return planUndo(db, context, past, importers[past.kind])
  })
  return getImport(context, id)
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
