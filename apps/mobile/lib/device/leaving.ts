/** Only a browser tab can be closed or reloaded under a form. */
export function warnBeforeClosing(): () => void {
  return () => undefined
}
