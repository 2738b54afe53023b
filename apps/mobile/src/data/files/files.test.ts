import { createHash } from 'node:crypto';
import { MAX_MEDIA_BYTES, type MediaVariant } from '@planner/shared';
import { expect, test, vi } from 'vitest';
import { writeValue } from '../keyValues';
import { deleteRecord, getRecord } from '../records';
import { bytesOf, openPair } from '../test/pair';
import { syncInTurn, type Phone } from '../test/phone';
import { showMedia, type ShownMedia } from './showing';
import { spareDrafts, sweep } from './sweep';

const daysOn = (days: number) => new Date(Date.now() + days * 86_400_000);
const fileTexts = ({ disk }: Phone) =>
  [...disk.files.values()].map((bytes) => new TextDecoder().decode(bytes)).sort();

function show(phone: Phone, key: string, variant: MediaVariant) {
  const reports: ShownMedia[] = [];
  const showing = showMedia(phone.library, { key, type: 'photo', variant }, (now) =>
    reports.push(now),
  );
  const sizes = () => reports.map(({ uri, problem }) => uri?.slice(key.length + 1) ?? problem);
  return { ...showing, sizes: () => expect.poll(sizes, { timeout: 4000 }) };
}

test('a file’s key is its SHA-256, and what the server would refuse by size is refused', async () => {
  const { library } = (await openPair()).first;
  expect(await library.keep(bytesOf('hum'), 'voice')).toBe(
    createHash('sha256').update('hum').digest('hex'),
  );
  await expect(library.keep(new Uint8Array(MAX_MEDIA_BYTES + 1), 'photo')).rejects.toThrow('30 MB');
  await expect(library.keep(new Uint8Array(), 'voice')).rejects.toThrow('empty');
});

test('a new phone fetches files on demand, in batches, and keeps them for offline', async () => {
  const { server, first, second, snap, countOf } = await openPair();
  const photos = [...'0123456789'];
  const { mediaKeys } = await snap('Bath', photos);
  await syncInTurn(first, second);
  expect(second.disk.files.size).toBe(0);

  const fetchAll = () =>
    Promise.all(
      [...mediaKeys, ...mediaKeys].map((key) => second.library.bytes(key, 'photo', 'thumb')),
    );
  const expected = [...photos, ...photos].map(bytesOf);
  expect(await fetchAll()).toEqual(expected);
  expect([countOf(/media-urls/), countOf(/^GET \/media/)]).toEqual([1, 10]);
  server.failNext('drop-reply', { times: 100 });
  expect(await fetchAll()).toEqual(expected);
});

test('a list shows the small copy of a photo, and the original only while there is none', async () => {
  const { first, snap } = await openPair();
  const [pending, unseen] = (await snap('Bath', ['a', 'b'])).mediaKeys;
  const early = show(first, pending, 'thumb');
  await early.sizes().toEqual(['img']);
  await first.sync();
  early.retry();
  await early.sizes().toEqual(['img', 'thumb.jpg']);
  const late = show(first, unseen, 'thumb');
  await late.sizes().toEqual(['thumb.jpg']);
  early.stop();
  late.stop();
  expect(first.disk.opened.size).toBe(0);
});

test('a photo that can’t be fetched says why, and a failed URL is never used again', async () => {
  const { server, first, second, snap, countOf } = await openPair();
  const [key] = (await snap('Bath')).mediaKeys;
  await first.sync();
  server.failNext('drop-reply', { match: /^GET \/media/ });
  const thumb = show(second, key, 'thumb');
  await thumb.sizes().toEqual([expect.stringContaining('connection')]);
  thumb.retry();
  await thumb.sizes().toContain('thumb.jpg');
  expect(countOf(/media-urls/)).toBe(2);
  await show(second, key, 'display').sizes().toEqual(['thumb.jpg', 'display.jpg']);
});

test('the sweep takes only what no memory, queued write or draft names', async () => {
  const { first, snap, relaunch } = await openPair();
  const [, binned] = [await snap('live'), await snap('binned')];
  await deleteRecord(first.database, 'memories', binned.id);
  await first.sync();
  await deleteRecord(first.database, 'memories', (await snap('queued')).id);
  const mediaKeys = [await first.library.keep(bytesOf('draft'), 'photo')];
  await first.library.keep(bytesOf('stray'), 'photo');
  await first.database.write(async ({ sql }) => {
    await writeValue(sql, 'draft.new', { mediaKeys });
    await writeValue(sql, 'draft.cleared', null);
  });

  const { database, library } = await relaunch(first);
  await sweep(database, library, daysOn(29));
  expect(fileTexts(first)).toEqual(['binned', 'draft', 'live', 'queued']);
  await sweep(database, library, daysOn(31));
  expect(fileTexts(first)).toEqual(['draft', 'live', 'queued']);
  expect(await database.read((sql) => getRecord(sql, 'memories', binned.id))).toBeNull();
});

test('the sweep spares a draft that is being saved, and a file picked as it is removed', async () => {
  const { first, relaunch } = await openPair();
  const mediaKeys = [await first.library.keep(bytesOf('draft'), 'photo')];
  await first.library.keep(bytesOf('picked again'), 'photo');
  await first.database.write(({ sql }) => writeValue(sql, 'draft.new', { mediaKeys }));

  const { database, library, disk } = await relaunch(first);
  await spareDrafts(database, library);
  await database.write(({ sql }) => writeValue(sql, 'draft.new', null));
  await library.keep(bytesOf('just picked'), 'photo');
  let picking;
  vi.spyOn(disk.folder, 'remove').mockImplementation(async (name) => {
    picking ??= library.keep(bytesOf('picked again'), 'photo');
    await new Promise(setImmediate);
    disk.files.delete(name);
  });
  await sweep(database, library, new Date());
  expect(await picking).toBeDefined();
  expect(fileTexts(first)).toEqual(['draft', 'just picked', 'picked again']);
});
