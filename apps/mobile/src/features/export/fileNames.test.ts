import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaFileOf, safeName, type MediaMemory } from './fileNames';

const memory: MediaMemory = {
  childId: 'ava',
  type: 'photo',
  takenOn: '2026-03-14',
  caption: null,
  mediaKeys: ['a'],
};
const image = (format: 'jpeg' | 'png' | 'webp') =>
  sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
    .toFormat(format)
    .toBuffer();
const container = (brand: string) => Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0`, 'latin1');

test.each([
  ['photo', await image('jpeg'), 'jpeg', 'image/jpeg'],
  ['photo', await image('png'), 'png', 'image/png'],
  ['photo', await image('webp'), 'webp', 'image/webp'],
  ['photo', container('heic'), 'heic', 'image/heif'],
  ['photo', container('heix'), 'heic', 'image/heif'],
  ['voice', container('M4A '), 'm4a', 'audio/mp4'],
  ['voice', container('mp42'), 'm4a', 'audio/mp4'],
  ['voice', Buffer.from('1a45dfa39f4286810142f7', 'hex'), 'webm', 'audio/webm'],
] as const)('a %s is typed by its bytes (%#)', (type, bytes, extension, mimeType) => {
  expect(mediaFileOf({ ...memory, type }, 'Ava', 'a', bytes)).toEqual({
    name: `Ava 2026-03-14.${extension}`,
    mimeType,
  });
});

test('a name carries the caption, and the place of one photo among several', async () => {
  const several = { ...memory, caption: 'Sand/sea: 100% fun?', mediaKeys: ['a', 'b'] };
  expect(mediaFileOf(several, 'Zoë', 'b', await image('png')).name).toBe(
    'Zoë 2026-03-14 Sand sea 100 fun 2.png',
  );
});

test('no words make a path, a hidden file or an overlong name', () => {
  const words = fc.oneof(fc.string(), fc.string({ unit: 'grapheme', size: 'large' }));
  fc.assert(
    fc.property(words, words, (name, caption) => {
      const safe = safeName(name, '2026-03-14', caption);
      expect(safe).not.toMatch(/[\\/:\n]|^\./);
      expect(Buffer.byteLength(`${safe} 10.webm`)).toBeLessThan(256);
    }),
    { seed: 1 },
  );
});
