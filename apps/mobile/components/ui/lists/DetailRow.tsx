import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '../display/Text'

/** A label and its value, for the facts of a detail screen. Goes in a `RowGroup`. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4 gap-y-1 px-3.5 py-3"
    >
      <Text tone="muted">{label}</Text>
      {typeof value === 'string' ? (
        <Text selectable className="max-w-full shrink">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  )
}
