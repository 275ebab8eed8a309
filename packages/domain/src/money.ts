/** A whole number of hundredths of the society's currency. */
export type MinorUnits = number

/** Money as it travels and is cached: "1234.50". */
export type Decimal = string

/** 999,999,999,999.99: the largest amount or balance. */
export const MAX_MONEY: MinorUnits = 99_999_999_999_999

const DECIMAL = /^(-?)(\d{1,16})(?:\.(\d{1,2}))?$/

/** Reads "12", "12.5" or "-12.50" digit by digit. Anything else, or inexact, is null. */
export function parseDecimal(text: string): MinorUnits | null {
  const match = DECIMAL.exec(text)
  if (!match) return null
  const [, minus, whole = '', fraction = ''] = match
  const units = Number(whole + fraction.padEnd(2, '0'))
  if (!Number.isSafeInteger(units)) return null
  return minus && units !== 0 ? -units : units
}

/** For a decimal that a contract has already checked. */
export function toMinor(decimal: Decimal): MinorUnits {
  const units = parseDecimal(decimal)
  if (units === null) throw new RangeError(`Not an amount of money: ${decimal}`)
  return units
}

/** Takes a bigint too, since a sum over many accounts can outgrow a safe integer. */
export function toDecimal(units: MinorUnits | bigint): Decimal {
  const digits = String(units < 0 ? -units : units).padStart(3, '0')
  return `${units < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`
}

export function sumMoney(amounts: Iterable<MinorUnits>): bigint {
  let sum = 0n
  for (const amount of amounts) sum += BigInt(amount)
  return sum
}

/** Null and undefined pass through, as a field that is cleared or left out. */
export function toOptionalMinor<None extends null | undefined>(
  decimal: Decimal | None
): MinorUnits | None {
  return typeof decimal === 'string' ? toMinor(decimal) : decimal
}

export function toOptionalDecimal(units: MinorUnits | null): Decimal | null {
  return units === null ? null : toDecimal(units)
}

/** For a total from the server, which may be too large for `toMinor`. */
export function toWholeMinor(total: Decimal): bigint {
  return BigInt(total.replace('.', ''))
}
