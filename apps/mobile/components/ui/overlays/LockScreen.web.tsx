/** A browser has no app lock. */
export function LockScreen(): null {
  return null
}
