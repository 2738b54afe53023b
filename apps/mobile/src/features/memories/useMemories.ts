import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { currentSession } from '@/data/session';
import { openFeed, type FeedState } from '../archive/feed';
import type { MemoryFilter } from '../archive/queries';

/**
 * Matching memories, newest first. `filter` must keep its identity. The list is undefined until
 * the first answer, and after that the last answer stays until the next is ready.
 */
export function useMemories(filter: MemoryFilter, pageSize: number) {
  const [list, setList] = useState<FeedState & { filter: MemoryFilter }>();
  const feed = useRef<ReturnType<typeof openFeed>>(null);

  // Asking before the paint lets the database work during it.
  useLayoutEffect(() => {
    feed.current = openFeed(currentSession().database, filter, pageSize, (state) =>
      setList({ ...state, filter }),
    );
    return feed.current.close;
  }, [filter, pageSize]);

  return { list, showMore: useCallback(() => void feed.current?.showMore(), []) };
}
