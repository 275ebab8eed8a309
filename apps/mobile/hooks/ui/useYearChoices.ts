import { stepPeriod, yearPeriod, type DateRange, type Period } from '@coop/domain'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useFormat } from './useFormat'

export type PeriodChoice = [title: string, period: Period]

/** This financial year, and the last one unless it ended before `lifetime` began. */
export function useYearChoices(lifetime: DateRange): [PeriodChoice, ...PeriodChoice[]] {
  const thisYear = yearPeriod(useFormat().today(), useIdentity().society.yearStarts)
  const lastYear = stepPeriod(thisYear, -1, lifetime)
  const first: PeriodChoice = ['This year', thisYear]
  return lastYear ? [first, ['Last year', lastYear]] : [first]
}
