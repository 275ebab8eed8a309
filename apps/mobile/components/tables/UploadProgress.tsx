import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Card, ProgressBar, Text } from '@/components/ui'
import { colors } from '@/lib/theme'

interface UploadProgressProps {
  /** How much of the file has been sent, from 0 to 1. */
  fraction: number
  /** What the server does once it has the file: "Checking the rows…". */
  label: string
  /** How far that has got, where the server says. */
  work?: { share: number; count: string }
}

export function UploadProgress({ fraction, label, work }: UploadProgressProps): ReactElement {
  const sending = fraction < 1
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.link} />
        <Text aria-live="polite" className="flex-1">
          {sending ? 'Sending the file…' : label}
        </Text>
        {sending && <Text tone="muted">{Math.floor(fraction * 100)}%</Text>}
      </View>
      {sending && <ProgressBar value={fraction} label="Sending the file" />}
      {!sending && work && (
        <>
          <ProgressBar value={work.share} label={label} />
          <Text tone="muted">{work.count}</Text>
        </>
      )}
    </Card>
  )
}
