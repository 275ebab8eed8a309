packages:
  - apps/*
  - packages/*
  - bench
  - e2e
ignoredBuiltDependencies:
  - better-sqlite3-multiple-ciphers
  - esbuild
  - sharp
  - unrs-resolver
managePackageManagerVersions: false
nodeLinker: hoisted
optimisticRepeatInstall: true
patchedDependencies:
  # Keeps a list's rows in reading order in a browser.
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
  # Waits for a slow browser to go back, which would otherwise go back twice.
  expo-router: patches/expo-router.patch
