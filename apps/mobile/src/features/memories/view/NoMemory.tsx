import { Missing } from '@/components/Missing';
import { Screen } from '@/components/Screen';
import { Empty, Loading } from '@/components/States';
import type { LiveResult } from '@/data/useLiveQuery';

/** Stands in for a screen whose memory is loading, unreadable or gone. */
export function NoMemory({ data, error }: LiveResult<unknown>) {
  if (data === null) return <Missing what="memory" />;
  return (
    <Screen>
      {error ? (
        <Empty picture="📦" title="The memory didn’t load" text="Go back and open it again." />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
