// The development server keeps the router's own entry, which notices new route files.
if (__DEV__) {
  require('expo-router/entry')
} else {
  require('expo').registerRootComponent(require('./WebRoot').WebRoot)
}
