import X from 'lucide-react-native/icons/x'
import { useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { BackHandler, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { SheetGuardContext } from '@/hooks/ui/useLeaveGuard'
import { ButtonsOffContext, OFFLINE_NOTE } from '@/hooks/ui/useOfflineNote'
import { PaneWidthContext } from '@/hooks/ui/usePane'
import { dismissToast, useOverlays } from '@/store/overlays'
import { useSession } from '@/store/session'
import { FullModal, SheetRootContext } from './FullModal'
import { IconButton } from '../controls/IconButton'
import { Overlays } from './Overlays'
import { ToastBar } from './ToastBar'
import { Text } from '../display/Text'

interface SheetProps {
  title: string
  visible: boolean
  onClose: () => void
  /** Turn off when the content is a list that scrolls itself. */
  scroll?: boolean
  children: ReactNode
}

/** The second half of a double press lands on the backdrop of the sheet that the first opened. */
const DOUBLE_PRESS_MS = 500
const MOST_WIDTH = 560

function OpenSheet({ title, onClose, scroll = true, children }: SheetProps): ReactElement {
  const { isWide, width } = useBreakpoint()
  const insets = useSafeAreaInsets()
  const mayLeave = useRef<() => Promise<boolean>>(null)
  const id = useId()
  const [openedAt] = useState(Date.now)
  const [buttonsOff, setButtonsOff] = useState(0)
  // The last step's toast would cover this one's figures.
  useEffect(dismissToast, [])
  const covered = useOverlays(
    ({ hosts, question }) => question !== null || hosts.slice(0, -1).includes(id)
  )
  const locked = useSession((state) => state.locked)
  const asking = useOverlays(({ hosts, question }) => question !== null && hosts.at(-1) === id)
  // On a phone these two are drawn inside the sheet's own modal, where TalkBack reads under them.
  const underLayer = Platform.OS === 'android' && (locked || asking)
  const close = async (): Promise<void> => {
    const { question } = useOverlays.getState()
    if (question) question.answer(false)
    else if (!mayLeave.current || (await mayLeave.current())) onClose()
  }
  return (
    <FullModal
      aria-label={title}
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={() => (locked ? BackHandler.exitApp() : void close())}
    >
      <KeyboardAvoidingView aria-hidden={underLayer} behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center bg-scrim/70 ${isWide ? 'justify-center pb-6' : 'justify-end'}`}
          style={{ paddingTop: insets.top + 24 }}
        >
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => Date.now() - openedAt > DOUBLE_PRESS_MS}
            onResponderRelease={() => void close()}
          />
          <View
            className={`w-full shrink overflow-hidden border border-line bg-bar ${isWide ? 'rounded-sheet' : 'rounded-t-sheet'} ${scroll ? '' : 'h-[640px]'}`}
            style={{ maxWidth: MOST_WIDTH, paddingBottom: isWide ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
              <Text role="heading" aria-level={2} variant="title" compact className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label="Close" tone="muted" onPress={() => void close()} />
            </View>
            {buttonsOff > 0 && (
              <Text role="status" tone="warning" compact className="px-4 pb-3">
                {OFFLINE_NOTE}
              </Text>
            )}
            <SheetGuardContext value={mayLeave}>
              <ButtonsOffContext value={setButtonsOff}>
                <PaneWidthContext value={Math.min(width, MOST_WIDTH)}>
                  {scroll ? (
                    <ScrollView
                      keyboardShouldPersistTaps="handled"
                      contentContainerClassName="gap-3 px-4 pb-5"
                    >
                      {children}
                    </ScrollView>
                  ) : (
                    <View className="flex-1">{children}</View>
                  )}
                </PaneWidthContext>
              </ButtonsOffContext>
            </SheetGuardContext>
            <ToastBar host={id} />
          </View>
        </View>
      </KeyboardAvoidingView>
      <SheetRootContext value>
        <Overlays id={id} />
      </SheetRootContext>
    </FullModal>
  )
}

/** From the bottom on a phone, centred on a tablet. Its content starts afresh at each opening. */
export function Sheet(props: SheetProps): ReactNode {
  return props.visible ? <OpenSheet {...props} /> : null
}
