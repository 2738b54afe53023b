import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { doubleText, layoutFaults } from './layout-faults';

const SMALL_PHONE = { width: 320, height: 568 };

/** Two frames let layout callbacks and the renders that they cause finish. */
const settle = (page: Page) =>
  page.evaluate(async () => {
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
  });

export async function seriousAxeFindings(page: Page): Promise<string[]> {
  // The legacy mode runs in this page alone, where the default opens a second one for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/**
 * Checks the screen on show: no serious axe finding in light or dark, and a sound layout at 320 pt
 * wide with normal and with doubled text. Set `SCREENSHOTS` to a folder to see what was checked.
 */
export async function expectAccessible(page: Page, screen: string): Promise<void> {
  const viewport = page.viewportSize()!;
  async function check(state: string, findFaults: () => Promise<string[]>) {
    await settle(page);
    const folder = process.env.SCREENSHOTS;
    if (folder) await page.screenshot({ path: join(folder, `${screen}, ${state}.png`) });
    expect.soft(await findFaults(), `${screen}, ${state}`).toEqual([]);
  }

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await check(colorScheme, () => seriousAxeFindings(page));
  }
  await page.setViewportSize(SMALL_PHONE);
  await check('320 pt', () => page.evaluate(layoutFaults));
  const restoreText = await page.evaluateHandle(doubleText);
  await check('double text', () => page.evaluate(layoutFaults));
  await restoreText.evaluate((restore) => restore());
  await page.setViewportSize(viewport);
  await settle(page);
}
