import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { BrowserContext } from '@playwright/test';
import { test as base } from './carer';

// A stand-in for Apple and Google, written from their documented requests and answers.

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Its server offers both providers on the web, and fetches their keys from this process. */
export const test = base.extend({
  serverSettings: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const keys = JSON.stringify({ keys: [publicKey.export({ format: 'jwk' })] });
      const keyServer = createServer((_request, response) => response.end(keys));
      await once(keyServer.listen(0, '127.0.0.1'), 'listening');
      const url = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`;
      await provide({
        APPLE_CLIENT_ID_WEB: 'apple-web',
        APPLE_KEYS_URL: url,
        GOOGLE_CLIENT_ID_WEB: 'google-web',
        GOOGLE_KEYS_URL: url,
      });
      keyServer.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
});

function idToken(claims: object): string {
  const iat = Math.floor(Date.now() / 1000);
  const unsigned = [{ alg: 'RS256' }, { iat, exp: iat + 600, ...claims }]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${unsigned}.${sign('sha256', Buffer.from(unsigned), privateKey).toString('base64url')}`;
}

const PAGES =
  /^https:\/\/(appleid.apple.com\/auth\/authorize|accounts.google.com\/o\/oauth2\/v2\/auth)\?/;

/** Answers for the providers' pages. A test changes `claims` and `answer` to make them go wrong. */
export async function standInForProviders(context: BrowserContext, email: string) {
  const provider = { asked: {} as Record<string, string>, claims: {}, answer: {} };
  await context.route(PAGES, (route) => {
    const { origin, searchParams } = new URL(route.request().url());
    const asked = (provider.asked = Object.fromEntries(searchParams));
    const person = { sub: email, email, email_verified: true };
    const claims = { iss: origin, aud: asked.client_id, nonce: asked.nonce, ...person };
    const id_token = idToken({ ...claims, ...provider.claims });
    const answer = { state: asked.state!, id_token, ...provider.answer };
    const inputs = Object.entries(answer).map(
      ([name, value]) => `<input name="${name}" value="${value}">`,
    );
    const body =
      asked.response_mode === 'form_post'
        ? `<form method="post" action="${asked.redirect_uri}">${inputs.join('')}<button>Continue</button></form>`
        : `<a href="${asked.redirect_uri}#${new URLSearchParams(answer)}">Continue</a>`;
    return route.fulfill({ contentType: 'text/html', body });
  });
  return provider;
}
