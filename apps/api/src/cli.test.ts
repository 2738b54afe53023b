import { cp, mkdir, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accepted, Client, signIn } from '@planner/fake-api/client';
import { afterAll, expect, test } from 'vitest';
import { makePhoto } from './test/files';
import { killLeftovers, runCli, spawnServer } from './test/process';
import { checkRestored, furnishAndBackUp } from './test/restore-journey';
import { removeFolder, tempFolder } from './test/server';

const folder = await tempFolder();
// Longer than a socket's path may be.
const env = { DATA_DIR: join(folder, 'a long name '.repeat(9).trim()) };
// As a kill during the first start leaves it.
await mkdir(join(env.DATA_DIR, 'database.new'), { recursive: true });
await writeFile(join(env.DATA_DIR, 'database.new/PG_VERSION'), '');
let server = await spawnServer(env);
afterAll(async () => {
  killLeftovers();
  await removeFolder(folder);
});

test.each<[string, Record<string, string>]>([
  ['is already in use', { PORT: new URL(server.url).port }],
  ['is in use by another server', {}],
  ['PORT must be a whole number', { PORT: 'eighty' }],
  ['DATABASE_URL must be an address', { DATABASE_URL: 'mysql://x' }],
  ['set SMTP_URL', { PUBLIC_URL: 'https://family.example.com' }],
  ['must be set together', { S3_BUCKET: 'photos' }],
])('a start that can’t work says in one line: %s', async (words, settings) => {
  const { code, output } = await runCli([], { ...env, ...settings });
  expect([code, output.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
});

test('grant activates an account while the server runs', async () => {
  const phone = await signIn(server);
  const grant = (email: string, until: string) =>
    runCli(['admin', 'grant', email, '--until', until], env);
  expect((await grant(phone.email.toUpperCase(), '2099-05-01')).code).toBe(0);
  const active = { entitlement: 'active', entitlementUntil: '2099-05-01T23:59:59.999Z' };
  expect(await accepted(phone.post('/api/v1/trial'))).toMatchObject(active);
  expect(await grant('nobody@example.com', '2099-05-01')).toMatchObject({
    code: 1,
    output: expect.stringContaining('No account'),
  });
  expect(await grant(phone.email, '2099-02-30')).toMatchObject({
    code: 1,
    output: expect.stringContaining('real date'),
  });
  await grant(phone.email, '2020-01-01');
  expect((await accepted(phone.post('/api/v1/trial'))).entitlement).toBe('expired');
});

test('a backup of a running server restores into a new folder, but not when cut short or over data', async () => {
  const [backup, damaged] = [join(folder, 'backup'), join(folder, 'damaged')];
  const original = await furnishAndBackUp(server, env, backup);
  const target = { DATA_DIR: join(folder, 'restored') };
  await cp(backup, damaged, { recursive: true });
  await truncate(join(damaged, 'records.jsonl'));
  expect(await runCli(['restore', damaged], target)).toMatchObject({
    code: 1,
    output: expect.stringContaining('nothing was restored'),
  });
  await checkRestored(original, backup, target);
  expect(await runCli(['restore', backup], target)).toMatchObject({
    code: 1,
    output: expect.stringContaining('already has accounts'),
  });
  expect(server.output()).not.toContain(original.link.token);
});

test('verify finds missing, damaged and orphaned files', async () => {
  await (await signIn(server)).upload(await makePhoto(9));
  expect((await runCli(['verify'], env)).code).toBe(0);
  const media = join(env.DATA_DIR, 'media');
  const files = await readdir(media, { recursive: true });
  const [thumb, original] = ['.thumb', '.original'].map((end) =>
    files.find((file) => file.endsWith(end))!,
  );
  await rm(join(media, thumb!));
  await writeFile(join(media, original!), 'X', { flag: 'r+' });
  await writeFile(join(media, 'stray'), '');
  const { code, output } = await runCli(['verify'], env);
  expect(code).toBe(1);
  for (const line of [`Missing: ${thumb}`, `Damaged: ${original}`, 'Orphaned: stray', '3 problems'])
    expect(output).toContain(line);
});

test('after a kill it starts again at once with its data and sign-ins, and stops cleanly', async () => {
  const phone = await signIn(server);
  const child = await phone.addChild();
  await server.stop('SIGKILL');
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    server = await spawnServer(env);
    expect((await new Client(server.url, phone.token).everything()).get(child.id)).toEqual(child);
    expect(await server.stop(signal)).toMatchObject({
      code: 0,
      output: expect.stringMatching(/Stopped\.\n$/),
    });
  }
});
