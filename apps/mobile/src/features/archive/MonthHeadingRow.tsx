import { monthInWords } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/components/useLocalTime';
import { space } from '@/theme/tokens';
import { useChildren } from '../children/useChildren';
import { isFinished, stageInWords } from '../recaps/stage';
import type { MonthHeading } from './months';

export function MonthHeadingRow({ heading: { id: month, childIds } }: { heading: MonthHeading }) {
  const navigation = useNavigation();
  const today = useToday();
  const label = isFinished(month, today) ? 'Recap' : 'Month so far';
  const title = <Text variant="heading">{monthInWords(month)}</Text>;
  const children = useChildren().filter(({ id }) => childIds.includes(id));
  return (
    <Stack gap="sm" style={styles.heading}>
      {children.length > 1 && title}
      {children.map((child) => (
        <Inline key={child.id} wrap gap="sm">
          <Stack style={styles.words}>
            {children.length === 1 && title}
            <Text variant="small" colour="muted">
              {stageInWords(child, month, today)}
            </Text>
          </Stack>
          <Button
            compact
            kind="secondary"
            label={label}
            aria-label={`${label}: ${child.name}’s ${monthInWords(month)}`}
            onPress={() => navigation.navigate('Recap', { childId: child.id, month })}
          />
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 0 },
});
