import { useEffect } from 'react';
import { useUpkeep } from '@/data/useUpkeep';
import { onReconnect } from '@/device/network';
import { sendUnsentRevokes } from './links';

/** A revoke also goes the moment that the connection is back, so it never waits behind uploads. */
export function useRevokeUpkeep(): void {
  useUpkeep(sendUnsentRevokes);
  useEffect(() => onReconnect(() => sendUnsentRevokes().catch(console.warn)), []);
}
