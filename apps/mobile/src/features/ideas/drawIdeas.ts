import {
  choicesAgainst,
  isSameMoment,
  playAge,
  playMomentAt,
  seasonOn,
  suggest,
  suitsChild,
  type Activity,
  type Choice,
  type Narrowing,
} from '@planner/shared';
import { create } from 'zustand';
import { showToast } from '@/components/toast';
import { localTimeNow } from '@/components/useLocalTime';
import { useMirror } from '@/data/mirror';
import { store } from '@/data/store';
import { lookUp, type Library } from '../activities/useLibrary';
import { profileOf, type Child } from '../children/useChildren';
import { latitudeNow, weatherNow } from './conditions';
import { historyOf, showSet, type IdeaSet } from './history';

interface DrawState {
  narrow: Narrowing[];
  /** What left the last draw short of three ideas. */
  loosen: Choice[];
}

export const NO_NARROWING: DrawState = { narrow: [], loosen: [] };
export const useDrawState = create<DrawState>(() => NO_NARROWING);

/** A saved set, less whatever has stopped suiting the child since, as when an allergy was added. */
export function cardsOf(
  set: IdeaSet,
  child: Child,
  library: Library,
  narrow: readonly Narrowing[] = [],
): Activity[] {
  const profile = profileOf(child);
  const age = playAge(child, playMomentAt(set.localTime).date);
  return lookUp(library, set.activityIds).filter(
    (activity) =>
      suitsChild(activity, profile, age) && choicesAgainst(activity, profile, narrow).length === 0,
  );
}

function isForNow(set: IdeaSet): boolean {
  const moment = playMomentAt(localTimeNow());
  return (
    isSameMoment(playMomentAt(set.localTime), moment) &&
    set.weather === weatherNow() &&
    set.season === seasonOn(moment.date, latitudeNow())
  );
}

function pick(child: Child, library: Library, keepIds?: string[]) {
  const [localTime, weather] = [localTimeNow(), weatherNow()];
  const { loosen, ...picked } = suggest({
    activities: library.all,
    child: profileOf(child),
    localTime,
    latitude: latitudeNow(),
    weather,
    history: historyOf(child.id),
    seed: Math.floor(Math.random() * 2 ** 31),
    narrow: useDrawState.getState().narrow,
    keepIds,
  });
  if (loosen.join() !== useDrawState.getState().loosen.join()) useDrawState.setState({ loosen });
  return { ...picked, childId: child.id, localTime, weather };
}

export async function drawIdeas(child: Child, library: Library): Promise<void> {
  const set = pick(child, library);
  if (set.activityIds.length > 0) await showSet(set);
}

/** Draws only if the child has no whole set for this slot and weather. */
export async function ensureIdeas(child: Child, library: Library): Promise<void> {
  const set = historyOf(child.id).at(-1);
  const isWhole =
    set && cardsOf(set, child, library).length === Math.max(set.activityIds.length, 3);
  if (!set || !isWhole || !isForNow(set)) await drawIdeas(child, library);
}

export async function swapIdea(
  child: Child,
  library: Library,
  set: IdeaSet,
  id: string,
): Promise<void> {
  if (!isForNow(set)) return drawIdeas(child, library);
  // Cards that have stopped suiting the child are not on show, and are not carried over.
  const shownIds = cardsOf(set, child, library, useDrawState.getState().narrow).map(
    (card) => card.id,
  );
  const keepIds = shownIds.filter((other) => other !== id);
  const next = pick(child, library, keepIds);
  const added = next.activityIds.filter((other) => !keepIds.includes(other));
  if (added.includes(id)) return showToast('No other idea fits just now');
  const activityIds = set.activityIds.flatMap((other) =>
    other === id ? added : keepIds.includes(other) ? other : [],
  );
  if (activityIds.length > 0) await showSet({ ...next, activityIds });
}

export async function unhideIdea(childId: string, id: string): Promise<void> {
  const child = useMirror.getState().children.find((one) => one.id === childId);
  if (child)
    await store.edit('children', child, {
      hiddenIds: child.hiddenIds.filter((other) => other !== id),
    });
}

export async function hideIdea(
  child: Child,
  library: Library,
  set: IdeaSet,
  { id, title }: Activity,
): Promise<void> {
  const hiddenIds = [...child.hiddenIds, id];
  await Promise.all([
    store.edit('children', child, { hiddenIds }),
    swapIdea({ ...child, hiddenIds }, library, set, id),
  ]);
  const undo = async () => {
    await unhideIdea(child.id, id);
    await showSet(set);
  };
  showToast(`“${title}” is hidden for ${child.name}`, { label: 'Undo', run: undo });
}
