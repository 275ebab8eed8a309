import {
  fold,
  formatMoney,
  isLoan,
  isNearMiss,
  nearMissHint,
  numberKeyOf,
  shareOut,
  toDecimal,
  type Demand,
  type MoneyStyle,
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { forEachPaced, groupPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import type { RowProblems } from '../spreadsheets/service'
import { selectAllTermsAccounts, type TermsAccount } from '../standing/service'
import type { FileRow } from './sheet-file'
import type { Line } from './line-queries'
import { askedOf, byText, newLine, readDemands, withAnswer, withDue } from './lines'
import { selectHolders, type Holder } from './sheet-queries'

/** All that a file's rows are read against. */
export interface Register {
  sheet: SheetRecord
  moneyStyle: MoneyStyle
  holders: Map<string, Holder>
  byNumber: Map<string, TermsAccount>
  byHolder: Map<string, TermsAccount[]>
  /** The rows that the month has now, by member. */
  saved: Map<string, Line[]>
  /** The same by `keyOf`, and by the number that each was given. */
  savedByKey: Map<string, Line>
  demands: Map<string, Demand>
}

/** What makes two rows the same row, within a sheet and from one version to the next. */
const keyOf = (line: Line): string => line.accountId ?? line.memberId + line.numberKey

export async function readRegister(
  db: Db,
  given: Pick<Register, 'sheet' | 'moneyStyle'>,
  saved: Line[],
  rows: FileRow[]
): Promise<Register> {
  const accounts = await selectAllTermsAccounts(db, given.sheet)
  const savedByKey = new Map<string, Line>()
  await forEachPaced(saved, (line) => {
    savedByKey.set(keyOf(line), line).set(line.memberId + line.numberKey, line)
  })
  const withoutRow = accounts.filter(({ id }) => !savedByKey.has(id))
  const byNumber = new Map<string, TermsAccount>()
  await forEachPaced(accounts, (account) => byNumber.set(fold(account.accountNo), account))
  return {
    ...{ ...given, savedByKey, byNumber },
    byHolder: await groupPaced(accounts, (account) => account.memberId),
    holders: await selectHolders(db, rows),
    saved: await groupPaced(saved, (line) => line.memberId),
    demands: await readDemands(db, withoutRow, given.sheet.month),
  }
}

/** The row that the month has for it, which keeps its arrears and interest, or else a new one. */
function lineFor(register: Register, holder: Holder, account: TermsAccount): Line {
  const { savedByKey, sheet, demands } = register
  return savedByKey.get(account.id) ?? newLine(sheet, holder, account, demands.get(account.id))
}

/** A row's lines, or what is wrong with it. */
type Reading = Line[] | string

function readNumbered(
  register: Register,
  holder: Holder,
  row: FileRow,
  accountNo: string
): Reading {
  const account = register.byNumber.get(fold(accountNo))
  // A replacement may still use the number that an account had when its row was made.
  const saved = register.savedByKey.get(holder.id + numberKeyOf(accountNo))
  let line = account?.memberId === holder.id ? lineFor(register, holder, account) : undefined
  if (!line && (!account || saved?.accountId)) line = saved
  if (!line) {
    const own = register.byHolder.get(holder.id) ?? []
    const meant = own.find((other) => isNearMiss(accountNo, other.accountNo))
    const hint = meant ? ` ${nearMissHint(accountNo, meant.accountNo)}` : ''
    if (account) return `${account.accountNo} belongs to another member.${hint}`
    if (meant) return `This member has no account ${accountNo}.${hint}`
    line = newLine(register.sheet, holder, accountNo)
  }
  const { due = line.due || row.recovered, arrears } = row
  const given = arrears === undefined ? {} : { arrears, carried: arrears, usual: due - arrears }
  return [{ ...withAnswer(withDue(line, due), row.recovered), ...given }]
}

const loansFirst = (left: Line, right: Line): number =>
  Number(isLoan(right.accountType)) - Number(isLoan(left.accountType)) ||
  byText(numberKeyOf(left.currentNo), numberKeyOf(right.currentNo))

/** One amount for several rows goes to loans, then to other accounts, each by account number. */
function shared({ moneyStyle }: Register, lines: Line[], { recovered }: FileRow): Reading {
  const ordered = [...lines].sort(loansFirst)
  const dues = ordered.map((line) => line.due)
  const due = dues.reduce((sum, amount) => sum + amount, 0)
  if (recovered > due) {
    const remedy = 'Give this member a row for each account, or raise what is due first.'
    return `This is more than the ${formatMoney(toDecimal(due), moneyStyle)} that is due. ${remedy}`
  }
  const shares = shareOut(recovered, dues)
  return ordered.map((line, at) => withAnswer(line, shares[at] ?? 0))
}

function readTotal(register: Register, holder: Holder, row: FileRow): Reading {
  const asked = askedOf(register.byHolder.get(holder.id) ?? [], register.demands)
  const lines = register.saved.get(holder.id) ?? asked.map((one) => lineFor(register, holder, one))
  return shared(register, lines, row)
}

function readSchemeCell(register: Register, holder: Holder, row: FileRow): Reading {
  const own = register.byHolder.get(holder.id)?.filter((one) => one.schemeId === row.schemeId) ?? []
  const saved = own.filter(({ id }) => register.savedByKey.has(id))
  const asked = saved.length > 0 ? saved : askedOf(own, register.demands)
  const active = own.filter((one) => one.status === 'active')
  const owing = active.filter((one) => !isLoan(one.type) || one.balance < 0)
  const takers = new Set([...asked, ...(owing.length + asked.length > 0 ? owing : active)])
  const [only, second] = takers
  if (asked.length === 0 && row.recovered === 0) return []
  if (!only) return `${holder.fullName} has no active account in this scheme`
  if (second)
    return shared(
      register,
      asked.map((one) => lineFor(register, holder, one)),
      row
    )
  const line = lineFor(register, holder, only)
  const due = row.due ?? (asked.length > 0 ? line.due : row.recovered)
  return [withAnswer(withDue(line, due), row.recovered)]
}

function checkAmounts(
  { line, due = 0, recovered, arrears = 0, ...row }: FileRow,
  problems: RowProblems
): void {
  if (due < 0) problems.add(line, 'due', "The amount due can't be negative")
  if (recovered < 0) {
    problems.add(
      line,
      row.accountNo ? 'recovered' : row.column,
      "The amount recovered can't be negative"
    )
  }
  if (arrears < 0 || arrears > Math.max(due, 0)) {
    problems.add(line, 'arrears', 'The arrears must be from zero to the amount due')
  }
}

/** Ties each of a file's rows to its accounts, or refuses the file with all that is wrong in it. */
export async function linesOfFile(
  register: Register,
  rows: FileRow[],
  problems: RowProblems
): Promise<Line[]> {
  const lines = new Map<string, Line>()
  await forEachPaced(rows, (row) => {
    const { accountNo, schemeId } = row
    const column = accountNo ? 'accountNo' : row.column
    const holder = found(register.holders.get(row.memberId), 'member')
    checkAmounts(row, problems)
    const reading = accountNo
      ? readNumbered(register, holder, row, accountNo)
      : (schemeId ? readSchemeCell : readTotal)(register, holder, row)
    if (typeof reading === 'string') return problems.add(row.line, column, reading)
    for (const line of reading) {
      const first = lines.get(keyOf(line))?.line
      if (first === undefined) lines.set(keyOf(line), { ...line, line: row.line })
      else
        problems.add(
          row.line,
          column,
          `${accountNo ?? line.currentNo} is also on ${problems.nameOf(first)}`
        )
    }
  })
  problems.refuseIfAny()
  return [...lines.values()]
}
