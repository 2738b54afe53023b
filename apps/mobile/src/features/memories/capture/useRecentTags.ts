import type { Sql } from '@/data/database';
import { listRecords } from '@/data/records';
import { useLiveQuery } from '@/data/useLiveQuery';
import { withoutRepeats } from '@/features/children/typedList';

const TOPICS = ['memories'] as const;
const MEMORIES_READ = 100;

async function recentTags(sql: Sql): Promise<string[]> {
  const newestFirst = (await listRecords(sql, 'memories', MEMORIES_READ)).reverse();
  return withoutRepeats([...new Set(newestFirst.flatMap(({ tags }) => tags))]);
}

export const useRecentTags = () => useLiveQuery(TOPICS, recentTags).data ?? [];
