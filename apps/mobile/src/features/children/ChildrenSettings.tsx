import { ageInWords, isOverRange } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useToday } from '@/components/useLocalTime';
import { AVATAR_PICTURES } from './labels';
import { useChildren } from './useChildren';

export function ChildrenSettings() {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Section title="Children">
      <RowCard>
        {useChildren().map(({ id, name, avatar, birthDate }) => (
          <Row
            key={id}
            picture={AVATAR_PICTURES[avatar]}
            tone="sun"
            title={name}
            detail={
              ageInWords(birthDate, today) + (isOverRange(birthDate, today) ? ' · over range' : '')
            }
            onPress={() => navigation.navigate('EditChild', { id })}
          />
        ))}
        <Row picture="🧸" title="Add a child" onPress={() => navigation.navigate('AddChild')} />
      </RowCard>
    </Section>
  );
}
