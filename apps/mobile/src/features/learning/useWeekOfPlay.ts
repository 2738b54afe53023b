import {
  daysAfter,
  LEARNING_AREAS,
  seededDraw,
  suggest,
  type Activity,
  type LearningArea,
  type SuggestInput,
} from '@planner/shared';
import { useCallback, useMemo } from 'react';
import { useLocalTime } from '@/components/useLocalTime';
import type { Sql } from '@/data/database';
import { useLiveQuery } from '@/data/useLiveQuery';
import { lookUp, type Library } from '../activities/useLibrary';
import { profileOf, type Child } from '../children/useChildren';
import { useLatitude, useWeather } from '../ideas/conditions';
import { activitiesDone, MEMORIES } from './doneActivities';

interface WeekOfPlay {
  touched: ReadonlySet<LearningArea>;
  offer?: { area: LearningArea; activity: Activity };
}

/** The areas that the last seven days of "We did this" touched, and an idea from one that they missed. */
export function useWeekOfPlay(child: Child, library: Library | null): WeekOfPlay | null {
  const thisHour = `${useLocalTime().slice(0, 13)}:00`;
  const today = thisHour.slice(0, 10);
  const weather = useWeather();
  const latitude = useLatitude();
  const query = useCallback(
    (sql: Sql) => activitiesDone(sql, child.id, daysAfter(today, -6), daysAfter(today, 1)),
    [child.id, today],
  );
  const doneIds = useLiveQuery(MEMORIES, query).data;

  return useMemo(() => {
    if (!doneIds || !library) return null;
    const conditions = { child: profileOf(child), localTime: thisHour, latitude, weather };
    return summarise(library, doneIds, conditions);
  }, [doneIds, library, child, thisHour, latitude, weather]);
}

type Conditions = Pick<SuggestInput, 'child' | 'localTime' | 'latitude' | 'weather'>;

function summarise(library: Library, doneIds: string[], conditions: Conditions): WeekOfPlay {
  const touched = new Set(lookUp(library, doneIds).flatMap((done) => done.learningAreas ?? []));
  const seed = seededDraw(0, conditions.localTime.slice(0, 10));
  for (const area of LEARNING_AREAS.filter((one) => !touched.has(one))) {
    const activities = library.catalogue.activities.filter(
      ({ learningAreas }) => learningAreas?.[0] === area,
    );
    const [activity] = lookUp(
      library,
      suggest({ ...conditions, activities, history: [], seed }).activityIds,
    );
    if (activity) return { touched, offer: { area, activity } };
  }
  return { touched };
}
