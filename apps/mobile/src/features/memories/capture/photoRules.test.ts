import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import type { DraftPhoto } from './draft';
import { admitPhotos, dateOfPhotos } from './photoRules';

const image = (width = 8) =>
  sharp({ create: { width, height: 8, channels: 3, background: 'red' } });
const takenAt = (DateTimeOriginal: string) => image().withExif({ IFD2: { DateTimeOriginal } });
const file = (name: string, bytes: Buffer, size = bytes.length) => ({
  name,
  size,
  read: async () => new Uint8Array(bytes),
});

async function admit(...files: ReturnType<typeof file>[]) {
  const photos: DraftPhoto[] = [];
  const refusals = await admitPhotos(files, {
    photos: () => photos,
    keep: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    add: async (photo) => void photos.push(photo),
  });
  return { photos, refusals };
}

test('files are known by their bytes, and each refusal spares the rest', async () => {
  const [jpeg, vast] = [await image().jpeg().toBuffer(), await image().png().toBuffer()];
  // A PNG states its width and height here.
  vast.writeUInt32BE(11_000, 16);
  vast.writeUInt32BE(11_000, 20);
  const { photos, refusals } = await admit(
    file('notes.jpg', Buffer.from('Not a photo at all, whatever its name')),
    file('a.txt', jpeg),
    file('empty.jpg', Buffer.alloc(0)),
    file('b.png', await image().png().toBuffer()),
    file('c.gif', await image().gif().toBuffer()),
    file('d.heic', await image().avif().toBuffer()),
    file('huge.jpg', jpeg, 30 * 2 ** 20 + 1),
    file('vast.png', vast),
    file('again.jpg', jpeg),
    { ...file('gone.jpg', jpeg), read: () => Promise.reject(new Error('ENOENT')) },
    file('e.webp', await image().webp().toBuffer()),
  );
  expect(photos).toHaveLength(3);
  expect(refusals).toEqual([
    ...['notes.jpg', 'empty.jpg', 'c.gif', 'd.heic'].map(
      (name) => `${name} was left out: it isn’t a JPEG, PNG, WebP or HEIC photo.`,
    ),
    'huge.jpg was left out: it is over 30 MB.',
    'vast.png was left out: it is over 120 megapixels.',
    'again.jpg was left out: it is already here.',
    'gone.jpg was left out: it couldn’t be read.',
  ]);
});

test('of 13 photos the first ten are kept', async () => {
  const files = Array.from({ length: 13 }, async (_, n) =>
    file(
      'a.png',
      await image(n + 1)
        .png()
        .toBuffer(),
    ),
  );
  const { photos, refusals } = await admit(...(await Promise.all(files)));
  expect(photos).toHaveLength(10);
  expect(refusals).toEqual(['A memory holds up to 10 photos, so the last 3 were left out.']);
});

test('a photo offers the day on its camera’s clock, unless that is unset or ahead', async () => {
  const stamps = ['0000:00:00 00:00:00', '2031:01:01 10:00:00', '2023:07:07 23:59:00'];
  const files = stamps.map(async (stamp) => file('a.jpg', await takenAt(stamp).jpeg().toBuffer()));
  const { photos } = await admit(...(await Promise.all(files)));
  expect(photos.map(({ takenOn }) => takenOn)).toEqual([null, '2031-01-01', '2023-07-07']);
  expect(dateOfPhotos(photos, '2026-03-14')).toBe('2023-07-07');
});
