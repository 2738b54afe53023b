import { DAY_MS } from './dates';

export const TRIAL_DAYS = 14;
export const FREE_BROWSE_LIMIT = 10;

export const ENTITLEMENT_STATUSES = ['none', 'trial', 'active', 'expired'] as const;

export interface Entitlement {
  status: (typeof ENTITLEMENT_STATUSES)[number];
  /** An instant, or null where there is no end. */
  until: string | null;
}

export const GATED_FEATURES = ['ideas', 'browse', 'builder', 'memory'] as const;
export type GatedFeature = (typeof GATED_FEATURES)[number];

/** A stored trial or plan becomes `expired` the moment that its end passes. */
export function entitlementAt(stored: Entitlement, now: Date): Entitlement {
  const ended = stored.until !== null && Date.parse(stored.until) <= now.getTime();
  return ended ? { status: 'expired', until: stored.until } : stored;
}

/** The one gate: every feature in `GATED_FEATURES` opens on this and on nothing else. */
export function isEntitled(stored: Entitlement, now: Date): boolean {
  const { status } = entitlementAt(stored, now);
  return status === 'trial' || status === 'active';
}

export function trialFrom(start: Date): Entitlement {
  return { status: 'trial', until: new Date(start.getTime() + TRIAL_DAYS * DAY_MS).toISOString() };
}

/** Part of a day counts as a day, so the last afternoon reads "1 day left". */
export function daysLeft(until: string, now: Date): number {
  return Math.max(0, Math.ceil((Date.parse(until) - now.getTime()) / DAY_MS));
}
