import { createHash } from 'node:crypto';
import { looseFiles, media, records, type Db } from '@planner/db';
import { MEDIA_VARIANTS, plural } from '@planner/shared';
import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { fileName } from '../lib/media/store';
import type { Storage } from '../lib/services';
import type { Report } from './commands';
import { expectedFiles, FILES_AT_ONCE, type ExpectedFile } from './media-files';

/** Reads every file, and changes nothing. */
export async function verify(storage: Storage): Promise<Report> {
  const { db, store } = storage;
  // In this order, so that an upload which is under way is never taken for an orphan.
  const strays = new Set<string>();
  for await (const name of store.list()) strays.add(name);
  const loose = await db.select().from(looseFiles);
  const files = await expectedFiles(db);
  for (const { name } of files) strays.delete(name);
  for (const { fileId } of loose) {
    for (const variant of MEDIA_VARIANTS) strays.delete(fileName(fileId, variant));
  }

  const problems = [
    ...(await pLimit(FILES_AT_ONCE).map(files, (file) => problemWith(storage, file))).flat(),
    ...(await memoriesWithoutMedia(db)),
    ...[...strays].map((name) => `Orphaned: ${name}`),
  ];
  const found =
    problems.length > 0
      ? plural(problems.length, 'problem')
      : 'none is missing, damaged or orphaned';
  return {
    ok: problems.length === 0,
    lines: [...problems, `Checked ${plural(files.length, 'file')}: ${found}.`],
  };
}

async function problemWith({ db, store }: Storage, file: ExpectedFile): Promise<string[]> {
  const label = `${file.name} (account ${file.userId})`;
  const content = await store.read(file.name);
  if (!content) {
    const stillExpected = await db.$count(media, eq(media.fileId, file.fileId));
    return stillExpected ? [`Missing: ${label}`] : [];
  }
  const hash = createHash('sha256');
  let size = 0;
  for await (const chunk of content as AsyncIterable<Buffer>) {
    hash.update(chunk);
    size += chunk.length;
  }
  const intact = size === file.size && (!file.sha256 || hash.digest('hex') === file.sha256);
  return intact ? [] : [`Damaged: ${label}`];
}

async function memoriesWithoutMedia(db: Db): Promise<string[]> {
  const { rows } = (await db.execute(sql`
    select id, named.key from ${records}, jsonb_array_elements_text(fields -> 'mediaKeys') as named(key)
    where not exists (select from ${media} where media.user_id = records.user_id and media.key = named.key)
  `)) as { rows: { id: string; key: string }[] };
  return rows.map(({ id, key }) => `Missing: ${key}, which memory ${id} names`);
}
