import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, defineConfig } from '@playwright/test';

const installed = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
  .concat('/Applications/Google Chrome.app/Contents/MacOS/Google Chrome', chromium.executablePath())
  .find((path) => existsSync(path));
if (!installed) execFileSync('npx', ['playwright', 'install', 'chromium'], { stdio: 'inherit' });

export default defineConfig({
  outputDir: '../test-results',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: installed,
      args: [
        '--use-fake-device-for-media-stream',
        // No journey can reach past this machine, even one that stands in for another site.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Journeys that stand in for the network can't see past a service worker.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
  },
});
