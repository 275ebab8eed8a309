packages:
  - apps/*
  - packages/*
  - bench
  - dev
  - e2e
ignoredBuiltDependencies:
  - esbuild
  - sharp
  - unrs-resolver
managePackageManagerVersions: false
nodeLinker: hoisted
onlyBuiltDependencies:
  - better-sqlite3-multiple-ciphers
optimisticRepeatInstall: true
