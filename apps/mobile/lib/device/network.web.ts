export function watchNetwork(onChange: (online: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine)
  const listening = new AbortController()
  addEventListener('online', report, { signal: listening.signal })
  addEventListener('offline', report, { signal: listening.signal })
  report()
  return () => listening.abort()
}
