import { RECORD_KINDS, type ChangesPage } from '@planner/shared';
import { and, inArray } from 'drizzle-orm';
import type { Transaction } from '../database';
import { readValue, writeValue } from '../keyValues';
import { enqueue, reviveWrites } from '../outbox';
import { putRows, rowFromServer, type RowInput } from '../rows';
import { outbox, records } from '../schema';
import type { SyncContext } from './context';
import { doubtEverything, reconcileWithRestored, resendUnconfirmed } from './restoredServer';
import { settle } from './settle';

const CURSOR = 'sync.cursor';
const RECOVERING = 'sync.recovering';

export async function pull({ database, api }: SyncContext): Promise<void> {
  let cursor = await database.read((sql) => readValue<string>(sql, CURSOR));
  let page: ChangesPage;
  do {
    page = await api.changesAfter(cursor);
    const arrived = page;
    if (page.cursor !== cursor || page.reset)
      await database.write((transaction) => applyPage(transaction, arrived));
    cursor = page.cursor;
  } while (page.hasMore);
}

async function applyPage(transaction: Transaction, page: ChangesPage): Promise<void> {
  const { sql } = transaction;
  if (page.reset) await doubtEverything(transaction);
  const recovering = page.reset || (await readValue<boolean>(sql, RECOVERING));

  const ids = page.changes.map(({ record }) => record.id);
  const inPage = and(inArray(records.kind, RECORD_KINDS), inArray(records.id, ids));
  const known = new Map(
    (await sql.select().from(records).where(inPage)).map((row) => [row.id, row]),
  );
  const queued = await sql
    .select({ id: outbox.recordId })
    .from(outbox)
    .where(inArray(outbox.recordId, ids));
  const hasQueuedWrites = new Set(queued.map(({ id }) => id));

  const rows: RowInput[] = [];
  for (const { kind, record } of page.changes) {
    const row = known.get(record.id);
    if (record.purged) await settle(transaction, kind, record);
    else if (row?.unconfirmed)
      await reconcileWithRestored(transaction, row, record, page.restoredTo);
    // The reply to a queued write brings its record up to date, and says whether it was applied.
    else if (hasQueuedWrites.has(record.id)) continue;
    // Deleted here before the server was known to have it: an earlier try arrived after all.
    else if (row?.deletedAt && row.revision === null)
      await enqueue(transaction, { kind, recordId: record.id, action: 'delete' });
    else if (record.revision !== row?.revision) rows.push(rowFromServer(kind, record));
  }
  await putRows(transaction, rows);
  // A failed write would get no reply, and would hide this news of its record for good.
  if (queued.length > 0) await reviveWrites(transaction, inArray(outbox.recordId, ids));

  if (recovering && !page.hasMore) await resendUnconfirmed(transaction);
  if (recovering) await writeValue(sql, RECOVERING, page.hasMore);
  await writeValue(sql, CURSOR, page.cursor);
}
