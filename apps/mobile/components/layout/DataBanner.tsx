import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { use, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { messages } from '@coop/contracts'
import { Text } from '@/components/ui/display/Text'
import { useFormat } from '@/hooks/ui/useFormat'
import { OFFLINE_NOTE } from '@/hooks/ui/useOfflineNote'
import { usePane } from '@/hooks/ui/usePane'
import { ScreenDataContext, type Trouble } from '@/hooks/data/useScreenData'
import { updateAction } from '@/lib/device/restart'
import { colors } from '@/lib/theme'
import { useOnline } from '@/store/connectivity'

const troubleWords: Record<Trouble, string> = {
  appTooOld: messages.updateApp,
  failed: messages.loadFailed,
  slow: 'Slow connection',
  catchingUp: 'Updating',
}

function LastUpdated({ at }: { at: number }): string {
  return ` · ${messages.lastUpdated(useFormat().when(at))}`
}

/** Says when the screen may be out of date: offline, or a refresh is under way, slow or refused. */
export function DataBanner({ buttonsOff }: { buttonsOff: boolean }): ReactNode {
  const online = useOnline()
  const data = use(ScreenDataContext)
  // Side by side, two banners keep to one height.
  const withNote = (usePane()?.split === true || buttonsOff) && !online
  if (!data || (online && !data.trouble)) return null
  const trouble = online ? data.trouble : null
  const retry = trouble === 'failed' && { label: 'Try again', onPress: data.refresh }
  const action = trouble === 'appTooOld' ? updateAction : retry
  const Glyph = online ? CloudAlert : WifiOff
  return (
    <View className="flex-row items-center gap-2 bg-warning px-4">
      <Glyph size={16} color={colors.page} />
      <View role="status" aria-live="polite" className="flex-1 py-2">
        <Text variant="caption" tone="page" strong compact>
          {trouble ? troubleWords[trouble] : 'Offline'}
          {data.updatedAt !== null && <LastUpdated at={data.updatedAt} />}
        </Text>
        {withNote && (
          <Text variant="caption" tone="page" compact>
            {OFFLINE_NOTE}
          </Text>
        )}
      </View>
      {action && (
        <Pressable
          role="button"
          disabled={data.refreshing}
          onPress={action.onPress}
          className="min-h-11 justify-center px-1 active:opacity-70"
        >
          <Text tone="page" strong compact className="underline">
            {data.refreshing ? 'Trying…' : action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
