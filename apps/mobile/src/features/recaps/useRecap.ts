import { buildRecap, monthOf, type Recap } from '@planner/shared';
import { asc, desc } from 'drizzle-orm';
import { useCallback } from 'react';
import type { Sql } from '@/data/database';
import { definePreference } from '@/data/preference';
import { records } from '@/data/schema';
import { useLiveQuery } from '@/data/useLiveQuery';
import { LIST_TOPICS } from '../archive/feed';
import { inScope, readMemories, type ListedMemory, type MemoryFilter } from '../archive/queries';
import { monthAfter } from './stage';

export interface MonthRecap extends Recap {
  /** Oldest first. */
  memories: ListedMemory[];
  /** The nearest months on either side that hold a memory. */
  earlier: string | null;
  later: string | null;
}

/** By child, the latest finished month whose recap has been opened on this device. */
export const seenRecaps = definePreference<Record<string, string>>('recaps.seen', {});

export async function firstMonthIn(sql: Sql, scope: MemoryFilter, order = asc) {
  const [row] = await sql
    .select({ sortKey: records.sortKey })
    .from(records)
    .where(inScope(scope))
    .orderBy(order(records.sortKey))
    .limit(1);
  return row ? monthOf(row.sortKey) : null;
}

/** Worked out from the journal each time, so it follows later additions and deletions. */
export function useRecap(childId: string, month: string) {
  const query = useCallback(
    async (sql: Sql): Promise<MonthRecap> => {
      const memories = await readMemories(sql, inScope({ childId, from: month, to: month }));
      return {
        ...buildRecap(month, memories),
        memories: memories.reverse(),
        earlier: await firstMonthIn(sql, { childId, to: monthAfter(month, -1) }, desc),
        later: await firstMonthIn(sql, { childId, from: monthAfter(month, 1) }),
      };
    },
    [childId, month],
  );
  return useLiveQuery(LIST_TOPICS, query);
}
