import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * Keeps what lies under another screen mounted and laid out, so that it keeps its scroll position,
 * but out of reach of screen readers and the keyboard.
 */
export function Covered(props: ViewProps & { when: boolean }): ReactElement {
  const { when, className = '', ...rest } = props
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      className={`${className} ${when ? 'web:invisible' : ''}`}
      {...rest}
    />
  )
}
