import { useState } from 'react';
import { definePreference } from '@/data/preference';
import { currentSession } from '@/data/session';
import { useSyncStatus } from '@/data/sync/loop';
import { useUpkeep } from '@/data/useUpkeep';
import { deviceTimeZone } from '@/device/locale';

/** Kept so that it can be told after a relaunch with no connection. */
export const lastSyncedAt = definePreference<number | null>('account.lastSyncedAt', null);

async function rememberSync(): Promise<void> {
  const { syncedAt } = useSyncStatus.getState();
  if (syncedAt) await lastSyncedAt.set(syncedAt);
}

/** The server ends each month's recap by this zone. It is told once a launch, and on a change. */
function timeZoneReporter() {
  let reported: string | null = null;
  return async () => {
    const timezone = deviceTimeZone();
    if (!timezone || timezone === reported) return;
    await currentSession().api.patchUser({ timezone });
    reported = timezone;
  };
}

/** Mounted once for each signed-in account. */
export function useAccountUpkeep(): void {
  const [reportTimeZone] = useState(timeZoneReporter);
  useUpkeep(reportTimeZone);
  useUpkeep(rememberSync);
}
