import { entitlementAt, isEntitled, type Entitlement, type User } from '@planner/shared';
import { useEffect } from 'react';
import { create } from 'zustand';
import { showError } from '@/components/toast';
import { useLocalTime } from '@/components/useLocalTime';
import { currentSession } from '@/data/session';
import { useSyncStatus } from '@/data/sync/loop';
import { localBilling } from '@/device/billing';
import { isOnline } from '@/device/network';
import { vault } from '@/device/vault';

const useKept = create<{ entitlement: Entitlement | null }>(() => ({ entitlement: null }));
const show = (entitlement: Entitlement | null) => useKept.setState({ entitlement });

const entitlementOf = (user: User): Entitlement => ({
  status: user.entitlement,
  until: user.entitlementUntil,
});

export function billing() {
  const { accountId, api } = currentSession();
  const account = {
    read: () => api.getUser().then(entitlementOf),
    startTrial: () => api.startTrial().then(entitlementOf),
  };
  return localBilling({ accountId, vault, account, isOnline });
}

export const startTrial = async () => show(await billing().startTrial());
export const restorePurchases = async () => show(await billing().restore());

/** Mounted once for each signed-in account. */
export function useEntitlementUpkeep(): void {
  useEffect(() => {
    const accountBilling = billing();
    let signedIn = true;
    const showIfSignedIn = (entitlement: Entitlement) => signedIn && show(entitlement);
    // A failure is left for the next finished sync to mend.
    const reconcile = () => accountBilling.reconcile().then(showIfSignedIn, console.warn);
    accountBilling.getEntitlement().then(showIfSignedIn).then(reconcile, showError);
    const unsubscribe = useSyncStatus.subscribe(
      (now, before) => now.syncedAt !== before.syncedAt && reconcile(),
    );
    return () => {
      signedIn = false;
      unsubscribe();
      show(null);
    };
  }, []);
}

/** Null for the moment that it takes to read. It turns `expired` within a minute of its end. */
export function useEntitlement(): Entitlement | null {
  const now = new Date(useLocalTime());
  const { entitlement } = useKept();
  return entitlement && entitlementAt(entitlement, now);
}

export function useIsEntitled(): boolean {
  const now = new Date(useLocalTime());
  return useKept(({ entitlement }) => entitlement !== null && isEntitled(entitlement, now));
}
