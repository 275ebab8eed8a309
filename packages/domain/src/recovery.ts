import type { MinorUnits } from './money'

export const paymentStatuses = [
  'credited',
  'part_paid',
  'advance',
  'not_recovered',
  'recovered_not_credited',
  'no_sheet',
  /** For an account that no sheet names: the month's credits, whatever they were for. */
  'money_in',
] as const
export type PaymentStatus = (typeof paymentStatuses)[number]

export interface Recovery {
  due: MinorUnits
  recovered: MinorUnits
}

/** For that month alone. Below zero it is an advance. */
export function outstandingOf({ due, recovered }: Recovery): MinorUnits {
  return due - recovered
}

/** Money that has not reached the account is never shown as paid, in full or in part. */
export function paymentStatusOf(row: Recovery, credited: boolean): PaymentStatus {
  if (row.recovered === 0) return 'not_recovered'
  if (!credited) return 'recovered_not_credited'
  if (row.recovered === row.due) return 'credited'
  return row.recovered < row.due ? 'part_paid' : 'advance'
}

export const sheetChanges = ['added', 'changed', 'removed'] as const

export type SheetDifference<Row> =
  | { change: 'added'; before: null; after: Row }
  | { change: 'changed'; before: Row; after: Row }
  | { change: 'removed'; before: Row; after: null }

/**
 * Compares two versions of a sheet, whatever their order. It yields null for a row that is the
 * same in both, so that a caller can pause between the rows of a long sheet.
 */
export function* compareSheets<Row extends Recovery>(
  old: readonly Row[],
  current: readonly Row[],
  keyOf: (row: Row) => string
): Generator<SheetDifference<Row> | null> {
  const unmatched = new Map<string, Row>()
  for (const row of old) {
    unmatched.set(keyOf(row), row)
    yield null
  }
  for (const after of current) {
    const key = keyOf(after)
    const before = unmatched.get(key)
    unmatched.delete(key)
    if (!before) yield { change: 'added', before: null, after }
    else if (before.due === after.due && before.recovered === after.recovered) yield null
    else yield { change: 'changed', before, after }
  }
  for (const before of unmatched.values()) yield { change: 'removed', before, after: null }
}
