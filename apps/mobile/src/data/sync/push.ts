import { messageOf } from '@planner/shared';
import { and, eq, isNull, lt, lte, ne, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { ApiError } from '../apiError';
import type { Transaction } from '../database';
import { amendWrite, dropWrite, dropWritesOf, FRESH_START } from '../outbox';
import { prepared } from '../prepared';
import { findRow } from '../rows';
import { outbox, type Write } from '../schema';
import type { SyncContext } from './context';
import { send } from './send';
import { settle } from './settle';

const MAX_RETRIES = 5;
const backoffAfter = (failures: number) => 1000 * 2 ** failures;

/**
 * Sends queued writes in order. It resolves with the time at which one wants its next try, or null
 * when none is waiting, and throws when the server can't be asked at all.
 */
export async function push(context: SyncContext): Promise<number | null> {
  const { database, now } = context;
  for (;;) {
    const next = await database.write(async ({ sql }) => {
      const write = await nextWrite(sql).get();
      if (!write || mustWait(write, now())) return { waitUntil: write?.retryAt ?? null };
      if (!write.sent)
        await sql.update(outbox).set({ sent: true }).where(eq(outbox.position, write.position));
      return { write, row: await findRow(sql, write.kind, write.recordId) };
    });
    if (!next.write) return next.waitUntil;
    const { write, row } = next;
    try {
      const record = await send(context, write, row);
      await database.write(async (transaction) => {
        // A deletion can overtake failed writes, which must not then undo it.
        await dropWritesOf(
          transaction,
          write.kind,
          write.recordId,
          lte(outbox.position, write.position),
        );
        await settle(transaction, write.kind, record);
      });
    } catch (error) {
      await recordFailure(context, write, error);
    } finally {
      context.onSending(null);
    }
  }
}

/** A wait longer than its backoff means that the clock has been put back. */
const mustWait = ({ retryAt, failures }: Write, now: number) =>
  retryAt > now && retryAt - now <= backoffAfter(failures);

/** A failed write holds up only its own record, and never that record's deletion. */
const nextWrite = prepared((sql) => {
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
    .prepare();
});

function recordFailure({ database, now }: SyncContext, write: Write, error: unknown) {
  const { problem, status, reply } = error instanceof ApiError ? error : new ApiError('failed', '');
  if (problem !== 'failed' && problem !== 'refused') throw error;
  const message = messageOf(error);

  return database.write(async (transaction) => {
    if (reply?.current) {
      // An edit is merged and sent again. A restore that is turned down is turned down for good.
      if (write.action !== 'put') await dropWrite(transaction, write);
      return settle(transaction, write.kind, reply.current);
    }
    if (status === 404 && write.action !== 'put') return startOver(transaction, write);
    if (problem === 'refused') {
      const reason = status === 404 ? 'Its child’s profile has not been backed up yet.' : message;
      return amendWrite(transaction, write, { problem: reason, sent: false });
    }
    const failures = write.failures + 1;
    const retryAt = now() + backoffAfter(failures);
    return amendWrite(
      transaction,
      write,
      failures > MAX_RETRIES ? { failures, problem: message } : { failures, retryAt },
    );
  });
}

/** The server never had the record: there is nothing to delete, and to restore is to create. */
async function startOver(transaction: Transaction, write: Write): Promise<void> {
  const { kind, recordId, position } = write;
  const row = await findRow(transaction.sql, kind, recordId);
  if (!row || row.deletedAt) return dropWritesOf(transaction, kind, recordId);
  await dropWritesOf(transaction, kind, recordId, ne(outbox.position, position));
  await amendWrite(transaction, write, {
    ...FRESH_START,
    writeId: transaction.newId(),
    action: 'put',
    after: row.fields,
    sent: false,
  });
}
