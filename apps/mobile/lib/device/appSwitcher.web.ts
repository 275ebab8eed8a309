/** A browser has no app lock. */
export function hideInSwitcher(): () => void {
  return () => undefined
}
