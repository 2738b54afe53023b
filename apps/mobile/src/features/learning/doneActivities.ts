import { and, eq, gte, lt, sql as fragment } from 'drizzle-orm';
import type { Sql } from '@/data/database';
import { isLive } from '@/data/records';
import { records } from '@/data/schema';

export const MEMORIES = ['memories'] as const;

const linkedActivity = fragment<string | null>`${records.fields} ->> '$.activityId'`;

/** The activities that a child's memories are linked to, from one date up to but not on another. */
export async function activitiesDone(
  sql: Sql,
  childId: string,
  from: string,
  until: string,
): Promise<string[]> {
  const inRange = and(gte(records.sortKey, from), lt(records.sortKey, until));
  const rows = await sql
    .select({ id: linkedActivity })
    .from(records)
    .where(and(isLive('memories'), eq(records.childId, childId), inRange));
  return rows.flatMap(({ id }) => id ?? []);
}

export async function hasBeenDone(sql: Sql, activityId: string): Promise<boolean> {
  const rows = await sql
    .select({ id: records.id })
    .from(records)
    .where(and(isLive('memories'), eq(linkedActivity, activityId)))
    .limit(1);
  return rows.length > 0;
}
