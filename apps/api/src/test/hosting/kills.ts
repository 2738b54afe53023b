import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { accepted, Client, note, signIn } from '@planner/fake-api/client';
import fc from 'fast-check';
import { expect } from 'vitest';
import { makePhoto, makeVoiceNote } from '../files';
import { runCli, spawnServer, until, type Env } from '../process';

const KILLS = 50;

/** Kills the server in the middle of writes, edits and uploads, then looks for all it acknowledged. */
export async function expectKillsToLoseNothing(env: Env): Promise<void> {
  let server = await spawnServer(env);
  const first = await signIn(server);
  const { id: childId } = await first.addChild();
  const revisions = new Map<string, number>();
  const files = new Map<string, Buffer>();
  let photos = 0;

  async function writeAndEdit(phone: Client) {
    const id = randomUUID();
    for (const revision of [1, 2]) {
      await accepted(
        phone.put('memories', id, {
          ...note(childId, `Revision ${revision}`),
          baseRevision: revision - 1,
        }),
      );
      revisions.set(id, revision);
    }
  }
  const upload = async (phone: Client, bytes: Buffer) =>
    void files.set(await phone.upload(bytes), bytes);
  const jobs = [
    writeAndEdit,
    writeAndEdit,
    (phone: Client) => upload(phone, makeVoiceNote(50_000)),
    async (phone: Client) => upload(phone, await makePhoto((photos += 1))),
  ];

  for (const delay of fc.sample(fc.noBias(fc.nat(120)), { seed: 50, numRuns: KILLS })) {
    const phone = new Client(server.url, first.token);
    const [recordsBefore, filesBefore] = [revisions.size, files.size];
    const working = Promise.allSettled(
      jobs.map(async (job) => {
        for (;;) await job(phone);
      }),
    );
    await until(() => revisions.size > recordsBefore && files.size > filesBefore, server);
    await wait(delay);
    await server.stop('SIGKILL');
    // Each job must have been stopped by the lost connection, and not by a refusal.
    for (const end of await working) expect(end).toMatchObject({ reason: { name: 'TypeError' } });
    server = await spawnServer(env);
  }

  const phone = new Client(server.url, first.token);
  const kept = await phone.everything();
  for (const [id, revision] of revisions) {
    expect(kept.get(id)?.revision).toBeGreaterThanOrEqual(revision);
    expect(kept.get(id).text).toBe(`Revision ${kept.get(id).revision}`);
  }
  for (const [key, bytes] of files)
    expect((await phone.get(await phone.mediaUrl(key))).bytes.equals(bytes)).toBe(true);
  expect(await runCli(['verify'], env)).toMatchObject({ code: 0 });
  await server.stop();
  console.log(
    `${KILLS} kills kept ${revisions.size} acknowledged memories and ${files.size} files.`,
  );
}
