import { useState, type ReactElement } from 'react'
import { formatPeriod, stepPeriod, type Period } from '@coop/domain'
import { Sheet, Stepper } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { PeriodChoices, type PeriodProps } from './PeriodChoices'

export function PeriodPicker(props: PeriodProps): ReactElement {
  const { period, lifetime, onChange } = props
  const [choosing, setChoosing] = useState(false)
  const label = formatPeriod(period, useIdentity().society.dateOrder)
  const stepBy = (step: -1 | 1): (() => void) | undefined => {
    const next = stepPeriod(period, step, lifetime)
    return next ? () => onChange(next) : undefined
  }
  const choose = (chosen: Period): void => {
    setChoosing(false)
    onChange(chosen)
  }
  return (
    <>
      <Stepper
        label={label}
        unit={period.kind === 'month' || period.kind === 'year' ? period.kind : undefined}
        onPrevious={stepBy(-1)}
        onNext={stepBy(1)}
        onPressLabel={() => setChoosing(true)}
        className="-ml-3 shrink"
      />
      <Sheet title="Period" visible={choosing} onClose={() => setChoosing(false)}>
        <PeriodChoices {...props} onChange={choose} />
      </Sheet>
    </>
  )
}
