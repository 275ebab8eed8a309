// In place of expo-notifications. As on a phone, nothing shows without permission and a handler.

interface Request {
  identifier: string
  content: { title: string; body: string }
  trigger: { channelId: string } | null
}
type Listener = (response: { notification: { request: Request } }) => void

const listeners = new Set<Listener>()
const channels = new Set<string>()
let handler: { handleNotification: () => Promise<{ shouldShowBanner: boolean }> } | undefined

export const tray = {
  /** What the person says when asked. */
  answer: 'granted' as 'granted' | 'denied',
  status: 'undetermined',
  timesAsked: 0,
  shown: [] as Request[],
  tap: (request: Request) => listeners.forEach((listen) => listen({ notification: { request } })),
}

export function resetTray() {
  Object.assign(tray, { answer: 'granted', status: 'undetermined', timesAsked: 0, shown: [] })
}

export const AndroidImportance = { HIGH: 6 }

export const setNotificationChannelAsync = async (id: string) => void channels.add(id)
export const setNotificationHandler = (given: typeof handler) => void (handler = given)
export const dismissAllNotificationsAsync = async () => void (tray.shown = [])
export const getLastNotificationResponse = () => null
export const clearLastNotificationResponse = () => undefined

export async function getPermissionsAsync() {
  const granted = tray.status === 'granted'
  // As Android does, it says "denied" until the person has agreed.
  const status = granted ? 'granted' : 'denied'
  return { status, granted, canAskAgain: tray.status === 'undetermined' }
}

export function requestPermissionsAsync() {
  tray.timesAsked++
  tray.status = tray.answer
  return getPermissionsAsync()
}

export async function scheduleNotificationAsync(request: Request) {
  if (tray.status !== 'granted') throw new Error('Notifications are not allowed')
  if (request.trigger && !channels.has(request.trigger.channelId))
    throw new Error('No such channel')
  if ((await handler?.handleNotification())?.shouldShowBanner) tray.shown.push(request)
}

export function addNotificationResponseReceivedListener(listener: Listener) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}
