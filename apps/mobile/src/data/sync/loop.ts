import { messageOf } from '@planner/shared';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { isOnline, onReconnect } from '@/device/network';
import { ApiError } from '../apiError';
import { retryFailed } from '../outbox';
import type { Sending, SyncContext } from './context';
import { syncOnce } from './round';

const POLL_MS = 60_000;
const AFTER_TROUBLE_MS = 15_000;
// Lets a tap finish drawing, and lets quick edits travel together.
const AFTER_WRITE_MS = 400;

interface SyncStatus {
  sending: Sending | null;
  /** Why the last round stopped short, or null if it finished. */
  trouble: string | null;
  syncedAt: number | null;
}

const IDLE: SyncStatus = { sending: null, trouble: null, syncedAt: null };

export const useSyncStatus = create<SyncStatus>(() => IDLE);

export interface SyncLoop {
  /** Resolves when a round that began after this call has ended, however it went. */
  syncNow(): Promise<void>;
  stop(): void;
}

export function startSyncLoop(parts: Pick<SyncContext, 'database' | 'api' | 'media'>): SyncLoop {
  let stopped = false;
  let running = Promise.resolve();
  let waiting: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;

  const report = (status: Partial<SyncStatus>) => stopped || useSyncStatus.setState(status);
  const context = {
    ...parts,
    now: Date.now,
    onSending: (sending: Sending | null) => report({ sending }),
  };

  function runWithin(delay: number) {
    if (stopped || Date.now() + delay >= dueAt) return;
    clearTimeout(timer);
    dueAt = Date.now() + delay;
    timer = setTimeout(syncNow, delay);
  }

  async function round() {
    waiting = null;
    dueAt = Infinity;
    clearTimeout(timer);
    if (stopped) return;
    try {
      if (!(await isOnline())) throw new ApiError('unreachable', 'No connection.');
      const retryAt = await syncOnce(context);
      report(
        retryAt === null
          ? { trouble: null, syncedAt: Date.now() }
          : { trouble: 'The server had a problem.' },
      );
      runWithin(retryAt === null ? POLL_MS : retryAt - Date.now());
    } catch (error) {
      report({ trouble: messageOf(error) });
      runWithin(AFTER_TROUBLE_MS);
    }
  }

  function syncNow(): Promise<void> {
    return (waiting ??= running = running.then(round));
  }

  function wake() {
    retryFailed(parts.database, { memories: false }).then(syncNow, (error: Error) =>
      report({ trouble: error.message }),
    );
  }

  useSyncStatus.setState(IDLE);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  const unwatch = [
    parts.database.watch(['outbox'], () => runWithin(AFTER_WRITE_MS)),
    onReconnect(wake),
  ];
  wake();

  return {
    syncNow,
    stop() {
      stopped = true;
      clearTimeout(timer);
      foreground.remove();
      unwatch.forEach((stopWatching) => stopWatching());
    },
  };
}
