import { expect } from '@playwright/test';
import { expectAccessible, seriousAxeFindings } from './access';
import { activities, cardTitles, fill, tap, test } from './carer';
import { chip, monthsAgo, openTab, startWithFamily, text } from './family';
import { doubleText, layoutFaults } from './layout-faults';

const NAME = 'Alexandria-Rose';
const FAMILY = [
  {
    name: NAME,
    birthDate: monthsAgo(40),
    interests: ['dinosaurs', 'diggers', 'water'],
    notYet: ['talking'],
    notYetConfirmedOn: monthsAgo(2),
  },
  { name: 'Leo', birthDate: monthsAgo(7), avatar: 'lion' },
];

test('the checks find each kind of fault', async ({ page }) => {
  await page.setContent(`<body style="font: 16px/20px sans-serif"><button></button>
    <p dir="auto" style="width: 120px; overflow: hidden; white-space: nowrap">Fits at first</p>
    <p dir="auto" style="width: 80px; overflow-wrap: break-word">Squeezed</p>
    <p dir="auto" style="height: 20px; width: 120px; margin: 0">Up on top</p><p style="height: 20px; margin: 0"></p>
    <p dir="auto" style="margin: 0">Lower</p>
    <p dir="auto" style="white-space: nowrap">A line that never wraps, at any size</p>`);
  expect((await seriousAxeFindings(page)).join()).toContain('button-name');
  expect(await page.evaluate(layoutFaults)).toEqual([]);
  await page.evaluateHandle(doubleText);
  const faults = (await page.evaluate(layoutFaults)).join();
  for (const fault of ['Cut short', 'Broken', 'overlaps', 'Off the screen', 'wider'])
    expect(faults).toContain(fault);
});

test('Today, ideas, an activity and the guides are accessible', async ({ page, server }) => {
  test.slow();
  await startWithFamily(page, server, FAMILY);
  await tap(page, `For ${NAME} today`);
  await chip(page, 'Dry').click();
  await expect(text(page, 'Good when dry').first()).toBeVisible();
  await page
    .getByRole('button', { name: /^Not for us/ })
    .first()
    .click();
  await expect(text(page, 'Undo')).toBeVisible();
  await expect(text(page, 'Undo')).toBeHidden();
  await expectAccessible(page, 'Ideas');
  await tap(page, 'Back');
  await expectAccessible(page, 'Today');
  await tap(page, 'How children learn');
  await expectAccessible(page, 'How children learn');
  await tap(page, 'Back');
  await tap(page, /^Numbers and shapes/);
  await expectAccessible(page, 'Area guide');

  await page.goto(`${server.url}/hidden-ideas`);
  await expect(text(page, 'Bring back')).toBeVisible();
  await expectAccessible(page, 'Hidden ideas');
  const { id } = activities.find(({ hazards }) => hazards.includes('small-parts'));
  await page.goto(`${server.url}/activity/${id}`);
  await expect(text(page, 'Keep it safe')).toBeVisible();
  await expectAccessible(page, 'Activity');
});

test('the child form, Browse and the Builder are accessible', async ({ page, server }) => {
  test.slow();
  await startWithFamily(page, server, FAMILY);
  await tap(page, new RegExp(`^Edit ${NAME}`));
  for (const part of [/^Born early/, /^Things to avoid/, /^Not yet/]) await tap(page, part);
  await fill(page, 'Due date', '31/02/2020');
  await tap(page, `Save for ${NAME}`);
  await expect(text(page, 'has no day 31')).toBeVisible();
  await expectAccessible(page, 'Child form');
  await tap(page, 'Back');
  await expectAccessible(page, 'Dialog');
  await tap(page, 'Discard changes');

  await openTab(page, 'Browse');
  await expect(cardTitles(page).first()).toBeVisible();
  await expectAccessible(page, 'Browse');
  await tap(page, 'Filters');
  await expectAccessible(page, 'Filters');
  await tap(page, /^Show/);

  await tap(page, 'Create your own activity');
  await tap(page, 'Add a step');
  await tap(page, 'Save activity');
  await expect(text(page, 'Title required')).toBeVisible();
  await expectAccessible(page, 'Builder');
});
