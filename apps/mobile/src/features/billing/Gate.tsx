import type { GatedFeature } from '@planner/shared';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { Loading } from '@/components/States';
import { Paywall } from './Paywall';
import { useEntitlement, useIsEntitled } from './useEntitlement';

interface GateProps {
  feature: GatedFeature;
  /** Lets this one visit through, as for a draft begun before the trial ended. */
  exempt?: boolean;
  children: ReactNode;
}

/**
 * Shows the Paywall in a screen's place, so a deep link meets it too and Start trial carries on to
 * what was tapped. A trial that ends never takes away a half-filled form or a game under way,
 * but it does close the ideas, where Refresh would otherwise go on for ever.
 */
export function Gate({ feature, exempt, children }: GateProps) {
  const known = useEntitlement() !== null;
  const allowed = useIsEntitled() || Boolean(exempt);
  const [opened, setOpened] = useState(allowed);
  if (allowed && !opened) setOpened(true);
  if (allowed || (opened && feature !== 'ideas')) return children;
  return known ? (
    <Paywall feature={feature} />
  ) : (
    <Screen>
      <Loading />
    </Screen>
  );
}
