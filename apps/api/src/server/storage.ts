import type { Server } from 'node:http';
import { join } from 'node:path';
import { serverFacts, type Database, type Db } from '@planner/db';
import { openEmbedded, openPostgres } from '@planner/db/open';
import { openDiskStore } from '../lib/media/disk-store';
import { OperatorError, rootCause } from '../lib/operator-error';
import type { Storage } from '../lib/services';
import type { Settings } from '../lib/settings';
import { sign } from '../lib/signing';
import { folderSecret, prepareDataFolder } from './data-folder';
import { lockFolder } from './folder-lock';

export interface OpenStorage extends Storage, Database {
  /** Present with the embedded database, which only one process may open. */
  lock: Server | undefined;
}

export async function openStorage(settings: Settings): Promise<OpenStorage> {
  const { dataDir, databaseUrl, s3 } = settings;
  await prepareDataFolder(dataDir);
  const store = s3
    ? await (await import('../lib/media/s3-store')).openS3Store(s3)
    : await openDiskStore(join(dataDir, 'media'));
  const secret = settings.secret ?? (await folderSecret(dataDir));
  const lock = databaseUrl ? undefined : await lockFolder(dataDir);
  const database = await openDatabase(settings);
  const close = () => database.close().finally(() => lock?.close());
  return { ...database, settings, secret, store, lock, close };
}

async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  try {
    return await (databaseUrl
      ? openPostgres(databaseUrl)
      : openEmbedded(join(dataDir, 'database')));
  } catch (error) {
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new OperatorError(`Can’t open the database ${place} (${rootCause(error).message}).`);
  }
}

/** Notes which secret the database is used with, and answers whether it is this one. */
export async function claimSecret(
  db: Db,
  secret: string,
  { replace }: { replace: boolean },
): Promise<boolean> {
  const fact = { name: 'secret', value: sign(secret, 'fingerprint', '') };
  const [stored] = await db
    .insert(serverFacts)
    .values(fact)
    .onConflictDoUpdate({ target: serverFacts.name, set: replace ? fact : { name: fact.name } })
    .returning();
  return stored?.value === fact.value;
}
