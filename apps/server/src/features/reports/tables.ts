import {
  dateAt,
  endOfDay,
  formatDate,
  toDecimal,
  todayIn,
  type CalendarDate,
  type DateRange,
} from '@coop/domain'
import type { Caller } from '../../platform/context'
import type { CsvRow, CsvTable } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import { readAhead } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { boundsOf } from '../history/service'
import { accountsAt, transactionsOf, type ReportAccount, type ReportTransaction } from './queries'

const accountHeader = ['Membership No', 'Member', 'Account No', 'Scheme', 'Type']

function accountCells(account: ReportAccount): CsvRow {
  const { membershipNo, fullName, accountNo, schemeName, type } = account
  return [membershipNo, fullName, accountNo, schemeName, type]
}

/** Before an imported opening balance the books know nothing, which is not the same as zero. */
function balanceCells(account: ReportAccount, date: CalendarDate, { society }: Caller): CsvRow {
  const { balanceDate, balance } = account
  if (!balanceDate || balanceDate <= date) return [{ amount: toDecimal(balance ?? 0) }, null]
  return [null, `No figures before ${formatDate(balanceDate, society.dateOrder)}`]
}

export function balancesTable(db: Db, caller: Caller, date: CalendarDate): CsvTable {
  async function* batches(): AsyncGenerator<CsvRow[]> {
    for await (const accounts of readAhead(accountsAt(db, caller, endOfDay(date)))) {
      yield accounts
        .filter((account) => account.openedOn <= date)
        .map((account) => [
          ...accountCells(account),
          { date: account.openedOn },
          account.status,
          { date },
          ...balanceCells(account, date, caller),
        ])
    }
  }
  const header = [...accountHeader, 'Opened On', 'Status Now', 'As Of', 'Balance', 'Note']
  return { header, batches: batches() }
}

const transactionHeader = [
  ...['Date', 'Description', 'Reference', 'Debit', 'Credit', 'Balance'],
  ...['Corrected', 'Posted By', 'Posted On', 'Category'],
]

function transactionCells(row: ReportTransaction, postedOn: CalendarDate): CsvRow {
  const amount = { amount: toDecimal(row.amount) }
  return [
    { date: dateAt(row.position) },
    row.description,
    row.reference,
    row.kind === 'debit' ? amount : null,
    row.kind === 'credit' ? amount : null,
    { amount: toDecimal(row.balanceAfter) },
    row.version > 1 ? 'yes' : null,
    row.postedBy,
    { date: postedOn },
    row.category,
  ]
}

/** Finding a date in a time zone is slow, and every zone's day turns on a whole quarter hour. */
function dayFinder(timeZone: string): (instant: number) => CalendarDate {
  const days = new Map<number, CalendarDate>()
  return (instant) => {
    const quarter = Math.floor(instant / 900_000)
    const day = days.get(quarter) ?? todayIn(timeZone, instant)
    days.set(quarter, day)
    return day
  }
}

export function transactionsTable(db: Db, caller: Caller, range: DateRange): CsvTable {
  const span = boundsOf(range)
  const dayOf = dayFinder(caller.society.timeZone)
  async function* batches(): AsyncGenerator<CsvRow[]> {
    for await (const accounts of readAhead(accountsAt(db, caller, 0))) {
      const cells = new Map(accounts.map((account) => [account.numberKey, accountCells(account)]))
      for await (const rows of readAhead(transactionsOf(db, caller, accounts, span))) {
        yield rows.map((row) => [
          ...found(cells.get(row.numberKey), 'account'),
          ...transactionCells(row, dayOf(row.postedAt)),
        ])
      }
    }
  }
  return { header: [...accountHeader, ...transactionHeader], batches: batches() }
}
