import { groupInterests, matchInterests, plural, termKey, type Activity } from '@planner/shared';

/** What a typed interest matched and, given the ideas for an age, how many of them it finds. */
export function describeInterest(typed: string, ideas?: readonly Activity[] | null): string | null {
  const groups = groupInterests([typed]);
  const tag = groups[0]?.tag;
  const match = tag && termKey(tag) !== termKey(typed) ? `“${typed}” matches ${tag}` : null;
  if (!ideas) return match;
  const count = ideas.filter((activity) => matchInterests(activity, groups).length > 0).length;
  const found = count === 0 ? 'no ideas at this age yet' : `${plural(count, 'idea')} at this age`;
  return `${match ?? `“${typed}”`}: ${found}`;
}
