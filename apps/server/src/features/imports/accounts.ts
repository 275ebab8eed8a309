import { schemeNameField, type ImportTotals, type SampleRow } from '@coop/contracts'
import {
  accountRules,
  allowsBalance,
  formatDate,
  nameKeyOf,
  toDecimal,
  type DateOrder,
} from '@coop/domain'
import { todayFor } from '../../platform/context'
import type { AccountRow } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import { addAccounts, newAccountRow, removeAccounts } from '../accounts/service'
import type { LedgerChange, LedgerEntry } from '../ledger/service'
import { SchemeBook } from '../schemes/service'
import { accountNoColumn, indexAccounts, indexMembers, membershipNoColumn } from '../tables/service'
import type { Layout, RowOf, RowProblems } from '../tables/service'
import { cannotUndo, onceOnly, refuseEdited, sampleOf, saveInParts, Tally } from './plan'
import type { Importer, Job, Plan } from './plan'
import * as queries from './queries'

const layout = {
  columns: {
    membershipNo: membershipNoColumn,
    accountNo: accountNoColumn,
    schemeName: { type: 'text', aliases: ['scheme'], rule: schemeNameField },
    type: {
      type: 'choice',
      aliases: ['account type', 'scheme type'],
      choices: { deposit: ['deposits'], contribution: ['contributions'], extra: ['extras'] },
    },
    openedOn: {
      type: 'date',
      aliases: ['opening date', 'date opened', 'date of opening', 'opened'],
    },
    openingBalance: {
      type: 'amount',
      optional: true,
      aliases: ['opening bal', 'op bal', 'op balance', 'balance b/f', 'balance'],
    },
    balanceDate: {
      type: 'date',
      optional: true,
      aliases: ['opening balance date', 'balance as on', 'balance as of', 'as on', 'as of'],
    },
  },
  doubts: [
    {
      heading: /^op(ening|\b).*(bal|amount)|^bal\w*\W+(as |brought)/i,
      unless: 'openingBalance',
      advice: 'looks like the opening balance. Head it openingBalance, or remove the column.',
    },
    {
      heading: /^(op\w*\W*)?bal.*\d\W.*\d\d/i,
      unless: 'balanceDate',
      advice: 'names a date. Put that date on each row, in a column headed balanceDate.',
    },
  ],
} as const satisfies Layout

type Row = RowOf<typeof layout>
type HeldRow = Row & { memberId: string }

const LISTED_SCHEMES = 30

function checkRow(
  row: Partial<Row> & { line: number },
  today: string,
  problems: RowProblems
): void {
  const { line, type, openedOn, openingBalance, balanceDate } = row
  for (const column of ['openedOn', 'balanceDate'] as const) {
    if ((row[column] ?? '') > today) problems.add(line, column, "The date can't be after today")
  }
  if (balanceDate && openedOn && balanceDate < openedOn) {
    problems.add(line, 'balanceDate', 'This is before the account was opened')
  }
  if (type && !allowsBalance(type, openingBalance ?? 0)) {
    const { name, isSavings } = accountRules[type]
    const message = `A ${name.toLowerCase()} account can't be ${isSavings ? 'below' : 'above'} zero`
    problems.add(line, 'openingBalance', message)
  }
}

async function checkRows(job: Job<Row>): Promise<{ held: HeldRow[]; lookalikes: number[] }> {
  const { db, context, table } = job
  const { problems } = table
  const members = await indexMembers(db, context.caller)
  const accounts = await indexAccounts(db, context.caller)
  const checkOnce = onceOnly(problems, 'accountNo')
  const today = todayFor(context)
  const lookalikes: number[] = []
  await forEachPaced([...table.rows, ...table.faultyRows], (row, index) => {
    job.advance('checking', index + 1)
    const { line, membershipNo = '', accountNo } = row
    const member = members.get(membershipNo)
    if (membershipNo && !member) {
      problems.add(line, 'membershipNo', members.explainUnknown(membershipNo, 'member'))
    }
    checkRow(row, today, problems)
    if (!accountNo) return
    checkOnce(line, accountNo)
    if (accounts.get(accountNo)) {
      problems.add(line, 'accountNo', `There is already an account ${accountNo}`)
    } else if (member && accounts.get(accounts.nearMiss(accountNo) ?? '')?.memberId === member.id) {
      lookalikes.push(line)
    }
  })

  const held: HeldRow[] = []
  await forEachPaced(table.rows, (row) => {
    const memberId = members.get(row.membershipNo)?.id
    const balanceDate = row.balanceDate ?? (row.openingBalance === null ? null : row.openedOn)
    if (memberId) held.push(Object.assign(row, { memberId, balanceDate }))
  })
  return { held, lookalikes }
}

function openingEntry({ openingBalance, balanceDate }: Row): LedgerEntry | null {
  if (!openingBalance || !balanceDate) return null
  const kind = openingBalance > 0 ? 'credit' : 'debit'
  const amount = Math.abs(openingBalance)
  return {
    date: balanceDate,
    kind,
    amount,
    reference: null,
    description: 'Opening balance',
    category: 'opening',
  }
}

async function totalsOf(rows: HeldRow[]): Promise<ImportTotals> {
  const tally = new Tally()
  const schemes = new Map<string, { name: string; accounts: number; sum: bigint }>()
  await forEachPaced(rows, (row) => {
    tally.add(row.memberId, row.openedOn, openingEntry(row))
    const key = nameKeyOf(row.schemeName)
    const { name, accounts, sum } = schemes.get(key) ?? {
      name: row.schemeName,
      accounts: 0,
      sum: 0n,
    }
    schemes.set(key, { name, accounts: accounts + 1, sum: sum + BigInt(row.openingBalance ?? 0) })
  })
  const listed = schemes.size > LISTED_SCHEMES ? [] : [...schemes.values()]
  return tally.totals(
    rows.length,
    listed.map(({ name, accounts, sum }) => ({ name, accounts, balance: toDecimal(sum) }))
  )
}

function toSample(row: Row, order: DateOrder): SampleRow {
  const { balanceDate, openedOn } = row
  const asOf =
    balanceDate && balanceDate > openedOn ? ` · balance on ${formatDate(balanceDate, order)}` : ''
  return {
    line: row.line,
    title: `${row.accountNo} · ${row.schemeName}`,
    detail: `${row.membershipNo} · ${row.type} · opened ${formatDate(row.openedOn, order)}${asOf}`,
    kind: null,
    amount: toDecimal(row.openingBalance ?? 0),
  }
}

async function openings(
  job: Job<Row>,
  rows: HeldRow[]
): Promise<Pick<Plan, 'newAccounts' | 'changes' | 'blame' | 'before'>> {
  const { db, context, importId, table } = job
  const schemes = await SchemeBook.read(db, context.caller)
  const newAccounts: AccountRow[] = []
  const changes: (LedgerChange & { line: number })[] = []
  await forEachPaced(rows, (row) => {
    const scheme = schemes.findOrMake(row.schemeName, row.type)
    const account = newAccountRow(scheme, { ...row, importId })
    newAccounts.push(account)
    const entry = openingEntry(row)
    if (entry) changes.push({ action: 'post', accountId: account.id, entry, line: row.line })
  })
  return {
    newAccounts,
    // What is wrong with a row has been said already, and the ledger would say it again.
    changes: table.problems.count === 0 ? changes : [],
    blame(problems) {
      for (const { index, message } of problems) {
        table.problems.add(changes[index]?.line ?? 0, 'balanceDate', message)
      }
    },
    async before(tx) {
      await schemes.saveNew(tx)
      await saveInParts(job, newAccounts, (part) => addAccounts(tx, part))
    },
  }
}

function balanceNote(rows: Row[]): string[] {
  if (rows.some(({ balanceDate, openedOn }) => balanceDate && balanceDate !== openedOn)) {
    return ["Transactions dated before an account's balance date will be refused."]
  }
  if (!rows.some((row) => row.openingBalance)) return []
  return [
    'Each balance is dated the day its account was opened. If these are later balances, ' +
      'add a balanceDate column, so that earlier history is not counted twice.',
  ]
}

async function plan(job: Job<Row>): Promise<Plan> {
  const { held, lookalikes } = await checkRows(job)
  return {
    totals: await totalsOf(held),
    sample: sampleOf(held).map((row) => toSample(row, job.context.caller.society.dateOrder)),
    notes: balanceNote(held),
    matches: {
      lines: lookalikes,
      because: 'the member has an account with the same number, but for zeros or punctuation',
    },
    ...(await openings(job, held)),
  }
}

export const accountsImporter: Importer<typeof layout> = {
  layout,
  template: Object.keys(layout.columns),
  plan,
  async undo(db, { caller }, id) {
    const used = await queries.selectAccountPostedTo(db, caller, id)
    if (used) throw cannotUndo(`${used.accountNo} has been posted to. Undo that first.`)
    const { all, edited, first } = await queries.countImported(db, caller, {
      id,
      table: 'accounts',
    })
    if (first) refuseEdited(edited, 'accounts', first)
    return {
      removes: all,
      remove: async (tx) =>
        removeAccounts(tx, caller, await queries.selectImportedAccountIds(tx, caller, id)),
    }
  },
}
