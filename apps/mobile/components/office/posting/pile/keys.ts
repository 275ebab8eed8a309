import type { TextInputKeyPressEvent } from 'react-native'

export function isForwardTab(event: TextInputKeyPressEvent): boolean {
  const { key, shiftKey }: { key: string; shiftKey?: boolean } = event.nativeEvent
  return key === 'Tab' && !shiftKey
}
