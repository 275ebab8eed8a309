import type { AccountChanges } from '@coop/contracts'
import { toOptionalMinor, type MinorUnits } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { fieldRefusal } from '../../platform/refusal'
import { requireScheme, SchemeBook, type SchemeRecord } from '../schemes/service'

/** The amounts of a request as they are stored. One that is left out stays undefined. */
export function givenTerms(
  input: AccountChanges
): Record<'monthlyAmount' | 'principal' | 'maturityValue', MinorUnits | null | undefined> {
  return {
    monthlyAmount: toOptionalMinor(input.monthlyAmount),
    maturityValue: toOptionalMinor(input.maturityValue),
    principal: toOptionalMinor(input.principal),
  }
}

/** The scheme that a request names: by its id, or by a name and type, which may make a new one. */
export async function chosenScheme(
  tx: Tx,
  scope: Scope,
  input: AccountChanges,
  current?: AccountRow
): Promise<SchemeRecord> {
  if (input.schemeId) return requireScheme(tx, scope, input.schemeId)
  const { schemeName = current?.schemeName, type = current?.type } = input
  if (!schemeName) throw fieldRefusal('malformed', 'schemeName', 'Scheme name is required')
  if (!type) throw fieldRefusal('malformed', 'type', "Choose the scheme's type")
  const book = await SchemeBook.read(tx, scope)
  const scheme = book.findOrMake(schemeName, type)
  await book.saveNew(tx)
  return scheme
}
