import type { ReactElement } from 'react'
import { Platform, Pressable, View } from 'react-native'
import { useTextScale } from '@/hooks/ui/useTextScale'
import type { ChoiceProps } from './Chips'
import { pressOnSpace } from './pressOnSpace'
import { Text } from '../display/Text'

const takeFocus = (tab: View | null): void => tab?.focus()

interface SegmentedTabsProps<Value> extends ChoiceProps<Value> {
  /** For tabs that are drawn anew with their content, and would drop the keyboard's place. */
  autoFocus?: boolean
}

export function SegmentedTabs<Value>(props: SegmentedTabsProps<Value>): ReactElement {
  const isTight = useTextScale() > 1 || props.options.length > 3
  return (
    <View role="tablist" aria-label={props.label} className="flex-row border-b border-line">
      {props.options.map(({ value, label }) => {
        const selected = value === props.value
        const choose = (): void => props.onChange(value)
        return (
          <Pressable
            key={label}
            ref={props.autoFocus && selected && Platform.OS === 'web' ? takeFocus : undefined}
            role="tab"
            aria-selected={selected}
            onPress={choose}
            {...pressOnSpace(choose)}
            // Equal, unless large text or a fourth tab makes a name need more than its share.
            style={{ flexBasis: isTight ? 'auto' : 0 }}
            className={`-mb-px min-h-11 shrink grow items-center justify-center border-b-2 px-1 active:opacity-70 ${selected ? 'border-link' : 'border-transparent'}`}
          >
            <Text
              compact
              strong={selected}
              tone={selected ? 'ink' : 'muted'}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
