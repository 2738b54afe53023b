import { monthInWords, monthOf } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Empty, Loading } from '@/components/States';
import { attempt } from '@/components/toast';
import { useToday } from '@/components/useLocalTime';
import { LoadFailure } from '../archive/LoadFailure';
import type { Child } from '../children/useChildren';
import { RecapHero } from './RecapHero';
import { ActivitiesDone, Highlights, RecapMosaic, TopInterests } from './RecapSections';
import { isFinished, monthAfter, monthName } from './stage';
import { seenRecaps, useRecap } from './useRecap';

interface RecapViewProps {
  child: Child;
  month: string;
  onChangeMonth(month: string): void;
}

export function RecapView({ child, month, onChangeMonth }: RecapViewProps) {
  const navigation = useNavigation();
  const today = useToday();
  const childId = child.id;
  const { data: recap, error } = useRecap(childId, month);
  const finished = isFinished(month, today);

  useEffect(() => {
    if (month !== monthAfter(monthOf(today), -1)) return;
    void attempt(() => seenRecaps.set({ ...seenRecaps.get(), [childId]: month }));
  }, [childId, month, today]);

  function body() {
    if (!recap) return error ? <LoadFailure /> : <Loading />;
    if (recap.memories.length === 0) {
      const text = `Memories dated in ${monthName(month)} will gather here.`;
      return <Empty picture="🗓️" title="A quiet month" text={text} />;
    }
    return (
      <>
        <RecapHero child={child} recap={recap} />
        <RecapMosaic recap={recap} />
        <Highlights recap={recap} />
        <TopInterests recap={recap} />
        <ActivitiesDone recap={recap} />
        <Button
          kind="secondary"
          label={`Save ${monthName(month)} as a PDF`}
          onPress={() => navigation.navigate('Export', { childId, month })}
        />
      </>
    );
  }

  const neighbours = [
    { detail: 'Later', other: recap?.later },
    { detail: 'Earlier', other: recap?.earlier },
  ].flatMap(({ detail, other }) =>
    other ? (
      <Row
        key={other}
        picture="🗓️"
        title={monthInWords(other)}
        detail={detail}
        onPress={() => onChangeMonth(other)}
      />
    ) : (
      []
    ),
  );

  return (
    <Screen
      title={finished ? monthInWords(month) : `${monthName(month)} so far`}
      subtitle={
        finished ? `${child.name}’s recap` : `Complete on 1 ${monthName(monthAfter(month, 1))}`
      }
    >
      {body()}
      {neighbours.length > 0 && <RowCard>{neighbours}</RowCard>}
    </Screen>
  );
}
