import type { Listing, RecoveryRow, RecoverySheet, RowNote, SheetTotals } from '@coop/contracts'
import {
  dateAt,
  outstandingOf,
  paymentStatusOf,
  sumMoney,
  toDecimal,
  type Recovery,
} from '@coop/domain'
import { toInstant } from '../../platform/clock'
import type { SheetRecord } from '../../platform/database/tables'
import type { SavedLine, SheetLine } from './row-queries'

const LISTED_ROWS = 200

export function toListing<Row, Item>(rows: Row[], toItem: (row: Row) => Item): Listing<Item> {
  return { count: rows.length, items: rows.slice(0, LISTED_ROWS).map((row) => toItem(row)) }
}

export function toNote(row: SheetLine, message: string): RowNote {
  const { line, membershipNo, fullName, accountNo, recovered } = row
  return { line, membershipNo, fullName, accountNo, recoveredAmount: toDecimal(recovered), message }
}

export function totalsOf(rows: readonly Recovery[]): SheetTotals {
  const due = sumMoney(rows.map((row) => row.due))
  const recovered = sumMoney(rows.map((row) => row.recovered))
  const short = rows.map(outstandingOf).filter((amount) => amount > 0)
  const shortfall = sumMoney(short)
  return {
    rowCount: rows.length,
    outstandingRows: short.length,
    dueAmount: toDecimal(due),
    recoveredAmount: toDecimal(recovered),
    outstanding: toDecimal(due - recovered),
    shortfall: toDecimal(shortfall),
    advance: toDecimal(shortfall - (due - recovered)),
  }
}

export function toSheet({ societyId: _, uploadedAt, ...sheet }: SheetRecord): RecoverySheet {
  return { ...sheet, uploadedAt: toInstant(uploadedAt) }
}

export function toRow(row: SavedLine): RecoveryRow {
  return {
    id: row.id,
    sheetId: row.sheetId,
    memberId: row.memberId,
    membershipNo: row.membershipNo,
    fullName: row.fullName,
    accountNo: row.accountNo,
    dueAmount: toDecimal(row.due),
    recoveredAmount: toDecimal(row.recovered),
    outstanding: toDecimal(outstandingOf(row)),
    accountId: row.accountId,
    schemeName: row.schemeName,
    status: paymentStatusOf(row, row.transactionId !== null),
    transactionId: row.transactionId,
    creditedOn: row.position === null ? null : dateAt(row.position),
  }
}
