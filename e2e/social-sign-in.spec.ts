import { expect } from '@playwright/test';
import { expectAccessible } from './access';
import { startWithAva, tap } from './carer';
import { openTab } from './family';
import { standInForProviders, test } from './providers';

test('Google and Apple reach the email’s account, and a wrong answer reaches none', async ({
  page,
  context,
  server,
}) => {
  const provider = await standInForProviders(context, await startWithAva(page, server));
  async function continueWith(name: string, wrong: object = {}) {
    Object.assign(provider, { claims: {}, answer: {} }, wrong);
    const opening = page.waitForEvent('popup');
    await tap(page, `Continue with ${name}`);
    const popup = await opening;
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByText('Continue').click({ noWaitAfter: true }),
    ]);
  }
  async function signOut() {
    await openTab(page, 'Settings');
    await tap(page, 'Sign out');
  }
  async function expectRefusal(words: string) {
    await expect(page.getByRole('alert')).toContainText(words);
    await tap(page, 'OK');
    await expect(page.getByRole('alert')).toBeHidden();
  }

  await signOut();
  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
  await expectAccessible(page, 'Welcome');
  await continueWith('Apple', { answer: { state: 'another' } });
  await expectRefusal('could not be confirmed');
  await continueWith('Google', { claims: { nonce: 'another' } });
  await expectRefusal('could not be confirmed');
  await continueWith('Google', { claims: { email_verified: false } });
  await expectRefusal('no verified email');

  await continueWith('Google');
  await expect(page.getByRole('button', { name: 'For Ava today' })).toBeVisible();
  expect(provider.asked).toMatchObject({ response_type: 'id_token', scope: 'openid email' });

  await signOut();
  await continueWith('Apple');
  await expect(page.getByRole('button', { name: 'For Ava today' })).toBeVisible();
  expect(provider.asked).toMatchObject({
    response_type: 'code id_token',
    redirect_uri: `${server.url}/auth/apple/return/web`,
  });
});
