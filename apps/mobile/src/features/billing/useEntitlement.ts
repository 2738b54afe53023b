import { entitlementAt, isEntitled, type Entitlement, type User } from '@planner/shared';
import { useEffect } from 'react';
import { create } from 'zustand';
import { showError, showToast } from '@/components/toast';
import { useLocalTime } from '@/components/useLocalTime';
import { currentSession } from '@/data/session';
import { useUpkeep } from '@/data/useUpkeep';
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

/** An answer that outlives its sign-in must not be shown to whoever signed in next. */
async function showAnswerTo(ask: 'getEntitlement' | 'startTrial' | 'restore' | 'reconcile') {
  const session = currentSession();
  const entitlement = await billing()[ask]();
  if (currentSession() === session) show(entitlement);
  return entitlement;
}

const reconcile = () => showAnswerTo('reconcile');
export const startTrial = () => showAnswerTo('startTrial');

export async function restorePurchases(): Promise<void> {
  const { status } = await showAnswerTo('restore');
  showToast(status === 'active' ? 'Family plan restored' : 'Your free trial is running');
}

/** Mounted once for each signed-in account. */
export function useEntitlementUpkeep(): void {
  useEffect(() => {
    showAnswerTo('getEntitlement').catch(showError);
    return () => show(null);
  }, []);
  useUpkeep(reconcile);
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
