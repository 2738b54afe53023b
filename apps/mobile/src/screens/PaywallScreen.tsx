import { GATED_FEATURES } from '@planner/shared';
import { useClose } from '@/components/useClose';
import { Paywall } from '@/features/billing/Paywall';

export function PaywallScreen({ route }: { route: { params?: { feature?: string } } }) {
  const close = useClose();
  const feature = GATED_FEATURES.find((known) => known === route.params?.feature);
  return <Paywall feature={feature} onUnlocked={close} />;
}
