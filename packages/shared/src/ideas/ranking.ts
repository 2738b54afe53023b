import type { Activity } from '../activity';
import type { LearningArea } from '../eyfs';
import type { Season } from '../vocabulary';
import { matchInterests, subjectsOf, type InterestGroup } from './interests';

export const FEWEST_IDEAS = 3;
export const MOST_IDEAS = 5;
const MOST_PER_INTEREST = 2;

export function scoreActivity(
  activity: Activity,
  context: {
    interests: readonly InterestGroup[];
    season: Season;
    shownThisWeek: ReadonlySet<string>;
  },
): number {
  return (
    2 * matchInterests(activity, context.interests).length +
    (activity.seasons?.includes(context.season) ? 1 : 0) -
    (context.shownThisWeek.has(activity.id) ? 3 : 0)
  );
}

export interface Candidate {
  activity: Activity;
  /** 0 fits, 1 needed the weather rule relaxed, 2 the slot rule. */
  misfit: number;
  /** 0 fresh, 1 shown today, 2 in the previous set. */
  staleness: number;
  score: number;
  /** Empty when never shown, which sorts first. */
  lastShown: string;
  draw: number;
}

/** A lot that depends on the seed and the id alone, so the catalogue's order can't bias it. */
export function seededDraw(seed: number, id: string): number {
  const text = `${seed}:${id}`;
  let hash = 0;
  for (let place = 0; place < text.length; place += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(place), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

const mainInterest = (activity: Activity) => subjectsOf(activity).tags[0];
const mainArea = (activity: Activity) => activity.learningAreas?.[0];

/**
 * Adds candidates to `kept` one at a time, as each pick changes which learning area has been seen
 * least and which interests are full.
 */
export function pickBest(
  candidates: readonly Candidate[],
  {
    kept,
    size,
    seenThisWeek,
  }: { kept: readonly Activity[]; size: number; seenThisWeek: readonly Activity[] },
): Activity[] {
  const picked = [...kept];
  const areaCounts = new Map<LearningArea | undefined, number>();
  const timesSeen = (activity: Activity) => areaCounts.get(mainArea(activity)) ?? 0;
  const countArea = (activity: Activity) =>
    areaCounts.set(mainArea(activity), timesSeen(activity) + 1);
  seenThisWeek.forEach(countArea);

  const order = (a: Candidate, b: Candidate) =>
    a.misfit - b.misfit ||
    a.staleness - b.staleness ||
    b.score - a.score ||
    Number(a.lastShown > b.lastShown) - Number(a.lastShown < b.lastShown) ||
    timesSeen(a.activity) - timesSeen(b.activity) ||
    a.draw - b.draw;

  while (picked.length < size) {
    const interests = picked.flatMap((activity) => mainInterest(activity) ?? []);
    const full = new Set<string | undefined>(
      interests.filter(
        (tag) => interests.filter((other) => other === tag).length >= MOST_PER_INTEREST,
      ),
    );
    const remaining = candidates.filter(({ activity }) => !picked.includes(activity));
    const underCap = remaining.filter(({ activity }) => !full.has(mainInterest(activity)));
    const pool = underCap.length > 0 || picked.length >= FEWEST_IDEAS ? underCap : remaining;
    if (pool.length === 0) break;
    const { activity } = pool.reduce((best, next) => (order(next, best) < 0 ? next : best));
    picked.push(activity);
    countArea(activity);
  }
  return picked;
}
