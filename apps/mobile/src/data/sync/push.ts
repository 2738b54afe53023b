import type { ServerRecord } from '@planner/shared';
import { and, eq, isNull, lt, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { MediaFolder } from '@/device/mediaFolder';
import type { Api } from '../api';
import { ApiError } from '../apiError';
import type { Database, Sql } from '../database';
import { mediaFileName } from '../mediaNames';
import { amendWrite, dropWrite, enqueue } from '../outbox';
import { findRow } from '../rows';
import { outbox, type RecordRow, type Write } from '../schema';
import { settle } from './settle';

const MAX_RETRIES = 5;
const FIRST_BACKOFF_MS = 2000;

export interface Sending {
  recordId: string;
  /** From 0 to 1, over all of a memory's files. */
  progress: number;
}

export interface SyncContext {
  database: Database;
  api: Api;
  media: Pick<MediaFolder, 'read'>;
  now(): number;
  onSending(sending: Sending | null): void;
}

/**
 * Sends queued writes in order. It resolves with the time at which one wants its next try, or null
 * when none is waiting, and throws when the server can't be asked at all.
 */
export async function push(context: SyncContext): Promise<number | null> {
  for (;;) {
    const next = await context.database.write(async ({ sql }) => {
      const write = await nextWrite(sql);
      if (!write || write.retryAt > context.now()) return { waitUntil: write?.retryAt ?? null };
      await sql.update(outbox).set({ sent: true }).where(eq(outbox.position, write.position));
      return { write, row: await findRow(sql, write.kind, write.recordId) };
    });
    if (!next.write) return next.waitUntil;
    try {
      await deliver(context, next.write, next.row);
    } catch (error) {
      await recordFailure(context, next.write, next.row, error);
    } finally {
      context.onSending(null);
    }
  }
}

/** A failed write holds up only its own record, and never that record's deletion. */
function nextWrite(sql: Sql): Promise<Write | undefined> {
  const earlier = alias(outbox, 'earlier');
  const earlierOfSameRecord = sql
    .select({ position: earlier.position })
    .from(earlier)
    .where(and(eq(earlier.recordId, outbox.recordId), lt(earlier.position, outbox.position)));
  return sql
    .select()
    .from(outbox)
    .where(
      and(isNull(outbox.problem), or(eq(outbox.action, 'delete'), notExists(earlierOfSameRecord))),
    )
    .orderBy(outbox.position)
    .limit(1)
    .get();
}

async function deliver(
  context: SyncContext,
  write: Write,
  row: RecordRow | undefined,
): Promise<void> {
  const { api, database } = context;
  const { kind, recordId } = write;
  context.onSending({ recordId, progress: 0 });
  const record = await (write.action === 'put'
    ? putWithMedia(context, write, row)
    : api[write.action === 'delete' ? 'deleteRecord' : 'restoreRecord'](kind, recordId));
  await database.write(async (transaction) => {
    await dropWrite(transaction, write);
    await settle(transaction, kind, record);
  });
}

/** The server says which files it lacks, so none is uploaded twice and none is assumed to be there. */
async function putWithMedia(
  { api, media, onSending }: SyncContext,
  write: Write,
  row: RecordRow | undefined,
): Promise<ServerRecord> {
  const { kind, recordId, writeId, after } = write;
  const put = () =>
    api.putRecord(kind, recordId, {
      ...after,
      writeId,
      createdAt: row?.createdAt,
      baseRevision: row?.revision,
    });
  try {
    return await put();
  } catch (error) {
    const missing = error instanceof ApiError ? error.reply?.missing : undefined;
    if (!missing || !after || !('type' in after)) throw error;
    for (const [done, key] of missing.entries()) {
      const bytes = await media.read(mediaFileName(key, after.type));
      if (!bytes)
        throw new ApiError('refused', 'A photo or recording in it is no longer on this device.');
      await api.uploadMedia(bytes, (fraction) =>
        onSending({ recordId, progress: (done + fraction) / missing.length }),
      );
    }
    return put();
  }
}

function recordFailure(
  { database, now }: SyncContext,
  write: Write,
  row: RecordRow | undefined,
  error: unknown,
): Promise<void> {
  const { problem, status, reply } = error instanceof ApiError ? error : new ApiError('failed', '');
  if (problem !== 'failed' && problem !== 'refused') throw error;
  const message = error instanceof Error ? error.message : String(error);

  return database.write(async (transaction) => {
    if (reply?.current) return settle(transaction, write.kind, reply.current);
    if (status === 404 && write.action !== 'put') {
      // The server never had the record: there is nothing to delete, and to restore is to create.
      await dropWrite(transaction, write);
      if (write.action === 'restore' && row) {
        await enqueue(transaction, {
          kind: row.kind,
          recordId: row.id,
          action: 'put',
          after: row.fields,
        });
      }
      return;
    }
    if (problem === 'refused')
      return amendWrite(transaction, write, { problem: message, sent: false });
    const failures = write.failures + 1;
    const retryAt = now() + FIRST_BACKOFF_MS * 2 ** write.failures;
    return amendWrite(
      transaction,
      write,
      failures > MAX_RETRIES ? { failures, problem: message } : { failures, retryAt },
    );
  });
}
