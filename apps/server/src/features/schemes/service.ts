import type { NewScheme, Scheme, SchemeChanges } from '@coop/contracts'
import { isLoan, nameKeyOf, searchTextOf, toOptionalMinor } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import type { Context } from '../../platform/context'
import { isStillReferenced } from '../../platform/database/failures'
import { createOnce } from '../../platform/idempotency'
import { mapPaced } from '../../platform/pacing'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import { setFirstMonths, splitEarlierRows } from '../standing/service'
import * as queries from './queries'
import { requireScheme, SchemeBook, toScheme } from './records'

export { countInSchemes, schemeBalanceMove, selectSchemes, type SchemeRecord } from './queries'
export { requireScheme, SchemeBook, toScheme } from './records'

function withTerms(scheme: queries.SchemeRecord, changes: SchemeChanges): queries.SchemeRecord {
  const { monthlyAmount, compulsory, ...plain } = changes
  const changed = withChanges(scheme, {
    ...plain,
    monthlyAmount: toOptionalMinor(monthlyAmount),
    compulsory: compulsory === undefined ? undefined : Number(compulsory),
  })
  if (isLoan(changed.type)) {
    const field = (['compulsory', 'monthlyAmount', 'method'] as const).find((name) => changed[name])
    if (field) throw fieldRefusal('refused', field, 'This is only for a savings scheme')
  }
  return { ...changed, nameKey: nameKeyOf(changed.name) }
}

function refuseTwin(
  book: SchemeBook,
  scheme: Pick<Scheme, 'name' | 'type'> & { id?: string }
): void {
  const twin = book.find(scheme.name, scheme.type)
  if (!twin || twin.id === scheme.id) return
  throw fieldRefusal('already_exists', 'name', `There is already a scheme called ${twin.name}`)
}

export async function listSchemes({ db, caller }: Context): Promise<{ items: Scheme[] }> {
  return { items: (await queries.selectSchemes(db.read, caller)).map(toScheme) }
}

export function addScheme(
  { db, caller }: Context,
  input: NewScheme,
  key?: string
): Promise<Scheme> {
  return db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, { key, request: input }, async () => {
      const book = await SchemeBook.read(tx, caller)
      refuseTwin(book, input)
      const scheme = book.findOrMake(input.name, input.type)
      Object.assign(scheme, withTerms(scheme, input))
      await book.saveNew(tx)
      return scheme.id
    })
    return toScheme(await requireScheme(tx, caller, id))
  })
}

export function updateScheme(
  { db, caller }: Context,
  id: string,
  changes: SchemeChanges
): Promise<Scheme> {
  return db.write(caller.societyId, async (tx) => {
    const current = await requireScheme(tx, caller, id)
    const scheme = withTerms(current, changes)
    refuseIfStale(changes, { before: toScheme(current), after: toScheme(scheme) })
    refuseTwin(await SchemeBook.read(tx, caller), scheme)
    const accounts = await queries.selectAccountNumbers(tx, scheme)
    if (scheme.type !== current.type && accounts.length > 0) {
      throw fieldRefusal('refused', 'type', "A scheme's type can't change once it has accounts")
    }
    await queries.updateSchemeRow(tx, scheme)
    const refreshed = await mapPaced(accounts, ({ id, accountNo }) => {
      return { id, searchText: searchTextOf(accountNo, scheme.name) }
    })
    await queries.refreshAccounts(tx, scheme.name, refreshed)
    const ids = accounts.map((account) => account.id)
    await setFirstMonths(tx, caller, ids)
    await splitEarlierRows(tx, caller, ids)
    return toScheme(scheme)
  })
}

export function deleteScheme({ db, caller }: Context, id: string): Promise<void> {
  return db.write(caller.societyId, async (tx) => {
    const { name } = await requireScheme(tx, caller, id)
    await queries.deleteSchemeRow(tx, caller, id).catch((error: unknown) => {
      if (!isStillReferenced(error)) throw error
      throw new Refusal('has_history', `${name} has accounts or history, so it can't be deleted.`)
    })
  })
}
