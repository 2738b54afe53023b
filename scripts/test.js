import { build, npx } from './workspace.js';

const STEPS = {
  Lint: 'eslint .',
  Types: 'turbo run typecheck',
  Catalogue: 'tsx packages/catalogue/src/cli.ts check --release',
  'Unit and server tests': 'vitest run',
  'Components on iOS and Android': 'pnpm --filter @planner/mobile test',
  'Phone bundles':
    'pnpm --filter @planner/mobile exec expo export --platform ios --platform android --no-bytecode --output-dir .expo/phones',
  Journeys: 'playwright test --config e2e/playwright.config.ts',
};

await build();
for (const [name, command] of Object.entries(STEPS)) {
  console.log(`\n== ${name}`);
  await npx(['--no', '--', ...command.split(' ')], `${name} failed: see above.`);
}
