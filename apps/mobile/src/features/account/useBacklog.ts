import type { Sql } from '@/data/database';
import { listUnsent } from '@/data/outbox';
import { useLiveQuery } from '@/data/useLiveQuery';
import { backlogOf } from './backlog';

const OUTBOX = ['outbox'] as const;

export const readBacklog = async (sql: Sql) => backlogOf(await listUnsent(sql));

/** What this phone has yet to back up. Undefined for the moment that it takes to read. */
export const useBacklog = () => useLiveQuery(OUTBOX, readBacklog).data;
