import {
  monthField,
  type OfficeSheet,
  type OfficeSheetDetail,
  type OwnSheet,
  type Page,
  type PageQuery,
  type RecoveryRow,
  type RecoverySheet,
  type RowSearch,
} from '@coop/contracts'
import {
  dateAt,
  groupBy,
  hasRole,
  isInSpan,
  salarySpanOf,
  suggestPostingDate,
  toDecimal,
} from '@coop/domain'
import { toInstant } from '../../platform/clock'
import { todayFor, type Caller, type Context, type Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { integerKey, readCursor, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { selectTermsAccounts } from '../standing/service'
import { selectPostings } from './entry-queries'
import { searchLines, selectOwnLines, selectRowMonths, selectSchemeParts } from './line-queries'
import * as queries from './sheet-queries'
import { asCounted, toRow, totalsAfter, totalsByScheme, totalsOf } from './view'

const seesAllRows = ({ member }: Caller): boolean => hasRole(member.role, 'board')

export async function requireSheet(db: Db, scope: Scope, id: string): Promise<SheetRecord> {
  return found(await queries.selectSheetBy(db, scope, 'id', id), 'recovery sheet')
}

/** The stored totals count every credit, so those that have been reversed are taken off here. */
function toSheet(record: SheetRecord, reversed: queries.ReversedRow[]): RecoverySheet {
  const { id, month, version, uploadedBy, postedOn } = record
  const own = reversed.filter((row) => row.sheetId === id)
  const totals = totalsAfter(
    record,
    own.map((before) => ({ before, after: { ...before, recovered: 0 } }))
  )
  return {
    id,
    month,
    version,
    uploadedBy,
    uploadedAt: toInstant(record.uploadedAt),
    postedOn,
    ...totals,
  }
}

const reversedIn = (db: Db, sheets: SheetRecord[]): Promise<queries.ReversedRow[]> =>
  queries.selectReversedRows(
    db,
    sheets.map((sheet) => sheet.id)
  )

export async function showSheet(db: Db, sheet: SheetRecord): Promise<RecoverySheet> {
  return toSheet(sheet, await reversedIn(db, [sheet]))
}

function sheetsOnPage(db: Db, scope: Scope, { cursor, limit }: PageQuery): Promise<SheetRecord[]> {
  return queries.selectSheets(db, scope, {
    before: readCursor(cursor, monthField),
    limit: limit + 1,
  })
}

/** Gives the way to show each of `sheets`, which run newest first, to this caller. */
async function ownViewOf(
  db: Db,
  caller: Caller,
  sheets: SheetRecord[]
): Promise<(sheet: SheetRecord) => OwnSheet> {
  const { societyId, member } = caller
  const months = { from: sheets.at(-1)?.month ?? '', to: sheets[0]?.month ?? '' }
  const lines = await selectOwnLines(db, { societyId, memberId: member.id, ...months })
  lines.sort((left, right) => left.place - right.place)
  const bySheet = groupBy(lines, (line) => line.sheetId)
  const reversed = seesAllRows(caller) ? await reversedIn(db, sheets) : []
  const rowMonths = await selectRowMonths(db, caller, member.id)
  const accounts = await selectTermsAccounts(
    db,
    caller,
    rowMonths.map(({ id }) => id)
  )
  const paying = rowMonths.flatMap((rows) => {
    const account = accounts.find(({ id }) => id === rows.id)
    return account ? { ...account, span: salarySpanOf(account, rows) } : []
  })
  return (sheet) => {
    const own = bySheet.get(sheet.id) ?? []
    const totals = seesAllRows(caller) ? {} : totalsOf(own.map(asCounted))
    const leftOut = paying
      .filter(
        ({ id, span }) => isInSpan(sheet.month, span) && !own.some((line) => line.accountId === id)
      )
      .map(({ id: accountId, accountNo, schemeName }) => ({ accountId, accountNo, schemeName }))
    return { ...toSheet(sheet, reversed), ...totals, ownRows: own.map(toRow), leftOut }
  }
}

export function listSheets({ db, caller }: Context, page: PageQuery): Promise<Page<OwnSheet>> {
  return db.snapshot(async (read) => {
    const sheets = await sheetsOnPage(read, caller, page)
    return toPage(sheets, page.limit, (row) => row.month, await ownViewOf(read, caller, sheets))
  })
}

export function getSheet({ db, caller }: Context, id: string): Promise<OwnSheet> {
  return db.snapshot(async (read) => {
    const sheet = await requireSheet(read, caller, id)
    return (await ownViewOf(read, caller, [sheet]))(sheet)
  })
}

export function listRows(
  { db, caller }: Context,
  id: string,
  { cursor, limit, ...filter }: RowSearch
): Promise<Page<RecoveryRow>> {
  const memberId = seesAllRows(caller) ? undefined : caller.member.id
  const page = { after: readCursor(cursor, integerKey), limit: limit + 1 }
  const mayReadAll = !memberId && Object.values(filter).some(Boolean)
  return db[mayReadAll ? 'scan' : 'snapshot'](async (read) => {
    const sheet = await requireSheet(read, caller, id)
    const lines = await searchLines(read, sheet, { ...filter, memberId }, page)
    return toPage(lines, limit, (row) => row.place, toRow)
  })
}

export function listOfficeSheets(
  { db, caller }: Context,
  page: PageQuery
): Promise<Page<OfficeSheet>> {
  return db.snapshot(async (read) => {
    const sheets = await sheetsOnPage(read, caller, page)
    const waiting = await queries.selectWaitingSheetIds(read, caller)
    const reversed = await reversedIn(read, sheets)
    const show = (row: SheetRecord): OfficeSheet => ({
      ...toSheet(row, reversed),
      waiting: waiting.has(row.id),
    })
    return toPage(sheets, page.limit, (row) => row.month, show)
  })
}

export function getOfficeSheet(context: Context, id: string): Promise<OfficeSheetDetail> {
  const { caller } = context
  return context.db.scan(async (db) => {
    const sheet = await requireSheet(db, caller, id)
    const reversed = await reversedIn(db, [sheet])
    const reversedIds = reversed.map((row) => row.id)
    const earlier = (await queries.selectSheetMonths(db, caller)).filter(
      ({ month }) => month < sheet.month
    )
    const posted = earlier.flatMap(({ month, postedOn }) => (postedOn ? { month, postedOn } : []))
    return {
      ...toSheet(sheet, reversed),
      waiting: (await queries.selectWaitingSheetIds(db, caller)).has(id),
      postings: (await selectPostings(db, sheet)).map(({ day, credits, amount }) => {
        return { date: dateAt(day), credits, amount: toDecimal(BigInt(amount)) }
      }),
      schemes: await totalsByScheme(await selectSchemeParts(db, sheet, reversedIds)),
      suggestedDate: suggestPostingDate(sheet.month, posted.at(-1), todayFor(context)),
      unpostedBefore: earlier.filter(({ postedOn }) => !postedOn).map(({ month }) => month),
    }
  })
}
