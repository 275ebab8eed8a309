import { limits } from '@coop/contracts'
import { accountRules, countOf, fold, initialsPrefix, isLoan, type NumberIndex } from '@coop/domain'
import { forEachPaced } from '../../platform/pacing'
import { Refusal } from '../../platform/refusal'
import type { SchemeBook, SchemeRecord } from '../schemes/service'
import { habitsOf, type IndexedAccount, type Row } from '../spreadsheets/service'
import { datesCheck, type Opening } from './openings'
import { onceOnly, type Job } from './plan'
import { termColumns, termsIn } from './terms'

type RegisterJob = Job<'members'> | Job<'accounts'>

/** A row of a register, with the member whom it is about. */
export interface RegisterRow {
  row: Row<'members'> | Row<'accounts'>
  member: Opening['member']
}

interface SchemeColumn {
  heading: string
  scheme: SchemeRecord
  prefix: string
}

const refuse = (message: string): Refusal => new Refusal('file_refused', message)

function schemeColumns({ table }: RegisterJob, book: SchemeBook): SchemeColumn[] {
  const columns = table.schemes.map(({ heading, schemeName, type, numberPrefix }) => {
    const scheme = book.findOrMake(schemeName, type)
    const prefix = scheme.numberPrefix ?? numberPrefix ?? initialsPrefix(scheme.name)
    if (book.added.includes(scheme)) scheme.numberPrefix = prefix
    return { heading, scheme, prefix }
  })
  for (const { scheme, prefix } of columns) {
    const first = columns.find((other) => fold(other.prefix) === fold(prefix))?.scheme
    if (first === scheme) continue
    const both = `${first?.name} and ${scheme.name} would both number their accounts ${prefix}…`
    throw refuse(`${both} Give one of them another number prefix.`)
  }
  const loans = columns.filter(({ scheme }) => isLoan(scheme.type))
  if (loans.length !== 1 && termColumns.some((name) => table.columns.includes(name))) {
    throw refuse(
      "A register's rate and instalments belong to its one loan column, but it has " +
        `${loans.length}. Leave those columns out, or bring the loans in with a row for each.`
    )
  }
  return columns
}

/**
 * The accounts of a file that has a column for each scheme: one for each filled cell, except a
 * loan on which nothing is owed. `there` are the lines with a cell that was imported before.
 */
export async function openingsInRegister(
  job: RegisterJob,
  rows: RegisterRow[],
  { book, accounts }: { book: SchemeBook; accounts: NumberIndex<IndexedAccount> }
): Promise<{ openings: Opening[]; there: number[] }> {
  const { problems, context } = job
  const columns = schemeColumns(job, book)
  const held = new Map<string, IndexedAccount>()
  await forEachPaced(accounts.values(), (each) => held.set(each.memberId + each.schemeId, each))
  const [habits, checkDates, checkOnce] = [habitsOf(context), datesCheck(job), onceOnly(problems)]
  const openings: Opening[] = []
  const there = new Set<number>()

  await forEachPaced(rows, ({ row, member }) => {
    const { line, balanceDate, inSchemes = [] } = row
    const before = openings.length
    const loanTerms = termsIn({ ...row, monthlyAmount: null, termMonths: null }, habits, problems)
    columns.forEach(({ heading: column, scheme, prefix }, at) => {
      const balance = inSchemes[at] ?? null
      const { isSavings } = accountRules[scheme.type]
      if (balance === null || (balance === 0 && !isSavings)) return
      const accountNo = prefix + member.membershipNo
      const own = held.get(member.id + scheme.id)
      if (own && (own.balanceDate || balance === 0)) return void there.add(line)
      if (own || accounts.get(accountNo)) {
        const remedy = own ? ' Post its opening balance there, or delete it.' : ''
        const message = `There is already an account ${own?.accountNo ?? accountNo}.${remedy}`
        return problems.add(line, column, message)
      }
      if (!balanceDate) return problems.add(line, 'balanceDate', 'This balance needs its date')
      checkOnce(line, column, accountNo)
      const [openedOn, terms] = [row.openedOn ?? balanceDate, isSavings ? {} : loanTerms]
      openings.push({
        line,
        column,
        member,
        accountNo,
        scheme,
        openedOn,
        balance,
        balanceDate,
        terms,
      })
    })
    if (openings.length > before) checkDates(row)
    if (openings.length > limits.tableRows) {
      const most = countOf(limits.tableRows, 'account')
      throw new Refusal('too_large', `A file can open at most ${most}. Split it into several.`)
    }
  })
  return { openings, there: [...there] }
}
