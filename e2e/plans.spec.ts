import { expect } from '@playwright/test';
import { DAY_MS } from '../packages/shared/src';
import { expectAccessible } from './access';
import { cardTitles, fill, holdBack, shownIdeas, startWithAva, tap, test } from './carer';
import { clientOf, syncedChildId } from './elsewhere';
import { openTab } from './family';

test('check 12: an ended trial meets the Paywall, keeps the Archive, and is opened by Restore', async ({
  page,
  server,
}) => {
  test.slow();
  const email = await startWithAva(page, server);
  const ended = page.getByRole('heading', { name: 'Your trial or plan has ended' });
  const phone = await clientOf(page);

  await tap(page, 'For Ava today');
  await expect(page.getByText('Daily ideas need a trial or a plan.')).toBeVisible();
  await expectAccessible(page, 'Paywall');
  await page.route('**/api/v1/trial', (route) => route.fulfill({ status: 500, json: {} }));
  await tap(page, 'Start trial');
  await expect(page.getByRole('alert')).toContainText('The server had a problem');
  await tap(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toContainText('no plan to restore');
  await page.unrouteAll();
  await tap(page, 'Start trial');
  const shown = await shownIdeas(page);

  await phone.addNote(await syncedChildId(phone), { text: 'First steps' });
  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await page.goto(server.url);
  await expect(page.getByText('Trial or plan ended')).toBeVisible();
  await tap(page, 'For Ava today');
  await expect(ended).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start trial' })).toBeHidden();
  await tap(page, 'Not now');
  await openTab(page, 'Memories');
  await expect(page.getByText('First steps').filter({ visible: true }).last()).toBeVisible();

  await openTab(page, 'Browse');
  await cardTitles(page).last().scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'See them all' })).toBeVisible();
  await expect(cardTitles(page)).toHaveCount(10);
  const free = await cardTitles(page).allTextContents();
  const locked = shown.find(({ title }) => !free.includes(title));
  for (const [path, why] of [
    [`activity/${locked.id}`, 'Browsing past 10 activities'],
    ['new-activity', 'Making your own activities'],
    ['new-memory', 'New memories need'],
    ['ideas', 'Daily ideas need'],
  ]) {
    await page.goto(`${server.url}/${path}`);
    await expect(page.getByText(why!)).toBeVisible();
  }

  await tap(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toContainText('has ended');
  expect((await server.admin('grant', email, '--until', '2099-06-15')).code).toBe(0);
  await tap(page, 'Restore purchases');
  expect((await shownIdeas(page)).length).toBeGreaterThanOrEqual(3);
  await tap(page, 'Back');
  await expect(page.getByText(/days left · until 1[56] June 2099/)).toBeVisible();
});

test('a trial that starts after Not now closes no other screen', async ({ page, server }) => {
  await startWithAva(page, server);
  const release = await holdBack(page, '**/api/v1/trial');
  await tap(page, /^Free trial/);
  await tap(page, 'Start trial');
  await tap(page, 'Not now');
  await openTab(page, 'Memories');
  await tap(page, 'Export');
  release();
  await expect(page.getByText('14 days left').first()).toBeAttached();
  await fill(page, 'From', '1 March 2026');
  await expect(page.getByText('Ava has nothing to export')).toBeVisible();
});
