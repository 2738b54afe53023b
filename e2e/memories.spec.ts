import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { DAY_MS } from '../packages/shared/src';
import { expectAccessible } from './access';
import { button, cardTitles, fill, signIn, startWithAva, tap, test } from './carer';
import { chip, monthsAgo, openTab, startWithFamily } from './family';
import { choosePhotos, startFirstMemory } from './journal';

/** On the screen in front: the tabs behind it are laid out too. */
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

async function save(page: Page) {
  await tap(page, 'Save memory');
  await expect(page.getByText('Memory saved')).toBeVisible();
}

/** Stored on its side, as phones store them: upright it is taller than it is wide. */
const photo = (background: string) =>
  sharp({ create: { width: 300, height: 200, channels: 3, background } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD2: { DateTimeOriginal: '2023:07:07 23:30:00' } })
    .jpeg()
    .toBuffer();

const shapeOf = (page: Page, name: string) =>
  page
    .getByRole('img', { name, exact: true })
    .evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight);

async function expectToPlay(page: Page) {
  await tap(page, 'Play voice note');
  // Checked each frame: `expect` polls too slowly for a note this short.
  await page.waitForFunction(() => /0:0[1-9] \/ /.test(document.body.innerText));
}

test('words wait offline and then sync; they are edited, deleted and restored', async ({
  page,
  context,
  server,
}) => {
  await startWithAva(page, server);
  await startFirstMemory(page);
  await context.setOffline(true);
  await chip(page, 'Words').click();
  await tap(page, 'Save memory');
  await expect(shown(page, 'Write a few words')).toBeVisible();
  await fill(page, 'What happened?', 'She said <duck>');
  await fill(page, 'Tags', '#park #first words');
  await save(page);
  await expect(shown(page, 'Pending')).toBeVisible();

  await openTab(page, 'Settings');
  await tap(page, /^Sign out/);
  await expect(shown(page, '1 memory is not backed up')).toBeVisible();
  await tap(page, 'Stay signed in');
  await openTab(page, 'Memories');
  await context.setOffline(false);
  await expect(shown(page, 'Synced')).toBeVisible();

  await shown(page, 'She said <duck>').click();
  await expect(shown(page, 'Ava · 14 months old')).toBeVisible();
  await tap(page, 'Edit');
  await fill(page, 'What happened?', 'She said goose');
  await page.getByRole('checkbox', { name: 'park' }).click();
  await page.getByRole('switch', { name: 'Only me' }).click();
  await tap(page, 'Back');
  await tap(page, /^Finish your edit/);
  await save(page);
  for (const text of ['She said goose', 'Only me', 'first words']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(shown(page, 'park')).toBeHidden();

  await tap(page, 'Delete');
  await expect(shown(page, 'She said goose')).toBeHidden();
  await tap(page, 'Undo');
  await shown(page, 'She said goose').click();
  await tap(page, 'Delete');
  await openTab(page, 'Settings');
  await tap(page, /^Recently deleted/);
  await expect(shown(page, 'She said goose')).toBeVisible();
  await page.reload();
  await expect(shown(page, '30 days left')).toBeVisible();
  await expectAccessible(page, 'Recently deleted');
  await tap(page, 'Restore She said goose');
  await expect(shown(page, 'Nothing here')).toBeVisible();
  await page.goto(`${server.url}/memories`);
  await expect(shown(page, 'She said goose')).toBeVisible();
  await expect(shown(page, 'Synced')).toBeVisible();
});

test('photos outlast a kill, an expired trial and a failed upload, and reach a new phone', async ({
  page,
  browser,
  server,
}) => {
  test.slow();
  const email = await startWithAva(page, server);
  await startFirstMemory(page);
  await choosePhotos(page, {
    'a.jpg': await photo('teal'),
    'menu.pdf': Buffer.from('%PDF-1.4 and so on'),
    'b.jpg': await photo('gold'),
    'c.jpg': await photo('pink'),
  });
  await expect(page.getByText('menu.pdf was left out')).toBeVisible();
  await tap(page, 'Remove photo 2');
  await tap(page, 'Use that date');
  await fill(page, 'Caption', 'First paddle');

  const camera = page.waitForEvent('filechooser');
  await tap(page, 'Take a photo');
  await camera;
  await page.clock.setSystemTime(Date.now() + 20 * DAY_MS);
  await page.goto(server.url);
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('First paddle');
  await expect(shown(page, '2 of 10 photos')).toBeVisible();
  await expectAccessible(page, 'Photo draft');

  await page.route('**/media', (route) => route.abort('internetdisconnected'));
  await chip(page, 'Words').click();
  await tap(page, 'Save memory');
  await expect(shown(page, 'You also have 2 photos')).toBeVisible();
  await tap(page, 'Save everything');
  await expect(page.getByText('Memory saved')).toBeVisible();
  await page.goto(`${server.url}/memories`);
  await shown(page, 'First paddle').click();
  await expect(shown(page, '7 July 2023')).toBeVisible();
  await expect(shown(page, 'Pending')).toBeVisible();
  await expect.poll(() => shapeOf(page, 'Photo 2 of 2')).toBeCloseTo(2 / 3);

  const error = { code: 'quota_exceeded', message: 'The storage is full' };
  await page.route('**/media', (route) => route.fulfill({ status: 413, json: { error } }));
  await page.reload();
  await expect(shown(page, error.message)).toBeVisible();
  await expectAccessible(page, 'Photo memory');
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(shown(page, 'Synced')).toBeVisible();
  await tap(page, 'Edit');
  await expect(shown(page, '2 of 10 photos')).toBeVisible();
  await page.goto(`${server.url}/new-memory`);
  await expect(button(page, 'Not now')).toBeVisible();

  const newPhone = await browser.newPage();
  await signIn(newPhone, server, email);
  await shown(newPhone, 'First paddle').click();
  await expect.poll(() => shapeOf(newPhone, 'Photo 2 of 2')).toBeCloseTo(2 / 3);
  const download = newPhone.waitForEvent('download');
  await tap(newPhone, 'Send or save photo 2');
  const saved = await (await (await download).createReadStream()).toArray();
  expect(Buffer.concat(saved)).toEqual(await photo('pink'));
  await newPhone.close();
});

test('a denied microphone explains itself; a recording outlasts leaving and a lost microphone', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) =>
      ((window as any).microphone = await open(wanted));
  });
  await context.grantPermissions([]);
  await startWithAva(page, server);
  await startFirstMemory(page);
  await chip(page, 'Voice').click();
  await expect(shown(page, 'The microphone is off')).toBeVisible();
  await expect(button(page, 'Find Settings')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();
  await expectAccessible(page, 'Microphone denied');

  await context.grantPermissions(['microphone']);
  await tap(page, 'Ask again');
  await tap(page, 'Record');
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await tap(page, 'Back');
  await openTab(page, 'Today');
  await tap(page, /^Finish your draft/);
  await expectToPlay(page);

  await tap(page, 'Record again');
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await page.evaluate(() => (window as any).microphone.getTracks()[0].stop());
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect(shown(page, /^0:00 \/ 0:(?!0[0-2])/)).toBeVisible();
  await fill(page, 'Caption', 'Giggles');
  await save(page);
  await shown(page, 'Giggles').click();
  await expect(shown(page, 'Synced')).toBeVisible();
  await expectToPlay(page);
  await expectAccessible(page, 'Voice memory');
});

test('"We did this" takes one more tap, and leaves a sibling’s draft alone', async ({
  page,
  server,
}) => {
  const birthDate = monthsAgo(20);
  await startWithFamily(page, server, [
    { name: 'Ava', birthDate },
    { name: 'Leo', birthDate },
  ]);
  await openTab(page, 'Memories');
  await tap(page, 'New memory');
  await chip(page, 'Leo').click();
  // The database's worker hears nothing more, as when a reload overtakes a write.
  await page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
  await fill(page, 'What happened?', 'Half a thought');
  await page.goto(`${server.url}/memories`);
  await tap(page, /^Finish your draft/);
  await tap(page, 'Back');
  await expect(shown(page, 'Half a thought')).toBeVisible();
  await expect(shown(page, 'No memories yet')).toBeVisible();

  await openTab(page, 'Browse');
  const title = await cardTitles(page).first().innerText();
  await cardTitles(page).first().click();
  await tap(page, 'We did this');
  await expect(shown(page, 'For Ava')).toBeVisible();
  await save(page);
  await page.goto(`${server.url}/memories`);
  await shown(page, title).click();
  await expect(button(page, `${title} We did this`)).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /^Finish your draft/);
  await expect(shown(page, 'For Leo · Draft kept')).toBeVisible();
  await tap(page, 'Discard draft');
  await tap(page, 'Discard');
  await expect(button(page, 'New memory')).toBeVisible();
  await expect(shown(page, 'Finish your draft')).toBeHidden();
});
