import type { Scheme } from '@coop/contracts'
import { nameKeyOf, toDecimal, toOptionalDecimal, type AccountType } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { found } from '../../platform/refusal'
import { selectSchemes, type SchemeRecord } from './queries'

export function toScheme(record: SchemeRecord): Scheme {
  const { societyId, nameKey, ...scheme } = record
  return {
    ...scheme,
    compulsory: record.compulsory === 1,
    monthlyAmount: toOptionalDecimal(record.monthlyAmount),
    balance: toDecimal(BigInt(record.balance)),
  }
}

export async function requireScheme(db: Db, scope: Scope, id: string): Promise<SchemeRecord> {
  return found((await selectSchemes(db, scope, id))[0], 'scheme')
}

/** A society's schemes in memory. One that is named and missing is made, and kept until `saveNew`. */
export class SchemeBook {
  readonly added: SchemeRecord[] = []
  readonly #byName = new Map<string, SchemeRecord>()

  private constructor(
    private readonly scope: Scope,
    readonly saved: SchemeRecord[]
  ) {
    for (const scheme of saved) this.#byName.set(`${scheme.type} ${scheme.nameKey}`, scheme)
  }

  static async read(db: Db, scope: Scope): Promise<SchemeBook> {
    return new SchemeBook(scope, await selectSchemes(db, scope))
  }

  find(name: string, type: AccountType): SchemeRecord | undefined {
    return this.#byName.get(`${type} ${nameKeyOf(name)}`)
  }

  findOrMake(name: string, type: AccountType): SchemeRecord {
    const known = this.find(name, type)
    if (known) return known
    const scheme: SchemeRecord = {
      id: newId(),
      societyId: this.scope.societyId,
      name,
      nameKey: nameKeyOf(name),
      type,
      numberPrefix: null,
      compulsory: 0,
      monthlyAmount: null,
      ratePercent: null,
      method: null,
      day: null,
      roundTo: '0.01',
      activeAccounts: 0,
      closedAccounts: 0,
      balance: '0',
    }
    this.#byName.set(`${type} ${scheme.nameKey}`, scheme)
    this.added.push(scheme)
    return scheme
  }

  saveNew(tx: Tx): Promise<void> {
    const rows = this.added.map((scheme) => ({ ...scheme, balance: 0 }))
    return insertRows(tx, 'schemes', rows)
  }
}
