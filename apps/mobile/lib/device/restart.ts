/** A phone's app is updated from where it was installed, which the app does not know. */
export const updateAction: { label: string; onPress: () => void } | undefined = undefined

export function restart(redraw: () => Promise<void>): Promise<void> {
  return redraw()
}
