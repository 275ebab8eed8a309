import type { LocalNotice } from './localNotice'

const shown: Notification[] = []
let openScreen: ((href: string) => void) | undefined

export async function notify(notices: LocalNotice[]): Promise<boolean> {
  if (!('Notification' in window)) return false
  // A browser may leave its question open for ever, so the answer counts from the next time.
  if (Notification.permission === 'default') void Notification.requestPermission()
  if (Notification.permission !== 'granted') return false
  for (const { href, title, body } of notices) {
    const notification = new Notification(title, { body, tag: href })
    notification.onclick = () => {
      window.focus()
      openScreen?.(href)
    }
    shown.push(notification)
  }
  return true
}

export function onNoticeOpened(open: (href: string) => void): () => void {
  openScreen = open
  return () => (openScreen = undefined)
}

export async function dismissNotices(): Promise<void> {
  for (const notification of shown.splice(0)) notification.close()
}
