import type { SettledMonth } from './arrears'
import { addMonths, lastDayOf, monthOf, type CalendarDate, type Month } from './calendar'
import type { MinorUnits } from './money'

export const paymentStatuses = [
  'credited',
  'part_paid',
  'advance',
  'not_recovered',
  'recovered_not_credited',
  'no_sheet',
  /**
   * For a month with no row: the payments dated in it, whatever they were for. For one with a row:
   * the same amount came in by another way, and the office has not yet matched it.
   */
  'money_in',
  /** On a prepared sheet that payroll has not answered. */
  'due',
  /** It fell short, and other months' money has cleared it. */
  'made_up',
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

export interface RowState extends Recovery {
  answered: boolean
  /** Whether some of what it recovered has not reached the account. */
  waiting: boolean
}

/** A row by itself. Money that has not reached the account is never shown as paid. */
export function rowStatusOf({ due, recovered, answered, waiting }: RowState): PaymentStatus {
  if (!answered) return 'due'
  if (waiting) return 'recovered_not_credited'
  if (recovered === 0) return 'not_recovered'
  if (recovered === due) return 'credited'
  return recovered < due ? 'part_paid' : 'advance'
}

/** A row among the account's other months. `carriesShort` if earlier months are still short. */
export function monthStatusOf(
  row: RowState,
  { short, spare, fellShort }: Pick<SettledMonth, 'short' | 'spare'> & { fellShort: boolean },
  carriesShort: boolean
): PaymentStatus {
  if (!row.answered || row.waiting || short > 0) return rowStatusOf(row)
  if (fellShort) return 'made_up'
  if (spare > 0) return 'advance'
  return carriesShort && row.recovered < row.due ? rowStatusOf(row) : 'credited'
}

export const sheetChanges = ['added', 'changed', 'removed'] as const

/** Shares out what payroll recovered in the order given, each up to what is due. */
export function shareOut(total: MinorUnits, dues: readonly MinorUnits[]): MinorUnits[] {
  let left = total
  return dues.map((due) => {
    const share = Math.min(due, left)
    left -= share
    return share
  })
}

/**
 * The same day, counted from the salary month, as the last sheet was posted on. After the last day
 * of a month comes the last day of the next.
 */
export function suggestPostingDate(
  month: Month,
  last: { month: Month; postedOn: CalendarDate } | undefined,
  today: CalendarDate
): CalendarDate {
  const lag = [0, 1].find((months) => last?.postedOn.startsWith(addMonths(last.month, months)))
  const postingMonth = addMonths(month, lag ?? 0)
  const wasMonthEnd = last && last.postedOn === lastDayOf(monthOf(last.postedOn))
  const usual =
    last && lag !== undefined && !wasMonthEnd ? postingMonth + last.postedOn.slice(7) : today
  return [usual, lastDayOf(postingMonth), today].sort()[0] ?? today
}

/** As large as one zero too many would make it. */
export function isOddlyLarge({ due, recovered }: Recovery): boolean {
  return due > 0 && recovered >= due * 10
}
