import {
  mapCategories,
  movementCategories,
  type CountedCategory,
  type MovementCategory,
} from './categories'
import type { MinorUnits } from './money'
import type { TransactionKind } from './statuses'

export interface Movement {
  kind: TransactionKind
  amount: MinorUnits
}

export type NetName = `${MovementCategory}Net`
export const netNames = movementCategories.map((category): NetName => `${category}Net`)

/** Each category's credits less its debits. */
export type Nets = Record<NetName, MinorUnits>

/** Running totals. An opening entry is in the balance and in none of the others. */
export interface Totals extends Nets {
  balance: MinorUnits
  credits: MinorUnits
}

export const NO_TOTALS: Readonly<Totals> = {
  balance: 0,
  credits: 0,
  paymentNet: 0,
  withdrawalNet: 0,
  interestNet: 0,
  dividendNet: 0,
  feeNet: 0,
  transferNet: 0,
}

export function signedAmount({ kind, amount }: Movement): MinorUnits {
  return kind === 'credit' ? amount : -amount
}

/** What one entry adds to the totals or, with a direction of -1, takes out of them. */
export function totalsOfEntry(
  entry: Movement & { countsAs: CountedCategory },
  direction: 1 | -1 = 1
): Totals {
  const totals = { ...NO_TOTALS, balance: direction * signedAmount(entry) }
  if (entry.countsAs === 'opening') return totals
  if (entry.kind === 'credit') totals.credits = totals.balance
  totals[`${entry.countsAs}Net`] = totals.balance
  return totals
}

/** Spelled out, since an import does this for every row. */
export function addTotals(left: Totals, right: Totals): Totals {
  return {
    balance: left.balance + right.balance,
    credits: left.credits + right.credits,
    paymentNet: left.paymentNet + right.paymentNet,
    withdrawalNet: left.withdrawalNet + right.withdrawalNet,
    interestNet: left.interestNet + right.interestNet,
    dividendNet: left.dividendNet + right.dividendNet,
    feeNet: left.feeNet + right.feeNet,
    transferNet: left.transferNet + right.transferNet,
  }
}

/** The opening entry that these totals include, or zero. */
export function openingIn(totals: Totals): MinorUnits {
  return netNames.reduce((rest, name) => rest - totals[name], totals.balance)
}

/** `opening` and the figures of `byCategory` add up to `closing`. */
export interface PeriodFigures<Amount = MinorUnits> {
  opening: Amount
  credits: Amount
  debits: Amount
  byCategory: Record<MovementCategory, Amount>
  closing: Amount
}

/** From the totals just before a period and at its end. An opening entry in it is its opening. */
export function periodFigures(before: Totals, after: Totals): PeriodFigures {
  const opening = before.balance + openingIn(after) - openingIn(before)
  const credits = after.credits - before.credits
  return {
    opening,
    credits,
    debits: credits - (after.balance - opening),
    byCategory: mapCategories((category) => after[`${category}Net`] - before[`${category}Net`]),
    closing: after.balance,
  }
}

export function mapFigures<From, To>(
  figures: PeriodFigures<From>,
  convert: (amount: From) => To
): PeriodFigures<To> {
  return {
    opening: convert(figures.opening),
    credits: convert(figures.credits),
    debits: convert(figures.debits),
    byCategory: mapCategories((category) => convert(figures.byCategory[category])),
    closing: convert(figures.closing),
  }
}
