import type { TypedInterestReason } from '@coop/contracts'
import {
  dateAt,
  formatDate,
  monthOf,
  paidInto,
  termsInForce,
  toMinor,
  type CalendarDate,
  type Decimal,
  type MinorUnits,
} from '@coop/domain'
import { depositWorking } from '@coop/domain/deposit-value'
import type { Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import * as accounts from '../accounts/service'
import { writeFigures } from '../interest/service'
import { applyChanges, transferPostings, type Posting } from '../ledger/service'
import { selectNewestPosition, wasPaidInParts } from './queries'

type Deposit = accounts.HeldAccountRow

export type Preset =
  | { interest: MinorUnits; mustTypeBecause: null }
  | { interest: null; mustTypeBecause: TypedInterestReason }

export async function requireDeposit(db: Db, { caller }: Context, id: string): Promise<Deposit> {
  const account = await accounts.requireAccount(db, caller, id)
  if (account.status === 'closed') {
    throw new Refusal('account_closed', `${account.accountNo} is closed already.`)
  }
  if (account.termMonths !== null) return account
  throw new Refusal(
    'refused',
    `${account.accountNo} has no term. Give it one, or post a withdrawal.`
  )
}

/** The expected value, less what was paid in and the interest already credited, where that holds. */
export async function presetOf(
  db: Db,
  context: Context,
  deposit: Deposit,
  date: CalendarDate
): Promise<Preset> {
  const typed = (mustTypeBecause: TypedInterestReason): Preset => ({
    interest: null,
    mustTypeBecause,
  })
  const { behind } = await accounts.showAccount(db, context, deposit)
  const [value, paidIn] = [accounts.maturityValueOf(deposit), paidInto(deposit)]
  const instalments = (termsInForce(deposit).monthlyAmount ?? 0) * (deposit.termMonths ?? 0)
  if (date < (accounts.maturesOnOf(deposit) ?? '')) return typed('early')
  if (deposit.withdrawalNet < 0 || deposit.transferNet < 0) return typed('taken_out')
  if (toMinor(behind ?? '0') > 0 || paidIn < instalments) return typed('behind')
  if (instalments > 0 ? paidIn > instalments : await wasPaidInParts(db, deposit)) {
    return typed('added_to')
  }
  if (value === null) return typed('no_rate')
  return { interest: Math.max(value - paidIn - deposit.interestNet, 0), mustTypeBecause: null }
}

/** Only a figure that the formula gives has a working. Any other is the office's own. */
async function keepWorking(
  tx: Tx,
  deposit: Deposit,
  { id, entry }: Posting & { id: string }
): Promise<void> {
  const terms = accounts.depositTermsOf(deposit)
  if (!terms) return
  const working = depositWorking(terms, monthOf(deposit.openedOn))
  if (working.total !== entry.amount + deposit.interestNet) return
  const { ratePercent, roundTo, isMonthly } = terms
  const basis = isMonthly ? 'monthly_deposit' : 'single_deposit'
  const figures = writeFigures(
    { basis, day: null, ratePercent, roundTo, accountNo: deposit.accountNo },
    working
  )
  const { societyId, id: accountId } = deposit
  await insertRows(tx, 'workings', [
    {
      transactionId: id,
      societyId,
      runId: null,
      accountId,
      paidToId: accountId,
      amount: entry.amount,
      figures,
    },
  ])
}

export interface Closing {
  date: CalendarDate
  interest?: Decimal
  reference?: string | null
  /** Where the money goes. Without it, the money leaves the society. */
  to: { id: string; accountNo: string } | null
}

async function checkDate(
  tx: Tx,
  { caller }: Context,
  deposit: Deposit,
  date: CalendarDate
): Promise<void> {
  const newest = await selectNewestPosition(tx, deposit)
  if (newest === null || dateAt(newest) <= date) return
  const day = formatDate(dateAt(newest), caller.society.dateOrder)
  throw fieldRefusal(
    'date_out_of_range',
    'date',
    `The deposit has an entry on ${day}. Choose that day or later.`
  )
}

/** Credits the interest, takes the whole balance out, and closes the account. */
export async function closeDeposit(
  tx: Tx,
  context: Context,
  deposit: Deposit,
  { date, interest: given, reference = null, to }: Closing
): Promise<void> {
  await checkDate(tx, context, deposit, date)
  const interest = given ? toMinor(given) : (await presetOf(tx, context, deposit, date)).interest
  if (interest === null) {
    throw fieldRefusal('refused', 'interest', "The interest can't be worked out here. Type it in.")
  }
  const amount = deposit.balance + interest
  if (amount < 0)
    throw new Refusal(
      'refused',
      `${deposit.accountNo} is below zero, so it has nothing to pay out.`
    )

  const own = { action: 'post', accountId: deposit.id } as const
  const earned = { date, amount: interest, reference: null, description: 'Interest on the deposit' }
  const credit = {
    ...own,
    id: newId(),
    entry: { ...earned, kind: 'credit', category: 'interest' },
  } as const
  const leaving = { date, amount, reference, description: null }
  const out: Posting[] = to
    ? transferPostings([deposit, to], leaving)
    : [{ ...own, entry: { ...leaving, kind: 'debit', description: 'Deposit paid out' } }]
  await applyChanges(
    tx,
    context,
    [credit, ...out].filter(({ entry }) => entry.amount > 0)
  )
  if (interest > 0) await keepWorking(tx, deposit, credit)
  await accounts.saveAccount(tx, { ...deposit, status: 'closed', editedSinceImport: 1 })
}
