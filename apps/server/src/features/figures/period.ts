import { limits } from '@coop/contracts'
import { countOf, type CalendarDate, type DateRange } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import { fieldRefusal, Refusal } from '../../platform/refusal'

/** With no `from`, it goes back to the start of the books. */
export type ReportPeriod = DateRange & { to: CalendarDate }

/** The dates that are printed. A period that is still running ends today. */
export function periodSoFar(context: Context, { from, to }: DateRange): ReportPeriod {
  const today = todayFor(context)
  if (from && from > today) {
    throw fieldRefusal('date_out_of_range', 'from', 'This period has not begun yet')
  }
  return { from, to: to && to < today ? to : today }
}

export function tooLongForPdf(row: string, remedy = 'Choose a shorter period, or CSV.'): Refusal {
  const most = countOf(limits.pdfStatementRows, row)
  return new Refusal('limit_exceeded', `A PDF holds at most ${most}. ${remedy}`)
}
