/** A browser has no pull to refresh, so the header shows a button. */
export function usePullToRefresh(): undefined {
  return undefined
}
