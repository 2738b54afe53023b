import type { MediaVariant } from '@planner/shared';
import type { Api } from '../api';
import { ApiError } from '../apiError';

const BATCH = 12;

type Bytes = Uint8Array<ArrayBuffer>;
export type DownloadApi = Pick<Api, 'mediaUrls' | 'downloadMedia'>;

/**
 * Fetches one size of file, a batch at a time. A batch is signed when its turn comes and its URLs
 * are used at once, so none is held long enough to expire.
 */
export function createDownloader(api: DownloadApi, variant: MediaVariant) {
  const waiting: { key: string; resolve(bytes: Promise<Bytes>): void }[] = [];
  let running = Promise.resolve();

  async function fetchBatch() {
    // The last asked for are the ones on screen.
    const batch = waiting.splice(-BATCH);
    if (batch.length === 0) return;
    const signing = api.mediaUrls(
      batch.map(({ key }) => key),
      variant,
    );
    const downloads = batch.map(({ key, resolve }) => {
      const download = signing.then(({ [key]: url }) => {
        if (!url) throw new ApiError('refused', 'This file hasn’t reached the server.', 404);
        return api.downloadMedia(url);
      });
      resolve(download);
      return download;
    });
    await Promise.allSettled(downloads);
  }

  return (key: string) =>
    new Promise<Bytes>((resolve) => {
      waiting.push({ key, resolve });
      // The pause lets a screenful of photos join one batch.
      setTimeout(() => (running = running.then(fetchBatch)), 15);
    });
}
