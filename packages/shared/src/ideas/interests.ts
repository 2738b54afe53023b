import type { Activity } from '../activity';
import { foldedWords, termKey } from '../text';
import { INTERESTS, type Interest } from '../vocabulary';
import { INTEREST_WORDS } from './interest-words';

let tagByKey: Map<string, Interest> | undefined;

function tagOfKey(key: string): Interest | undefined {
  tagByKey ??= new Map(
    INTERESTS.flatMap((tag) =>
      [tag, ...INTEREST_WORDS[tag].split(',')].map((word) => [termKey(word), tag] as const),
    ),
  );
  return tagByKey.get(key);
}

/** "Diggers" is vehicles. A phrase goes by its last known word: "big yellow diggers" is too. */
export function interestTagFor(typed: string): Interest | null {
  const terms = [typed, ...foldedWords(typed).reverse()];
  return terms.map(termKey).map(tagOfKey).find(Boolean) ?? null;
}

/** A child's interests that all mean one thing, and so score once. */
export interface InterestGroup {
  tag: Interest | null;
  terms: { typed: string; key: string }[];
}

export function groupInterests(interests: readonly string[]): InterestGroup[] {
  const groups = new Map<string, InterestGroup>();
  for (const typed of interests) {
    const tag = interestTagFor(typed);
    const key = termKey(typed);
    if (!key) continue;
    const terms = groups.get(tag ?? key)?.terms ?? [];
    groups.set(tag ?? key, { tag, terms: [...terms, { typed, key }] });
  }
  return [...groups.values()];
}

interface Subjects {
  /** A family's own activity may be tagged "diggers", so tags are resolved here too. */
  tags: string[];
  keys: Set<string>;
}

const subjectsByActivity = new WeakMap<Activity, Subjects>();

// The same few hundred tags and keywords recur all through the catalogue.
const subjectKeys = new Map<string, string>();

function subjectKey(subject: string): string {
  const key = subjectKeys.get(subject) ?? termKey(subject);
  subjectKeys.set(subject, key);
  return key;
}

export function subjectsOf(activity: Activity): Subjects {
  let subjects = subjectsByActivity.get(activity);
  if (!subjects) {
    subjects = {
      tags: activity.interestTags.map(subjectKey).map((key) => tagOfKey(key) ?? key),
      keys: new Set([...activity.interestTags, ...(activity.keywords ?? [])].map(subjectKey)),
    };
    subjectsByActivity.set(activity, subjects);
  }
  return subjects;
}

export interface InterestMatch {
  typed: string;
  /** Set when the activity shares only the broad tag: a bus game, for a child who loves diggers. */
  through: Interest | null;
}

export function matchInterests(
  activity: Activity,
  groups: readonly InterestGroup[],
): InterestMatch[] {
  if (groups.length === 0) return [];
  const { tags, keys } = subjectsOf(activity);
  return groups.flatMap(({ tag, terms }): InterestMatch[] => {
    const exact = terms.find((term) => keys.has(term.key));
    if (exact) return [{ typed: exact.typed, through: null }];
    return tag && terms[0] && tags.includes(tag) ? [{ typed: terms[0].typed, through: tag }] : [];
  });
}
