import type { ImportProgress } from '@coop/contracts'
import { countOf, formatCount } from '@coop/domain'
import type { ReactElement } from 'react'
import { UploadProgress } from '@/components/office/tables/UploadProgress'
import { useImportProgress } from '@/hooks/data/useImports'

const stageLabels: Record<ImportProgress['stage'], string> = {
  reading: 'Reading the rows…',
  checking: 'Checking every row…',
  saving: 'Saving the rows…',
}

interface ImportProgressCardProps {
  /** How much of the file has gone up, from 0 to 1. */
  sent: number
  /** Shown until the server gives a count. */
  label: string
}

export function ImportProgressCard({ sent, label }: ImportProgressCardProps): ReactElement {
  const progress = useImportProgress(sent >= 1)
  if (!progress) return <UploadProgress fraction={sent} label={label} />
  const { stage, done, total } = progress
  const work = { share: done / total, count: `${formatCount(done)} of ${countOf(total, 'row')}` }
  return <UploadProgress fraction={sent} label={stageLabels[stage]} work={work} />
}
