import { foldText } from '@planner/shared';
import { and, desc, eq, sql as fragment } from 'drizzle-orm';
import { useCallback } from 'react';
import type { Sql } from '@/data/database';
import { listUnsent, type UnsentWrite } from '@/data/outbox';
import { isLive } from '@/data/records';
import { storedColumns, toStored, type Stored } from '@/data/rows';
import { records } from '@/data/schema';
import { useLiveQuery } from '@/data/useLiveQuery';

export type ListedMemory = Stored<'memories'> & { status: 'Pending' | 'Synced' | 'Failed' };

const TOPICS = ['memories', 'outbox'] as const;

function mentions(search: string) {
  const escaped = foldText(search).replace(/[!%_]/g, '!$&');
  return fragment`${records.searchText} like ${`%${escaped}%`} escape '!'`;
}

function statusOf(id: string, unsent: UnsentWrite[]): ListedMemory['status'] {
  const writes = unsent.filter(({ kind, recordId }) => kind === 'memories' && recordId === id);
  if (writes.length === 0) return 'Synced';
  return writes.some(({ problem }) => problem !== null) ? 'Failed' : 'Pending';
}

/** A child's newest memories, newest first. */
export function useMemories(childId: string, limit: number, search = '') {
  const query = useCallback(
    async (sql: Sql): Promise<ListedMemory[]> => {
      const rows = await sql
        .select(storedColumns)
        .from(records)
        .where(and(isLive('memories'), eq(records.childId, childId), mentions(search)))
        .orderBy(desc(records.sortKey))
        .limit(limit);
      const unsent = await listUnsent(sql);
      return rows.map((row) => ({
        ...toStored<'memories'>(row),
        status: statusOf(row.id, unsent),
      }));
    },
    [childId, limit, search],
  );
  return useLiveQuery(TOPICS, query);
}
