import { DAY_MS, DAYS_UNTIL_PURGE } from '@planner/shared';
import { and, desc, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Sql } from '@/data/database';
import { isLive } from '@/data/records';
import { storedColumns, toStored, type Stored } from '@/data/rows';
import { records } from '@/data/schema';

export type Deleted = { daysLeft: number } & (
  | { kind: 'children'; record: Stored<'children'> }
  | { kind: 'memories'; record: Stored<'memories'> }
);

/** Rounded up, so the last hours still count as a day. */
export function daysLeft(deletedAt: string, now: number): number {
  const daysGone = Math.floor((now - Date.parse(deletedAt)) / DAY_MS);
  return DAYS_UNTIL_PURGE - Math.max(0, daysGone);
}

/** Latest first. A deleted child stands for all of its memories, which come back with it. */
export async function listDeleted(sql: Sql, now: number): Promise<Deleted[]> {
  const liveChildren = sql.select({ id: records.id }).from(records).where(isLive('children'));
  const rows = await sql
    .select({ ...storedColumns, kind: records.kind })
    .from(records)
    .where(
      and(
        inArray(records.kind, ['children', 'memories']),
        isNotNull(records.deletedAt),
        or(eq(records.kind, 'children'), inArray(records.childId, liveChildren)),
      ),
    )
    .orderBy(desc(records.deletedAt));
  return rows
    .map((row) => ({
      kind: row.kind,
      record: toStored(row),
      daysLeft: daysLeft(row.deletedAt ?? '', now),
    }))
    .filter((item) => item.daysLeft > 0) as Deleted[];
}
