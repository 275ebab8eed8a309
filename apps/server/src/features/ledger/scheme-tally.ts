import type { BatchTotal } from '@coop/contracts'
import { toDecimal, toWholeMinor } from '@coop/domain'
import type { AccountDraft } from './draft'

type Scheme = Pick<BatchTotal, 'schemeId' | 'schemeName'>
type Sums = Scheme & { entries: number; credit: bigint; debit: bigint }

/** What a set of changes adds to each scheme. */
export class SchemeTally {
  readonly #sums = new Map<string, Sums>()

  constructor(earlier: readonly BatchTotal[] = []) {
    for (const total of earlier) this.addTotal(total)
  }

  addSteps({ account, steps }: AccountDraft): void {
    const sums = this.#sumsOf(account)
    for (const { action, kind, amount } of steps) {
      sums.entries += action === 'add' ? 1 : -1
      sums[kind] += BigInt(action === 'add' ? amount : -amount)
    }
  }

  addTotal(total: BatchTotal): void {
    const sums = this.#sumsOf(total)
    sums.entries += total.entries
    sums.credit += toWholeMinor(total.credits)
    sums.debit += toWholeMinor(total.debits)
  }

  get totals(): BatchTotal[] {
    return [...this.#sums.values()]
      .filter(({ entries, credit, debit }) => entries || credit || debit)
      .sort((left, right) => left.schemeName.localeCompare(right.schemeName))
      .map(({ credit, debit, ...scheme }) => ({
        ...scheme,
        credits: toDecimal(credit),
        debits: toDecimal(debit),
      }))
  }

  #sumsOf({ schemeId, schemeName }: Scheme): Sums {
    const sums = this.#sums.get(schemeId) ?? {
      schemeId,
      schemeName,
      entries: 0,
      credit: 0n,
      debit: 0n,
    }
    this.#sums.set(schemeId, sums)
    return sums
  }
}
