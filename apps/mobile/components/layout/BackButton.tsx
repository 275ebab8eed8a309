import { router, useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router'
import { StackActions } from 'expo-router/react-navigation'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useCallback, type ReactNode } from 'react'
import { BackHandler, Platform } from 'react-native'
import { IconButton } from '@/components/ui/controls/IconButton'
import { sectionOf, usePane } from '@/hooks/ui/usePane'

/**
 * For a detail that another section opened, as Home does a transaction: closes it and returns
 * there. It answers false, and does nothing, for any other screen.
 */
function useReturnToSection(): () => boolean {
  const navigation = useNavigation()
  const { from } = useLocalSearchParams<{ from?: string }>()
  const leave = useCallback(() => {
    let tabs = navigation.getParent()
    while (tabs && tabs.getState().type !== 'tab') tabs = tabs.getParent()
    const { history = [], routes = [] } = tabs?.getState() ?? {}
    const visit = history.at(-2) as { key: string } | undefined
    const previous = routes.find(({ key }) => key === visit?.key)
    if (!tabs || !previous || sectionOf(`/${previous.name}`) !== from) return false
    const topScreen = (): string | undefined => navigation.getState()?.routes.at(-1)?.key
    const detail = topScreen()
    if (navigation.getState()?.index) navigation.goBack()
    else navigation.dispatch(StackActions.replace('index'))
    // A form with typed text stays open, and in view, while it asks.
    if (topScreen() !== detail) tabs.goBack()
    return true
  }, [navigation, from])

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || from === undefined) return undefined
      const button = BackHandler.addEventListener('hardwareBackPress', leave)
      return () => button.remove()
    }, [leave, from])
  )
  return leave
}

export function BackButton({ parent }: { parent: string }): ReactNode {
  const navigation = useNavigation()
  const returnToSection = useReturnToSection()
  const pane = usePane()
  const toList = pane?.side === 'detail' && pane.base === parent
  if (toList && pane.split) return null
  const goBack = (): void => {
    if (returnToSection()) return
    const state = navigation.getState()
    // Before a section's first screen, such as Admin's, comes the section that opened it.
    const isInner = state?.type === 'stack' && state.routes[state.index]?.name !== 'index'
    const hasPrevious = isInner ? state.index > 0 : navigation.canGoBack()
    const outer = navigation.getParent()?.getState()
    // Opened from another list of the office, as an account is from its holder's page.
    const cameAcross =
      state?.index === 0 &&
      outer?.type === 'stack' &&
      outer.routes.slice(0, outer.index).some(({ name }) => name !== 'index')
    if (cameAcross) navigation.goBack()
    else if (toList) router.dismissTo(parent)
    else if (hasPrevious) navigation.goBack()
    else router.replace(parent)
  }
  return <IconButton icon={ArrowLeft} label="Back" tone="ink" onPress={goBack} className="-ml-3" />
}
