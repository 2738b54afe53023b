import {
  dateInWords,
  daysLeft,
  plural,
  toCalendarDate,
  TRIAL_DAYS,
  type Entitlement,
} from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components/Row';
import { useLocalTime } from '@/components/useLocalTime';
import { useEntitlement } from './useEntitlement';

function describe({ status, until }: Entitlement, now: Date): { title: string; detail: string } {
  // `now` is the start of this minute, and a trial begun within it must not read as 15 days.
  const left = until ? plural(daysLeft(until, new Date(now.getTime() + 59_999)) || 1, 'day') : null;
  if (status === 'none')
    return { title: 'Free trial', detail: `${TRIAL_DAYS} days, when you’re ready` };
  if (status === 'trial') return { title: 'Free trial', detail: left ? `${left} left` : 'Running' };
  if (status === 'expired')
    return { title: 'Trial or plan ended', detail: 'Your memories are still here' };
  const end = until && dateInWords(toCalendarDate(new Date(until)));
  return { title: 'Family plan', detail: end ? `${left} left · until ${end}` : 'Active' };
}

export function SubscriptionRow() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const now = new Date(useLocalTime());
  if (!entitlement) return null;
  return (
    <Row
      picture="🪁"
      tone="plum"
      {...describe(entitlement, now)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
