import type { ImportProgress } from '@coop/contracts'
import { countOf, formatCount } from '@coop/domain'
import type { ReactElement } from 'react'
import { WorkCard } from '@/components/office/tables/WorkCard'
import { useImportProgress } from '@/hooks/data/useImports'

const stageLabels: Record<ImportProgress['stage'], string> = {
  reading: 'Reading the rows…',
  checking: 'Checking every row…',
  saving: 'Saving the rows…',
}

/** `label` is shown until the server gives a count. */
export function ImportProgressCard({ label }: { label: string }): ReactElement {
  const progress = useImportProgress()
  if (!progress) return <WorkCard label={label} />
  const { stage, done, total } = progress
  const work = { share: done / total, count: `${formatCount(done)} of ${countOf(total, 'row')}` }
  return <WorkCard label={stageLabels[stage]} work={work} />
}
