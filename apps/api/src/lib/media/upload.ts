import { createHash, randomUUID } from 'node:crypto';
import { mkdtemp, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { looseFiles, media, type Db, type MediaSizes } from '@planner/db';
import { MAX_MEDIA_BYTES } from '@planner/shared';
import { Refusal } from '@planner/shared/backend';
import { and, eq, ne, sql } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import { withAccountLock } from '../account-lock';
import { bodyChunks } from '../http';
import { diskFull } from '../outage';
import type { Services } from '../services';
import { releaseMedia, removeFiles } from './loose-files';
import { fileName, variantsOf } from './store';

/** What each accepted type is served as. Recorders label audio-only files as video. */
const CONTENT_TYPES: Record<string, string> = {
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/webp': 'image/webp',
  'image/heic': 'image/heic',
  'image/heif': 'image/heic',
  'audio/x-m4a': 'audio/mp4',
  'audio/mp4': 'audio/mp4',
  'video/mp4': 'audio/mp4',
  'video/webm': 'audio/webm',
};

/** Uploads stop before the disk is full, which leaves the database room for written memories. */
const RESERVED_BYTES = 128 * 1024 * 1024;
const ABANDONED_AFTER_MS = 6 * 3_600_000;

export const incomingFolder = (dataDir: string) => join(dataDir, 'incoming');

/** Streams an upload to disk, checks it, stores it with its copies, and answers its key. */
export async function saveUpload(
  services: Services,
  userId: string,
  request: Request,
): Promise<string> {
  const incoming = incomingFolder(services.settings.dataDir);
  const { bavail, bsize } = await statfs(incoming);
  if (bavail * bsize < RESERVED_BYTES) throw diskFull();
  const folder = await mkdtemp(join(incoming, 'upload-'));
  try {
    const original = `${folder}/original`;
    const key = await receive(request, original);
    const contentType = await contentTypeOf(original);
    const sizes: MediaSizes = { original: (await stat(original)).size };
    if (contentType.startsWith('image/')) {
      const copies = await services.copyPhoto(original, contentType);
      for (const variant of ['display', 'thumb'] as const) {
        await writeFile(`${folder}/${variant}`, copies[variant]);
        sizes[variant] = copies[variant].length;
      }
    }
    const unusedSince = new Date().toISOString();
    await keep(services, folder, {
      userId,
      key,
      fileId: randomUUID(),
      contentType,
      sizes,
      unusedSince,
    });
    return key;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function receive(request: Request, path: string): Promise<string> {
  const hash = createHash('sha256');
  async function* hashed() {
    for await (const chunk of bodyChunks(request, MAX_MEDIA_BYTES, 'A file can be up to 30 MB')) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await writeFile(path, hashed());
  return hash.digest('hex');
}

async function contentTypeOf(path: string): Promise<string> {
  // The sniffer throws on some mangled containers, and those are as unknown as any other file.
  const [sniffed] = await Promise.allSettled([fileTypeFromFile(path)]);
  const contentType = sniffed.status === 'fulfilled' && CONTENT_TYPES[sniffed.value?.mime ?? ''];
  if (contentType) return contentType;
  throw new Refusal(
    415,
    'unsupported_media',
    'Use a JPEG, PNG, WebP or HEIC photo, or an M4A or WebM recording',
  );
}

type MediaRow = typeof media.$inferSelect;

/** The same bytes sent again replace the earlier files, which also mends any that were damaged. */
async function keep(services: Services, folder: string, row: MediaRow): Promise<void> {
  const { db, store, settings } = services;
  const { userId, key, fileId } = row;
  // Marked before they exist, so that the daily job clears the files if the server dies here.
  const removeAfter = new Date(Date.now() + ABANDONED_AFTER_MS).toISOString();
  await db.insert(looseFiles).values({ fileId, removeAfter });
  const puts = await Promise.allSettled(
    variantsOf(row.sizes).map((variant) =>
      store.put(fileName(fileId, variant), `${folder}/${variant}`),
    ),
  );
  const failedPut = puts.find((put) => put.status === 'rejected');
  let readyToCommit = false;
  try {
    if (failedPut) throw failedPut.reason;
    const replaced = await withAccountLock({ db, userId }, async (tx) => {
      await checkQuota(tx, row, settings.quotaBytes);
      const earlier = await releaseMedia(tx, userId, eq(media.key, key));
      await tx.insert(media).values(row);
      await tx.delete(looseFiles).where(eq(looseFiles.fileId, fileId));
      readyToCommit = true;
      return earlier;
    });
    await removeFiles(services, replaced);
  } catch (error) {
    // A commit that reports failure may still have happened, and then the files must stay.
    if (!readyToCommit) await removeFiles(services, [fileId]);
    throw error;
  }
}

async function checkQuota(
  tx: Db,
  { userId, key, sizes }: MediaRow,
  quotaBytes: number,
): Promise<void> {
  const [others] = await tx
    .select({ bytes: sql<string | null>`sum((${media.sizes} -> 'original')::bigint)` })
    .from(media)
    .where(and(eq(media.userId, userId), ne(media.key, key)));
  if (Number(others?.bytes) + sizes.original <= quotaBytes) return;
  const megabytes = (quotaBytes / 1024 / 1024).toLocaleString('en-GB');
  throw new Refusal(413, 'quota_exceeded', `This account’s ${megabytes} MB of storage is full`);
}
