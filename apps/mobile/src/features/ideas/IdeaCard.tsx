import { misfitOf, type Activity } from '@planner/shared';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';
import { ActivitySummary } from '../activities/ActivityLink';
import { WEATHER_PICTURES } from '../activities/labels';
import type { IdeaSet } from './history';

interface IdeaCardProps {
  activity: Activity;
  set: IdeaSet;
  reason: string;
  onSwap(): unknown;
  onHide(): unknown;
}

export function IdeaCard({
  activity,
  set: { weather, timeSlot },
  reason,
  onSwap,
  onHide,
}: IdeaCardProps) {
  const misfit = misfitOf(activity, timeSlot, weather);
  return (
    <Card style={styles.card}>
      <ActivitySummary
        activity={activity}
        line={
          <Text variant="small" colour="muted">
            {reason}
          </Text>
        }
      >
        {weather && misfit === 0 && (
          <Badge tone="sky" picture={WEATHER_PICTURES[weather]} label={`Good when ${weather}`} />
        )}
        {misfit > 0 && (
          <Badge
            tone="sun"
            label={misfit === 1 ? 'Check the weather' : `Best in the ${activity.timeSlots[0]}`}
          />
        )}
      </ActivitySummary>
      <Inline wrap gap="xs" style={styles.actions}>
        <Button
          compact
          kind="quiet"
          icon="hide"
          label="Not for us"
          aria-label={`Not for us: ${activity.title}`}
          onPress={onHide}
        />
        <Button
          compact
          kind="quiet"
          icon="swap"
          label="Swap"
          aria-label={`Swap ${activity.title}`}
          onPress={onSwap}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: 0, gap: 0 },
  actions: { justifyContent: 'flex-end', marginRight: -space.sm },
});
