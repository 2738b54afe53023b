import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { authUsers, formerAccounts, records, shareLinks, users, type Db } from '@planner/db';
import { dateInWords, MEDIA_VARIANTS, plural } from '@planner/shared';
import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import { openDiskStore } from '../lib/media/disk-store';
import { OperatorError } from '../lib/operator-error';
import type { Storage } from '../lib/services';
import { replaceFolderSecret } from '../server/data-folder';
import { claimSecret } from '../server/storage';
import { BACKED_UP_TABLES, backupPaths, manifestSchema, type BackupPaths } from './backup-format';
import type { Report } from './commands';
import { FILES_AT_ONCE } from './media-files';
import { verify } from './verify';

/** These start afresh. The new epoch is what tells each phone to send back what the server lacks. */
const RENEWED: PgColumn[] = [users.epoch, users.recapsAsOf, records.sequence];

export async function restore(storage: Storage, folder: string): Promise<Report> {
  const { db, store, settings } = storage;
  const paths = backupPaths(folder);
  const manifest = await readManifest(paths, folder);
  const secret = await readFile(paths.secret, 'utf8');
  if ((await db.$count(authUsers)) > 0) {
    throw new OperatorError(
      'This database already has accounts. Restore into a new DATA_DIR or an empty DATABASE_URL.',
    );
  }

  // Files first and rows in one transaction, so that a restore which stops can simply be run again.
  const names = [];
  if (existsSync(paths.file(''))) {
    for await (const name of (await openDiskStore(paths.file(''))).list()) names.push(name);
  }
  const mediaNames = names.filter((name) =>
    MEDIA_VARIANTS.some((variant) => name.endsWith(`.${variant}`)),
  );
  await pLimit(FILES_AT_ONCE).map(mediaNames, (name) => store.put(name, paths.file(name)));
  await db.transaction(async (tx) => {
    // A database whose accounts have all been deleted still holds their ids.
    await tx.delete(formerAccounts);
    for (const table of BACKED_UP_TABLES) {
      // A backup from the first version has no such table.
      if (table === formerAccounts && !(getTableName(table) in manifest.rows)) continue;
      await loadTable(tx, table, paths.table(table));
      if ((await tx.$count(table)) !== manifest.rows[getTableName(table)]) {
        throw new OperatorError(`${paths.table(table)} is incomplete, so nothing was restored.`);
      }
    }
    await tx.update(users).set({ restoredTo: sql`least(${users.restoredTo}, ${manifest.madeAt})` });
    await tx.update(shareLinks).set({ revoked: true });
    await claimSecret(tx, settings.secret ?? secret, { replace: true });
  });
  if (!settings.secret) await replaceFolderSecret(settings.dataDir, secret);
  await db.execute(sql`analyze`);

  const checked = await verify(storage);
  const when = `${dateInWords(manifest.madeAt)} at ${manifest.madeAt.slice(11, 16)} UTC`;
  return {
    ok: checked.ok,
    lines: [
      `Restored ${plural(manifest.rows.users ?? 0, 'account')} from the backup of ${when}.`,
      'Every share link and sign-in has been ended. Once signed in again, phones send back what is newer.',
      'Memories, children and accounts that were deleted after that backup have come back.',
      ...checked.lines,
    ],
  };
}

async function readManifest(paths: BackupPaths, folder: string) {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(paths.manifest, 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a finished backup that this version can read.`);
  }
}

async function loadTable(tx: Db, table: PgTable, path: string): Promise<void> {
  const copied = Object.values(getTableColumns(table)).filter(
    (column) => !column.generated && !RENEWED.includes(column),
  );
  const columns = sql.join(
    copied.map((column) => sql.identifier(column.name)),
    sql`, `,
  );
  const insert = (lines: string[]) =>
    tx.execute(sql`insert into ${table} (${columns})
      select ${columns} from jsonb_populate_recordset(null::${table}, ${`[${lines.join()}]`}::jsonb)`);
  const batch: string[] = [];
  for await (const line of createInterface(createReadStream(path))) {
    if (batch.push(line) === 500) await insert(batch.splice(0));
  }
  await insert(batch);
}
