import { AREA_NAMES, GOAL_DETAILS, listInWords, type Activity } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { size, space } from '@/theme/tokens';
import { AREA_LOOKS } from '../activities/labels';
import { creditLine } from './credit';

export function LearningCard({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const { why, learningAreas = [], goals = [] } = activity;
  if (activity.source === 'custom') return null;
  return (
    <Section title="Why it helps">
      <RowCard>
        <Text style={{ paddingVertical: space.md }}>{why}</Text>
        {learningAreas.map((area) => {
          const towards = goals
            .map((goal) => GOAL_DETAILS[goal])
            .filter((goal) => goal.area === area);
          return (
            <Row
              key={area}
              {...AREA_LOOKS[area]}
              title={AREA_NAMES[area].plain}
              detail={`Builds towards ${listInWords(
                towards.map((goal) => goal.plain),
                'and towards',
              )}`}
              onPress={() => navigation.navigate('AreaGuide', { area })}
            />
          );
        })}
      </RowCard>
      <Tappable
        role="link"
        onPress={() => navigation.navigate('About')}
        style={{ minHeight: size.touch, justifyContent: 'center' }}
      >
        <Text variant="small" colour="muted" centred>
          {creditLine(activity.credit)}
        </Text>
      </Tappable>
    </Section>
  );
}
