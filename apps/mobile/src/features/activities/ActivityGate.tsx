import { playAge, type Activity } from '@planner/shared';
import { useCallback, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { Loading } from '@/components/States';
import { useToday } from '@/components/useLocalTime';
import type { Sql } from '@/data/database';
import { useLiveQuery } from '@/data/useLiveQuery';
import { Gate } from '../billing/Gate';
import { useIsEntitled } from '../billing/useEntitlement';
import { useActiveChild } from '../children/useChildren';
import { hasBeenDone, MEMORIES } from '../learning/doneActivities';
import { useFavouriteIds } from './favourites';
import { freeSampleIds } from './freeSample';
import type { Library } from './useLibrary';

/** Without a plan, an activity opens if it is in the free sample, or the family made, kept or did it. */
export function ActivityGate({
  activity: { id, source },
  library,
  children,
}: {
  activity: Activity;
  library: Library;
  children: ReactNode;
}) {
  const child = useActiveChild();
  const today = useToday();
  const isFavourite = useFavouriteIds().has(id);
  const isOpen =
    useIsEntitled() ||
    source === 'custom' ||
    isFavourite ||
    freeSampleIds(library.catalogue, child ? playAge(child, today) : 0).has(id);
  const done = useLiveQuery(
    MEMORIES,
    useCallback(async (sql: Sql) => !isOpen && hasBeenDone(sql, id), [id, isOpen]),
  );
  if (!isOpen && done.data === undefined && !done.error)
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  return (
    <Gate feature="browse" exempt={isOpen || done.data}>
      {children}
    </Gate>
  );
}
