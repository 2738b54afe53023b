import {
  HAZARD_DETAILS,
  listInWords,
  monthsInWords,
  playAge,
  type Activity,
  type Allergen,
  type BirthDates,
} from '@planner/shared';
import { allergensInWords } from '../children/labels';
import { playAgeInWords } from '../children/playAgeInWords';

type Relative = BirthDates & { name: string; avoid: readonly Allergen[] };

/** Warnings that name this family's own children, most pressing first. */
export function familyCautions(
  activity: Activity,
  family: readonly Relative[],
  player: Relative | undefined,
  today: string,
): string[] {
  const allergies = family.flatMap(({ name, avoid }) => {
    const found = avoid.filter((allergen) => activity.allergens?.includes(allergen));
    return found.length > 0 ? `Involves ${allergensInWords(found)}, which ${name} avoids` : [];
  });
  const hazards = (activity.hazards ?? []).flatMap((hazard) => {
    const { name, fromMonth } = HAZARD_DETAILS[hazard];
    const tooYoung = family
      .filter((child) => playAge(child, today) < fromMonth)
      .map((child) => child.name);
    return tooYoung.length > 0 ? `${name}: keep away from ${listInWords(tooYoung)}` : [];
  });
  const early =
    player && playAge(player, today) < activity.minAgeMonths
      ? [
          `Made for ${monthsInWords(activity.minAgeMonths)} and up. ${player.name} is ${playAgeInWords(player, today)}`,
        ]
      : [];
  return [...allergies, ...hazards, ...early];
}
