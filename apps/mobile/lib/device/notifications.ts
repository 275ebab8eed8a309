import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications'
import { Platform } from 'react-native'
import type { LocalNotice } from './localNotice'

const CHANNEL = 'news'

// Notices are raised while the app is open, when the system would otherwise hide them.
const whileOpen = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner without it.
  shouldPlaySound: true,
  shouldSetBadge: false,
}

/** Asks only when there is something to tell. */
async function isAllowed(): Promise<boolean> {
  // Android's status is "denied" even before it has asked, so it cannot be used here.
  const { granted, canAskAgain } = await getPermissionsAsync()
  return granted || (canAskAgain && (await requestPermissionsAsync()).granted)
}

/** Resolves to whether the system showed them. */
export async function notify(notices: LocalNotice[]): Promise<boolean> {
  const onAndroid = Platform.OS === 'android'
  // Android asks for the permission only once there is a channel.
  if (onAndroid) {
    await setNotificationChannelAsync(CHANNEL, {
      name: 'Updates',
      importance: AndroidImportance.HIGH,
    })
  }
  if (!(await isAllowed())) return false
  setNotificationHandler({ handleNotification: async () => whileOpen })
  for (const { href, title, body } of notices) {
    await scheduleNotificationAsync({
      identifier: href,
      content: { title, body },
      trigger: onAndroid ? { channelId: CHANNEL } : null,
    })
  }
  return true
}

/** Also reports the tap that started the app. The function returned stops listening. */
export function onNoticeOpened(open: (href: string) => void): () => void {
  const respond = (response: NotificationResponse | null): void => {
    if (!response) return
    clearLastNotificationResponse()
    open(response.notification.request.identifier)
  }
  respond(getLastNotificationResponse())
  const subscription = addNotificationResponseReceivedListener(respond)
  return () => subscription.remove()
}

export function dismissNotices(): Promise<void> {
  return dismissAllNotificationsAsync()
}
