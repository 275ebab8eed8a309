/** Only a browser tab can be closed or reloaded under a form. */
export function warnBeforeClosing(): () => void {
  return () => undefined
}

/** A phone's Back goes through the navigator, which asks by itself. */
export function askBeforeGoingBack(_ask: () => Promise<boolean>): () => void {
  return () => undefined
}
