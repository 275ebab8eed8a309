import type { NewRun } from '@coop/contracts'
import {
  accountRules,
  addMonths,
  formatDate,
  formatMonth,
  formatMonthSpan,
  lastDayOf,
  type CalendarDate,
  type MonthSpan,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { InterestRunRow } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { requireScheme, type SchemeRecord } from '../schemes/service'
import type { RunRecord } from './queries'

const MOST_MONTHS = 60

export function checkPostingDate(context: Context, span: MonthSpan, date: CalendarDate): void {
  const lastDay = lastDayOf(span.toMonth)
  if (date > todayFor(context)) {
    throw fieldRefusal('date_out_of_range', 'date', "The posting date can't be after today")
  }
  if (date >= lastDay) return
  const day = formatDate(lastDay, context.caller.society.dateOrder)
  throw fieldRefusal('date_out_of_range', 'date', `Post on or after ${day}, the period's last day`)
}

function checkPeriod(context: Context, { fromMonth, toMonth }: MonthSpan): void {
  const refuse = (message: string): never => {
    throw fieldRefusal('date_out_of_range', 'toMonth', message)
  }
  if (toMonth < fromMonth) refuse('The last month is before the first')
  if (lastDayOf(toMonth) > todayFor(context)) refuse(`${formatMonth(toMonth)} is not over yet`)
  if (toMonth >= addMonths(fromMonth, MOST_MONTHS))
    refuse(`A run covers at most ${MOST_MONTHS} months`)
}

async function savingsScheme(
  db: Db,
  context: Context,
  id: string,
  field: string
): Promise<SchemeRecord> {
  const scheme = await requireScheme(db, context.caller, id)
  if (accountRules[scheme.type].isSavings) return scheme
  throw fieldRefusal('refused', field, `${scheme.name} is a loan scheme. Choose a savings scheme.`)
}

/** A run as it was asked for, with its scheme's terms where it gives none, and its title. */
export async function runOf(
  db: Db,
  context: Context,
  input: NewRun
): Promise<{ run: InterestRunRow; title: string }> {
  const { schemeId, category, fromMonth, toMonth, date } = input
  const scheme = await savingsScheme(db, context, schemeId, 'schemeId')
  checkPeriod(context, input)
  checkPostingDate(context, input, date)
  const ratePercent = input.ratePercent ?? scheme.ratePercent
  const method = input.method ?? scheme.method
  const usesDay = method === 'monthly_lowest' || method === 'on_day'
  const day = usesDay ? (input.day ?? scheme.day ?? (method === 'on_day' ? null : 1)) : null
  if (!ratePercent) throw fieldRefusal('malformed', 'ratePercent', 'Enter the rate, such as 7.25')
  if (!method) throw fieldRefusal('malformed', 'method', 'Choose how it is worked out')
  if (usesDay && !day) throw fieldRefusal('malformed', 'day', 'Enter the day of the month')
  const payToSchemeId = input.payToSchemeId === schemeId ? null : (input.payToSchemeId ?? null)
  if (payToSchemeId) await savingsScheme(db, context, payToSchemeId, 'payToSchemeId')
  return {
    title: `${scheme.name} ${category}, ${formatMonthSpan(input)}`,
    run: {
      ...{ id: newId(), societyId: scheme.societyId, schemeId, category, fromMonth, toMonth, date },
      ...{ ratePercent, method, day, roundTo: input.roundTo ?? scheme.roundTo, payToSchemeId },
    },
  }
}

/** A scheme's month is paid once in each category. */
export function refusePaidMonths(run: InterestRunRow, overlapping: RunRecord[]): void {
  const paid = overlapping.find((other) => other.schemeId === run.schemeId)
  if (!paid) return
  const message = `Some of these months are paid already: ${paid.title}. Recalculate or undo that run.`
  const details = { fields: { fromMonth: message }, current: { id: paid.id } }
  throw new Refusal('already_exists', message, details)
}
