import { prepared, records } from '@planner/db';
import type { ChangesPage } from '@planner/shared';
import { CHANGES_PER_PAGE, changesPage, readCursor } from '@planner/shared/backend';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Caller } from '../auth/sessions';

const { kind, id, fields, revision, createdAt, updatedAt, deletedAt, sequence } = records;

const changedAfter = prepared((db) =>
  db
    .select({ kind, id, fields, revision, createdAt, updatedAt, deletedAt, sequence })
    .from(records)
    .where(
      and(eq(records.userId, sql.placeholder('userId')), gt(sequence, sql.placeholder('after'))),
    )
    .orderBy(sequence)
    .limit(CHANGES_PER_PAGE + 1)
    .prepare('changed_after'),
);

export async function listChanges(
  { db, userId, epoch }: Caller,
  cursor: string | null,
): Promise<ChangesPage> {
  const from = readCursor(cursor, epoch);
  return changesPage(await changedAfter(db).execute({ userId, after: from.after }), from);
}
