import type { ReactElement } from 'react'
import { View } from 'react-native'

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number
  label: string
  onHero?: boolean
}

export function ProgressBar({ value, label, onHero }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-full ${onHero ? 'h-2 bg-ink/25' : 'h-1.5 bg-line'}`}
    >
      <View
        className={`h-full rounded-full ${onHero ? 'bg-credit' : 'bg-link'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
