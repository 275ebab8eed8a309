import type { MinorUnits } from './money'

/** A yearly percentage with up to four decimals: "7.25". */
export type Rate = string

/** What interest is rounded to. */
export const roundings = ['0.01', '1.00'] as const
export type Rounding = (typeof roundings)[number]

export const interestMethods = ['daily', 'monthly_lowest', 'on_day', 'closing'] as const
export type InterestMethod = (typeof interestMethods)[number]

/** `rateUnits` of one percent. */
export const ONE_PERCENT = 10_000n

const RATE = /^(\d{1,3})(?:\.(\d{1,4}))?$/

/** Whether this is a rate from 0 to 100. */
export function isRate(text: string): boolean {
  return RATE.test(text) && rateUnits(text) <= 100n * ONE_PERCENT
}

/** A rate as a whole number of ten-thousandths of a percent. */
export function rateUnits(rate: Rate): bigint {
  const [whole = '', fraction = ''] = rate.split('.')
  return BigInt(whole + fraction.padEnd(4, '0'))
}

/** "7.25% a year", without needless zeros. */
export function formatRate(rate: Rate): string {
  return `${Number(rate)}% a year`
}

/** An exact fraction of minor units, not below zero, rounded half up. */
export function roundFraction(top: bigint, bottom: bigint, roundTo: Rounding = '0.01'): MinorUnits {
  const step = roundTo === '1.00' ? 100n : 1n
  return Number(((2n * top + bottom * step) / (2n * bottom * step)) * step)
}

/** The interest on an amount for one of a year's `parts`: 12 for a month, 365 for a day. */
export function interestFor(
  amount: MinorUnits | bigint,
  rate: Rate,
  parts: number,
  roundTo?: Rounding
): MinorUnits {
  const bottom = 100n * ONE_PERCENT * BigInt(parts)
  return roundFraction(BigInt(amount) * rateUnits(rate), bottom, roundTo)
}
