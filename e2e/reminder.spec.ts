import { expect, type Page } from '@playwright/test';
import { signIn, startWithAva, test } from './carer';
import { choose } from './family';

async function setTime(page: Page, hour: string, minutes: string) {
  await choose(page, 'Hour', hour);
  await choose(page, 'Minutes', minutes);
}

test('a reminder at 22:30 is refused, and one set offline reaches the carer’s other device', async ({
  page,
  context,
  browser,
  server,
}) => {
  const email = await startWithAva(page, server);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(page.getByText('Reminders arrive on your phone')).toBeVisible();

  await setTime(page, '22', '30');
  await expect(page.getByRole('alert')).toContainText('07:00–20:00');
  await expect(page.getByText('At 09:00')).toBeVisible();

  await context.setOffline(true);
  await setTime(page, '16', '45');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByText('At 16:45')).toBeVisible();
  const sent = page.waitForResponse((reply) =>
    Boolean(reply.request().postData()?.includes('16:45')),
  );
  await context.setOffline(false);
  await sent;

  const other = await browser.newPage();
  await signIn(other, server, email);
  await expect(other.getByText('At 16:45')).toBeVisible();
  await other.close();
});
