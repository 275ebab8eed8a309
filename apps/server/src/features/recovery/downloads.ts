import {
  addMonths,
  isLoan,
  monthlyTermsOf,
  sumMoney,
  toDecimal,
  type MinorUnits,
} from '@coop/domain'
import type { Context } from '../../platform/context'
import { csvStream, type CsvCell, type CsvRow, type CsvTable } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import type { Download } from '../../platform/download'
import { forEachPaced, groupPaced, mapPaced } from '../../platform/pacing'
import { selectAllTermsAccounts } from '../standing/service'
import { selectAllLines, type Line } from './line-queries'
import { byText, demandedLines } from './lines'
import { requireSheet } from './reading'
import { selectHolders } from './sheet-queries'
import { totalsByScheme } from './view'

const money = (amount: MinorUnits | bigint): CsvCell => ({ amount: toDecimal(amount) })
const dueOfAll = (lines: Line[]): CsvCell => money(sumMoney(lines.map((line) => line.due)))

/** A line for each member, with a column for each scheme. */
async function payrollTable(db: Db, sheet: SheetRecord): Promise<CsvTable> {
  const lines = await selectAllLines(db, sheet)
  const schemes = await totalsByScheme(lines)
  const byMember = await groupPaced(lines, (line) => line.memberId)
  const holders = [...(await selectHolders(db, lines)).values()]
  holders.sort((left, right) => byText(left.numberKey, right.numberKey))
  const rows: CsvRow[] = []
  await forEachPaced(holders, ({ id, membershipNo, employeeNo, fullName }) => {
    const own = byMember.get(id) ?? []
    const cells = schemes.map(({ schemeId }) => {
      const inScheme = own.filter((line) => line.schemeId === schemeId)
      return inScheme.length > 0 ? dueOfAll(inScheme) : null
    })
    rows.push([membershipNo, employeeNo, fullName, ...cells, dueOfAll(own)])
  })
  const names = schemes.map(({ schemeName }) => schemeName ?? 'Other')
  return { header: ['Membership No', 'Employee No', 'Name', ...names, 'Total'], batches: [rows] }
}

/**
 * An account with terms is asked what preparing would ask, and any other what it was last time.
 * `recovered` starts as the amount due, so that only the exceptions need typing.
 */
async function nextMonthTable(db: Db, sheet: SheetRecord): Promise<CsvTable> {
  const accounts = await selectAllTermsAccounts(db, sheet)
  const demanded = await demandedLines(db, { ...sheet, month: addMonths(sheet.month, 1) }, accounts)
  const notCopied = new Set<string | null>(
    accounts
      .filter(
        (one) =>
          one.status === 'closed' || monthlyTermsOf(one) || (isLoan(one.type) && !one.balance)
      )
      .map(({ id }) => id)
  )
  const lines = await selectAllLines(db, sheet)
  const last = new Map(lines.map((line) => [line.accountId, line]))
  const copied = lines.filter((line) => !notCopied.has(line.accountId))
  const rows = await mapPaced([...demanded, ...copied], (line): CsvRow => {
    const before = line.accountId ? last.get(line.accountId) : line
    const short = before?.answered ? before.due - before.recovered : 0
    const { membershipNo, fullName, currentNo, schemeName, due } = line
    return [
      membershipNo,
      fullName,
      currentNo,
      schemeName,
      money(due),
      money(due),
      short ? money(short) : null,
    ]
  })
  const header = [
    'membershipNo',
    'name',
    'accountNo',
    'scheme',
    'due',
    'recovered',
    'lastMonthShort',
  ]
  return { header, batches: [rows] }
}

function downloadOf(
  nameOf: (sheet: SheetRecord) => string,
  tableOf: (db: Db, sheet: SheetRecord) => Promise<CsvTable>
): (context: Context, id: string) => Promise<Download> {
  return async ({ db, caller }, id) => {
    const sheet = await requireSheet(db.read, caller, id)
    const content: Download['content'] = async () =>
      csvStream(await db.scan((read) => tableOf(read, sheet)), caller.society.moneyStyle)
    return { name: nameOf(sheet), extension: 'csv', content }
  }
}

export const payrollListOf = downloadOf(({ month }) => `Payroll list ${month}`, payrollTable)
export const nextSheetOf = downloadOf(
  ({ month }) => `Recovery sheet ${addMonths(month, 1)}`,
  nextMonthTable
)
