import { useCallback } from 'react';
import type { Sql } from '@/data/database';
import { queueColumns } from '@/data/outbox';
import { isRecord, storedColumns, toStored } from '@/data/rows';
import { records } from '@/data/schema';
import { useLiveQuery } from '@/data/useLiveQuery';
import type { ListedMemory } from '@/features/archive/queries';

const TOPICS = ['memories', 'outbox'] as const;

async function findMemory(sql: Sql, id: string): Promise<ListedMemory | null> {
  const row = await sql
    .select({ ...storedColumns, ...queueColumns, sortKey: records.sortKey })
    .from(records)
    .where(isRecord('memories', id))
    .get();
  if (!row || row.deletedAt) return null;
  const { fields, ...columns } = row;
  return { ...toStored<'memories'>(row), ...columns };
}

/** Its data is null for a memory that is deleted or unknown. */
export function useMemory(id: string) {
  return useLiveQuery(
    TOPICS,
    useCallback((sql: Sql) => findMemory(sql, id), [id]),
  );
}
