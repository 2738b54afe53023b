import { ALLERGENS, HAZARD_DETAILS, HAZARDS } from '@planner/shared';
import type { Problem } from '../finding';
import type { WrittenActivity } from '../schema';
import { bannedMessage, bannedThingIn } from './banned';
import { ALLERGEN_SIGNS, HAZARD_SIGNS, type Signs } from './signs';
import { anyOf, firstMatch, sentencesOf, without } from './words';

const NOT_THERE = `(?:toy|pretend|imaginary|invisible) \\w+, (?:picture|photo|drawing)s? of [^.]+,
  (?:no|without) (?:\\w+ )?\\w+(?: or \\w+)?, (?:rolled into|to stand for|to be) (?:an? |the )?\\w+`;
const MAKE_BELIEVE = 'pretend, pretending, imagine, mime, sing';
const KEPT_FROM_CHILD = `out of (?:their |your \\w+'s )?reach, beyond (?:their |your \\w+'s )?reach, for you,
  only you, for the adult, (?:stays?|keep [^.]+) in your (?:own )?hand, put [^.]+ away (?:first|before), sealed`;

const INSTRUCTIONS = ['title', 'summary', 'materials', 'steps', 'easier', 'harder'] as const;

function wordFinder(activity: WrittenActivity) {
  const materials = without(sentencesOf(activity.materials), NOT_THERE);
  const instructions = sentencesOf([...activity.steps, activity.easier, activity.harder]);
  const steps = without(
    instructions.filter((sentence) => !anyOf(MAKE_BELIEVE).test(sentence)),
    NOT_THERE,
  );
  return {
    signOf({ except, untilMonth = Infinity, outdoors, ...words }: Signs) {
      if (activity.minAgeMonths >= untilMonth) return undefined;
      const realSteps = outdoors && activity.setting !== 'outdoor' ? [] : steps;
      return (
        firstMatch(without(materials, except), words.materials) ??
        firstMatch(without(realSteps, except), words.steps)
      );
    },
    isKeptFromChild(sign: string) {
      const noun = (sign.split(' ').at(-1) ?? sign).replace(/s$/, '');
      return [...materials, ...steps, ...sentencesOf([activity.safety])].some(
        (sentence) => sentence.includes(noun) && anyOf(KEPT_FROM_CHILD).test(sentence),
      );
    },
  };
}

/** Banned things, and hazards and allergens that the text has and the tags lack. */
export function* safetyProblems(activity: WrittenActivity): Generator<Problem> {
  for (const field of INSTRUCTIONS) {
    const thing = bannedThingIn([activity[field]].flat());
    if (thing) yield { field, message: bannedMessage(thing) };
  }

  const { signOf, isKeptFromChild } = wordFinder(activity);
  for (const hazard of HAZARDS.filter((name) => !activity.hazards.includes(name))) {
    const sign = signOf(HAZARD_SIGNS[hazard]);
    const { fromMonth } = HAZARD_DETAILS[hazard];
    // A hazard with a first month is one of touch: a baby may watch while the adult draws.
    // The warning for heat is about the adult's own work, so from its month it is always needed.
    const excusable = hazard === 'heat' ? activity.minAgeMonths < fromMonth : fromMonth > 0;
    if (!sign || (excusable && isKeptFromChild(sign))) continue;
    const message =
      activity.minAgeMonths >= fromMonth
        ? `lacks ${hazard}, though the text has "${sign}": add it`
        : `would need ${hazard} for "${sign}", which starts at ${fromMonth} months: raise the youngest age, or if the child only looks, name it in the safety note as out of reach`;
    yield { field: 'hazards', message };
  }
  for (const allergen of ALLERGENS.filter((name) => !activity.allergens.includes(name))) {
    const sign = signOf(ALLERGEN_SIGNS[allergen]);
    if (!sign) continue;
    const message = `lacks ${allergen}, though the text has "${sign}": add it (used packaging counts)`;
    yield { field: 'allergens', message };
  }
}
