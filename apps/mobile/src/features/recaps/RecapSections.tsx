import { capitalise, dateInWords, interestTagFor, plural } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, RowCard } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, space, TONES } from '@/theme/tokens';
import { ActivityRow } from '../activities/ActivityLink';
import { useLibrary } from '../activities/useLibrary';
import { Mosaic } from '../archive/Mosaic';
import { interestPicture } from '../children/labels';
import { MemoryCard } from '../memories/MemoryCard';
import { MemoryPhoto } from '../memories/MemoryPhoto';
import type { MonthRecap } from './useRecap';

const FIRST_FEW = 5;
const MORE_AT_ONCE = 20;
const MOMENTS = 3;

type Props = { recap: MonthRecap };

/** A section that starts short, however full the month was. */
function Several<Item>(props: { title: string; items: Item[]; show(items: Item[]): ReactNode }) {
  const { title, items, show } = props;
  const [limit, setLimit] = useState(FIRST_FEW);
  if (items.length === 0) return null;
  const more = { label: 'Show more', onPress: () => setLimit(limit + MORE_AT_ONCE) };
  return (
    <Section title={title} action={items.length > limit ? more : undefined}>
      {show(items.slice(0, limit))}
    </Section>
  );
}

export function RecapMosaic({ recap }: Props) {
  const navigation = useNavigation();
  if (recap.coverMediaKeys.length === 0) return null;
  function tile(key: string) {
    const holder = recap.memories.find(({ mediaKeys }) => mediaKeys.includes(key));
    if (!holder) return null;
    return (
      <Tappable
        onPress={() => navigation.navigate('Memory', { id: holder.id })}
        style={StyleSheet.absoluteFill}
      >
        <MemoryPhoto
          mediaKey={key}
          variant="thumb"
          label={holder.caption || `Photo from ${dateInWords(holder.takenOn)}`}
          style={StyleSheet.absoluteFill}
        />
      </Tappable>
    );
  }
  return (
    <View testID="mosaic" style={styles.mosaic}>
      <Mosaic mediaKeys={recap.coverMediaKeys} tile={tile} />
    </View>
  );
}

/** With nothing starred, a few of the memories that the mosaic can't show stand in. */
export function Highlights({ recap: { memories, highlightIds } }: Props) {
  const cards = (shown: typeof memories) =>
    shown.map((memory) => <MemoryCard key={memory.id} memory={memory} compact />);
  const starred = memories.filter(({ id }) => highlightIds.includes(id));
  if (starred.length > 0) return <Several title="Highlights" items={starred} show={cards} />;
  const told = memories.filter(({ type, text }) => type === 'voice' || text).slice(-MOMENTS);
  return (
    <Section title={told.length > 0 ? 'Little moments' : 'Highlights'}>
      {cards(told)}
      <Text variant="small" colour="muted">
        Star a memory to make it one of the month’s highlights.
      </Text>
    </Section>
  );
}

export function ActivitiesDone({ recap: { memories, activityIds } }: Props) {
  const library = useLibrary();
  function row(id: string) {
    const times = memories.filter(({ activityId }) => activityId === id);
    const detail = times.length === 1 ? 'Played once' : `Played ${plural(times.length, 'time')}`;
    const activity = library?.byId.get(id);
    if (activity) return <ActivityRow key={id} activity={activity} detail={detail} />;
    return (
      <Row key={id} picture="🧩" title={times[0]?.activityTitle ?? 'An activity'} detail={detail} />
    );
  }
  return (
    <Several
      title="What you played"
      items={activityIds}
      show={(ids) => <RowCard>{ids.map(row)}</RowCard>}
    />
  );
}

export function TopInterests({ recap: { topTags } }: Props) {
  if (topTags.length === 0) return null;
  return (
    <Section title="Top interests">
      <Inline wrap gap="sm">
        {topTags.map((tag, place) => (
          <Card key={tag} tone={TONES[place]} style={styles.interest}>
            {interestTagFor(tag) && <Picture name={interestPicture(tag)} size={24} />}
            <Text variant="label" colour={TONES[place]}>
              {capitalise(tag)}
            </Text>
          </Card>
        ))}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  mosaic: { borderRadius: radius.hero, overflow: 'hidden' },
  interest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    padding: space.md,
  },
});
