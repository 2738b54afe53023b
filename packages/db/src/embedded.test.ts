import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { openEmbedded } from './embedded';
import { serverFacts } from './index';

const folder = fs.mkdtempSync(join(tmpdir(), 'planner-test-'));
const { db, tidy, close } = await openEmbedded(join(folder, 'database'));
afterEach(() => void vi.restoreAllMocks());
afterAll(async () => {
  await close();
  fs.rmSync(folder, { recursive: true });
}, 60_000);

test('a commit is synced to disk before it is acknowledged', { timeout: 60_000 }, async () => {
  const wal = join(folder, 'database/pg_wal');
  const logFiles = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);
  const fsync = vi.spyOn(fs, 'fsyncSync');

  await db.insert(serverFacts).values({ name: 'a', value: 'b' });
  const synced = fsync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
  expect(synced.some((file) => logFiles.includes(file))).toBe(true);
  await expect(tidy()).resolves.toBeUndefined();
});

test(
  'a log that can’t be written fails fast, and recovers once there is room',
  { timeout: 60_000 },
  async () => {
    const before = await db.$count(serverFacts);
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 0, bsize: 4096 } as never);
    vi.spyOn(fs, 'fsyncSync').mockImplementation(() => {
      throw full;
    });
    const crashed = { cause: { severity: 'PANIC', code: '53100' } };
    await expect(db.insert(serverFacts).values({ name: 'c', value: 'd' })).rejects.toMatchObject(
      crashed,
    );
    await expect(db.execute(sql`select 1`)).rejects.toMatchObject(crashed);

    vi.restoreAllMocks();
    await db.insert(serverFacts).values({ name: 'e', value: 'f' });
    expect(await db.$count(serverFacts)).toBeGreaterThan(before);
  },
);
