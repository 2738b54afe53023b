import { daysAfter } from '../dates';
import { playMomentAt } from '../moment';

export interface ShownSet {
  localTime: string;
  activityIds: readonly string[];
}

export interface Recollection {
  lastShown: Map<string, string>;
  /** Ids from the last seven days, once for each time that they were shown. */
  thisWeek: string[];
  today: Set<string>;
  previous: Set<string>;
}

/** History may come in any order. Of sets from the same minute, the later in the list is newer. */
export function recollect(history: readonly ShownSet[], localTime: string): Recollection {
  const date = localTime.slice(0, 10);
  const weekAgo = daysAfter(date, -7) + localTime.slice(10);
  const playDate = playMomentAt(localTime).date;
  const lastShown = new Map<string, string>();
  const thisWeek: string[] = [];
  const today: string[] = [];
  let previous: ShownSet | undefined;

  for (const set of history) {
    if (!previous || set.localTime >= previous.localTime) previous = set;
    for (const id of set.activityIds) {
      if (set.localTime > (lastShown.get(id) ?? '')) lastShown.set(id, set.localTime);
    }
    if (set.localTime < weekAgo) continue;
    thisWeek.push(...set.activityIds);
    // A set drawn late last night was this morning's.
    if (set.localTime.startsWith(date) || playMomentAt(set.localTime).date === playDate) {
      today.push(...set.activityIds);
    }
  }
  return { lastShown, thisWeek, today: new Set(today), previous: new Set(previous?.activityIds) };
}
