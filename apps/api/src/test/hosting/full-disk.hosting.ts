import { randomBytes, randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { accepted, newEmail, note, signIn } from '@planner/fake-api/client';
import { expect, test } from 'vitest';
import { makeVoiceNote } from '../files';
import { BUILT_SERVER, launch, spawnServer } from '../process';
import { folderForThisFile } from './fixtures';

const DATA_DIR = await folderForThisFile();
// A small disk that only the server sees, and that goes when it does.
const onSmallDisk = [
  'unshare',
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  'mount -t tmpfs -o size=260m disk "$DATA_DIR" && exec "$@"',
  'sh',
];
const trial = await launch([...onSmallDisk, 'true'], { DATA_DIR }).exited.catch((error) => ({
  code: 1,
  output: `${error}`,
}));

test('a full disk is a 503, loses nothing, and ends when space is freed', async ({ skip }) => {
  skip(trial.code !== 0, `This machine can’t make a small disk: ${trial.output}`);
  const server = await spawnServer({ DATA_DIR }, [...onSmallDisk, process.execPath, BUILT_SERVER]);
  const phone = await signIn(server);
  const { id: childId } = await phone.addChild();
  const filler = `/proc/${server.pid}/root${DATA_DIR}/filler`;
  await expect(writeFile(filler, Buffer.alloc(260 * 1024 * 1024))).rejects.toMatchObject({
    code: 'ENOSPC',
  });

  const full = { status: 503, body: { error: { code: 'disk_full' } } };
  expect(await phone.post('/media', makeVoiceNote())).toMatchObject(full);
  const saved = [childId];
  const write = () =>
    phone.put('memories', randomUUID(), note(childId, randomBytes(2500).toString('hex')));
  let reply = await write();
  for (; reply.status === 200; reply = await write()) saved.push(reply.body.id);
  expect(reply).toMatchObject(full);
  for (let tries = 0; tries < 300; tries += 1) {
    expect([200, 503]).toContain((await phone.post('/auth/code', { email: newEmail() })).status);
  }
  expect([...(await phone.everything()).keys()]).toEqual(saved);

  await rm(filler);
  await accepted(write());
  await phone.upload(makeVoiceNote());
  expect((await server.stop()).code).toBe(0);
});
