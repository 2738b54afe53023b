import { ALLERGENS, HAZARD_DETAILS, HAZARDS } from '@planner/shared';
import type { Problem } from '../finding';
import type { WrittenActivity } from '../schema';
import { bannedMessage, bannedThingIn } from './banned';
import { ALLERGEN_SIGNS, HAZARD_SIGNS, type Signs } from './signs';
import { anyOf, firstMatch, sentencesOf } from './words';

const NOT_REAL = anyOf(
  '(?:toy|pretend|imaginary|invisible) \\w+, (?:picture|photo|drawing)s? of [^.]+',
  'g',
);
const MAKE_BELIEVE = anyOf('pretend, pretending, imagine, imaginary, mime, sing');
const KEPT_FROM_CHILD = anyOf(`
  out of (?:\\w+'s |their |your \\w+'s )?reach, beyond (?:their )?reach, for you, only you, adult,
  (?:stays?|keep [^.]+) in your (?:own )?hand, put [^.]+ away (?:first|before), yourself, sealed
`);

const INSTRUCTIONS = ['title', 'summary', 'materials', 'steps', 'easier', 'harder'] as const;

function realSentences(texts: readonly string[]): string[] {
  return sentencesOf(texts)
    .filter((sentence) => !MAKE_BELIEVE.test(sentence))
    .map((sentence) => sentence.replace(NOT_REAL, '_'));
}

export function* safetyProblems(activity: WrittenActivity): Generator<Problem> {
  for (const field of INSTRUCTIONS) {
    const thing = bannedThingIn([activity[field]].flat());
    if (thing) yield { field, message: bannedMessage(thing) };
  }

  const { minAgeMonths, easier, harder } = activity;
  const materials = realSentences(activity.materials);
  const steps = realSentences([...activity.steps, easier, harder]);
  const signIn = ({ except, untilMonth = Infinity, ...signs }: Signs) => {
    if (minAgeMonths >= untilMonth) return undefined;
    const tidy = (sentences: string[]) =>
      except ? sentences.map((sentence) => sentence.replace(except, '_')) : sentences;
    return firstMatch(tidy(materials), signs.materials) ?? firstMatch(tidy(steps), signs.steps);
  };
  const keptFromChild = (sign: string) => {
    const noun = (sign.split(' ').at(-1) ?? sign).replace(/s$/, '');
    return [...materials, ...steps, ...sentencesOf([activity.safety])].some(
      (sentence) => sentence.includes(noun) && KEPT_FROM_CHILD.test(sentence),
    );
  };

  for (const hazard of HAZARDS.filter((name) => !activity.hazards.includes(name))) {
    const sign = signIn(HAZARD_SIGNS[hazard]);
    const { fromMonth } = HAZARD_DETAILS[hazard];
    // A hazard with a first month is one of touch: a baby may watch while the adult draws.
    if (!sign || (fromMonth > 0 && keptFromChild(sign))) continue;
    const message =
      minAgeMonths >= fromMonth
        ? `lacks ${hazard}, though the text has "${sign}": add it`
        : `would need ${hazard} for "${sign}", which starts at ${fromMonth} months: raise the youngest age, or if the child only looks, say in the safety note that it stays out of reach`;
    yield { field: 'hazards', message };
  }
  for (const allergen of ALLERGENS.filter((name) => !activity.allergens.includes(name))) {
    const sign = signIn(ALLERGEN_SIGNS[allergen]);
    if (!sign) continue;
    yield {
      field: 'allergens',
      message: `lacks ${allergen}, though the text has "${sign}": add it (used packaging counts)`,
    };
  }
}
