import { useEffect, useRef, type ReactElement } from 'react'
import { Platform, View, type ViewProps } from 'react-native'

/**
 * Keeps what lies under another screen mounted and laid out, so that it keeps its scroll position,
 * but out of reach of screen readers and the keyboard.
 */
export function Covered(props: ViewProps & { when: boolean }): ReactElement {
  const { when, className = '', ...rest } = props
  const lastFocused = useRef<unknown>(null)
  // A browser forgets the keyboard's place, and would start again from the top of the page.
  useEffect(() => {
    if (Platform.OS !== 'web' || when || document.activeElement !== document.body) return
    const control = lastFocused.current
    if (control instanceof HTMLButtonElement) control.focus({ preventScroll: true })
  }, [when])
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      onFocus={({ target }) => (lastFocused.current = target)}
      className={`${className} ${when ? 'web:invisible' : ''}`}
      {...rest}
    />
  )
}
