import { expect } from '@playwright/test';
import { dateInWords, daysAfter, formatTypedDate, monthsAfter } from '../packages/shared/src';
import { activities, field, fill, shownIdeas, signIn, tap, test } from './carer';
import { chip, monthsAgo, openTab, setClock, startWithFamily, text, TODAY } from './family';

test('the form reads dates as people give them, and explains typed interests', async ({
  page,
  server,
}) => {
  await setClock(page, 10);
  await signIn(page, server);
  await field(page, 'Birth date').pressSequentially('31022026');
  await expect(text(page, 'February 2026 has no day 31')).toBeVisible();
  await tap(page, 'Save');
  await expect(text(page, 'Name required')).toBeVisible();
  await expect(field(page, 'Birth date')).toHaveValue('31/02/2026');

  await fill(page, 'Birth date', daysAfter(TODAY, 1));
  await expect(text(page, 'That date is in the future')).toBeVisible();
  await fill(page, 'Birth date', monthsAgo(73));
  await expect(text(page, 'That date is too early')).toBeVisible();
  await fill(page, 'Birth date', monthsAgo(1));
  await expect(chip(page, 'Music')).toBeVisible();
  await expect(chip(page, 'Dinosaurs')).toBeHidden();

  const born = `${monthsAgo(30).slice(0, 8)}01`;
  const [year, month] = born.split('-');
  const shortWords = dateInWords(born).replace(/(?<=[a-z]{2})[a-z]+/, '');
  for (const pasted of [born, shortWords, `1.${Number(month)}.${year!.slice(2)}`]) {
    await fill(page, 'Birth date', '');
    await expect(text(page, dateInWords(born))).toBeHidden();
    await fill(page, 'Birth date', pasted);
    await expect(text(page, `${dateInWords(born)} · 2 years 6 months`)).toBeVisible();
  }

  await fill(page, 'Name', ' 美咲 ');
  await chip(page, 'Panda').click();
  await fill(page, 'Another interest', 'Diggers, dinosaur; xylography');
  await tap(page, 'Add interest');
  await expect(chip(page, 'Dinosaurs')).toBeChecked();
  await expect(text(page, /“Diggers” matches vehicles: \d+ ideas at this age/)).toBeVisible();
  await expect(text(page, '“xylography”: no ideas at this age yet')).toBeVisible();
  await fill(page, 'Another interest', 'a, b, c, d, e, f, g, h');
  await tap(page, 'Save for 美咲');
  await expect(text(page, 'Choose up to 10 interests').first()).toBeVisible();
  await fill(page, 'Another interest', 'unicorns');
  await tap(page, 'Save for 美咲');
  await expect(text(page, 'Loves Diggers, dinosaurs and 2 more')).toBeVisible();
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('twins born early get ideas for their corrected age, and each keeps their own', async ({
    page,
    server,
  }) => {
    const birthDate = `${monthsAgo(14).slice(0, 8)}01`;
    const dueDate = monthsAfter(birthDate, 2);
    await startWithFamily(page, server, [{ name: 'Ava', birthDate }]);
    await tap(page, /^Edit Ava/);
    await expect(field(page, 'Birth date')).toHaveValue(formatTypedDate(birthDate, 'mdy'));
    await tap(page, /^Born early/);
    await fill(page, 'Due date', daysAfter(birthDate, -3));
    await expect(text(page, 'That is before the birth date')).toBeVisible();
    await fill(page, 'Due date', '');
    await field(page, 'Due date').pressSequentially(
      formatTypedDate(dueDate, 'mdy').replaceAll('/', ''),
    );
    await expect(text(page, `${dateInWords(dueDate)} · ideas will be for 12 months`)).toBeVisible();
    await tap(page, /^Things to avoid/);
    await chip(page, 'Wheat').click();
    await tap(page, /^Not yet/);
    await chip(page, 'Standing').click();
    await expect(text(page, 'We’ll leave out walking and jumping too')).toBeVisible();
    await tap(page, 'Save for Ava');

    await expect(text(page, 'New at 12 months')).toBeVisible();
    await tap(page, 'For Ava today');
    await expect(text(page, '12 months, corrected')).toBeVisible();
    const ideas = await shownIdeas(page);
    for (const { minAgeMonths, needs, allergens } of ideas) {
      expect(minAgeMonths).toBeLessThanOrEqual(12);
      expect([...needs, ...allergens].join()).not.toMatch(/standing|walking|wheat/);
    }
    await tap(page, 'Back');

    await tap(page, 'Add a child');
    await fill(page, 'Name', 'Leo');
    await tap(page, 'Twin of Ava');
    await expect(text(page, `Due ${dateInWords(dueDate)}`)).toBeVisible();
    await tap(page, 'Save for Leo');
    await expect(chip(page, 'Leo')).toBeChecked();
    await expect(text(page, 'This morning’s ideas')).toBeHidden();
    await openTab(page, 'Browse');
    await expect(text(page, /activities for Leo/)).toBeVisible();
    await openTab(page, 'Today');
    await chip(page, 'Ava').click();
    await expect(text(page, 'This morning’s ideas')).toBeVisible();
    await expect(text(page, ideas[0].title).first()).toBeVisible();

    await expect(text(page, 'Still the right ideas?')).toBeHidden();
    await setClock(page, 10, monthsAfter(TODAY, 1));
    await page.reload();
    // The reload may have come before the last switch of child was stored.
    await chip(page, 'Ava').click();
    await tap(page, 'Keep as it is');
    await expect(text(page, 'Still the right ideas?')).toBeHidden();
    await setClock(page, 10, monthsAfter(TODAY, 2));
    await page.reload();
    await tap(page, 'Include standing');
    await expect(text(page, 'Still the right ideas?')).toBeHidden();
    await tap(page, /^Edit Ava/);
    await expect(text(page, 'Skills that ideas shouldn’t need')).toBeVisible();
  });
});

test('a six-year-old is flagged, edited, deleted and restored, and a changed form asks first', async ({
  page,
  server,
}) => {
  const account = await startWithFamily(page, server, [
    { name: 'Mia', birthDate: daysAfter(monthsAgo(72), 3) },
    { name: 'Leo', birthDate: monthsAgo(7) },
  ]);
  const mia = [...(await account.everything()).values()].find(({ name }) => name === 'Mia');
  await account.addNote(mia.id);
  await account.addNote(mia.id, { text: 'Lost a tooth' });
  const { id } = activities.find(({ hazards }) => hazards.includes('small-parts'));
  await expect(text(page, 'Over range')).toBeHidden();
  await setClock(page, 10, daysAfter(TODAY, 7));
  await page.goto(`${server.url}/activity/${id}`);
  await expect(text(page, 'Small parts: keep away from Leo')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'Over range')).toBeVisible();
  await expect(text(page, 'Lost a tooth')).toBeVisible();
  await tap(page, 'For Mia today');
  for (const { maxAgeMonths } of await shownIdeas(page)) expect(maxAgeMonths).toBe(71);
  await tap(page, 'Back');

  await tap(page, /^Edit Mia/);
  await fill(page, 'Name', 'Amelia');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  for (let press = 0; press < 2; press++) {
    await page.evaluate(() => history.back());
    await tap(page, 'Keep editing');
    await expect(page).toHaveURL(/\/child\//);
  }
  const closing = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await closing).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Amelia');
  await page.evaluate(() => history.back());
  await tap(page, 'Discard changes');
  await expect(page).toHaveURL(`${server.url}/`);
  await tap(page, /^Edit Mia/);
  await fill(page, 'Name', 'Amelia');
  await tap(page, 'Save for Amelia');

  async function restoreFromSettings() {
    await openTab(page, 'Settings');
    await tap(page, /^Recently deleted/);
    await tap(page, 'Restore Amelia');
    await expect(page.getByRole('button', { name: 'Restore Amelia' })).toBeHidden();
    await page.goBack();
    await openTab(page, 'Today');
  }
  for (const restore of [() => tap(page, 'Undo'), restoreFromSettings]) {
    await tap(page, /^Edit Amelia/);
    await tap(page, 'Delete Amelia');
    await expect(text(page, 'This also deletes 2 memories')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete Amelia' }).click();
    await expect(page.getByRole('button', { name: 'For Leo today' })).toBeVisible();
    await expect(text(page, 'Lost a tooth')).toBeHidden();
    await restore();
    await expect(page.getByRole('button', { name: 'For Amelia today' })).toBeVisible();
    await expect(text(page, 'Lost a tooth')).toBeVisible();
  }
});
