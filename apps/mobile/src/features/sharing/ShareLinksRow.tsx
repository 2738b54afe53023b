import { plural } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components/Row';
import { useLocalTime } from '@/components/useLocalTime';
import { knownLinks, unsentRevokes } from './links';
import { standingOf, unsentRevokesInWords } from './linkWords';
import { useLinkRefresh } from './useLinkRefresh';

function summary(active: number, unsent: number): string {
  if (unsent > 0) return unsentRevokesInWords(unsent);
  return active > 0 ? plural(active, 'active link') : 'Let relatives follow along';
}

export function ShareLinksRow() {
  const navigation = useNavigation();
  const now = new Date(useLocalTime());
  const active = (knownLinks.useValue() ?? []).filter((link) => standingOf(link, now) === 'active');
  const unsent = unsentRevokes.useValue();
  useLinkRefresh();
  return (
    <Row
      picture="💌"
      tone="coral"
      title="Share links"
      detail={summary(active.length, unsent.length)}
      onPress={() => navigation.navigate('ShareLinks')}
    />
  );
}
