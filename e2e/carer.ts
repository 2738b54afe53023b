import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';

const root = join(import.meta.dirname, '..');
const catalogueFile = join(root, 'apps/mobile/assets/generated/activities.catalogue');
const { activities } = JSON.parse(readFileSync(catalogueFile, 'utf8'));

interface Server {
  url: string;
  output(): string;
}

export const test = base.extend<object, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), 'planner-journeys-'));
      const child = spawn(process.execPath, [join(root, 'apps/api/dist/server/cli.js')], {
        env: { PATH: process.env.PATH, PORT: '0', DATA_DIR } as any,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      let output = '';
      child.stdout.on('data', (chunk) => (output += chunk));
      await expect.poll(() => output, { timeout: 80_000 }).toMatch(/ready at \S+/);
      await provide({ url: output.match(/ready at (\S+)/)![1], output: () => output });
      child.kill();
      await once(child, 'exit');
      rmSync(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 90_000 },
  ],
});

export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export async function signIn(page: Page, server: Server, email = `${randomUUID()}@example.com`) {
  const seen = server.output().length;
  const code = () => server.output().slice(seen).split(`${email}: `)[1]?.slice(0, 6);
  await page.goto(server.url);
  await fill(page, 'Email', ` ${email.toUpperCase()}`);
  await tap(page, 'Email me a code');
  await expect.poll(code).toBeTruthy();
  await fill(page, 'Sign-in code', code()!);
  await tap(page, 'Sign in');
  return email;
}

/** Sets the clock to 10:00 today in London, give or take summer time, and adds a 14-month-old. */
export async function startWithAva(page: Page, server: Server) {
  const now = new Date();
  now.setUTCHours(10, 0);
  await page.clock.setSystemTime(now);
  const email = await signIn(page, server);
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
