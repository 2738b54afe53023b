import { accepted, Client, daysAgo, note, signIn } from '@planner/fake-api/client';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { makePhoto, makeVoiceNote } from '../../test/files';
import { seedMemories } from '../../test/seed';
import { serverForThisFile } from '../../test/server';

const server = await serverForThisFile();
const phone = await signIn(server);
const me = await accepted(phone.get('/api/v1/me'));
const relative = new Client(server.url);
let childId: string;
beforeEach(async () => {
  childId = (await phone.addChild()).id;
});
afterEach(() => void vi.unstubAllEnvs());

const pathOf = async (request: object = {}) =>
  `/s/${(await phone.share({ childId, ...request })).token}`;
const read = async (request?: object): Promise<string> =>
  accepted(relative.get(await pathOf(request)));
const filesOn = (page: string) => [...page.matchAll(/ src="([^"]+)"/g)].map((match) => match[1]!);
const countsOn = (page: string) =>
  [...page.matchAll(/<li><b>(\d+)/g)].map((match) => Number(match[1]));

test('a relative sees memories and their recap, until the link is revoked', async () => {
  for (const seed of [1, 2, 3])
    await phone.addFile(childId, 'photo', await makePhoto(seed), { tags: ['beach'] });
  await phone.addFile(childId, 'voice', makeVoiceNote(), {
    takenOn: '2026-04-01',
    durationSec: 65,
  });
  await phone.addNote(childId);
  const link = await phone.share({ childId });
  const { body: page, headers } = await relative.get(`/s/${link.token}`);
  expect(page).toMatch(/Ava’s memories.*April 2026.*1:05.*March’s recap.*beach.*First steps/);
  expect(countsOn(page)).toEqual([0, 1, 0, 3, 0, 1]);
  expect(page).not.toMatch(/<script|https?:/);
  expect(page.match(/<img [^>]*loading="lazy"/g)).toHaveLength(6);
  expect(link.token).toMatch(/^[\w-]{32}$/);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'private, no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect((await accepted(phone.get('/api/v1/share-links'))).links[0].lastViewedAt).toBeTruthy();

  const [voice, ...photos] = filesOn(page);
  const ranged = await relative.get(voice!, { range: 'bytes=0-1' });
  expect([ranged.status, ranged.headers.get('content-length')]).toEqual([206, '2']);
  expect(photos).toHaveLength(6);
  for (const url of [...photos, photos[0]!.replace('thumb', 'original')]) {
    const photo = await relative.get(url);
    expect((await sharp(photo.bytes).metadata()).exif).toBeUndefined();
    expect(photo.headers.get('cache-control')).toBe('private, no-store');
  }

  await accepted(phone.remove('share-links', link.id));
  for (const url of [`/s/${link.token}`, voice!, ...photos])
    expect((await relative.get(url)).status).toBe(404);
});

test('expired, unknown and ended links can’t be told apart', async () => {
  const paths = [await pathOf({ expiresAt: daysAgo(0.001) }), `/s/${'x'.repeat(32)}`, '/s/a/b'];
  const replies = await Promise.all(paths.map((path) => relative.get(path)));
  const ended = await pathOf();
  await accepted(phone.remove('children', childId));
  replies.push(await relative.get(ended));
  expect(replies[0]?.body).toContain('This link is no longer active');
  for (const reply of replies) expect(reply).toMatchObject({ status: 404, body: replies[0]?.body });
});

test('nothing that a link doesn’t cover shows, in the page, its recaps or its files', async () => {
  const secret = { caption: 'SECRET', tags: ['SECRET'], starred: true, takenOn: '2026-03-20' };
  const photo = async (seed: number, fields: object, child = childId) =>
    phone.addFile(child, 'photo', await makePhoto(seed), { ...secret, ...fields });
  const hidden = [
    await photo(4, { onlyMe: true }),
    await photo(5, { takenOn: '2026-03-09' }),
    await photo(6, {}, (await phone.addChild({ name: 'SECRET' })).id),
    await accepted(phone.remove('memories', (await photo(7, {})).id)),
  ];
  await phone.addNote(childId, { takenOn: '2026-03-10' });
  const path = await pathOf({ scopeFrom: '2026-03-10' });
  const page = await accepted(relative.get(path));
  for (const word of ['SECRET', phone.email, me.id]) expect(page).not.toContain(word);
  expect([countsOn(page), filesOn(page)]).toEqual([[0, 0, 1], []]);
  for (const { id } of hidden) expect((await relative.get(`${path}/${id}/0`)).status).toBe(404);
  expect(await accepted(relative.get(`${path}?before=2026-03-10.0.a`))).not.toContain('SECRET');
});

test('what people type stays text', async () => {
  const typed = '"><i>&<3';
  childId = (await phone.addChild({ name: typed })).id;
  const fields = {
    caption: typed,
    text: typed,
    tags: [typed],
    activityId: 'a',
    activityTitle: typed,
    starred: true,
  };
  await phone.addFile(childId, 'photo', await makePhoto(8), fields);
  const page = await read();
  expect(page).toContain('&quot;&gt;&lt;i&gt;&amp;&lt;3');
  expect(page).not.toContain('<i>');
});

test.each(['America/Chicago', 'Pacific/Auckland'])(
  'a date is the same day in %s',
  async (timezone) => {
    vi.stubEnv('TZ', timezone);
    await accepted(phone.call('PATCH', '/api/v1/me', { timezone }));
    await phone.addNote(childId, { takenOn: '2023-07-07' });
    expect(await read()).toContain('>7 July 2023<');
  },
);

test('saves in the repeated hour are both kept, in order', async () => {
  await phone.addNote(childId, {
    takenOn: '2026-11-01',
    text: 'Later',
    createdAt: '2026-11-01T01:06:00-06:00',
  });
  await phone.addNote(childId, {
    takenOn: '2026-11-01',
    text: 'Earlier',
    createdAt: '2026-11-01T01:06:00-05:00',
  });
  expect(await read()).toMatch(/1 November 2026.*Later.*1 November 2026.*Earlier/);
});

const longest = (character: string, place: number) => ({
  type: 'photo',
  mediaKeys: Array.from({ length: 10 }, (_, photo) => `${place}${photo}`.padStart(64, '0')),
  text: character.repeat(5000),
  caption: character.repeat(300),
  tags: Array.from({ length: 20 }, (_, tag) => character.repeat(38) + tag),
  starred: true,
});

test.each<[string, number, (place: number) => object]>([
  ['short', 130, () => ({})],
  ['the longest emoji', 8, (place) => longest('🐣', place)],
  ['the longest escaped', 8, (place) => longest('"', place)],
])('pages of %s memories stay under 50 KB and miss none', async (_what, count, fields) => {
  await seedMemories(server.db, me.id, count, (place) => ({
    ...note(childId),
    takenOn: `2026-0${1 + (place % 2)}-04`,
    activityId: `a${place}`,
    activityTitle: `Game ${place}.`,
    ...fields(place),
  }));
  const seen: string[] = [];
  let recaps = 0;
  for (let path: string | undefined = await pathOf(); path;) {
    const { body, bytes }: { body: string; bytes: Buffer } = await relative.get(path);
    expect(bytes.length).toBeLessThan(50_000);
    seen.push(...body.match(/We played: Game \d+/g)!);
    recaps += body.split('class="recap"').length - 1;
    path = /rel="next" href="([^"]+)"/.exec(body)?.[1];
  }
  expect([seen.length, new Set(seen).size, recaps]).toEqual([count, count, 2]);
});

test('a page stays under 50 KB when the child has 20,000 memories', async () => {
  await seedMemories(server.db, me.id, 20_000, (place) => ({
    ...note(childId),
    takenOn: `${2022 + (place % 5)}-${String(1 + (place % 12)).padStart(2, '0')}-04`,
    caption: `Moment ${place}`,
    tags: [`tag ${place}`],
    starred: true,
  }));
  const page = await read();
  expect(countsOn(page)).toEqual([0, 0, 333]);
  expect(page.match(/<article/g)).toHaveLength(20);
  expect(Buffer.byteLength(page)).toBeLessThan(50_000);
});
