import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from './Button'
import { ConfirmButton } from './ConfirmButton'

interface RecordActionsProps extends ComponentProps<typeof ConfirmButton> {
  editHref: string
}

/** "Edit", beside the button that ends a record. */
export function RecordActions({ editHref, ...ending }: RecordActionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon={Pencil}
        label="Edit"
        needsInternet
        onPress={() => router.push(editHref)}
        className="grow"
      />
      <ConfirmButton {...ending} className="grow" />
    </View>
  )
}
