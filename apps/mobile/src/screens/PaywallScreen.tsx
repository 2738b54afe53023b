import { GATED_FEATURES } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { Paywall } from '@/features/billing/Paywall';

export function PaywallScreen({ route }: { route: { params?: { feature?: string } } }) {
  const navigation = useNavigation();
  const feature = GATED_FEATURES.find((known) => known === route.params?.feature);
  return <Paywall feature={feature} onUnlocked={() => navigation.goBack()} />;
}
