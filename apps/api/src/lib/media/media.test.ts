import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import { Client, note, signIn } from '@planner/fake-api/client';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { makePhoto, makeVoiceNote, markedPicture } from '../../test/files';
import { serverForThisFile } from '../../test/server';
import { incomingFolder } from './upload';

const server = await serverForThisFile({ STORAGE_QUOTA_MB: '25' });
const phone = await signIn(server);
const visitor = new Client(server.url);
const MB = 1024 * 1024;
const download = async (key: string, variant?: string) =>
  visitor.get(await phone.mediaUrl(key, variant));
const incoming = () => readdir(incomingFolder(server.settings.dataDir));
afterEach(() => void vi.useRealTimers());

async function expectUprightAndBare(key: string) {
  for (const variant of ['display', 'thumb']) {
    const { bytes, headers } = await download(key, variant);
    const { format, width, height, exif, xmp } = await sharp(bytes).metadata();
    expect([headers.get('content-type'), format, width, height, exif, xmp]).toEqual([
      'image/jpeg',
      'jpeg',
      300,
      200,
      undefined,
      undefined,
    ]);
    const [red, , blue] = await sharp(bytes)
      .extract({ left: 30, top: 30, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red! - blue!).toBeGreaterThan(150);
  }
}

// How a camera that was held each way stores the upright picture: mirrored or not, then turned.
test.each([
  [1, false, 0],
  [2, true, 0],
  [3, false, 180],
  [4, true, 180],
  [5, true, 270],
  [6, false, 270],
  [7, true, 90],
  [8, false, 90],
])('orientation %i is served upright, with no metadata', async (orientation, mirrored, angle) => {
  const flipped = await sharp(await markedPicture())
    .flop(mirrored)
    .toBuffer();
  const photo = await sharp(flipped)
    .rotate(angle)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  const key = await phone.upload(photo);
  await expectUprightAndBare(key);
  expect((await download(key)).bytes.equals(photo)).toBe(true);
});

test.each(['png', 'webp'] as const)('a %s is taken', async (format) => {
  await expectUprightAndBare(
    await phone.upload(
      await sharp(await markedPicture())
        .toFormat(format)
        .toBuffer(),
    ),
  );
});

test('a HEIC labelled as JPEG is known by its bytes, and turned once', async () => {
  // The marked picture, stored on its side with a rotation in both the container and its EXIF.
  const heic = await readFile(new URL('../../test/marked.heic', import.meta.url));
  const { body } = await phone.call('POST', '/media', heic, { 'content-type': 'image/jpeg' });
  await expectUprightAndBare(body.key);
  expect((await download(body.key)).headers.get('content-type')).toBe('image/heic');
});

test('a voice note is one file in every variant, and serves ranges as Safari needs', async () => {
  const voice = makeVoiceNote();
  const url = await phone.mediaUrl(await phone.upload(voice), 'thumb');
  const ranged = async (range: string) => {
    const { status, headers, bytes } = await visitor.get(url, { range });
    return [status, headers.get('content-range'), headers.get('content-length'), bytes];
  };
  expect(await ranged('bytes=0-1')).toEqual([206, 'bytes 0-1/2000', '2', voice.subarray(0, 2)]);
  expect(await ranged('bytes=-10')).toEqual([
    206,
    'bytes 1990-1999/2000',
    '10',
    voice.subarray(1990),
  ]);
  expect(await ranged('bytes=1500-9999')).toEqual([
    206,
    'bytes 1500-1999/2000',
    '500',
    voice.subarray(1500),
  ]);
  expect(await ranged('nonsense')).toEqual([200, null, '2000', voice]);
  expect((await ranged('bytes=2000-')).slice(0, 2)).toEqual([416, 'bytes */2000']);
  const { headers } = await visitor.call('HEAD', url);
  expect([headers.get('content-type'), headers.get('content-length')]).toEqual([
    'audio/mp4',
    '2000',
  ]);
});

test('a URL can’t be altered, and lapses', async () => {
  const url = await phone.mediaUrl(await phone.upload(await makePhoto(1)), 'thumb');
  expect((await visitor.get(url.replace('thumb', 'original'))).status).toBe(404);
  expect((await visitor.get(url)).status).toBe(200);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
  expect((await visitor.get(url)).status).toBe(404);
});

test('the same bytes sent again, even at once, leave one file', async () => {
  const [voice, before] = [makeVoiceNote(), await server.storedFiles()];
  const keys = await Promise.all([1, 2, 3].map(() => phone.upload(voice)));
  expect(await server.storedFiles()).toHaveLength(before.length + 1);
  expect((await download(keys[0]!)).bytes).toEqual(voice);
});

async function claimingToBeHuge() {
  const png = await markedPicture();
  png.writeUInt32BE(11_000, 16);
  png.writeUInt32BE(11_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each<[string, number, string, () => Promise<Buffer> | Buffer]>([
  [
    'an SVG',
    415,
    'JPEG, PNG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a GIF',
    415,
    'JPEG, PNG',
    async () =>
      sharp(await makePhoto(1))
        .gif()
        .toBuffer(),
  ],
  [
    'half a JPEG',
    422,
    'damaged',
    async () =>
      (
        await sharp(await markedPicture())
          .jpeg()
          .toBuffer()
      ).subarray(0, 600),
  ],
  [
    'a hollow HEIC',
    422,
    'damaged',
    () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
  ],
  ['121 megapixels', 413, '120 megapixels', claimingToBeHuge],
  ['31 MB', 413, '30 MB', () => makeVoiceNote(31 * MB)],
  ['more than the quota', 413, '25 MB of storage', () => makeVoiceNote(26 * MB)],
])('%s is refused and leaves nothing behind', async (_what, status, words, make) => {
  const before = await server.storedFiles();
  expect(await phone.post('/media', await make())).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(words) } },
  });
  expect([await server.storedFiles(), await incoming()]).toEqual([before, []]);
});

test('a 20 MB upload arrives whole, and counts once towards the quota', async () => {
  const voice = makeVoiceNote(20 * MB);
  await phone.upload(voice);
  expect((await download(await phone.upload(voice))).bytes.equals(voice)).toBe(true);
});

test.each([{ 'content-length': 9000 }, { 'transfer-encoding': 'chunked' }])(
  'a cut-off upload with %j leaves nothing behind',
  async (framing) => {
    const before = await server.storedFiles();
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${phone.token}`, ...framing },
    });
    upload.write(makeVoiceNote());
    await expect.poll(incoming, { timeout: 30_000 }).toHaveLength(1);
    await once(upload.destroy(), 'error');
    await expect.poll(incoming, { timeout: 30_000 }).toEqual([]);
    expect(await server.storedFiles()).toEqual(before);
  },
);

test('a memory’s files must be of its own type', async () => {
  const memory = {
    ...note((await phone.addChild()).id),
    type: 'voice',
    mediaKeys: [await phone.upload(await makePhoto(1))],
  };
  expect((await phone.put('memories', randomUUID(), memory)).status).toBe(422);
});
