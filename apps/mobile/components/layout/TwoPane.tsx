import { router, Stack } from 'expo-router'
import { CommonActions } from 'expo-router/react-navigation'
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import {
  DetailOpenContext,
  PaneContext,
  PaneWidthContext,
  usePaneWidth,
  type Pane,
} from '@/hooks/ui/usePane'
import { Covered, coveredScene } from './Covered'
import { keptStackOptions } from './navigation'

const LIST_WIDTH = { least: 300, most: 380, share: 0.35 }

type StackLayout = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0]

interface TwoPaneProps {
  /** The list's address: "/accounts". */
  base: string
  /** The list, in its own `Screen`. */
  list: ReactNode
}

/** Beside the list a detail replaces the last one, and whatever had been opened from that. */
function replaceDetail(navigation: StackLayout['navigation'], href: string): void {
  const state = navigation.getState()
  const routes = state.routes.filter((route, at) => route.name === 'index' || at === state.index)
  if (routes.length < state.routes.length) {
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }))
  }
  router.replace(href)
}

function Panes({
  base,
  list,
  state,
  navigation,
  children,
}: TwoPaneProps & StackLayout): ReactElement {
  const { isWide: split } = useBreakpoint()
  const width = usePaneWidth()
  const { least, most, share } = LIST_WIDTH
  const detailOpen = state.routes[state.index]?.name !== 'index'
  const [empty, setEmpty] = useState(false)
  const beside = split && (detailOpen || !empty)
  const sideWidth = Math.round(Math.min(most, Math.max(least, width * share)))
  const listWidth = beside ? sideWidth : width
  const panes = useMemo((): Record<Pane['side'], Pane> => {
    const open = (href: string): void =>
      split ? replaceDetail(navigation, href) : router.push(href)
    const pane = { base, split, open, setEmpty }
    return { list: { ...pane, side: 'list' }, detail: { ...pane, side: 'detail' } }
  }, [base, split, navigation])

  // One tree at every width, so that rotating keeps selection, filters and scroll positions.
  return (
    <DetailOpenContext value={detailOpen}>
      <View className="flex-1">
        <Covered
          when={!split && detailOpen}
          className={`absolute inset-y-0 left-0 border-line ${beside ? 'border-r' : 'border-r-0'}`}
          style={{ width: beside ? listWidth : '100%' }}
        >
          <PaneContext value={panes.list}>
            <PaneWidthContext value={listWidth}>{list}</PaneWidthContext>
          </PaneContext>
        </Covered>
        <Covered
          when={!detailOpen}
          className="flex-1"
          style={{ marginLeft: split ? sideWidth : 0, pointerEvents: detailOpen ? 'auto' : 'none' }}
        >
          <PaneContext value={panes.detail}>
            <PaneWidthContext value={split ? width - sideWidth : width}>
              {children}
            </PaneWidthContext>
          </PaneContext>
        </Covered>
      </View>
    </DetailOpenContext>
  )
}

/** A folder's layout: its list, with its other routes beside it on a tablet and over it on a phone. */
export function TwoPane(props: TwoPaneProps): ReactElement {
  const { isWide } = useBreakpoint()
  return (
    <Stack
      screenOptions={{ ...keptStackOptions, animation: isWide ? 'none' : 'default' }}
      screenLayout={coveredScene}
      layout={(stack) => <Panes {...props} {...stack} />}
    />
  )
}

/** The `index` route of a `TwoPane` folder. The layout itself draws the list. */
export function NoDetail(): null {
  return null
}
