import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { isKeyboardShown, watchKeyboard } from '@/lib/device/keyboard'
import { colors } from '@/lib/theme'
import { addHost, useOverlays, type OpenQuestion, type Toast } from '@/store/overlays'
import { useSession } from '@/store/session'
import { Button } from '../controls/Button'
import { TopLayer } from './FullModal'
import { LockScreen } from './LockScreen'
import { noticeLooks } from '../states/Notice'
import { Text } from '../display/Text'

const ABOVE_TABS = 80

function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question
  return (
    <TopLayer aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim/70 p-6">
        <View className="max-h-full w-full max-w-sm rounded-sheet border border-line bg-bar">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            <View className="mt-3 flex-row flex-wrap gap-3">
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={() => answer(false)}
                className="grow"
              />
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => answer(true)}
                className="grow"
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </TopLayer>
  )
}

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { tone, Glyph } = noticeLooks[toast.kind]
  const { top, bottom } = useSafeAreaInsets()
  const typing = useSyncExternalStore(watchKeyboard, isKeyboardShown)
  const place = typing ? { top: top + 8 } : { bottom: bottom + ABOVE_TABS }
  return (
    <View className="absolute inset-x-4 items-center" style={{ ...place, pointerEvents: 'none' }}>
      <View className="max-w-full flex-row items-center gap-2.5 rounded-control border border-outline bg-selected px-4 py-3">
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

/**
 * Shows `confirm` questions, toasts and the app lock. The app has one and each open sheet another;
 * only the newest draws, because iOS presents a modal only from the topmost one.
 */
export function Overlays({ id }: { id: string }): ReactNode {
  const { hosts, question, toast } = useOverlays()
  const locked = useSession((state) => state.locked)
  useEffect(() => addHost(id), [id])
  if (hosts.at(-1) !== id) return null
  if (locked) return <LockScreen />
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && <Dialog question={question} />}
    </>
  )
}
