import type { ReactElement } from 'react'
import type { InterestRun, RunOutcome } from '@coop/contracts'
import { formatMonthSpan, formatRate } from '@coop/domain'
import { methodWords } from '@/components/office/schemes/schemeWords'
import { Hero } from '@/components/ui'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useFormat } from '@/hooks/ui/useFormat'
import { runCategoryNames } from './runWords'

/** A run's total, over its terms in one line. */
export function RunSummary({ run }: { run: InterestRun | RunOutcome }): ReactElement {
  const format = useFormat()
  const scheme = useSchemes().data?.find(({ id }) => id === run.schemeId)
  const { name } = methodWords[run.method]
  const basis = `${name.toLowerCase()}${run.day ? ` (day ${run.day})` : ''}`
  return (
    <Hero
      label={[runCategoryNames[run.category], scheme?.name].filter(Boolean).join(' on ')}
      badge={formatMonthSpan(run)}
      amount={run.total}
      caption={`${formatRate(run.ratePercent)} on ${basis}. Dated ${format.date(run.date)}.`}
    />
  )
}
