import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { records, type Db } from '@planner/db';
import { plural } from '@planner/shared';
import { getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import { OperatorError } from '../lib/operator-error';
import type { Storage } from '../lib/services';
import { BACKED_UP_TABLES, backupPaths, type Manifest } from './backup-format';
import type { Report } from './commands';
import { expectedFiles, FILES_AT_ONCE } from './media-files';

const PRIVATE = { mode: 0o600, flush: true };

export async function backUp({ db, store, secret }: Storage, folder: string): Promise<Report> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Choose a new folder.`);
  const paths = backupPaths(folder);
  const manifest: Manifest = { format: 1, madeAt: new Date().toISOString(), rows: {} };

  const files = await db.transaction(
    async (tx) => {
      for (const table of BACKED_UP_TABLES) {
        manifest.rows[getTableName(table)] = await tx.$count(table);
        await writeFile(paths.table(table), jsonLines(tx, table), PRIVATE);
      }
      return expectedFiles(tx);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

  const absent: string[] = [];
  await pLimit(FILES_AT_ONCE).map(files, async ({ name }) => {
    const content = await store.read(name);
    if (!content) return void absent.push(name);
    await mkdir(dirname(paths.file(name)), { recursive: true });
    await writeFile(paths.file(name), content, PRIVATE);
  });
  await writeFile(paths.secret, secret, PRIVATE);
  await writeFile(paths.manifest, JSON.stringify(manifest, null, 2), PRIVATE);

  const saved = `${plural(manifest.rows.users ?? 0, 'account')}, ${plural(manifest.rows.records ?? 0, 'record')} and ${plural(files.length - absent.length, 'file')}`;
  const lines = [`Backed up ${saved} to ${folder}. It is not encrypted: keep it private.`];
  if (absent.length > 0) {
    lines.push(
      `The store lacked ${plural(absent.length, 'file')}, either lost or replaced meanwhile. Run verify, then back up again.`,
    );
  }
  return { ok: absent.length === 0, lines };
}

async function* jsonLines(tx: Db, table: PgTable): AsyncGenerator<string> {
  const order = table === records ? sql`order by sequence` : sql``;
  await tx.execute(
    sql`declare dump cursor for select to_jsonb(entry)::text as line from ${table} entry ${order}`,
  );
  for (;;) {
    const { rows } = (await tx.execute(sql`fetch 1000 from dump`)) as { rows: { line: string }[] };
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await tx.execute(sql`close dump`);
}
