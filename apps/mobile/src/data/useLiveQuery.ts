import { useEffect, useState } from 'react';
import type { Sql, Topic } from './database';
import { currentSession } from './session';

export interface LiveResult<Data> {
  /** Undefined until the first answer. After that the last answer stays until the next is ready. */
  data?: Data;
  error?: Error;
}

/** Runs `query`, and again whenever a topic changes. Both arguments must keep their identity. */
export function useLiveQuery<Data>(
  topics: readonly Topic[],
  query: (sql: Sql) => PromiseLike<Data>,
): LiveResult<Data> {
  const [result, setResult] = useState<LiveResult<Data>>({});

  useEffect(() => {
    const { database } = currentSession();
    let wanted = true;
    let queued = false;
    function run() {
      // A long sync changes a topic many times. One waiting query will see all of those changes.
      if (queued) return;
      queued = true;
      database
        .read((sql) => {
          queued = false;
          return query(sql);
        })
        .then(
          (data) => wanted && setResult({ data }),
          (error: Error) => wanted && setResult({ error }),
        );
    }
    run();
    const unwatch = database.watch(topics, run);
    return () => {
      wanted = false;
      unwatch();
    };
  }, [topics, query]);

  return result;
}
