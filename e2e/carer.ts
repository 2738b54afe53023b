import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { runCli, spawnServer, type Env } from '../apps/api/src/test/process';
import { newEmail } from '../packages/fake-api/src/test/client';

const root = join(import.meta.dirname, '..');
const catalogueFile = join(root, 'apps/mobile/assets/generated/activities.catalogue');
export const catalogue = JSON.parse(readFileSync(catalogueFile, 'utf8'));
export const activities: any[] = catalogue.activities.filter(({ withdrawn }: any) => !withdrawn);

/** The built server on an empty data folder, which goes when it stops. */
export async function startServer(settings: Env = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'planner-journeys-'));
  const server = await spawnServer({ ...settings, DATA_DIR });
  return {
    ...server,
    admin: (...args: string[]) => runCli(['admin', ...args], { DATA_DIR }),
    stop: () => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })),
  };
}
export type Server = Awaited<ReturnType<typeof startServer>>;

export const test = base.extend<object, { serverSettings: Env; server: Server }>({
  serverSettings: [{}, { scope: 'worker' }],
  server: [
    async ({ serverSettings }, provide) => {
      const server = await startServer(serverSettings);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const fill = (page: Page, name: string, text: string) => field(page, name).fill(text);

/** Keeps matching requests from the server until the result is called. */
export async function holdBack(page: Page, url: string): Promise<() => void> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

export async function signIn(page: Page, server: Server, email = newEmail()) {
  await page.goto(server.url);
  await fill(page, 'Email', ` ${email.toUpperCase()}`);
  await tap(page, 'Email me a code');
  await fill(page, 'Sign-in code', await server.codeFor(email));
  await tap(page, 'Sign in');
  return email;
}

/** Sets the clock to 10:00 today in London, give or take summer time, and adds a 14-month-old. */
export async function startWithAva(page: Page, server: Server, address?: string) {
  const now = new Date();
  now.setUTCHours(10, 0);
  await page.clock.setSystemTime(now);
  const email = await signIn(page, server, address);
  const born = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 14, 1));
  await fill(page, 'Name', 'Ava');
  await fill(page, 'Birth date', born.toISOString().slice(0, 10));
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await page.getByRole('checkbox', { name: 'Animals' }).click();
  await tap(page, 'Save for Ava');
  await expect(page.getByRole('button', { name: 'For Ava today' })).toBeVisible();
  return email;
}

export const cardTitles = (page: Page) =>
  page.getByTestId('activity-title').filter({ visible: true });

export async function shownIdeas(page: Page): Promise<any[]> {
  await expect(cardTitles(page).first()).toBeVisible();
  const titles = await cardTitles(page).allTextContents();
  return titles.map((title) => activities.find((activity: any) => activity.title === title));
}
