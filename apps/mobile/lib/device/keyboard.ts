import { Keyboard } from 'react-native'

export function dismissKeyboard(): void {
  Keyboard.dismiss()
}

export function isKeyboardShown(): boolean {
  return Keyboard.isVisible()
}

export function watchKeyboard(onChange: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const
  const listeners = events.map((event) => Keyboard.addListener(event, onChange))
  return () => listeners.forEach((listener) => listener.remove())
}
