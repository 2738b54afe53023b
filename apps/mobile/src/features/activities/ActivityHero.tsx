import type { Activity } from '@planner/shared';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLargeText } from '@/components/useLargeText';
import { radius, space } from '@/theme/tokens';
import { ageRangeLabel, lookOf, SETTING_LABELS } from './labels';

const MESS_LABELS = { none: 'No mess', some: 'Some mess', lots: 'Messy' };

export function ActivityHero({ activity }: { activity: Activity }) {
  const { name, tone } = lookOf(activity);
  const facts = [
    `${activity.minutes} min`,
    activity.prepMinutes ? `${activity.prepMinutes} min to set up` : null,
    ageRangeLabel(activity),
    SETTING_LABELS[activity.setting],
    activity.mess && MESS_LABELS[activity.mess],
  ];
  return (
    <Card tone={tone} style={styles.hero}>
      <Picture name={name} size={84} />
      <Text variant={useLargeText() ? 'heading' : 'title'} aria-level={1} centred>
        {activity.title}
      </Text>
      {activity.summary && <Text centred>{activity.summary}</Text>}
      <Inline wrap gap="sm" style={styles.facts}>
        {facts.map((fact) => fact && <Badge key={fact} label={fact} />)}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, padding: space.gutter, borderRadius: radius.hero },
  facts: { justifyContent: 'center', marginTop: space.xs },
});
