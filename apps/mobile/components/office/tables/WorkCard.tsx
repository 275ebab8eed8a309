import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Card, ProgressBar, Text } from '@/components/ui'
import { colors } from '@/lib/theme'

export interface WorkCardProps {
  /** What is being done: "Checking the rows…". */
  label: string
  /** How far that has got, where it is known. */
  work?: { share: number; count: string }
}

export function WorkCard({ label, work }: WorkCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.link} />
        <Text aria-live="polite" className="flex-1">
          {label}
        </Text>
      </View>
      {work && (
        <>
          <ProgressBar value={work.share} label={label} />
          <Text tone="muted">{work.count}</Text>
        </>
      )}
    </Card>
  )
}
