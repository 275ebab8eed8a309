/** Stands in for each module that `unusedModules.js` keeps out of the web build. */
export default function LeftOut() {
  throw new Error('This module is left out of the bundle. See bundling/unusedModules.js.')
}
