import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { makePhoto, makeVoiceNote, markedPicture } from '../apps/api/src/test/files';
import { signIn as signInToApi } from '../packages/fake-api/src/test/client';
import { expectAccessible } from './access';
import {
  activities,
  button,
  fill,
  holdBack,
  signIn,
  startWithAva,
  tap,
  test,
  type Server,
} from './carer';
import { chip, choose, openTab, text } from './family';
import { choosePhotos, startFirstMemory } from './journal';

// The other tabs stay in the page, but have no roles there.
const cards = (page: Page) => page.getByTestId('memory').filter({ has: page.getByRole('button') });
const expectCards = (page: Page, ...texts: string[]) =>
  expect(cards(page)).toHaveText(texts.map((words) => new RegExp(words)));

/** Two children's memories, seen on 2 April 2026 by a carer with no trial or plan. */
async function openFamily(page: Page, server: Server) {
  const api = await signInToApi(server);
  const ava = (await api.addChild({ birthDate: '2025-01-06' })).id;
  const ben = (await api.addChild({ name: 'Ben', birthDate: '2022-08-20', avatar: 'owl' })).id;
  const played = { activityId: activities[0].id, activityTitle: activities[0].title };
  const photos = [
    { takenOn: '2026-03-01', caption: 'First paddle', tags: ['beach', 'water'], starred: true },
    { takenOn: '2026-03-14', caption: 'Sandcastle', tags: ['Beach'] },
    { takenOn: '2026-03-31', caption: 'Zoë came to play', ...played },
  ];
  for (const [seed, fields] of photos.entries())
    await api.addFile(ava, 'photo', await makePhoto(seed), fields);
  await api.addNote(ava, { takenOn: '2026-03-20', text: 'Waved at the bus' });
  await api.addNote(ava, { takenOn: '2026-02-28', text: 'A hard night', onlyMe: true });
  const voice = { takenOn: '2026-04-01', caption: 'Giggles', durationSec: 42 };
  await api.addFile(ava, 'voice', makeVoiceNote(), voice);
  await api.addNote(ben, { takenOn: '2026-03-10', text: 'Found a crab', tags: ['beach'] });
  await api.addFile(ava, 'photo', await makePhoto(9), { takenOn: '2025-07-07' });
  await page.clock.setSystemTime('2026-04-02T09:00Z');
  await signIn(page, server, api.email);
  await expect(text(page, 'Recent memories')).toBeVisible();
}

/** Stands in for the print dialog, and gives the page that was sent to it. */
async function catchPrinting(page: Page) {
  await page.addInitScript(() => {
    window.print = () => frameElement!.setAttribute('data-printed', 'true');
  });
  return page.frameLocator('iframe[data-printed]');
}

test('last month’s recap is announced, counts 3/0/1 and shows the photos', async ({
  page,
  server,
}) => {
  await openFamily(page, server);
  await tap(page, /^March’s recap is ready/);
  await expect(text(page, 'Ava turned 14 months')).toBeVisible();
  await expect(page.getByTestId('recap-count')).toHaveText([
    /^3\s*photo/,
    /^0\s*voice/,
    /^1\s*written/,
  ]);
  const mosaic = page.getByTestId('mosaic').locator('img');
  const widths = () => mosaic.evaluateAll((all: any[]) => all.map((one) => one.naturalWidth));
  await expect.poll(widths).toEqual([60, 60, 60]);
  await expectCards(page, 'First paddle');
  await expect(text(page, /^(Beach|Water)$/)).toHaveText(['Beach', 'Water']);
  await expect(
    page.getByRole('button', { name: `${activities[0].title} Played once` }),
  ).toBeVisible();
  await expectAccessible(page, 'Recap');

  await tap(page, /^April 2026/);
  await expect(page.getByRole('heading', { name: 'April so far' })).toBeVisible();
  await expect(page.getByTestId('recap-count')).toHaveText([/^0/, /^1/, /^0/]);
  await tap(page, 'Back');
  await expect(text(page, 'Recent memories')).toBeVisible();
  await expect(text(page, 'recap is ready')).toBeHidden();

  await openTab(page, 'Memories');
  await tap(page, 'Recap: Ava’s March 2026');
  await tap(page, 'Save March as a PDF');
  await expect(text(page, '4 memories, 3 photos')).toBeVisible();
});

test('search and filters narrow the Archive, offline', async ({ page, context, server }) => {
  await openFamily(page, server);
  await openTab(page, 'Memories');
  await expect(cards(page).first()).toContainText('Voice note 0:42');
  await expectAccessible(page, 'Archive');
  await context.setOffline(true);

  await fill(page, 'Search memories', 'beach');
  await expectCards(page, 'Sandcastle', 'First paddle');
  await chip(page, 'All children').click();
  await expectCards(page, 'Sandcastle', 'Ben · 10 March 2026.*Found a crab', 'First paddle');
  await fill(page, 'Search memories', `${activities[0].title} ZOE`);
  await expectCards(page, 'Zoë came to play');
  await tap(page, 'Clear search');

  await tap(page, 'Filters');
  await choose(page, 'Tag', 'beach');
  await fill(page, 'From', '10 March 2026');
  await fill(page, 'To', '9/3/26');
  await tap(page, 'Show results');
  await expect(page.getByRole('alert')).toHaveText('The last day can’t be before the first');
  await expectAccessible(page, 'Archive filters');
  await fill(page, 'To', '14/3/26');
  await tap(page, 'Show results');
  await expectCards(page, 'Sandcastle', 'Found a crab');
  await chip(page, 'Words').click();
  await expectCards(page, 'Found a crab');
  await chip(page, 'Ava').click();
  await expect(text(page, 'No memories match')).toBeVisible();
  await tap(page, 'Clear all filters');
  await expect(cards(page).first()).toContainText('Giggles');
});

test('export needs no plan, and says when a photo can’t be had', async ({
  page,
  context,
  server,
}) => {
  const printed = await catchPrinting(page);
  await openFamily(page, server);
  await page.goto(`${server.url}/export`);
  await expect(text(page, '6 memories, 4 photos')).toBeVisible();
  await expect(text(page, '1 is left out')).toBeVisible();
  await expectAccessible(page, 'Export');

  await context.setOffline(true);
  await fill(page, 'To', '28/02/2026');
  await expect(text(page, '1 memory, 1 photo')).toBeVisible();
  await tap(page, 'Make a PDF for Ava');
  await expect(page.getByRole('dialog')).toContainText(/1 photo can’t be included.*7 July 2025/);
  await tap(page, 'Make it anyway');
  await expect(printed.locator('article')).toHaveText([/This photo wasn’t available/]);

  await context.setOffline(false);
  await page.getByRole('switch', { name: 'Include “only me” memories' }).click();
  await expect(text(page, '2 memories, 1 photo')).toBeVisible();
  await tap(page, 'Make a PDF for Ava');
  await expect(printed.locator('article')).toHaveText([/6 months old/, /A hard night/]);
  await expect(printed.locator('img')).toHaveJSProperty('naturalWidth', 60);
});

test('a pending photo exports upright offline, then fails to upload and is retried', async ({
  page,
  context,
  server,
}) => {
  const printed = await catchPrinting(page);
  await startWithAva(page, server);
  await startFirstMemory(page);
  await context.setOffline(true);
  await chip(page, 'Photo').click();
  const onItsSide = sharp(await markedPicture()).withMetadata({ orientation: 6 });
  const buffer = await onItsSide.jpeg().toBuffer();
  await choosePhotos(page, { 'a.jpg': buffer });
  await fill(page, 'Caption', '<3 & more');
  await tap(page, 'Save memory');
  const message = (await page.getByRole('alert').boundingBox())!;
  const { y, height } = (await button(page, 'Export').boundingBox())!;
  expect(message.y, 'the message leaves Export clear').toBeGreaterThanOrEqual(y + height);
  await expectCards(page, 'Pending');

  await tap(page, 'Export');
  await tap(page, 'Make a PDF for Ava');
  await expect(printed.locator('h3')).toHaveText('<3 & more');
  const source = await printed.locator('img').getAttribute('src');
  const embedded = sharp(Buffer.from(source!.split(',')[1]!, 'base64'));
  expect(await embedded.metadata()).toMatchObject({ width: 200, height: 300 });
  const topRight = embedded.extract({ left: 190, top: 10, width: 1, height: 1 });
  expect((await topRight.raw().toBuffer())[0], 'red').toBeGreaterThan(200);
  await tap(page, 'Back');
  await expect(page.locator('iframe')).toHaveCount(0);

  const full = { error: { code: 'quota', message: 'Your storage is full.' } };
  await page.route('**/media', (route) => route.fulfill({ status: 413, json: full }));
  await context.setOffline(false);
  await expectCards(page, 'Failed.*Your storage is full');
  await expectAccessible(page, 'Archive with a failed upload');
  const letThrough = await holdBack(page, '**/media');
  await tap(page, 'Retry');
  await expectCards(page, 'Uploading');
  letThrough();
  await expectCards(page, 'Synced');

  await cards(page).click();
  const downloading = page.waitForEvent('download');
  await tap(page, 'Send or save photo 1');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Ava \d{4}-\d\d-\d\d 3 & more\.jpeg$/);
  expect(await readFile(await download.path())).toEqual(buffer);
});
