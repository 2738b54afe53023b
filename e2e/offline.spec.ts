import { expect } from '@playwright/test';
import { shownIdeas, startWithAva, tap, test } from './carer';

test.use({ serviceWorkers: 'allow' });

test('the web app can be installed, and opens and gives ideas with no network', async ({
  page,
  context,
  server,
}) => {
  await startWithAva(page, server);
  await tap(page, 'For Ava today');
  await tap(page, /^Start/);
  await shownIdeas(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const browser = await context.newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // Every test context is a private window, where nothing installs.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await page.goto(`${server.url}/s/${'a'.repeat(32)}`))!.status()).toBe(404);

  await browser.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto(`${server.url}/settings`);
  await page.getByRole('tab', { name: 'Today' }).click();
  await tap(page, 'For Ava today');
  expect((await shownIdeas(page)).length).toBeGreaterThanOrEqual(3);
});
