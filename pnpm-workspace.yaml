packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
optimisticRepeatInstall: true
ignoredBuiltDependencies:
  - esbuild
  - sharp
  - unrs-resolver
