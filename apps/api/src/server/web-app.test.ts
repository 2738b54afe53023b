import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { Client } from '@planner/fake-api/client';
import { afterAll, expect, test } from 'vitest';
import { ADDRESS_HEADER } from '../lib/http';
import { readSettings } from '../lib/settings';
import { removeFolder, tempFolder } from '../test/server';
import { dispatch } from './requests';

const HASH = '0123456789abcdef'.repeat(2);
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const WASM = `/assets/node_modules/sqlite.${HASH}.wasm`;
const CATALOGUE = `/assets/activities.${HASH}.catalogue`;
const folder = await tempFolder();
for (const path of [
  '/index.html',
  '/sw.js',
  '/manifest.webmanifest',
  SCRIPT,
  WASM,
  CATALOGUE,
  '/../secret',
]) {
  await mkdir(dirname(join(folder, 'web', path)), { recursive: true });
  const text = path === CATALOGUE ? JSON.stringify(path) : path;
  await writeFile(join(folder, 'web', path), text.padEnd(2000));
}
const settings = readSettings(
  { TRUSTED_PROXIES: '127.0.0.1' },
  { DATA_DIR: folder, WEB_DIR: join(folder, 'web') },
);
const http = createServer(
  dispatch(
    settings,
    async (request, response) => void response.end(`route for ${request.headers[ADDRESS_HEADER]}`),
  ),
);
await once(http.listen(0, '127.0.0.1'), 'listening');
const browser = new Client(`http://127.0.0.1:${(http.address() as AddressInfo).port}`);
const PAGE = { accept: 'text/html' };
afterAll(async () => {
  http.close().closeAllConnections();
  await removeFolder(folder);
});

test.each([
  [SCRIPT, 'text/javascript', 'immutable'],
  [WASM, 'application/wasm', 'immutable'],
  [CATALOGUE, 'application/json', 'immutable'],
  ['/sw.js', 'text/javascript', 'no-cache'],
  ['/index.html', 'text/html', 'no-cache'],
])('%s is compressed %s, and %s', async (path, type, caching) => {
  const { headers, body } = await browser.get(path);
  expect(body.trim()).toBe(path);
  expect(headers.get('content-type')).toContain(type);
  expect(headers.get('cache-control')).toContain(caching);
  expect(headers.get('content-encoding')).toMatch(/gzip|br/);
});

test.each(['/', '/ideas', '/activity/a.b?from=today', '/settings', '/memories/', '/authors'])(
  '%s opens the app',
  async (path) => {
    expect((await browser.get(path, PAGE)).body.trim()).toBe('/index.html');
  },
);

test.each(['/_expo/static/js/web/gone.js', '/..%2fsecret', '/%'])(
  '%s is not found',
  async (path) => {
    expect((await browser.get(path)).status).toBe(404);
  },
);

test('a backwards range gets the whole file', async () => {
  expect((await browser.get('/sw.js', { range: 'bytes=5-1' })).bytes).toHaveLength(2000);
});

test('the server’s own paths go to its routes, with the address that a trusted proxy saw', async () => {
  for (const path of ['/api/x', '/auth/x', '/media', '/s/x']) {
    const { body } = await browser.get(path, {
      ...PAGE,
      'x-forwarded-for': '192.0.2.1, 198.51.100.7',
    });
    expect(body).toBe('route for 198.51.100.7');
  }
});
