import { media, type Db } from '@planner/db';
import { fileName, variantsOf } from '../lib/media/store';

export const FILES_AT_ONCE = 8;

/** Every file that the database says the store holds. */
export async function expectedFiles(db: Db) {
  const rows = await db.select().from(media);
  return rows.flatMap(({ userId, key, fileId, sizes }) =>
    variantsOf(sizes).map((variant) => ({
      userId,
      fileId,
      name: fileName(fileId, variant),
      size: sizes[variant],
      /** Only an original's is known, since it is the key. */
      sha256: variant === 'original' ? key : undefined,
    })),
  );
}
export type ExpectedFile = Awaited<ReturnType<typeof expectedFiles>>[number];
