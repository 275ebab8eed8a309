// The web build is two downloads: what Home needs, and every other screen. Expo's own split, a
// file for each route, puts whatever two routes share into a file that Home has to wait for.

import routeNames from './routeNames.json'

const homeRoutes = require.context(
  '../app',
  true,
  /^\.\/(_layout|\(signed-in\)\/(_layout|index))\.tsx$/
)
const AFTER_FIRST_PAINT_MS = 500

let otherRoutes

async function fetchOtherRoutes() {
  otherRoutes ??= (await import('./otherWebRoutes')).routes
  return otherRoutes
}

/** Takes the place of `expo-router/_ctx`. */
export function ctx(route) {
  if (homeRoutes.keys().includes(route)) return homeRoutes(route)
  if (otherRoutes) return otherRoutes(route)
  // The router asks for every layout as it starts, but waits only for those that it shows.
  const load = () => fetchOtherRoutes().then((routes) => routes(route))
  return { then: (onLoaded, onFailed) => load().then(onLoaded, onFailed) }
}
ctx.keys = () => routeNames

// Fetched ahead of need, so that every screen opens after the network has gone.
const prefetch = () => fetchOtherRoutes().catch(console.warn)
setTimeout(prefetch, AFTER_FIRST_PAINT_MS)
addEventListener('online', prefetch)
