import { expect, type Page } from '@playwright/test';
import { daysAfter, isOfferedAt, seasonOn } from '../packages/shared/src';
import { activities, cardTitles, shownIdeas, signIn, startWithAva, tap, test } from './carer';
import { chip, monthsAgo, setClock, startWithFamily, text, TODAY } from './family';

async function expectIndoorMorningIdeas(page: Page) {
  const ideas = await shownIdeas(page);
  expect(ideas.length).toBeGreaterThanOrEqual(3);
  expect(ideas.length).toBeLessThanOrEqual(5);
  for (const idea of ideas) {
    expect(idea.setting).not.toBe('outdoor');
    expect(idea.timeSlots).toContain('morning');
    expect(idea.minAgeMonths).toBeLessThanOrEqual(14);
    expect(idea.maxAgeMonths).toBeGreaterThanOrEqual(14);
  }
  return ideas;
}

test('a wet morning gives indoor ideas, and Refresh gives new ones, offline too', async ({
  page,
  context,
  server,
}) => {
  await startWithAva(page, server);
  await tap(page, 'For Ava today');
  await tap(page, 'Start trial');
  await page.getByRole('radio', { name: 'Wet' }).click();
  await expect(page.getByText('Good when wet').first()).toBeVisible();
  let previous = await expectIndoorMorningIdeas(page);
  await context.setOffline(true);
  for (let refresh = 0; refresh < 2; refresh++) {
    await tap(page, 'Refresh');
    await expect(cardTitles(page).first()).not.toHaveText(previous[0].title);
    const next = await expectIndoorMorningIdeas(page);
    expect(next.filter((idea) => previous.includes(idea))).toEqual([]);
    previous = next;
  }
  await cardTitles(page).first().click();
  await expect(page.getByText(previous[0].steps[0])).toBeVisible();
  await expect(page.getByText('not yet checked by an educator')).toBeVisible();
});

test('without location, ideas are indoors with no weather badge, and reach a second device', async ({
  page,
  context,
  browser,
  server,
}) => {
  await context.grantPermissions([]);
  const email = await startWithAva(page, server);
  await tap(page, 'For Ava today');
  await tap(page, 'Start trial');
  const [first] = await expectIndoorMorningIdeas(page);
  await expect(page.getByText(/Good when/)).toHaveCount(0);
  await expect(page.getByText('Location is off')).toBeVisible();

  const second = await browser.newPage();
  await second.clock.setSystemTime(await page.evaluate(() => Date.now()));
  await signIn(second, server, email);
  await expect(second.getByRole('button', { name: 'For Ava today' })).toBeVisible();
  await expect(async () => {
    await second.reload();
    await expect(second.getByText(first.title).first()).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
  await second.close();
});

const titles = async (page: Page) => (await shownIdeas(page)).map(({ title }) => title as string);

test('ideas are narrowed, swapped and hidden, and the set outlasts a restart but not its slot', async ({
  page,
  server,
}) => {
  await startWithFamily(page, server, [
    { name: 'Ava', birthDate: monthsAgo(14), interests: ['water'] },
  ]);
  await tap(page, 'For Ava today');
  await expect(page.getByTestId('activity').first()).toContainText('Ava loves water');
  const narrowings: [string, (idea: any) => boolean][] = [
    ['5 minutes', ({ minutes }) => minutes <= 5],
    ['Nothing to fetch', ({ materials }) => materials.length === 0],
    ['No mess', ({ mess }) => mess === 'none'],
  ];
  for (const [name, fits] of narrowings) {
    await chip(page, name).click();
    await expect(chip(page, name)).toBeChecked();
    expect((await shownIdeas(page)).map(fits)).toEqual([true, true, true, true, true]);
  }
  await chip(page, 'Cold').click();
  await expect(text(page, 'Good when cold')).toHaveCount(5);

  const first = await titles(page);
  await tap(page, `Swap ${first[1]}`);
  await expect(cardTitles(page).nth(1)).not.toHaveText(first[1]!);
  const swapped = await titles(page);
  expect(swapped.with(1, first[1]!)).toEqual(first);

  await tap(page, `Not for us: ${swapped[0]}`);
  await expect(cardTitles(page).first()).not.toHaveText(swapped[0]!);
  await tap(page, 'Undo');
  await expect(cardTitles(page)).toHaveText(swapped);
  await tap(page, `Not for us: ${swapped[2]}`);
  await tap(page, '1 hidden idea');
  await tap(page, `Bring back ${swapped[2]}`);
  await expect(text(page, 'Nothing hidden')).toBeVisible();
  await page.goBack();

  const kept = await titles(page);
  await page.reload();
  await expect(cardTitles(page)).toHaveText(kept);
  await expect(chip(page, 'Cold')).toBeChecked();

  await setClock(page, 14);
  await page.goto(server.url);
  await expect(text(page, 'The morning has passed')).toBeVisible();
  await tap(page, 'For Ava today');
  await expect(chip(page, 'Cold')).not.toBeChecked();
  for (const { timeSlots } of await shownIdeas(page)) expect(timeSlots).toContain('afternoon');
  await setClock(page, 21);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'For Ava tomorrow' })).toBeVisible();
  await expect(text(page, `Tomorrow morning · ${seasonOn(daysAfter(TODAY, 1), 1)}`)).toBeVisible();
});

test('too few ideas name the choice to loosen, and location sets the seasons', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.9, longitude: 151.2 });
  const quick = activities.filter(({ minutes }) => minutes <= 5);
  const wanted = quick.find((idea) => isOfferedAt(idea, 40));
  const hiddenIds = [...quick.filter((idea) => idea !== wanted), wanted].map(({ id }) => id);
  await startWithFamily(page, server, [{ name: 'Ava', birthDate: monthsAgo(40), hiddenIds }]);
  await tap(page, 'For Ava today');
  await tap(page, 'Use my location');
  await expect(text(page, `This morning · ${seasonOn(TODAY, -1)}`)).toBeVisible();

  await chip(page, '5 minutes').click();
  await expect(text(page, 'Loosen “5 minutes” or “Hidden ideas” to see more')).toBeVisible();
  await expect(cardTitles(page)).toHaveCount(0);
  await tap(page, 'Loosen “Hidden ideas”');
  await tap(page, `Bring back ${wanted.title}`);
  await expect(text(page, wanted.title)).toBeHidden();
  await tap(page, 'Back');
  await expect(cardTitles(page)).toHaveText([wanted.title]);
  await tap(page, 'Loosen “5 minutes”');
  await expect(cardTitles(page)).toHaveCount(5);
  await expect(text(page, 'Fewer than three')).toBeHidden();

  await setClock(page, 18);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(text(page, 'These were for this morning')).toBeVisible();
  await tap(page, 'Refresh');
  await expect(text(page, 'These were for')).toBeHidden();
});
