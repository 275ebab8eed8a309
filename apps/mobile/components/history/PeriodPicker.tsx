import ChevronDown from 'lucide-react-native/icons/chevron-down'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState, type ReactElement } from 'react'
import { Pressable } from 'react-native'
import { formatPeriod, stepPeriod, type Period } from '@coop/domain'
import { Sheet, Stepper, Text } from '@/components/ui'
import { useIdentity } from '@/hooks/useIdentity'
import { colors } from '@/lib/theme'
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
      {period.kind === 'month' || period.kind === 'year' ? (
        <Stepper
          label={label}
          unit={period.kind}
          onPrevious={stepBy(-1)}
          onNext={stepBy(1)}
          onPressLabel={() => setChoosing(true)}
          className="-ml-3 shrink"
        />
      ) : (
        <Pressable
          role="button"
          aria-label={`Period: ${label}`}
          onPress={() => setChoosing(true)}
          className="min-h-11 shrink flex-row items-center gap-2 pr-2 active:opacity-70"
        >
          <CalendarDays size={20} color={colors.link} />
          <Text strong className="shrink">
            {label}
          </Text>
          <ChevronDown size={16} color={colors.ink} />
        </Pressable>
      )}
      <Sheet title="Period" visible={choosing} onClose={() => setChoosing(false)}>
        <PeriodChoices {...props} onChange={choose} />
      </Sheet>
    </>
  )
}
