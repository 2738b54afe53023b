import { looseFiles, media, type Db } from '@planner/db';
import { MEDIA_VARIANTS } from '@planner/shared';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { rootCause } from '../operator-error';
import type { Storage } from '../services';
import { fileName } from './store';

// A file is deleted only when a row says so, never because no row mentions it. A server that is
// pointed at the wrong database can then do the photos no harm.

type Files = Pick<Storage, 'db' | 'store'>;

const BATCH = 25;

/** Drops an account's matching media rows, and marks their files for removal. */
export async function releaseMedia(tx: Db, userId: string, which?: SQL): Promise<string[]> {
  const chosen = and(eq(media.userId, userId), which);
  await tx
    .insert(looseFiles)
    .select(sql`select ${media.fileId}, to_timestamp(0) from ${media} where ${chosen}`);
  const released = await tx.delete(media).where(chosen).returning({ fileId: media.fileId });
  return released.map((row) => row.fileId);
}

/** A failure here is only logged: the files stay marked, and the daily job tries again. */
export async function removeFiles({ db, store }: Files, fileIds: string[]): Promise<void> {
  try {
    for (let done = 0; done < fileIds.length; done += BATCH) {
      const batch = fileIds.slice(done, done + BATCH);
      await store.remove(
        batch.flatMap((id) => MEDIA_VARIANTS.map((variant) => fileName(id, variant))),
      );
      await db.delete(looseFiles).where(inArray(looseFiles.fileId, batch));
    }
  } catch (error) {
    console.error(`Some files will be removed later: ${rootCause(error).message}`);
  }
}

export async function removeOverdueFiles(files: Files, now: Date): Promise<void> {
  const overdue = await files.db
    .select()
    .from(looseFiles)
    .where(lte(looseFiles.removeAfter, now.toISOString()));
  await removeFiles(
    files,
    overdue.map((row) => row.fileId),
  );
}
