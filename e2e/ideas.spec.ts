import { expect, type Page } from '@playwright/test';
import { cardTitles, fill, shownIdeas, signIn, startWithAva, tap, test } from './carer';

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

test('the Builder refuses an empty title, and Browse finds what it saves despite a typo', async ({
  page,
  server,
}) => {
  await startWithAva(page, server);
  await page.getByRole('tab', { name: 'Browse' }).click();
  await tap(page, 'Create your own activity');
  await tap(page, 'Start trial');
  await fill(page, 'Step 1', 'Wave to the lorry');
  await tap(page, 'Save activity');
  await expect(page.getByText('Title required')).toBeVisible();
  await fill(page, 'Title', 'Zoë’s marmalade parade');
  await tap(page, 'Save activity');
  await expect(page.getByRole('button', { name: 'We did this' })).toBeVisible();
  await tap(page, 'Back');
  await fill(page, 'Search activities', 'MARMALDE');
  await expect(cardTitles(page)).toHaveText(['Zoë’s marmalade parade']);
});

test('a blank name and an impossible date are named, and what was typed stays', async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await page.getByRole('textbox', { name: 'Birth date' }).pressSequentially('31022026');
  await tap(page, 'Save');
  await expect(page.getByText('Name required')).toBeVisible();
  await expect(page.getByText('February 2026 has no day 31')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Birth date' })).toHaveValue('31/02/2026');
});
