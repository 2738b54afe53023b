import type { Activity } from '../activity';
import type { BirthDates } from '../age';
import { SKILLS, type Allergen, type Skill } from '../vocabulary';

export interface PlayProfile extends BirthDates {
  interests: readonly string[];
  avoid?: readonly Allergen[];
  notYet?: readonly Skill[];
  hiddenIds?: readonly string[];
}

export const NARROWINGS = ['quick', 'nothingToFetch', 'noMess'] as const;
export type Narrowing = (typeof NARROWINGS)[number];

/** Anything that the carer chose and that can rule an idea out. */
export type Choice = Narrowing | 'hiddenIds' | 'notYet' | 'avoid';

const QUICK_MINUTES = 5;

const NARROWING_RULES: Record<Narrowing, (activity: Activity) => boolean> = {
  quick: (activity) => activity.minutes <= QUICK_MINUTES,
  nothingToFetch: (activity) => activity.materials.length === 0,
  noMess: (activity) => (activity.mess ?? 'none') === 'none',
};

export function isOfferedAt(activity: Activity, age: number): boolean {
  return !activity.withdrawn && activity.minAgeMonths <= age && age <= activity.maxAgeMonths;
}

const overlap = <Item>(a: readonly Item[] = [], b: readonly Item[] = []) =>
  a.some((item) => b.includes(item));

/** The carer's choices that rule this activity out. None of them is ever relaxed. */
export function choicesAgainst(
  activity: Activity,
  child: PlayProfile,
  narrow: readonly Narrowing[] = [],
): Choice[] {
  const against: Choice[] = narrow.filter((narrowing) => !NARROWING_RULES[narrowing](activity));
  if (child.hiddenIds?.includes(activity.id)) against.push('hiddenIds');
  if (overlap(activity.needs, child.notYet)) against.push('notYet');
  if (overlap(activity.allergens, child.avoid)) against.push('avoid');
  return against;
}

export function suitsChild(activity: Activity, child: PlayProfile, age: number): boolean {
  return isOfferedAt(activity, age) && choicesAgainst(activity, child).length === 0;
}

// Crawling is left out: plenty of children walk without ever having crawled.
const UPRIGHT_SKILLS: readonly Skill[] = ['sitting', 'standing', 'walking', 'jumping'];

/** A child who isn't walking yet isn't jumping either, whether or not the carer says so. */
export function withLaterSkills(notYet: readonly Skill[]): Skill[] {
  const first = UPRIGHT_SKILLS.findIndex((skill) => notYet.includes(skill));
  const later = first < 0 ? [] : UPRIGHT_SKILLS.slice(first);
  return SKILLS.filter((skill) => notYet.includes(skill) || later.includes(skill));
}
