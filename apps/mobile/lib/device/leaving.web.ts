export function warnBeforeClosing(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault()
  addEventListener('beforeunload', ask)
  return () => removeEventListener('beforeunload', ask)
}

/** The browser's Back and Forward replace the router's whole state, past a screen's own guard. */
export function askBeforeGoingBack(ask: () => Promise<boolean>): () => void {
  if (typeof navigation === 'undefined') return () => undefined
  const hold = (event: NavigateEvent): void => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return
    const { key } = event.destination
    event.preventDefault()
    void ask().then((agreed) => agreed && navigation.traverseTo(key))
  }
  navigation.addEventListener('navigate', hold)
  return () => navigation.removeEventListener('navigate', hold)
}
