import { memorySchema, type InputOf } from '@planner/shared';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { openJournal } from '../archive/test/journal';
import { bookHtml } from './book';
import { gatherPhotos } from './gatherPhotos';
import { planExport, readVolume, splitIntoVolumes, VOLUME_LIMITS } from './volumes';

const [HERE, GONE] = ['a'.repeat(64), 'b'.repeat(64)];

function pageWith(memory: Partial<InputOf<'memories'>>, name = 'Ava') {
  const usual = { childId: 'ava', type: 'photo', mediaKeys: [HERE], takenOn: '2023-07-07' };
  return bookHtml({
    title: name,
    subtitle: '',
    child: { name, birthDate: '2022-05-07' },
    memories: [memorySchema.parse({ ...usual, ...memory })],
    photos: new Map([[HERE, 'data:image/jpeg;base64,AAAA']]),
  });
}

afterEach(() => vi.unstubAllEnvs());

test('everything that a carer typed stays text', () => {
  const typed = '<3 & <script>';
  const html = pageWith(
    { caption: typed, text: typed, tags: [typed], activityTitle: typed },
    typed,
  );
  expect(html.split('&lt;3 &amp; &lt;script&gt;')).toHaveLength(7);
  expect(html).not.toContain('<script>');
});

test.each(['America/Chicago', 'Pacific/Auckland'])('a date holds in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(pageWith({})).toContain('7 July 2023 · 14 months old');
});

test('a photo that is missing leaves a note in its place', () => {
  expect(pageWith({ mediaKeys: [HERE, GONE] })).toMatch(
    /<img [^>]*AAAA"><span [^>]*>This photo wasn’t/,
  );
});

test('volumes hold every memory once, in order and within the limits', () => {
  const counts = fc.array(fc.oneof(fc.constant(0), fc.nat(10)), { maxLength: 1500, size: 'max' });
  fc.assert(
    fc.property(counts, fc.boolean(), (photoCounts, wordsOnly) => {
      const entries = photoCounts.map((n, at) => ({ sortKey: `${at}`, photos: wordsOnly ? 0 : n }));
      let next = 0;
      for (const { first, last, memories, photos } of splitIntoVolumes(entries)) {
        const held = entries.slice(next, Number(last) + 1);
        expect([Number(first), memories]).toEqual([next, held.length]);
        expect(photos).toBe(held.reduce((sum, entry) => sum + entry.photos, 0));
        expect(photos).toBeLessThanOrEqual(VOLUME_LIMITS.photos);
        expect(memories).toBeLessThanOrEqual(VOLUME_LIMITS.memories);
        next += memories;
      }
      expect(next).toBe(entries.length);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('an export holds one child’s dates, and "only me" memories only when asked', async () => {
  const { database, add } = await openJournal();
  await add({ text: 'before', takenOn: '2026-02-28' });
  await add({ text: 'photos', takenOn: '2026-03-01', type: 'photo', mediaKeys: [HERE, GONE] });
  await add({ text: 'private', takenOn: '2026-03-02', onlyMe: true });
  await add({ text: 'ben', takenOn: '2026-03-03', childId: 'ben' });
  await add({ text: 'voice', takenOn: '2026-03-31', type: 'voice', mediaKeys: [HERE] });
  const exported = (withOnlyMe: boolean) =>
    database.read(async (sql) => {
      const scope = { childId: 'ava', from: '2026-03-01', to: '2026-03-31', withOnlyMe };
      const plan = await planExport(sql, scope);
      expect(plan).toMatchObject({ onlyMeCount: 1, volumes: [{ photos: 2 }] });
      return (await readVolume(sql, scope, plan.volumes[0]!)).map(({ text }) => text);
    });
  expect(await exported(false)).toEqual(['photos', 'voice']);
  expect(await exported(true)).toEqual(['photos', 'private', 'voice']);
});

test('each photo comes from the best copy that can be had, and every file is let go', async () => {
  const here = new Set(['pending original', 'heic original', 'seen thumb', 'stuck-heic original']);
  const onServer = ['heic', 'remote'];
  let held = 0;
  const library = {
    async open(key: string, _: string, variant: string) {
      if (!here.has(`${key} ${variant}`)) return null;
      held += 1;
      return { uri: `${key} ${variant}`, release: () => void (held -= 1) };
    },
    async download(key: string) {
      if (!onServer.includes(key)) throw new Error('Not there');
      here.add(`${key} display`);
      return new Uint8Array();
    },
  };
  const photos = await gatherPhotos(['pending', 'heic', 'remote', 'seen', 'stuck-heic', 'lost'], {
    library,
    shrink: async (uri) => (uri.endsWith('heic original') ? Promise.reject(new Error()) : uri),
    signal: new AbortController().signal,
    onProgress() {},
  });
  expect([...photos.values()]).toEqual([
    'pending original',
    'heic display',
    'remote display',
    'seen thumb',
  ]);
  expect(held).toBe(0);
});
