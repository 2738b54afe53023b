import { HAZARD_DETAILS, type Activity } from '@planner/shared';
import { Card } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/components/useLocalTime';
import { font } from '@/theme/tokens';
import { useActiveChild, useChildren } from '../children/useChildren';
import { familyCautions } from './cautions';

export function SafetyCard({ activity }: { activity: Activity }) {
  const cautions = familyCautions(activity, useChildren(), useActiveChild(), useToday());
  const hazards = (activity.hazards ?? []).map((hazard) => HAZARD_DETAILS[hazard]);
  if (cautions.length === 0 && hazards.length === 0 && !activity.safety) return null;
  return (
    <Card tone="sun">
      <Inline gap="sm">
        <Picture name="⚠️" size={24} />
        <Text variant="heading">Keep it safe</Text>
      </Inline>
      {cautions.map((caution) => (
        <Text key={caution} variant="label" colour="coral">
          {caution}
        </Text>
      ))}
      {hazards.map(({ name, warning }) => (
        <Text key={name} variant="small">
          <Text variant="small" style={{ fontFamily: font.heavy }}>
            {name}.
          </Text>{' '}
          {warning}
        </Text>
      ))}
      {activity.safety && <Text variant="small">{activity.safety}</Text>}
    </Card>
  );
}
