import { use, useState, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, Platform, ScrollView, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePullToRefresh } from '@/components/ui/lists/usePullToRefresh'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { IdentityContext } from '@/hooks/data/useIdentity'
import { ButtonsOffContext } from '@/hooks/ui/useOfflineNote'
import { PaneWidthContext, usePane, usePaneWidth } from '@/hooks/ui/usePane'
import { useReturnFocus } from '@/hooks/ui/useReturnFocus'
import { ScreenDataContext, useScreenSources } from '@/hooks/data/useScreenData'
import { BackButton } from './BackButton'
import { DataBanner } from './DataBanner'
import { Glow } from './Glow'
import { Header, type HeaderProps } from './Header'

interface ScreenProps extends Partial<Omit<HeaderProps, 'leading'>> {
  /** The parent's address. Back goes there when a deep link left nothing to go back to. */
  back?: string
  /** Turn off when the content is a `PagedList` or `CardList`, which scrolls and pads itself. */
  scroll?: boolean
  /** Keeps header and content to a readable width, centred in a wide window. */
  narrow?: boolean
  children?: ReactNode
}

// One element, so that it is drawn once however often its screen is.
const glow = <Glow />

const NARROW_WIDTH = 592
const NARROW = 'w-full max-w-[592px] self-center'

/** Apart from the frame, which would otherwise be drawn again each time it is covered or shown. */
function Page(props: ViewProps): ReactElement {
  return <View {...useReturnFocus()} {...props} />
}

function Scroller({ narrow, children }: ScreenProps): ReactElement {
  const refreshControl = usePullToRefresh()
  const signedIn = use(IdentityContext) !== null
  return (
    <ScrollView
      refreshControl={signedIn ? refreshControl : undefined}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      contentContainerClassName={`grow gap-3 px-4 pb-6 ${narrow ? NARROW : ''}`}
    >
      {children}
    </ScrollView>
  )
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, back, scroll = true, narrow, children, ...header } = props
  const insets = useSafeAreaInsets()
  const pane = usePane()
  const width = Math.min(usePaneWidth(), narrow ? NARROW_WIDTH : Infinity)
  const data = useScreenSources()
  const [buttonsOff, setButtonsOff] = useState(0)
  const { isWide } = useBreakpoint()
  const aboveTabs = use(IdentityContext) !== null && !isWide
  const backButton = back !== undefined && <BackButton parent={back} />
  return (
    <ScreenDataContext value={data}>
      {/* On iOS the scroll view makes room for the keyboard, and brings the field into view. */}
      <KeyboardAvoidingView
        enabled={Platform.OS !== 'ios' || !scroll}
        behavior="padding"
        style={{ flex: 1 }}
      >
        <Page
          className="flex-1 overflow-hidden bg-page"
          style={{ paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }}
        >
          {!(pane?.side === 'detail' && pane.split) && glow}
          <DataBanner buttonsOff={buttonsOff > 0} />
          <ButtonsOffContext value={setButtonsOff}>
            <View className={narrow ? NARROW : ''}>
              {title !== undefined && <Header title={title} leading={backButton} {...header} />}
            </View>
            <PaneWidthContext value={width}>
              {scroll ? (
                <Scroller narrow={narrow}>{children}</Scroller>
              ) : (
                <View className={`flex-1 ${narrow ? NARROW : ''}`}>{children}</View>
              )}
            </PaneWidthContext>
          </ButtonsOffContext>
        </Page>
      </KeyboardAvoidingView>
    </ScreenDataContext>
  )
}
