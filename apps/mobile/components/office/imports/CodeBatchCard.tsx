import { limits, type CodeBatch } from '@coop/contracts'
import { countOf } from '@coop/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { Card, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { codesLink } from '@/hooks/data/useImports'

export function CodeBatchCard({ batch }: { batch: CodeBatch }): ReactElement {
  const format = useFormat()
  const button = (label: string, as: 'csv' | 'pdf'): ReactElement => (
    <DownloadButton
      label={label}
      variant={as === 'pdf' ? 'primary' : undefined}
      file={{ key: `activation-codes/${batch.id}/${as}`, getLink: () => codesLink(batch.id, as) }}
    />
  )
  return (
    <Card className="gap-2">
      <Text variant="large" strong>
        {countOf(batch.members, 'activation code')}
      </Text>
      <Text tone="muted">
        Download them by {format.dateTime(batch.availableUntil)}, and give each member their own.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {batch.members <= limits.printedSlips && button('Slips to print', 'pdf')}
        {button('Codes as CSV', 'csv')}
      </View>
    </Card>
  )
}
