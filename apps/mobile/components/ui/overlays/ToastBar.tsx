import { useSyncExternalStore, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { isKeyboardShown, watchKeyboard } from '@/lib/device/keyboard'
import { colors } from '@/lib/theme'
import { useOverlays } from '@/store/overlays'
import { Text } from '../display/Text'
import { noticeLooks } from '../states/Notice'

interface ToastBarProps {
  /** The id of the sheet that it is in. While a sheet is open, only the newest one shows toasts. */
  host?: string
  /** The height of the system's bar under it. */
  inset?: number
}

/** Takes a strip of its own at the foot of a screen or a sheet, so that it never lies over a button. */
export function ToastBar({ host = 'app', inset = 0 }: ToastBarProps): ReactNode {
  const toast = useOverlays((state) => (state.hosts.at(-1) === host ? state.toast : null))
  const typing = useSyncExternalStore(watchKeyboard, isKeyboardShown)
  const { top } = useSafeAreaInsets()
  if (!toast) return null
  // A phone's keyboard hides the foot of a screen. A sheet rises above it.
  const place =
    typing && host === 'app'
      ? ({ position: 'absolute', top, left: 0, right: 0, pointerEvents: 'none' } as const)
      : { paddingBottom: inset }
  const { tone, Glyph } = noticeLooks[toast.kind]
  return (
    <View className="border-t border-outline bg-selected" style={place}>
      <View className="flex-row items-center justify-center gap-2.5 px-4 py-2.5">
        <View>
          <Glyph size={20} color={colors[tone]} />
        </View>
        <Text role="alert" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  )
}
