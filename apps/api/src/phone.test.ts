import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accepted, AVA, signIn } from '@planner/fake-api/client';
import { afterAll, expect, test, vi } from 'vitest';
import { createApi } from '../../mobile/src/data/api';
import { retryMemory } from '../../mobile/src/data/outbox';
import { createRecord, deleteRecord, editRecord } from '../../mobile/src/data/records';
import { createStoreRegister } from '../../mobile/src/data/storeRegister';
import { noteNewSignIn } from '../../mobile/src/data/sync/round';
import { emptyDisk, type Disk } from '../../mobile/src/data/test/disk';
import { savePhotos } from '../../mobile/src/data/test/pair';
import { openPhone, syncInTurn, syncPatiently, type Phone } from '../../mobile/src/data/test/phone';
import { makePhoto } from './test/files';
import { killLeftovers, runCli, spawnServer, type SpawnedServer } from './test/process';
import { removeFolder, serverForThisFile, tempFolder } from './test/server';

// The app's own store and sync, against the real server.

const folder = await tempFolder();
const inProcess = await serverForThisFile();
afterAll(async () => {
  killLeftovers();
  await removeFolder(folder);
});

/** A phone with its vault and its stores, which signs in as the app does. */
function newDevice() {
  const [values, disks] = [new Map<string, string>(), new Map<string, Disk>()];
  const vault = {
    read: async (key: string) => values.get(key) ?? null,
    write: async (key: string, value: string) => void values.set(key, value),
    remove: async (key: string) => void values.delete(key),
  };
  const stores = createStoreRegister(
    vault,
    async (email) => email,
    async ({ storeId }) => disks.delete(storeId),
  );
  return async function signInAs(server: SpawnedServer, email: string) {
    const { token } = await signIn(server, email);
    const { storeId } = await stores.choose(
      createApi({ baseURL: server.url, proxy: false, token }),
    );
    disks.set(storeId, disks.get(storeId) ?? (await emptyDisk()));
    const phone = await openPhone(server, server.url, { token, disk: disks.get(storeId) });
    await noteNewSignIn(phone.database);
    await phone.sync();
    return phone;
  };
}

let photos = 0;
async function snap(phone: Phone, childId: string, text: string) {
  const bytes = new Uint8Array(await makePhoto((photos += 1)));
  const { id, mediaKeys } = await savePhotos(phone, childId, text, [bytes]);
  return { id, key: mediaKeys[0], bytes };
}

async function startJournal(phone: Phone, text: string) {
  const childId = await createRecord(phone.database, 'children', AVA);
  const memory = await snap(phone, childId, text);
  await phone.sync();
  return { childId, ...memory };
}

async function restoredFrom(backup: string) {
  const env = { DATA_DIR: join(folder, randomUUID()) };
  expect(await runCli(['admin', 'restore', backup], env)).toMatchObject({ code: 0 });
  return spawnServer(env);
}

test('phones give a restored server what it lacks, and never a deleted account', async () => {
  const [env, backup] = [{ DATA_DIR: join(folder, 'first') }, join(folder, 'backup')];
  const [early, late, gone] = ['early@example.com', 'late@example.com', 'gone@example.com'];
  const [mobile, tablet] = [newDevice(), newDevice()];
  let server = await spawnServer(env);
  const phone = await mobile(server, early);
  const { childId } = await startJournal(phone, 'Before');
  const doomed = await snap(phone, childId, 'Deleted later');
  await phone.sync();
  const leaver = await mobile(server, gone);
  await startJournal(leaver, 'Erased');
  await leaver.api.deleteAccount();
  expect(await runCli(['admin', 'backup', backup], env)).toMatchObject({ code: 0 });

  await editRecord(phone.database, 'memories', (await phone.memories())[0], { text: 'Reworded' });
  await deleteRecord(phone.database, 'memories', doomed.id);
  const after = await snap(phone, childId, 'After');
  await phone.sync();
  await tablet(server, early);
  const newcomer = await startJournal(await mobile(server, late), 'Joined later');
  expect(await (await tablet(server, late)).texts()).toEqual(['Joined later']);
  await server.stop();
  server = await restoredFrom(backup);

  // The tablet never fetched the photo, so it has to wait for the phone that took it.
  const withoutFile = await tablet(server, early);
  expect(await withoutFile.unsent()).toMatchObject([{ recordId: after.id }]);
  await syncInTurn(await mobile(server, early), withoutFile, withoutFile);
  expect(await withoutFile.unsent()).toEqual([]);
  const fresh = await newDevice()(server, early);
  expect(await fresh.texts()).toEqual(['After', 'Reworded']);
  expect(await fresh.library.bytes(after.key, 'photo', 'original')).toEqual(after.bytes);

  expect(await (await mobile(server, 'lodger@example.com')).texts()).toEqual([]);
  expect(await (await mobile(server, gone)).texts()).toEqual([]);
  await mobile(server, late);
  const rejoined = await newDevice()(server, late);
  expect(await rejoined.texts()).toEqual(['Joined later']);
  expect(await rejoined.library.bytes(newcomer.key, 'photo', 'original')).toEqual(newcomer.bytes);
  await rejoined.api.deleteAccount();
  expect(await (await tablet(server, late)).texts()).toEqual([]);
  await server.stop();

  // The first version's backups have no table of former accounts.
  const manifest = JSON.parse(await readFile(join(backup, 'manifest.json'), 'utf8'));
  delete manifest.rows.former_accounts;
  await writeFile(join(backup, 'manifest.json'), JSON.stringify(manifest));
  await rm(join(backup, 'former_accounts.jsonl'));
  expect(await runCli(['restore', backup], { DATA_DIR: join(folder, 'old') })).toMatchObject({
    code: 0,
  });
});

test('nobody succeeds an account that is in use or already has a successor', async () => {
  const [owner, other] = [await signIn(inProcess), await signIn(inProcess)];
  const claim = (client: typeof owner, id: string) =>
    accepted(client.post('/api/v1/former-accounts', { id })).then(({ succeeded }) => succeeded);
  const lost = randomUUID();
  expect([
    await claim(other, (await accepted(owner.get('/api/v1/me'))).id),
    await claim(owner, lost),
    await claim(owner, lost),
    await claim(other, lost),
  ]).toEqual([false, true, true, false]);
});

test('a phone keeps its memory through a full disk, and sends it once there is room', async () => {
  const phone = await openPhone(inProcess, inProcess.url);
  const childId = await createRecord(phone.database, 'children', AVA);
  const { id, key, bytes } = await snap(phone, childId, 'Bath');
  const full = vi
    .spyOn(inProcess.store, 'put')
    .mockRejectedValue(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));
  expect(await syncPatiently(phone)).toHaveLength(5);
  expect(await phone.unsent()).toMatchObject([
    { problem: expect.stringContaining('out of space') },
  ]);

  full.mockRestore();
  await retryMemory(phone.database, id);
  const other = await openPhone(inProcess, inProcess.url);
  await syncInTurn(phone, other);
  expect(await other.texts()).toEqual(['Bath']);
  expect(await other.library.bytes(key, 'photo', 'original')).toEqual(bytes);
});
