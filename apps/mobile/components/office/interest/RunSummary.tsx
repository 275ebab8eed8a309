import type { ReactElement } from 'react'
import type { InterestRun, RunOutcome } from '@coop/contracts'
import { formatMonthSpan, formatRate } from '@coop/domain'
import { methodWords } from '@/components/office/schemes/schemeWords'
import { Hero } from '@/components/ui'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useFormat } from '@/hooks/ui/useFormat'
import { runCategoryNames } from './runWords'

/** A run's total, over its terms. */
export function RunSummary({ run }: { run: InterestRun | RunOutcome }): ReactElement {
  const format = useFormat()
  const scheme = useSchemes().data?.find(({ id }) => id === run.schemeId)
  const { name, day } = methodWords[run.method]
  const terms = [
    `${formatRate(run.ratePercent)} on ${name.toLowerCase()}.`,
    day && run.day && `${day} ${run.day}.`,
    `Dated ${format.date(run.date)}.`,
  ]
  const isUndone = 'batch' in run && !!run.batch?.undoneAt
  return (
    <Hero
      label={[runCategoryNames[run.category], scheme?.name].filter(Boolean).join(' on ')}
      badge={`${formatMonthSpan(run)}${isUndone ? ' · Undone' : ''}`}
      amount={run.total}
      caption={terms.filter(Boolean).join(' ')}
    />
  )
}
