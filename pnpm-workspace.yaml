packages:
  - apps/*
  - packages/*

# Metro and React Native's autolinking expect one flat node_modules.
nodeLinker: hoisted
verifyDepsBeforeRun: install
updateNotifier: false

# These ship ready to use, so their install scripts add nothing.
ignoredBuiltDependencies:
  - esbuild
  - exifreader
  - sharp
