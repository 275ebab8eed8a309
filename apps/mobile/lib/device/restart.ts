export function restart(redraw: () => Promise<void>): Promise<void> {
  return redraw()
}
