import type { InterestRun, NewRun, Scheme } from '@coop/contracts'
import { addMonths, calendarOf, type Month, type MonthSpan } from '@coop/domain'

export function lastRunOf(schemeId: string, runs: InterestRun[]): InterestRun | undefined {
  return runs
    .filter((run) => run.schemeId === schemeId && !run.batch.undoneAt)
    .sort((one, other) => other.toMonth.localeCompare(one.toMonth))[0]
}

/** As many months again once they are over, and until then none. */
function spanAfter({ fromMonth, toMonth }: MonthSpan, lastOver: Month): MonthSpan {
  const end = addMonths(toMonth, calendarOf({ fromMonth, toMonth }).length)
  return end > lastOver
    ? { fromMonth: '', toMonth: '' }
    : { fromMonth: addMonths(toMonth, 1), toMonth: end }
}

/** A scheme is paid as it was last time. Only the rate is not carried over, since it is set anew. */
export function suggestedRun(
  scheme: Scheme,
  last: InterestRun | undefined,
  { lastYear, lastOver }: { lastYear: MonthSpan; lastOver: Month }
): Omit<NewRun, 'date'> {
  const { method, day, roundTo } = scheme.method ? scheme : (last ?? scheme)
  return {
    ...{ schemeId: scheme.id, ratePercent: scheme.ratePercent ?? '', method, day, roundTo },
    ...(last ? spanAfter(last, lastOver) : lastYear),
    category: last?.category ?? 'interest',
    payToSchemeId: last?.payToSchemeId ?? scheme.id,
  }
}
