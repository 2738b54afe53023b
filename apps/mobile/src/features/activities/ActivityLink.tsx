import type { Activity, Allergen } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { PictureTile } from '@/components/Picture';
import { Row } from '@/components/Row';
import { Inline, Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useLargeText } from '@/components/useLargeText';
import { space } from '@/theme/tokens';
import { allergensInWords } from '../children/labels';
import { ageRangeLabel, lookOf, SETTING_LABELS } from './labels';

function useOpen({ id }: Activity) {
  const navigation = useNavigation();
  return () => navigation.navigate('Activity', { id });
}

interface ActivitySummaryProps {
  activity: Activity;
  /** Set between the title and the badges. */
  line: ReactNode;
  /** More badges, after the minutes. */
  children?: ReactNode;
}

/** The part of a card that opens its activity. */
export function ActivitySummary({ activity, line, children }: ActivitySummaryProps) {
  const large = useLargeText();
  return (
    <Tappable
      onPress={useOpen(activity)}
      testID="activity"
      style={large ? styles.stacked : styles.summary}
    >
      <PictureTile {...lookOf(activity)} size={68} />
      <Stack gap="xs" grow={!large}>
        <Text variant="strong" testID="activity-title">
          {activity.title}
        </Text>
        {line}
        <Inline wrap gap="xs">
          <Badge label={`${activity.minutes} min`} />
          {activity.setting === 'outdoor' && <Badge label={SETTING_LABELS.outdoor} tone="leaf" />}
          {children}
        </Inline>
      </Stack>
    </Tappable>
  );
}

interface ActivityCardProps {
  activity: Activity;
  /** Browse hides nothing, so it marks what the child avoids. */
  avoid?: readonly Allergen[];
}

export const ActivityCard = memo(function ActivityCard({ activity, avoid }: ActivityCardProps) {
  const avoided = activity.allergens?.filter((allergen) => avoid?.includes(allergen)) ?? [];
  const line = (
    <Text variant="small" colour="muted" numberOfLines={2}>
      {activity.summary ?? activity.steps[0]}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <ActivitySummary activity={activity} line={line}>
        <Badge label={ageRangeLabel(activity)} />
        {avoided.length > 0 && (
          <Badge label={`Involves ${allergensInWords(avoided)}`} tone="coral" />
        )}
        {activity.source === 'custom' && <Badge label="Mine" tone="sun" />}
      </ActivitySummary>
    </Card>
  );
});

/** For a `RowCard`. */
export function ActivityRow({ activity, detail }: { activity: Activity; detail?: string }) {
  const { name, tone } = lookOf(activity);
  const facts = `${activity.minutes} min · ${SETTING_LABELS[activity.setting]}`;
  return (
    <Row
      picture={name}
      tone={tone}
      title={activity.title}
      detail={detail ?? facts}
      onPress={useOpen(activity)}
    />
  );
}

/** For a `Shelf`. */
export function ActivityTile({ activity }: { activity: Activity }) {
  return (
    <Tappable onPress={useOpen(activity)} style={useLargeText() ? styles.wide : styles.narrow}>
      <Card style={styles.tile}>
        <PictureTile {...lookOf(activity)} size={56} />
        <Text variant="label">{activity.title}</Text>
        <Text variant="small" colour="muted" style={styles.minutes}>
          {activity.minutes} min
        </Text>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  card: { padding: space.md },
  stacked: { gap: space.sm },
  narrow: { width: 140 },
  wide: { width: '100%' },
  tile: { flexGrow: 1, padding: space.md, gap: space.sm },
  minutes: { marginTop: 'auto' },
});
