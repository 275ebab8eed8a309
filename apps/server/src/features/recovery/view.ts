import type { Listing, RecoveryRow, RowNote, SheetScheme, SheetTotals } from '@coop/contracts'
import {
  dateAt,
  outstandingOf,
  rowStatusOf,
  toDecimal,
  toWholeMinor,
  type Recovery,
  type RowState,
} from '@coop/domain'
import { forEachPaced } from '../../platform/pacing'
import type { CreditedLine, Line, SchemePart } from './line-queries'

const LISTED_ROWS = 200

export function toListing<Row, Item>(rows: Row[], toItem: (row: Row) => Item): Listing<Item> {
  return { count: rows.length, items: rows.slice(0, LISTED_ROWS).map((row) => toItem(row)) }
}

export function toNote({ line: row, message }: { line: Line; message: string }): RowNote {
  const { id: rowId, line, memberId, membershipNo, fullName, currentNo: accountNo } = row
  const recoveredAmount = toDecimal(row.recovered)
  return { rowId, line, memberId, membershipNo, fullName, accountNo, recoveredAmount, message }
}

type Counted = Recovery & { answered: number }

const NO_ROWS: SheetTotals = {
  ...{ rowCount: 0, unansweredRows: 0, outstandingRows: 0 },
  ...{ dueAmount: '0.00', recoveredAmount: '0.00' },
  ...{ outstanding: '0.00', shortfall: '0.00', advance: '0.00' },
}

/** A sheet's totals once some of its rows have changed, without reading the others. */
export function totalsAfter(
  totals: SheetTotals,
  edits: readonly { before: Counted | null; after: Counted | null }[]
): SheetTotals {
  let { rowCount, unansweredRows, outstandingRows } = totals
  let [due, recovered, shortfall] = [
    toWholeMinor(totals.dueAmount),
    toWholeMinor(totals.recoveredAmount),
    toWholeMinor(totals.shortfall),
  ]
  function count(row: Counted | null, sign: 1 | -1): void {
    if (!row) return
    rowCount += sign
    if (!row.answered) unansweredRows += sign
    due += BigInt(sign * row.due)
    recovered += BigInt(sign * row.recovered)
    if (row.due <= row.recovered) return
    outstandingRows += sign
    shortfall += BigInt(sign * (row.due - row.recovered))
  }
  for (const { before, after } of edits) {
    count(before, -1)
    count(after, 1)
  }
  return {
    ...{ rowCount, unansweredRows, outstandingRows },
    dueAmount: toDecimal(due),
    recoveredAmount: toDecimal(recovered),
    outstanding: toDecimal(due - recovered),
    shortfall: toDecimal(shortfall),
    advance: toDecimal(shortfall - (due - recovered)),
  }
}

export function totalsOf(rows: readonly Counted[]): SheetTotals {
  return totalsAfter(
    NO_ROWS,
    rows.map((after) => ({ before: null, after }))
  )
}

const EMPTY_TALLY = { rowCount: 0, due: 0n, recovered: 0n, interest: 0n }
type Tally = Pick<SheetScheme, 'schemeId' | 'schemeName'> & typeof EMPTY_TALLY

/** By the schemes' names, and last the numbers that are no account. */
export async function totalsByScheme(parts: readonly SchemePart[]): Promise<SheetScheme[]> {
  const tallies = new Map<string | null, Tally>()
  await forEachPaced(parts, ({ schemeId, schemeName, rowCount = 1, due, recovered, interest }) => {
    const tally = tallies.get(schemeId) ?? { schemeId, schemeName, ...EMPTY_TALLY }
    tallies.set(schemeId, tally)
    tally.rowCount += rowCount
    tally.due += BigInt(due ?? 0)
    tally.recovered += BigInt(recovered ?? 0)
    tally.interest += BigInt(interest ?? 0)
  })
  const schemes = [...tallies.values()].map(({ due, recovered, interest, ...scheme }) => ({
    ...scheme,
    dueAmount: toDecimal(due),
    recoveredAmount: toDecimal(recovered),
    interest: toDecimal(interest),
  }))
  return schemes.sort(({ schemeName: left }, { schemeName: right }) =>
    left && right ? left.localeCompare(right) : Number(!left) - Number(!right)
  )
}

/** A row whose credit was reversed counts as recovering nothing. */
export function asCounted(line: CreditedLine): CreditedLine {
  return line.reversedById ? { ...line, recovered: 0, excess: 0 } : line
}

export function stateOf({ due, recovered, ...line }: CreditedLine): RowState {
  const waiting = recovered > line.excess && !line.transactionId && !line.isHistory
  return { due, recovered, answered: line.answered === 1, waiting }
}

export function toRow(line: CreditedLine): RecoveryRow {
  const row = asCounted(line)
  return {
    id: row.id,
    sheetId: row.sheetId,
    version: row.version,
    memberId: row.memberId,
    membershipNo: row.membershipNo,
    fullName: row.fullName,
    accountNo: row.currentNo,
    dueAmount: toDecimal(row.due),
    recoveredAmount: toDecimal(row.recovered),
    answered: row.answered === 1,
    outstanding: toDecimal(outstandingOf(row)),
    arrears: toDecimal(row.arrears),
    interest: toDecimal(row.interest ?? 0),
    accountId: row.accountId,
    schemeName: row.schemeName,
    accountType: row.accountType,
    status: rowStatusOf(stateOf(row)),
    isReversed: row.reversedById !== null,
    isHistory: row.isHistory === 1,
    excess: toDecimal(line.excess),
    excessAccountId: row.excessAccountId,
    transactionId: row.transactionId,
    creditedOn: row.position === null ? null : dateAt(row.position),
  }
}
