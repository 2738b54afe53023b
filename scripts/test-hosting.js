import { build, npx } from './workspace.js';

await build();
await npx(
  [
    '--no',
    '--',
    'vitest',
    'run',
    '--config',
    'apps/api/vitest.hosting.config.ts',
    ...process.argv.slice(2),
  ],
  'The hosting tests failed: see above.',
);
