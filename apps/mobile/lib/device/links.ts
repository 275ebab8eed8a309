import { Linking } from 'react-native'

/** `coopportal://news/1`, or in Expo Go `exp://host/--/news/1`. */
const APP_LINK = /^(?:coopportal:|exps?:.*?\/--)\/+(.*)$/

/** Also reports the link that started the app. The function returned stops listening. */
export function onLinkOpened(open: (href: string) => void): () => void {
  const report = (url: string | null): void => {
    const path = APP_LINK.exec(url ?? '')?.[1]
    if (path) open(`/${path}`)
  }
  void Linking.getInitialURL().then(report)
  const subscription = Linking.addEventListener('url', ({ url }) => report(url))
  return () => subscription.remove()
}
