// The web build is two downloads: what Home needs, and every other screen. Expo's own split, a
// file for each route, puts whatever two routes share into a file that Home has to wait for.

import { ExpoRoot } from 'expo-router'
import { lazy, useEffect } from 'react'
import routeNames from './routeNames.json'

const homeRoutes = require.context(
  '../app',
  true,
  /^\.\/(_layout|\(signed-in\)\/(_layout|index))\.tsx$/
)
const AFTER_HOME_MS = 500

let otherRoutes

async function fetchOtherRoutes() {
  otherRoutes ??= (await import('./otherWebRoutes')).routes
  return otherRoutes
}

function routeAt(name) {
  if (homeRoutes.keys().includes(name)) return homeRoutes(name)
  if (otherRoutes) return otherRoutes(name)
  return { default: lazy(async () => (await fetchOtherRoutes())(name)) }
}
routeAt.keys = () => routeNames

export function WebRoot() {
  // Fetched ahead of need, so that every screen opens after the network has gone.
  useEffect(() => {
    const prefetch = () => fetchOtherRoutes().catch(console.warn)
    setTimeout(prefetch, AFTER_HOME_MS)
    addEventListener('online', prefetch)
  }, [])
  return <ExpoRoot context={routeAt} />
}
