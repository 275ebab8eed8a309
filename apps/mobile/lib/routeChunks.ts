/** A phone's bundle already holds every screen. */
export function fetchRouteChunks(): void {}

export function restart(redraw: () => Promise<void>): Promise<void> {
  return redraw()
}
