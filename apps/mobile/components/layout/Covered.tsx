import { useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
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

function StackScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <Covered when={!useIsFocused()} className="flex-1">
      {children}
    </Covered>
  )
}

/** A stack's `screenLayout`, to go with `keptStackOptions`. */
export const coveredScene = ({ children }: { children: ReactNode }): ReactElement => (
  <StackScene>{children}</StackScene>
)
