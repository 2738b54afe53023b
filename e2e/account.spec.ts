import { expect } from '@playwright/test';
import { cardTitles, fill, shownIdeas, signIn, startWithAva, tap, test } from './carer';

test('a malformed email, a dead server and a wrong code each get a plain message', async ({
  page,
  context,
  server,
}) => {
  await page.goto(server.url);
  await fill(page, 'Email', 'ava@');
  await tap(page, 'Email me a code');
  await expect(page.getByText('Enter an email address')).toBeVisible();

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
  await tap(page, 'OK');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /played this week/ }).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByText('Pending').last()).toBeVisible();

  await page.route('**/api/v1/**', (route) => route.fulfill({ status: 401, json: {} }));
  await context.setOffline(false);
  await expect(page.getByText('Please sign in again')).toBeVisible({ timeout: 30_000 });
  await page.unrouteAll();
  await signIn(page, server, email);
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByText('Synced').last()).toBeVisible();

  const second = await browser.newPage();
  await signIn(second, server, email);
  await expect(second.getByText('She roared <3')).toBeVisible();
  await second.close();
});
