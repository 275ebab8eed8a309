import type {
  HeldAccount,
  MaturingPage,
  MaturingQuery,
  Payout,
  PayoutPreview,
  Renewal,
} from '@coop/contracts'
import { addDays, paidInto, toDecimal, toOptionalDecimal, type CalendarDate } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import { createOnce } from '../../platform/idempotency'
import { mapPaced } from '../../platform/pacing'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { fieldRefusal } from '../../platform/refusal'
import * as accounts from '../accounts/service'
import { requireScheme } from '../schemes/service'
import { withStandings } from '../standing/service'
import { closeDeposit, presetOf, requireDeposit } from './closing'
import { selectDeposits, selectOpenTerms } from './queries'

const SOON_DAYS = 60

/** Those that have matured and are still open come first. */
export function listMaturing(
  context: Context,
  { by = addDays(todayFor(context), SOON_DAYS), cursor, limit }: MaturingQuery
): Promise<MaturingPage> {
  const afterKey = readCursor(cursor, textKey) ?? ''
  return context.db.scan(async (db) => {
    const terms = await mapPaced(await selectOpenTerms(db, context.caller), (term) => {
      const date = accounts.maturesOnOf(term) ?? ''
      return { id: term.id, date, key: date + term.id }
    })
    const maturing = terms.filter(({ date }) => date <= by)
    const rest = maturing.filter(({ key }) => key > afterKey)
    rest.sort((left, right) => (left.key < right.key ? -1 : 1))
    const { items: ids, nextCursor } = toPage(
      rest,
      limit,
      ({ key }) => key,
      ({ id }) => id
    )
    const rows = await selectDeposits(db, context.caller, ids)
    rows.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id))
    const items = await withStandings(db, context, rows.map(accounts.toHeldAccount))
    return { items, nextCursor, count: maturing.length }
  })
}

export function previewPayout(
  context: Context,
  id: string,
  date: CalendarDate
): Promise<PayoutPreview> {
  return context.db.snapshot(async (db) => {
    const deposit = await requireDeposit(db, context, id)
    const { interest, mustTypeBecause } = await presetOf(db, context, deposit, date)
    return {
      balance: toDecimal(deposit.balance),
      paidIn: toDecimal(paidInto(deposit)),
      interestCredited: toDecimal(deposit.interestNet),
      interest: toOptionalDecimal(interest),
      mustTypeBecause,
    }
  })
}

/** Runs a closing once for its key, and gives the account whose id it gives. */
function closeOnce(
  context: Context,
  attempt: { key: string | undefined; request: unknown },
  close: (tx: Tx) => Promise<string>
): Promise<HeldAccount> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, attempt, () => close(tx))
    return accounts.showAccount(tx, context, await accounts.requireAccount(tx, caller, id))
  })
}

export function payOut(
  context: Context,
  id: string,
  input: Payout,
  key?: string
): Promise<HeldAccount> {
  const { toAccountId } = input
  if (toAccountId === id) throw fieldRefusal('refused', 'toAccountId', 'Choose a different account')
  return closeOnce(context, { key, request: { id, input } }, async (tx) => {
    const deposit = await requireDeposit(tx, context, id)
    const to = toAccountId ? await accounts.requireAccount(tx, context.caller, toAccountId) : null
    await closeDeposit(tx, context, deposit, { ...input, to })
    return id
  })
}

/** The new term is a single deposit, whether or not the old one was paid monthly. */
export function renew(
  context: Context,
  id: string,
  input: Renewal,
  key?: string
): Promise<HeldAccount> {
  const { date, accountNo, termMonths, ratePercent } = input
  return closeOnce(context, { key, request: { id, input } }, async (tx) => {
    const deposit = await requireDeposit(tx, context, id)
    const scheme = await requireScheme(tx, context.caller, input.schemeId ?? deposit.schemeId)
    const next = accounts.newAccountRow(scheme, {
      ...{ memberId: deposit.memberId, accountNo, openedOn: date, termMonths, ratePercent },
      monthlyAmount: scheme.monthlyAmount === null ? null : 0,
    })
    if (!next.ratePercent)
      throw fieldRefusal('malformed', 'ratePercent', 'Enter the rate, such as 7.25')
    await accounts.checkDetails(tx, context, next)
    await accounts.addAccounts(tx, [next])
    await closeDeposit(tx, context, deposit, { ...input, to: next })
    return next.id
  })
}
