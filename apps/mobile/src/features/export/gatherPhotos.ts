import type { MediaVariant } from '@planner/shared';
import type { MediaLibrary } from '@/data/files/library';

const FETCHED_TOGETHER = 12;

export interface Gathering {
  library: Pick<MediaLibrary, 'open' | 'download'>;
  /** Turns a file into what the page embeds. It rejects one that this device can't draw. */
  shrink(uri: string): Promise<string>;
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
}

/** Takes each photo from this device, or else from the server, or else from its thumbnail. */
export async function gatherPhotos(keys: readonly string[], gathering: Gathering) {
  const { library, shrink, signal, onProgress } = gathering;
  const photos = new Map<string, string>();

  // One at a time: a photo that has yet to upload may be 50 MB of pixels.
  async function addEach(some: readonly string[], variants: readonly MediaVariant[]) {
    for (const key of some) {
      for (const variant of variants) {
        const file = photos.has(key) ? null : await library.open(key, 'photo', variant);
        if (!file) continue;
        const [drawn] = await Promise.allSettled([shrink(file.uri)]);
        file.release();
        if (drawn.status === 'fulfilled') photos.set(key, drawn.value);
      }
    }
  }

  for (let start = 0; start < keys.length && !signal.aborted; start += FETCHED_TOGETHER) {
    onProgress(start, keys.length);
    const batch = keys.slice(start, start + FETCHED_TOGETHER);
    await addEach(batch, ['display', 'original']);
    const absent = batch.filter((key) => !photos.has(key));
    await Promise.allSettled(absent.map((key) => library.download(key, 'photo', 'display')));
    await addEach(absent, ['display', 'thumb']);
  }
  return photos;
}
