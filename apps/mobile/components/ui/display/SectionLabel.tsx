import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from './Text'

interface SectionLabelProps {
  title: string
  action?: { label: string; onPress: () => void }
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View className="-mb-1 mt-1 min-h-5 flex-row items-center justify-between gap-3">
      <Text
        role="heading"
        aria-level={2}
        variant="caption"
        tone="muted"
        strong
        className="shrink uppercase tracking-wider"
      >
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-my-3 min-h-11 min-w-11 items-end justify-center active:opacity-70"
        >
          <Text compact tone="link">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
