import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useOpenLink } from '@/hooks/ui/usePane'

export interface RowAction {
  /** Opens an address; in a list pane it opens beside the list, and the row shows as selected. */
  href?: string
  onPress?: () => void
  selected?: boolean
  disabled?: boolean
  /** The row as one sentence, for a screen reader. By default its texts are read in order. */
  label?: string
}

interface RowFrameProps extends RowAction {
  className: string
  children: ReactNode
}

/** What list rows and table rows share: one stop for a screen reader, pressable if it leads on. */
export function RowFrame(props: RowFrameProps): ReactElement {
  const { href, onPress, label, className, children } = props
  const link = useOpenLink(href)
  const selected = props.selected ?? link.isOpen
  if (href === undefined && !onPress) {
    return (
      <View accessible role={label ? 'group' : undefined} aria-label={label} className={className}>
        {children}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-current={selected}
      accessibilityState={{ selected }}
      disabled={props.disabled}
      onPress={() => (onPress ?? link.open)()}
      className={`active:bg-selected ${selected ? 'bg-selected' : 'bg-transparent web:hover:bg-selected/40'} ${className}`}
    >
      {children}
    </Pressable>
  )
}
