import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton } from './IconButton'
import { Text } from '../display/Text'

interface StepperProps {
  label: string
  /** Completes "Previous …" and "Next …" for a screen reader: "month". */
  unit: string
  /** Leave one out to disable that arrow. */
  onPrevious?: () => void
  onNext?: () => void
  className?: string
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, unit, onPrevious, onNext, className = '' } = props
  return (
    <View className={`flex-row items-center justify-between ${className}`}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Text compact strong aria-live="polite" className="shrink text-center">
        {/* "2026–27" stays on one line. */}
        {label.replace(/(\d–)(\d)/, '$1\u2060$2')}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  )
}
