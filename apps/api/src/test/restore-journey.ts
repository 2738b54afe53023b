import { accepted, Client, signIn } from '@planner/fake-api/client';
import { expect } from 'vitest';
import { makePhoto, makeVoiceNote } from './files';
import { runCli, spawnServer, type Env, type SpawnedServer } from './process';

/** Fills an account and backs it up. The phone then moves ahead of the backup. */
export async function furnishAndBackUp(server: SpawnedServer, env: Env, backup: string) {
  const phone = await signIn(server);
  const user = await accepted(phone.post('/api/v1/trial'));
  const { id: childId } = await phone.addChild({ name: 'Zoë "Z" 🐣' });
  const photo = await makePhoto(1);
  const { mediaKeys } = await phone.addFile(childId, 'photo', photo, {
    caption: 'Line one\nline\u2028two',
    writeId: 'w',
  });
  await accepted(phone.remove('memories', (await phone.addNote(childId)).id));
  const link = await phone.share({ childId });
  const records = await phone.everything();
  expect(await runCli(['admin', 'backup', backup], env)).toMatchObject({ code: 0 });

  const voice = makeVoiceNote();
  const later = await phone.addFile(childId, 'voice', voice);
  const { cursor } = await phone.changesPage();
  return { phone, user, records, link, photo, photoKey: mediaKeys[0], voice, later, cursor };
}

export async function checkRestored(
  original: Awaited<ReturnType<typeof furnishAndBackUp>>,
  backup: string,
  target: Env,
) {
  expect(await runCli(['admin', 'restore', backup], target)).toMatchObject({
    code: 0,
    output: expect.stringContaining('have come back'),
  });
  const server = await spawnServer(target);
  const oldPhone = new Client(server.url, original.phone.token);
  expect((await oldPhone.get('/api/v1/me')).status).toBe(401);
  expect((await oldPhone.get(`/s/${original.link.token}`)).status).toBe(404);

  const phone = await signIn(server, original.phone.email);
  expect(await accepted(phone.get('/api/v1/me'))).toEqual(original.user);
  expect([...(await phone.everything())]).toEqual([...original.records]);
  expect((await phone.get(await phone.mediaUrl(original.photoKey))).bytes).toEqual(original.photo);

  const page = await phone.changesPage(original.cursor);
  expect([page.reset, page.changes.length]).toEqual([true, original.records.size]);
  const backedUp = [...original.records.values()].map(({ updatedAt }) => updatedAt);
  expect(backedUp.filter((updatedAt) => updatedAt > page.restoredTo)).toEqual([]);
  expect(original.later.updatedAt > page.restoredTo).toBe(true);
  const refill = () =>
    phone.put('memories', original.later.id, { ...original.later, baseRevision: 1 });
  expect((await refill()).body.missing).toEqual([await phone.upload(original.voice)]);
  await accepted(refill());
  expect((await phone.changesPage(page.cursor)).changes).toMatchObject([
    { record: { id: original.later.id } },
  ]);
  await server.stop();
}
