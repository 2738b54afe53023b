import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components/Row';
import { useLocalTime } from '@/components/useLocalTime';
import { describeEntitlement } from './describeEntitlement';
import { useEntitlement } from './useEntitlement';

export function SubscriptionRow() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const now = new Date(useLocalTime());
  if (!entitlement) return null;
  return (
    <Row
      picture="🪁"
      tone="plum"
      {...describeEntitlement(entitlement, now)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
