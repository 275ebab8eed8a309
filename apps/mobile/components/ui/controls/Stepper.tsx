import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { colors } from '@/lib/theme'
import { IconButton } from './IconButton'
import { Text } from '../display/Text'

interface StepperProps {
  label: string
  /** Completes "Previous …" and "Next …" for a screen reader: "month". With none, no arrows. */
  unit: string | undefined
  /** Leave one out to disable that arrow. */
  onPrevious?: () => void
  onNext?: () => void
  /** Makes the label a button, for choosing another period. */
  onPressLabel?: () => void
  className?: string
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, unit, onPrevious, onNext, onPressLabel, className = '' } = props
  const title = (
    <Text compact strong aria-live="polite" className={unit ? 'shrink text-center' : 'shrink'}>
      {/* "2026–27" stays on one line. */}
      {label.replace(/(\d–)(\d)/, '$1\u2060$2')}
    </Text>
  )
  return (
    <View className={`flex-row items-center justify-between ${className}`}>
      {unit !== undefined && (
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${unit}`}
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
      )}
      {onPressLabel ? (
        <Pressable
          role="button"
          aria-label={unit ? label : `Period: ${label}`}
          onPress={() => onPressLabel()}
          className={`min-h-11 shrink flex-row items-center gap-2 active:opacity-70 ${unit ? '-mx-1 px-1' : 'px-3'}`}
        >
          {unit === undefined && <CalendarDays size={20} color={colors.link} />}
          {title}
          <View>
            <ChevronDown size={16} color={colors.ink} />
          </View>
        </Pressable>
      ) : (
        title
      )}
      {unit !== undefined && (
        <IconButton
          icon={ChevronRight}
          label={`Next ${unit}`}
          disabled={!onNext}
          onPress={() => onNext?.()}
        />
      )}
    </View>
  )
}
