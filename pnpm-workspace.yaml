packages:
  - apps/*
  - packages/*
  - bench
  - e2e
ignoredBuiltDependencies:
  - esbuild
  - sharp
  - unrs-resolver
managePackageManagerVersions: false
nodeLinker: hoisted
optimisticRepeatInstall: true
# Keeps a list's rows in reading order in a browser.
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
