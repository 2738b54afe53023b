import { expect, type Page } from '@playwright/test';
import { activities, cardTitles, fill, shownIdeas, tap, test } from './carer';
import { chip, choose, monthsAgo, openTab, startWithFamily, text } from './family';

const AVA = { name: 'Ava', birthDate: monthsAgo(30), avoid: ['wheat'] };
const at = (age: number) => (activity: any) =>
  activity.minAgeMonths <= age && age <= activity.maxAgeMonths;

async function expectCount(page: Page, found: unknown[]) {
  const count = found.length.toLocaleString('en-GB');
  await expect(text(page, new RegExp(`^${count} activit`))).toBeVisible();
}

test('Browse searches, filters and keeps favourites', async ({ page, server }) => {
  await startWithFamily(page, server, [AVA]);
  await openTab(page, 'Browse');
  let expected = activities.filter(at(30));
  await expectCount(page, expected);
  expect(await cardTitles(page).count()).toBeLessThan(expected.length / 4);

  const floury = expected.find(({ allergens }) => allergens.join() === 'wheat');
  await fill(page, 'Search activities', floury.title.toUpperCase());
  await expect(cardTitles(page).first()).toHaveText(floury.title);
  await expect(page.getByTestId('activity').first()).toContainText('Involves wheat');
  await fill(page, 'Search activities', 'scoks');
  await expect(cardTitles(page).first()).toHaveText(/sock/i);
  const [favourite] = await shownIdeas(page);
  await cardTitles(page).first().click();
  await chip(page, favourite.materials[0]).click();
  await expect(chip(page, favourite.materials[0])).toBeChecked();
  for (const part of [favourite.say, favourite.easier, favourite.harder])
    await expect(text(page, part)).toBeVisible();
  await tap(page, 'Favourite');
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  await tap(page, 'Back');
  await fill(page, 'Search activities', 'zzzzqq');
  await expect(text(page, 'No matches — loosen a filter')).toBeVisible();
  await tap(page, 'Clear search');

  await tap(page, 'Filters');
  await choose(page, 'Age', '4 years');
  expected = activities.filter(at(48));
  await expectCount(page, expected);
  const filters: [string, string, (activity: any) => boolean][] = [
    ['Time of day', 'Afternoon', ({ timeSlots }) => timeSlots.includes('afternoon')],
    ['Where', 'Outdoors', ({ setting }) => setting !== 'indoor'],
    ['Weather', 'Hot', ({ weatherOk }) => weatherOk.includes('hot')],
    ['Interest', 'Nature', ({ interestTags }) => interestTags.includes('nature')],
    ['Learning area', 'Numbers and shapes', ({ learningAreas }) => learningAreas.includes('maths')],
  ];
  for (const [name, label, passes] of filters) {
    await choose(page, name, label);
    expected = expected.filter(passes);
    await expectCount(page, expected);
  }
  await tap(page, 'Show results');
  await tap(page, 'Remove filter: Hot');
  await expect(text(page, /^Hot$/)).toBeHidden();
  await chip(page, 'Mine').click();
  await tap(page, 'Clear all filters');
  await expectCount(page, activities);

  await page.reload();
  await chip(page, 'Favourites').click();
  await expect(cardTitles(page)).toHaveText([favourite.title]);
  await cardTitles(page).click();
  await tap(page, 'Remove from favourites');
  await tap(page, 'Back');
  await expect(text(page, 'Tap the heart on an activity')).toBeVisible();
});

test('the Builder names each fault, and its activity is found, suggested, edited and deleted', async ({
  page,
  server,
}) => {
  const account = await startWithFamily(page, server, [
    { ...AVA, interests: ['marmalade', 'parades', 'lorries'] },
  ]);
  const onServer = async () =>
    [...(await account.everything()).values()].filter(
      ({ steps, deletedAt }) => steps && !deletedAt,
    );
  await openTab(page, 'Browse');
  await tap(page, 'Create your own activity');
  await fill(page, 'Step 1', 'Wave to the lorry');
  await tap(page, 'Save activity');
  await expect(text(page, 'Title required')).toBeVisible();
  expect(await onServer()).toEqual([]);

  await fill(page, 'Title', 'Zoë’s marmalade parade');
  await fill(page, 'Minutes', '181');
  await tap(page, 'Save activity');
  await expect(text(page, 'Minutes must be a whole number from 1 to 180')).toBeVisible();
  await fill(page, 'Minutes', '15 mins');
  await choose(page, 'Oldest age', '6 months');
  await tap(page, 'Save activity');
  await expect(text(page, 'The oldest age can’t be below the youngest').first()).toBeVisible();
  await tap(page, 'OK');
  await choose(page, 'Oldest age', '4 years');
  await tap(page, 'Add a step');
  await expect(page.getByRole('textbox', { name: 'Step 2' })).toBeFocused();
  await fill(page, 'Step 2', 'March round the table');
  await tap(page, 'Add a step');
  await fill(page, 'Materials', 'A jar\n\nA flag');
  await fill(page, 'Another interest', 'marmalade, parade, trucks');
  await tap(page, 'Save activity');
  await expect(chip(page, 'A flag')).toBeVisible();
  await expect.poll(onServer).toMatchObject([{ minutes: 15, steps: { length: 2 } }]);
  await tap(page, 'Back');
  await fill(page, 'Search activities', 'zoes MARMALDE');
  await expect(cardTitles(page)).toHaveText(['Zoë’s marmalade parade']);

  await openTab(page, 'Today');
  await tap(page, 'For Ava today');
  await expect(text(page, 'Ava loves marmalade · your own idea')).toBeVisible();
  await cardTitles(page).first().click();
  await tap(page, 'Edit');
  await fill(page, 'Title', 'Jam parade');
  await tap(page, 'Remove step 1');
  await tap(page, 'Save activity');
  await expect(page.getByRole('heading', { name: 'Jam parade' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(['1March round the table']);

  await tap(page, 'Edit');
  await tap(page, 'Delete activity');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete activity' }).click();
  await expect(text(page, 'This morning’s ideas')).toBeVisible();
  await expect(text(page, 'Jam parade')).toBeHidden();
  await expect.poll(onServer).toEqual([]);
});
