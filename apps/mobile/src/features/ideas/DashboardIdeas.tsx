import {
  capitalise,
  isSameMoment,
  monthsInWords,
  playAge,
  playMomentAt,
  suitsChild,
} from '@planner/shared';
import { memo, useDeferredValue, useMemo } from 'react';
import { RowCard } from '@/components/Card';
import { Shelf } from '@/components/Chip';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLocalTime, useToday } from '@/components/useLocalTime';
import { ActivityRow, ActivityTile } from '../activities/ActivityLink';
import type { Library } from '../activities/useLibrary';
import { profileOf, type Child } from '../children/useChildren';
import { cardsOf } from './drawIdeas';
import { useLatestSet, type IdeaSet } from './history';
import { momentLabel } from './momentLabel';

const MOST_NEW_TILES = 12;

interface Props {
  child: Child;
  library: Library;
}

export function LastIdeas(props: Props) {
  // A new set is drawn on the screen above this one, which must not wait for it here.
  return <SetRows {...props} set={useDeferredValue(useLatestSet(props.child.id))} />;
}

const SetRows = memo(function SetRows({ child, library, set }: Props & { set?: IdeaSet }) {
  const localTime = useLocalTime();
  if (!set || playMomentAt(set.localTime).date < localTime.slice(0, 10)) return null;
  const cards = cardsOf(set, child, library);
  if (cards.length === 0) return null;
  const passed = !isSameMoment(playMomentAt(set.localTime), playMomentAt(localTime));
  return (
    <Section title={`${capitalise(momentLabel(set.localTime, localTime))}’s ideas`}>
      {passed && (
        <Text variant="small" colour="muted">
          The {set.timeSlot} has passed. Tap “For {child.name} today” for ideas that suit{' '}
          {momentLabel(localTime, localTime)}.
        </Text>
      )}
      <RowCard>
        {cards.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </RowCard>
    </Section>
  );
});

export function NewThisMonth({ child, library: { catalogue } }: Props) {
  const age = playAge(child, useToday());
  const opened = useMemo(() => {
    const profile = profileOf(child);
    return catalogue.activities.filter(
      (activity) => activity.minAgeMonths === age && suitsChild(activity, profile, age),
    );
  }, [catalogue, child, age]);
  if (opened.length === 0) return null;
  return (
    <Section title={age === 0 ? 'Right from birth' : `New at ${monthsInWords(age)}`}>
      <Shelf>
        {opened.slice(0, MOST_NEW_TILES).map((activity) => (
          <ActivityTile key={activity.id} activity={activity} />
        ))}
      </Shelf>
    </Section>
  );
}
