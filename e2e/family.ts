import { expect, type Page } from '@playwright/test';
import { monthsAfter } from '../packages/shared/src';
import { accepted, signIn as signInToApi } from '../packages/fake-api/src/test/client';
import { signIn, type Server } from './carer';

/** The server keeps real time, so journeys keep today's date and choose only the hour. */
export const TODAY = new Date().toISOString().slice(0, 10);
export const monthsAgo = (months: number) => monthsAfter(TODAY, -months);

/** The hour is London's, give or take summer time. */
export const setClock = (page: Page, hour: number, date = TODAY) =>
  page.clock.setSystemTime(new Date(`${date}T${String(hour).padStart(2, '0')}:00Z`));

/** Signs in at 10:00 to an account on its trial that already has these children, the first active. */
export async function startWithFamily(
  page: Page,
  server: Server,
  children: Record<string, unknown>[],
) {
  const account = await signInToApi(server);
  await accepted(account.post('/api/v1/trial'));
  for (const child of children) await account.addChild(child);
  await setClock(page, 10);
  await signIn(page, server, account.email);
  await expect(page.getByRole('button', { name: `For ${children[0]!.name} today` })).toBeVisible();
  return account;
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A chip, whether it is one of many or the only one. */
export const chip = (page: Page, name: string) =>
  page
    .getByRole('checkbox', { name, exact: true })
    .or(page.getByRole('radio', { name, exact: true }));

/** Screens lower in the stack stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

export const choose = (page: Page, name: string, label: string) =>
  page.getByRole('combobox', { name, exact: true }).selectOption({ label });
