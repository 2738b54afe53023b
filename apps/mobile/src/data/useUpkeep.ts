import { useEffect } from 'react';
import { useSyncStatus } from './sync/loop';

/** Runs `job` now and after each finished sync, so a failure is mended by a later run. */
export function useUpkeep(job: () => Promise<unknown>): void {
  useEffect(() => {
    const run = () => void job().catch(console.warn);
    run();
    return useSyncStatus.subscribe((now, before) => {
      if (now.syncedAt !== null && now.syncedAt !== before.syncedAt) run();
    });
  }, [job]);
}
