import { fold, formatDate, formatMoney, toDecimal } from '@coop/domain'
import type { Caller } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { Refusal } from '../../platform/refusal'
import type { Posting } from './changes'
import { selectLikeEntries } from './queries'

/** A slip with the account, date, kind, amount and reference of an entry may be that entry's slip. */
export async function refuseRepeat(db: Db, caller: Caller, posting: Posting): Promise<void> {
  const { date, kind, amount, reference } = posting.entry
  const alike = await selectLikeEntries(db, caller, posting)
  if (!alike.some((row) => fold(row.reference ?? '') === fold(reference ?? ''))) return
  const { moneyStyle, dateOrder } = caller.society
  const entry = `${kind} of ${formatMoney(toDecimal(amount), moneyStyle)} on ${formatDate(date, dateOrder)}`
  const referred = reference ? `, with the reference ${reference}` : ''
  throw new Refusal('confirmation_required', `This account already has a ${entry}${referred}.`)
}
