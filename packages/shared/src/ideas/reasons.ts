import type { Activity } from '../activity';
import { monthsInWords } from '../age';
import { AREA_NAMES } from '../eyfs';
import { capitalise } from '../text';
import type { Season } from '../vocabulary';
import { groupInterests, matchInterests } from './interests';

export interface ReasonContext {
  name: string;
  interests: readonly string[];
  age: number;
  season: Season;
}

/** Up to two true things about why this suits this child: "Ava loves water · new at 14 months". */
export function reasonFor(
  activity: Activity,
  { name, interests, age, season }: ReasonContext,
): string {
  const matches = matchInterests(activity, groupInterests(interests));
  const match = matches.find(({ through }) => !through) ?? matches[0];
  const area = activity.learningAreas?.[0];
  const reasons = [
    match &&
      (match.through
        ? `${capitalise(match.through)}, as ${name} loves ${match.typed}`
        : `${name} loves ${match.typed}`),
    activity.source === 'custom' && 'your own idea',
    activity.minAgeMonths === age &&
      (age === 0 ? 'right from birth' : `new at ${monthsInWords(age)}`),
    activity.seasons?.includes(season) && `good in ${season}`,
  ].filter((reason) => typeof reason === 'string');
  if (reasons.length === 0) {
    return area
      ? `Good for ${AREA_NAMES[area].plain.toLowerCase()}`
      : `Right for ${monthsInWords(age)}`;
  }
  const sentence = reasons.slice(0, 2).join(' · ');
  // A name keeps the case that its family gave it.
  return match ? sentence : capitalise(sentence);
}
