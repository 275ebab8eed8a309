import { useState, type ReactElement } from 'react'
import type { Schedule } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { Button } from '@/components/ui'
import { MonthTable } from './MonthTable'

const FIGURES = [
  ['interest', 'Interest'],
  ['due', 'To pay'],
  ['owedAfter', 'Left'],
] as const

interface ScheduleTableProps extends Pick<Schedule, 'items'> {
  shownAtFirst?: number
}

export function ScheduleTable({ items, shownAtFirst = 12 }: ScheduleTableProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false)
  const shown = showsAll ? items : items.slice(0, shownAtFirst)
  return (
    <>
      <MonthTable items={shown} figures={FIGURES} main="due" />
      {shown.length < items.length && (
        <Button
          variant="quiet"
          label={`Show ${countOf(items.length - shown.length, 'more month')}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  )
}
