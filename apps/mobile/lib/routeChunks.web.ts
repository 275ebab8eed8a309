import { ctx } from 'expo-router/_ctx'
import { warn } from './errors'

/** In a browser each screen is its own download. Fetching them all lets them open offline. */
export function fetchRouteChunks(): void {
  Promise.all(ctx.keys().map((route) => ctx(route))).catch(warn)
}

/** A screen whose download failed, as after an update of the server, needs a fresh page. */
export async function restart(): Promise<void> {
  location.reload()
}
