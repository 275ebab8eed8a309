packages:
  - apps/*
  - packages/*
  - bench
  - e2e
nodeLinker: hoisted
managePackageManagerVersions: false
optimisticRepeatInstall: true
ignoredBuiltDependencies:
  - esbuild
  - sharp
  - unrs-resolver
