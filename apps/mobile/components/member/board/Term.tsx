import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Director } from '@coop/contracts'
import { Badge, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { termText } from './directorFacts'

export function Term({
  director,
  centred,
}: {
  director: Director
  centred?: boolean
}): ReactElement {
  const format = useFormat()
  const hasEnded = director.termTo !== null && director.termTo < format.today()
  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${centred ? 'justify-center' : 'justify-start'}`}
    >
      <Text variant={centred ? 'body' : 'caption'} tone="muted" className="max-w-full shrink">
        {termText(director, format)}
      </Text>
      {hasEnded && <Badge label="Term ended" tone="warning" />}
    </View>
  )
}
