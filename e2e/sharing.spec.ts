import { expect, type Page } from '@playwright/test';
import { makePhoto } from '../apps/api/src/test/files';
import { expectAccessible } from './access';
import { fill, startWithAva, tap, test } from './carer';
import { clientOf, syncedChildId } from './elsewhere';
import { chip, openTab } from './family';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyNewest(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Copy link' }).first().click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** A real recording, as the web app would make, of the first moments of a tone. */
async function recordTone(page: Page): Promise<Uint8Array> {
  const bytes = await page.evaluate(async () => {
    const sound = new AudioContext();
    const [tone, microphone] = [sound.createOscillator(), sound.createMediaStreamDestination()];
    tone.connect(microphone);
    tone.start();
    const recorder = new MediaRecorder(microphone.stream);
    const parts: Blob[] = [];
    recorder.ondataavailable = ({ data }) => parts.push(data) === 4 && recorder.stop();
    recorder.start(100);
    await new Promise((stopped) => (recorder.onstop = stopped));
    await sound.close();
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  return Uint8Array.from(bytes);
}

async function revokeNewest(page: Page) {
  await page.getByRole('button', { name: 'Revoke', exact: true }).first().click();
  await tap(page, 'Revoke link');
}

test('check 10: a relative with no sign-in and no script follows a link until it is revoked', async ({
  page,
  context,
  browser,
  server,
}) => {
  test.slow();
  // Ava is held back from the server until her first link has been asked for.
  await page.route('**/api/v1/children/*', (route) => route.abort());
  await startWithAva(page, server);
  await openTab(page, 'Memories');
  await tap(page, 'Share links');
  await expect(page.getByText('A link opens one child’s memories')).toBeVisible();
  await tap(page, 'New link');
  await tap(page, 'Create link for Ava');
  await expect(page.getByText('This child isn’t backed up yet')).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Create link for Ava');
  await expect(page.getByText('Not viewed')).toBeVisible();
  const everything = await copyNewest(page);
  expect(everything).toMatch(new RegExp(`^${server.url}/s/[\\w-]{32}$`));

  const phone = await clientOf(page);
  const childId = await syncedChildId(phone);
  await phone.addNote(childId, { text: 'First steps', takenOn: '2026-03-04' });
  await phone.addNote(childId, { text: 'A hard night', onlyMe: true });
  await phone.addFile(childId, 'photo', await makePhoto(1), {
    caption: 'Puddles',
    takenOn: '2026-04-02',
  });
  await phone.addFile(childId, 'voice', await recordTone(page), {
    durationSec: 9,
    takenOn: '2026-04-03',
  });

  const gran = await browser.newPage({
    javaScriptEnabled: false,
    viewport: { width: 320, height: 568 },
  });
  const origins = new Set<string>();
  gran.on(
    'request',
    (request) => /^http/.test(request.url()) && origins.add(new URL(request.url()).origin),
  );
  await gran.goto(everything);
  await expect(gran.getByRole('article')).toContainText(['Voice note', 'Puddles', 'First steps']);
  await expect(gran.getByText('A hard night')).toBeHidden();
  await expect(gran.getByText('First steps')).toHaveCSS('font-size', '20px');
  await gran.getByAltText('Photo of Ava').scrollIntoViewIfNeeded();
  await expect(gran.getByAltText('Photo of Ava')).toHaveJSProperty('naturalWidth', 60);
  await expect(gran.locator('html')).toHaveJSProperty('scrollWidth', 320);
  // The browser's own play button is at the left of its player.
  await gran.locator('audio').click({ position: { x: 26, y: 27 } });
  await expect(gran.locator('audio')).toHaveJSProperty('ended', true);
  expect([...origins]).toEqual([server.url]);

  // axe is a script, so it needs a page that allows one.
  const audited = await context.newPage();
  await audited.goto(everything);
  await expectAccessible(audited, 'Relative’s page');
  await audited.close();

  await tap(page, 'New link');
  await chip(page, 'From a date').click();
  await fill(page, 'First day', '1 April 2026');
  await chip(page, 'On a date').click();
  await fill(page, 'Last day', '01/01/2020');
  await tap(page, 'Create link for Ava');
  await expect(page.getByText('That day has passed')).toBeVisible();
  await expectAccessible(page, 'New share link');
  await chip(page, 'In a week').click();
  await tap(page, 'Create link for Ava');
  await expect(page.getByText('Memories from 1 April 2026')).toBeVisible();
  await expect(page.getByText(/works until/)).toBeVisible();
  await expect(page.getByText(/^Last viewed/)).toBeVisible();
  await gran.goto(await copyNewest(page));
  await expect(gran.getByRole('article')).toHaveText([/Voice note/, /Puddles/]);

  await revokeNewest(page);
  await expect(page.getByText('No longer active')).toBeVisible();
  expect((await gran.reload())?.status()).toBe(404);
  await expect(gran.getByRole('heading')).toHaveText('This link is no longer active');

  await context.setOffline(true);
  await revokeNewest(page);
  await expect(page.getByText('This link is still active', { exact: true })).toBeVisible();
  await tap(page, 'OK');
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await gran.goto(everything))?.status()).toBe(200);
  await tap(page, 'Back');
  await openTab(page, 'Today');
  await tap(page, /^Share links 1 revoked link is still active/);
  await expect(page.getByText('This list may be out of date')).toBeVisible();
  await expectAccessible(page, 'Share links');
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'No longer active 2 links' })).toBeVisible();
  expect((await gran.reload())?.status()).toBe(404);
  expect(server.output()).not.toContain(everything.slice(-32));
  await gran.close();
});
