import { isLoan, type MinorUnits, type NumberIndex } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { forEachPaced } from '../../platform/pacing'
import { removeAccounts } from '../accounts/service'
import { SchemeBook } from '../schemes/service'
import { habitsOf, indexAccounts, indexMembers } from '../spreadsheets/service'
import type { FaultyRow, IndexedAccount, Row } from '../spreadsheets/service'
import { datesCheck, planOpenings, toSample, type Opening } from './openings'
import { askForOnlyNew, cannotUndo, confirmMatches, onceOnly, refuseEdited, sampleOf } from './plan'
import type { Importer, Job, Plan, Undoing } from './plan'
import * as queries from './queries'
import { openingsInRegister, type RegisterRow } from './register'
import { termsIn } from './terms'

type OwnJob = Job<'accounts'>
type Books = { book: SchemeBook; accounts: NumberIndex<IndexedAccount> }
type Held = RegisterRow & { row: Row<'accounts'> }

/** The rows whose member is known. Faulty rows have their member checked too. */
async function withMembers({ db, context, table, problems, advance }: OwnJob): Promise<Held[]> {
  const members = await indexMembers(db, context.caller)
  const hint = table.schemes.length > 0 ? ' To add members too, import the file as members.' : ''
  const memberOf = ({ line, membershipNo }: FaultyRow<'accounts'>): Held['member'] | undefined => {
    if (!membershipNo) return undefined
    const member = members.get(membershipNo)
    if (member) return member
    problems.add(line, 'membershipNo', members.explainUnknown(membershipNo, 'member') + hint)
  }
  const held: Held[] = []
  await forEachPaced(table.faultyRows, memberOf)
  await forEachPaced(table.rows, (row, index) => {
    advance('checking', index + 1)
    const member = memberOf(row)
    if (member) held.push({ row, member })
  })
  return held
}

function signedBalance(row: Row<'accounts'>, { problems }: OwnJob): MinorUnits | null {
  const { line, openingBalance: balance, side, type } = row
  if (!balance || !side) return balance
  if (side === 'debit') return -Math.abs(balance)
  if (balance < 0 || isLoan(type)) {
    problems.add(line, 'side', 'This balance is owed by the member, so it must be Dr')
  }
  return balance
}

/** The accounts of a file that has a row for each. `there` are those that were imported before. */
async function openingsInRows(
  job: OwnJob,
  rows: Held[],
  { book, accounts }: Books
): Promise<{ openings: Opening[]; there: number[]; lookalikes: number[] }> {
  const { problems, table, context } = job
  const [habits, checkDates, checkOnce] = [habitsOf(context), datesCheck(job), onceOnly(problems)]
  await forEachPaced([...table.rows, ...table.faultyRows], (row) => {
    checkDates(row)
    if (row.accountNo) checkOnce(row.line, 'accountNo', row.accountNo)
  })

  const found = { openings: [] as Opening[], there: [] as number[], lookalikes: [] as number[] }
  await forEachPaced(rows, ({ row, member }) => {
    const { line, accountNo, schemeName, type, openedOn } = row
    if (!accountNo || !schemeName || !type || !openedOn) return
    const [scheme, balance] = [book.findOrMake(schemeName, type), signedBalance(row, job)]
    const same = accounts.get(accountNo)
    if (same) {
      const isOwn = same.memberId === member.id && same.schemeId === scheme.id
      if (isOwn && (same.balanceDate || !balance)) found.there.push(line)
      else problems.add(line, 'accountNo', `There is already an account ${accountNo}`)
      return
    }
    const near = accounts.get(accounts.nearMiss(accountNo) ?? '')
    if (near?.memberId === member.id) found.lookalikes.push(line)
    found.openings.push({
      ...{ line, column: 'openingBalance', member, accountNo, scheme, openedOn, balance },
      balanceDate: row.balanceDate ?? (balance === null ? null : openedOn),
      terms: termsIn(row, habits, problems),
    })
  })
  return found
}

async function plan(job: OwnJob): Promise<Plan> {
  const { db, context, table } = job
  const rows = await withMembers(job)
  const book = await SchemeBook.read(db, context.caller)
  const books = { book, accounts: await indexAccounts(db, context.caller) }
  const { openings, there, lookalikes } =
    table.schemes.length > 0
      ? { ...(await openingsInRegister(job, rows, books)), lookalikes: [] }
      : await openingsInRows(job, rows, books)
  const matches = [
    ...askForOnlyNew(job, there, openings.length > 0),
    ...confirmMatches(job, lookalikes, {
      topic: 'already_there',
      because: 'the member has an account with the same number, but for zeros or punctuation',
      question: 'Open these accounts as well?',
    }),
  ]
  return {
    ...(await planOpenings(job, openings, book)),
    sample: sampleOf(openings).map((each) => toSample(each, context.caller.society.dateOrder)),
    matches,
  }
}

export async function undoAccounts(db: Db, { caller }: Context, id: string): Promise<Undoing> {
  const used = await queries.selectAccountPostedTo(db, caller, id)
  if (used) throw cannotUndo(`${used.accountNo} has been posted to. Undo that first.`)
  const { all, edited, first } = await queries.countImported(db, caller, { id, table: 'accounts' })
  if (first) refuseEdited(edited, 'accounts', first)
  return {
    removes: all,
    remove: async (tx) =>
      removeAccounts(tx, caller, await queries.selectImportedAccountIds(tx, caller, id)),
  }
}

export const accountsImporter: Importer<'accounts'> = {
  template: [
    ...['membershipNo', 'accountNo', 'schemeName', 'type', 'openedOn'],
    ...['openingBalance', 'balanceDate'],
  ],
  plan,
  undo: undoAccounts,
}
