import {
  monthField,
  type OfficeSheet,
  type OfficeSheetDetail,
  type OwnSheet,
  type Page,
  type PageQuery,
  type RecoveryRow,
  type RowSearch,
} from '@coop/contracts'
import { dateAt, groupBy, hasRole, toDecimal } from '@coop/domain'
import type { Caller, Context, Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { integerKey, readCursor, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { selectPostings } from './credit-queries'
import { selectOwnLines, selectWaitingSheetIds } from './row-queries'
import { searchLines } from './row-search'
import { selectSheetBy, selectSheets } from './sheet-queries'
import { toRow, toSheet, totalsOf } from './view'

const seesAllRows = ({ member }: Caller): boolean => hasRole(member.role, 'board')

export async function requireSheet(db: Db, scope: Scope, id: string): Promise<SheetRecord> {
  return found(await selectSheetBy(db, scope, 'id', id), 'recovery sheet')
}

function sheetsOnPage(db: Db, scope: Scope, { cursor, limit }: PageQuery): Promise<SheetRecord[]> {
  return selectSheets(db, scope, { before: readCursor(cursor, monthField), limit: limit + 1 })
}

/** Gives the way to show each of `sheets`, which run newest first, to this caller. */
async function ownViewOf(
  db: Db,
  caller: Caller,
  sheets: SheetRecord[]
): Promise<(sheet: SheetRecord) => OwnSheet> {
  const lines = await selectOwnLines(db, {
    societyId: caller.societyId,
    memberId: caller.member.id,
    from: sheets.at(-1)?.month ?? '',
    to: sheets[0]?.month ?? '',
  })
  lines.sort((left, right) => left.place - right.place)
  const bySheet = groupBy(lines, (line) => line.sheetId)
  return (sheet) => {
    const own = bySheet.get(sheet.id) ?? []
    const totals = seesAllRows(caller) ? {} : totalsOf(own)
    return { ...toSheet(sheet), ...totals, ownRows: own.map(toRow) }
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
  { cursor, limit, ...search }: RowSearch
): Promise<Page<RecoveryRow>> {
  const memberId = seesAllRows(caller) ? undefined : caller.member.id
  const page = { after: readCursor(cursor, integerKey), limit: limit + 1 }
  const mayReadAll = !memberId && (search.q || search.outstandingOnly)
  return db[mayReadAll ? 'scan' : 'snapshot'](async (read) => {
    const sheet = await requireSheet(read, caller, id)
    const lines = await searchLines(read, sheet, { ...search, memberId }, page)
    return toPage(lines, limit, (row) => row.place, toRow)
  })
}

export function listOfficeSheets(
  { db, caller }: Context,
  page: PageQuery
): Promise<Page<OfficeSheet>> {
  return db.snapshot(async (read) => {
    const sheets = await sheetsOnPage(read, caller, page)
    const waiting = await selectWaitingSheetIds(read, caller)
    const show = (row: SheetRecord): OfficeSheet => ({
      ...toSheet(row),
      waiting: waiting.has(row.id),
    })
    return toPage(sheets, page.limit, (row) => row.month, show)
  })
}

export function getOfficeSheet({ db, caller }: Context, id: string): Promise<OfficeSheetDetail> {
  return db.scan(async (read) => {
    const sheet = await requireSheet(read, caller, id)
    const waiting = (await selectWaitingSheetIds(read, caller)).has(id)
    const postings = (await selectPostings(read, sheet)).map(({ day, credits, amount }) => ({
      date: dateAt(day),
      credits,
      amount: toDecimal(BigInt(amount)),
    }))
    return { ...toSheet(sheet), waiting, postings }
  })
}
