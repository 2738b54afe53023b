import type { Database, Sql } from '@/data/database';
import {
  matching,
  readMemories,
  type ListedMemory,
  type MemoryCondition,
  type MemoryFilter,
} from './queries';

export const LIST_TOPICS = ['memories', 'outbox', 'children'] as const;

export interface FeedState {
  memories: ListedMemory[];
  hasMore: boolean;
  error?: Error;
}

/** A live list that grows a page at a time. Scrolling reads only the next page. */
export function openFeed(
  database: Database,
  filter: MemoryFilter,
  pageSize: number,
  onChange: (state: FeedState) => void,
) {
  let state: FeedState = { memories: [], hasMore: false };
  let condition: MemoryCondition;
  let closed = false;
  const waiting = new Set<unknown>();

  async function reread(sql: Sql): Promise<FeedState> {
    const limit = Math.max(pageSize, state.memories.length);
    condition = await matching(sql, filter);
    const memories = await readMemories(sql, condition, limit);
    return { memories, hasMore: memories.length === limit };
  }

  async function extend(sql: Sql): Promise<FeedState> {
    if (!state.hasMore) return state;
    const page = await readMemories(sql, condition, pageSize, state.memories.at(-1)?.sortKey);
    return { memories: [...state.memories, ...page], hasMore: page.length === pageSize };
  }

  /** Steps take the database's turns, so each starts from what the last one left. */
  async function run(step: typeof reread): Promise<void> {
    if (waiting.has(step)) return;
    waiting.add(step);
    await database.read(async (sql) => {
      waiting.delete(step);
      if (closed) return;
      const next = await step(sql).catch((error: Error) => ({ ...state, error }));
      if (!closed && next !== state) onChange((state = next));
    });
  }

  void run(reread);
  const unwatch = database.watch(LIST_TOPICS, () => void run(reread));
  return {
    showMore: () => run(extend),
    close() {
      closed = true;
      unwatch();
    },
  };
}
