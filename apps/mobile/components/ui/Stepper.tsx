import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { colors } from '@/lib/theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface StepperProps {
  label: string
  /** Completes "Previous …" and "Next …" for a screen reader: "month". */
  unit: string
  /** Leave one out to disable that arrow. */
  onPrevious?: () => void
  onNext?: () => void
  /** Makes the label a button, for choosing something else to step through. */
  onPressLabel?: () => void
  className?: string
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, unit, onPrevious, onNext, onPressLabel, className = '' } = props
  const title = (
    <Text strong aria-live="polite" className="shrink text-center">
      {label}
    </Text>
  )
  return (
    <View className={`flex-row items-center justify-between ${className}`}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      {onPressLabel ? (
        <Pressable
          role="button"
          onPress={() => onPressLabel()}
          className="min-h-11 shrink flex-row items-center gap-1.5 px-1 active:opacity-70"
        >
          {title}
          <ChevronDown size={16} color={colors.ink} />
        </Pressable>
      ) : (
        title
      )}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  )
}
