import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MAX_MEGAPIXELS } from '@planner/shared';
import { Refusal, tooLarge } from '@planner/shared/backend';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

const MAX_PIXELS = MAX_MEGAPIXELS * 1e6;
export const PHOTO_COPIES = {
  display: { edge: 1600, quality: 82 },
  thumb: { edge: 640, quality: 75 },
};

export type PhotoCopier = (
  path: string,
  contentType: string,
) => Promise<Record<keyof typeof PHOTO_COPIES, Buffer>>;

/** Makes upright JPEG copies that carry no metadata. */
export function createPhotoCopier(): PhotoCopier {
  sharp.cache(false);
  // Each photo in hand at once adds about 60 MB for good. HEIC is slow, so it has its own queue.
  const inTurn = pLimit(1);
  const heicInTurn = pLimit(1);
  return async (path, contentType) => {
    try {
      return await (contentType === 'image/heic'
        ? heicInTurn(async () => copiesOf(await decodeHeic(path)))
        : inTurn(() =>
            copiesOf(sharp(path, { limitInputPixels: MAX_PIXELS, failOn: 'error' }).autoOrient()),
          ));
    } catch (error) {
      if (/exceeds pixel limit/.test(String(error)))
        throw tooLarge(`A photo can be up to ${MAX_MEGAPIXELS} megapixels`);
      throw new Refusal(422, 'damaged_media', 'That photo is damaged and can’t be read');
    }
  };
}

const shrink = (image: Sharp, { edge, quality }: typeof PHOTO_COPIES.thumb) =>
  image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();

async function copiesOf(original: Sharp) {
  const display = await shrink(original, PHOTO_COPIES.display);
  return { display, thumb: await shrink(sharp(display), PHOTO_COPIES.thumb) };
}

/** The decoder applies the file's rotation itself, so these pixels are already upright. */
async function decodeHeic(path: string): Promise<Sharp> {
  const worker = new Worker(new URL('./heic-worker.js', import.meta.url), {
    workerData: { path, maxPixels: MAX_PIXELS },
  });
  try {
    const [{ width, height, data }] = await once(worker, 'message', {
      signal: AbortSignal.timeout(120_000),
    });
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}
