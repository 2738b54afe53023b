import { expect, type Page } from '@playwright/test';
import { Client } from '../packages/fake-api/src/test/client';

/** Calls the server as the account that is signed in on this page, like another of its phones. */
export async function clientOf(page: Page): Promise<Client> {
  const { token, email } = JSON.parse(
    (await page.evaluate(() => localStorage['sign-in'])) as string,
  );
  return new Client(new URL(page.url()).origin, token, email);
}

/** The id of the account's first child, once the server has it. */
export async function syncedChildId(client: Client): Promise<string> {
  const firstChild = async () =>
    (await client.changesPage()).changes.find(({ kind }) => kind === 'children')?.record.id;
  await expect.poll(firstChild).toBeTruthy();
  return (await firstChild())!;
}
