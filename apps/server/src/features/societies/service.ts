import type { NewSociety, Society, SocietyChanges } from '@coop/contracts'
import { monthNames } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import type { Context, Platform } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { SocietyRow } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import * as queries from './queries'
import { toSociety } from './view'

export { hasSocieties } from './queries'
export { toSociety } from './view'

const canonicalCode = (code: string): string => code.trim().toUpperCase()

function passes(check: () => unknown): boolean {
  try {
    return Boolean(check())
  } catch {
    return false
  }
}

/** Checked here and not in the contract, since a phone's Intl data may be partial. */
function checkRegion({ currency, locale, timeZone }: SocietyRow): void {
  const fields: Record<string, string> = {}
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    fields.currency = 'Enter a three-letter currency code, such as INR'
  }
  if (!passes(() => Intl.NumberFormat.supportedLocalesOf(locale).length)) {
    fields.locale = 'Enter a language and region, such as en-IN'
  }
  if (!passes(() => new Intl.DateTimeFormat('en', { timeZone }))) {
    fields.timeZone = 'Enter a time zone, such as Asia/Kolkata'
  }
  const [message] = Object.values(fields)
  if (message) throw new Refusal('malformed', message, { fields })
}

export async function findSociety(db: Db, code: string): Promise<Society | undefined> {
  const row = await queries.selectSocietyByCode(db, canonicalCode(code))
  return row && toSociety(row)
}

export async function addSociety(tx: Tx, { clock }: Platform, input: NewSociety): Promise<Society> {
  const { name, currency, locale, timeZone, yearStarts } = input
  const row: SocietyRow = {
    id: newId(),
    code: canonicalCode(input.code),
    name,
    currency,
    locale,
    timeZone,
    yearStarts,
    activationRequired: 1,
    address: null,
    registrationNo: null,
    lockedThrough: null,
    createdAt: clock.now(),
  }
  checkRegion(row)
  if (await findSociety(tx, row.code)) {
    throw fieldRefusal('already_exists', 'code', `A society with the code ${row.code} exists`)
  }
  await queries.insertSociety(tx, row)
  return toSociety(row)
}

export function updateSociety({ db, caller }: Context, changes: SocietyChanges): Promise<Society> {
  return db.write(caller.societyId, async (tx) => {
    const current = await queries.selectSociety(tx, caller)
    const activationRequired = Number(changes.activationRequired ?? current.activationRequired)
    const row = withChanges(current, { ...changes, activationRequired })
    checkRegion(row)
    refuseIfStale(
      changes,
      { before: toSociety(current), after: toSociety(row) },
      { yearStarts: `This was changed to ${monthNames[current.yearStarts - 1]}` }
    )
    if (row.currency !== current.currency && (await queries.hasEverPosted(tx, caller))) {
      throw fieldRefusal('refused', 'currency', "The currency can't change once money is posted")
    }
    await queries.saveSociety(tx, row)
    return toSociety(row)
  })
}
