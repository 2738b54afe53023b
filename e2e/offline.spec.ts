import { expect } from '@playwright/test';
import { activities, cardTitles, fill, shownIdeas, startWithAva, tap, test } from './carer';
import { choose, openTab, text } from './family';

test.use({ serviceWorkers: 'allow' });

test('the web app can be installed, and has ideas and the whole catalogue with no network', async ({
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
  await openTab(page, 'Today');
  await tap(page, 'For Ava today');
  expect((await shownIdeas(page)).length).toBeGreaterThanOrEqual(3);

  await tap(page, 'Back');
  await openTab(page, 'Browse');
  await tap(page, 'Filters');
  await choose(page, 'Age', 'Any age');
  await tap(page, /^Show/);
  await expect(text(page, `${activities.length.toLocaleString('en-GB')} activities`)).toBeVisible();
  const { title } = activities.at(-1);
  await fill(page, 'Search activities', title);
  await expect(cardTitles(page).first()).toHaveText(title);
});
