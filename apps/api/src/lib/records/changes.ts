import { prepared, records } from '@planner/db';
import type { ChangesPage } from '@planner/shared';
import {
  CHANGES_PER_PAGE,
  changesPage,
  readCursor,
  type ChangedRow,
} from '@planner/shared/backend';
import { sql, type Column } from 'drizzle-orm';
import type { Caller } from '../auth/sessions';

const isoText = (instant: Column) =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** One JSON value for the page, since mapping it cell by cell cost more than all the rest. */
const changedAfter = prepared((db) =>
  db
    .select({ rows: sql<ChangedRow[] | null>`json_agg(page order by sequence)` })
    .from(
      sql`(
        select kind, id, fields, revision, sequence, ${isoText(records.createdAt)} as "createdAt",
          ${isoText(records.updatedAt)} as "updatedAt", ${isoText(records.deletedAt)} as "deletedAt"
        from ${records}
        where user_id = ${sql.placeholder('userId')} and sequence > ${sql.placeholder('after')}
        order by sequence limit ${sql.raw(`${CHANGES_PER_PAGE + 1}`)}
      ) as page`,
    )
    .prepare('changed_after'),
);

export async function listChanges(
  { db, userId, epoch, restoredTo }: Caller,
  cursor: string | null,
): Promise<ChangesPage> {
  const from = readCursor(cursor, epoch);
  const [page] = await changedAfter(db).execute({ userId, after: from.after });
  return changesPage(page?.rows ?? [], from, restoredTo);
}
