import { expect, type Page } from '@playwright/test';
import { makePhoto } from '../apps/api/src/test/files';
import { expectAccessible } from './access';
import { cardTitles, fill, shownIdeas, signIn, startWithAva, tap, test } from './carer';
import { clientOf, syncedChildId } from './elsewhere';
import { openTab } from './family';

test('a malformed email, a dead server and a wrong code each get a plain message', async ({
  page,
  context,
  server,
}) => {
  await page.goto(server.url);
  await fill(page, 'Email', 'ava@');
  await tap(page, 'Email me a code');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Continue with/ })).toHaveCount(0);

  await fill(page, 'Email', 'ava@example.com');
  await context.setOffline(true);
  await tap(page, 'Email me a code');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await context.setOffline(false);
  await tap(page, 'Email me a code');

  await expect.poll(() => server.output()).toContain('ava@example.com: ');
  const wrong = server.output().includes('ava@example.com: 000000') ? '111111' : '000000';
  await fill(page, 'Sign-in code', wrong);
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText(/code/);
  await expect(page.getByRole('textbox', { name: 'Sign-in code' })).toHaveValue(wrong);
});

test('"We did this" saves offline, outlasts a 401 and reaches a second device', async ({
  page,
  context,
  browser,
  server,
}) => {
  const email = await startWithAva(page, server);
  await tap(page, 'For Ava today');
  await tap(page, 'Start trial');
  await shownIdeas(page);
  await context.setOffline(true);
  await cardTitles(page).first().click();
  await tap(page, 'We did this');
  await fill(page, 'What happened?', 'She roared <3');
  await tap(page, 'Save memory');
  await expect(page.getByRole('button', { name: 'We did this' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /played this week/ }).first()).toBeVisible();
  await openTab(page, 'Memories');
  await expect(page.getByText('Pending').last()).toBeVisible();

  await page.route('**/api/v1/**', (route) => route.fulfill({ status: 401, json: {} }));
  await context.setOffline(false);
  await expect(page.getByText('Please sign in again')).toBeVisible({ timeout: 30_000 });
  await page.unrouteAll();
  await signIn(page, server, email);
  await openTab(page, 'Memories');
  await expect(page.getByText('Synced').last()).toBeVisible();

  const second = await browser.newPage();
  await signIn(second, server, email);
  await expect(second.getByText('She roared <3')).toBeVisible();
  await second.close();
});

/** Where this browser holds anything: its small values, its media and the bytes of its databases. */
const tracesOn = (page: Page) =>
  page.evaluate(async () => {
    async function textsIn(folder: any): Promise<string> {
      let text = '';
      for await (const entry of folder.values())
        text += entry.kind === 'file' ? await (await entry.getFile()).text() : await textsIn(entry);
      return text;
    }
    return {
      values: Object.keys(localStorage).length > 0,
      media: (await caches.keys()).some((name) => name.startsWith('media-')),
      words: (await textsIn(await navigator.storage.getDirectory())).includes('Puddles'),
    };
  });

test('Settings tells the backup state, and deletion empties the server and every device', async ({
  page,
  context,
  browser,
  server,
}) => {
  test.slow();
  const email = await startWithAva(page, server, 'sam@example.com');
  const phone = await clientOf(page);
  const timezone = async () => (await phone.get('/api/v1/me')).body.timezone;
  await expect.poll(timezone).toBe('Europe/London');
  await tap(page, /^Free trial/);
  await tap(page, 'Start trial');
  await expect(page.getByText('14 days left').last()).toBeVisible();
  const childId = await syncedChildId(phone);
  await phone.addFile(childId, 'photo', await makePhoto(1), { caption: 'Puddles' });
  const link = await phone.share({ childId });

  const second = await browser.newPage({ timezoneId: undefined });
  const travel = async (timezoneId: string) =>
    (await second.context().newCDPSession(second)).send('Emulation.setTimezoneOverride', {
      timezoneId,
    });
  await signIn(second, server, email);
  await openTab(second, 'Settings');
  await travel('Pacific/Auckland');
  await tap(second, 'Back up now');
  await expect.poll(timezone).toBe('Pacific/Auckland');

  const signedOut = await browser.newPage();
  await signIn(signedOut, server, email);
  await expect(signedOut.getByText('Puddles')).toBeVisible();
  await openTab(signedOut, 'Settings');
  await tap(signedOut, 'Sign out');

  await context.setOffline(true);
  await openTab(page, 'Settings');
  await tap(page, /^Ava/);
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await tap(page, 'Save for Ava');
  await openTab(page, 'Settings');
  await expect(page.getByText('1 change to back up')).toBeVisible();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await expect(page.getByText(/^Last synced today at/)).toBeVisible();
  await expectAccessible(page, 'Settings');
  await context.setOffline(false);
  await tap(page, 'Back up now');
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await expect(page.getByText('All backed up')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await openTab(page, 'Memories');
  const everything = { values: true, media: true, words: true };
  await expect.poll(() => tracesOn(page)).toEqual(everything);

  await openTab(page, 'Settings');
  await tap(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Export memories', exact: true })).toBeVisible();
  await expectAccessible(page, 'Delete account');
  await page.route('**/api/v1/account', (route) => route.fulfill({ status: 500, json: {} }));
  await tap(page, 'Delete my account');
  await tap(page, 'Delete everything');
  await expect(page.getByText('Nothing was deleted from this device')).toBeVisible();
  expect(await tracesOn(page)).toEqual(everything);
  await page.unrouteAll();
  await tap(page, 'Delete my account');
  await tap(page, 'Delete everything');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect((await phone.get(`/s/${link.token}`)).status).toBe(404);

  // The second device finds out at its next sync, which may already have happened.
  await second.context().setOffline(true);
  await second.context().setOffline(false);
  for (const device of [page, second]) {
    await expect(device.getByText('Your account has been deleted')).toBeVisible();
    expect(await tracesOn(device)).toEqual({ values: false, media: false, words: false });
  }
  await second.close();

  // A device that was signed out finds out when the same email starts afresh on it.
  expect((await tracesOn(signedOut)).words).toBe(true);
  await signIn(signedOut, server, email);
  await expect(signedOut.getByRole('textbox', { name: 'Birth date' })).toBeVisible();
  expect((await tracesOn(signedOut)).words).toBe(false);
  await signedOut.close();
});
