import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui'
import { useRecordId, useRecordPaths } from '@/hooks/ui/useRecordPaths'

/** "Edit", beside the button that ends the record. */
export function RecordActions({ children }: { children: ReactNode }): ReactElement {
  const record = useRecordPaths().pathOf(useRecordId())
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon={Pencil}
        label="Edit"
        needsInternet
        onPress={() => router.push(`${record}/edit`)}
        className="grow"
      />
      {children}
    </View>
  )
}
