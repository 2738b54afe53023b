import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

export function makePhoto(seed: number): Promise<Buffer> {
  const background = { r: (seed * 47) % 256, g: (seed * 101) % 256, b: 120 };
  return sharp({ create: { width: 60, height: 40, channels: 3, background } })
    .withExif({ IFD0: { ImageDescription: `Photo ${seed}` } })
    .jpeg()
    .toBuffer();
}

/** An M4A's opening box and then noise. The server never decodes audio. */
export function makeVoiceNote(bytes = 2000): Buffer {
  return Buffer.concat([
    Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom', 'latin1'),
    randomBytes(bytes - 24),
  ]);
}

/** 300 by 200 and blue, with a red square in its top left corner. */
export function markedPicture() {
  const square = { create: { width: 100, height: 100, channels: 3, background: 'red' } } as const;
  return sharp({ create: { width: 300, height: 200, channels: 3, background: 'blue' } })
    .composite([{ input: square, left: 0, top: 0 }])
    .png()
    .toBuffer();
}
