import {
  bandOf,
  GOAL_DETAILS,
  HAZARD_DETAILS,
  SKILL_FROM_MONTH,
  suitsWeather,
  WEATHER_KINDS,
} from '@planner/shared';
import type { Problem } from '../finding';
import type { WrittenActivity } from '../schema';
import { BAND_RULES } from './bands';

const OUTDOORS_IN_HEAT_FROM_MONTH = 6;

function* ageProblems(activity: WrittenActivity): Generator<Problem> {
  const { minAgeMonths, maxAgeMonths } = activity;
  const latest = minAgeMonths + BAND_RULES[bandOf(minAgeMonths)].widestRange - 1;
  if (maxAgeMonths < minAgeMonths) {
    yield {
      field: 'maxAgeMonths',
      message: `is below the youngest age: make it ${minAgeMonths} or more`,
    };
  }
  if (maxAgeMonths > latest) {
    yield {
      field: 'maxAgeMonths',
      message: `makes the range too wide for this age: make it ${latest} or less`,
    };
  }
  for (const skill of activity.needs) {
    const from = SKILL_FROM_MONTH[skill];
    if (minAgeMonths >= from) continue;
    yield {
      field: 'needs',
      message: `has ${skill}, which starts at ${from} months: raise the youngest age, or give help in the steps`,
    };
  }
  for (const hazard of activity.hazards) {
    const from = HAZARD_DETAILS[hazard].fromMonth;
    if (minAgeMonths >= from) continue;
    yield {
      field: 'hazards',
      message: `has ${hazard}, which a child may touch only from ${from} months: raise the youngest age, or take it out of the game (looking needs no tag)`,
    };
  }
}

function* learningProblems({ learningAreas, goals }: WrittenActivity): Generator<Problem> {
  for (const area of learningAreas) {
    if (goals.some((goal) => GOAL_DETAILS[goal].area === area)) continue;
    yield {
      field: 'learningAreas',
      message: `has ${area} but none of its goals: add one, or remove the area`,
    };
  }
  for (const goal of goals) {
    const { area } = GOAL_DETAILS[goal];
    if (learningAreas.includes(area)) continue;
    yield {
      field: 'goals',
      message: `has ${goal}, which belongs to ${area}: add that area, or remove the goal`,
    };
  }
}

function* momentProblems(activity: WrittenActivity): Generator<Problem> {
  const { timeSlots, energy, mess, setting, weatherOk, hazards } = activity;
  if (timeSlots.includes('evening') && (energy === 'busy' || mess === 'lots')) {
    yield {
      field: 'timeSlots',
      message: 'has evening, which is for calm play without lots of mess: remove evening',
    };
  }
  if (setting !== 'outdoor') return;
  if (!WEATHER_KINDS.some((weather) => suitsWeather(activity, weather))) {
    yield {
      field: 'weatherOk',
      message:
        'is only wet, when outdoor ideas are never suggested: make it a game for after rain, and add dry or cold',
    };
  }
  if (activity.minAgeMonths < OUTDOORS_IN_HEAT_FROM_MONTH && weatherOk.includes('hot')) {
    yield {
      field: 'weatherOk',
      message: 'sends a baby under 6 months outdoors in the heat: remove hot',
    };
  }
  const inDaylight = timeSlots.some((slot) => slot !== 'evening');
  if (inDaylight && weatherOk.includes('hot') && !hazards.includes('sun')) {
    yield { field: 'hazards', message: 'lacks sun, though this is outdoors on hot days: add it' };
  }
}

/** YAML drops what follows " #" and splits at a comma inside [ ], both without complaint. */
function* misreadText(activity: WrittenActivity): Generator<Problem> {
  for (const field of ['summary', 'steps', 'easier', 'harder', 'why', 'safety'] as const) {
    for (const sentence of [activity[field] ?? []].flat()) {
      if (/[.!?…]["'’”)]*$/.test(sentence)) continue;
      yield {
        field,
        message: `stops at "${sentence.slice(-30)}": end it with a full stop (in YAML, quote text that holds #)`,
      };
    }
  }
  for (const material of activity.materials.filter((name) => /^\p{Ll}/u.test(name))) {
    yield {
      field: 'materials',
      message: `has "${material}": start it with a capital (in YAML, quote one that holds a comma)`,
    };
  }
}

export function consistencyProblems(activity: WrittenActivity): Problem[] {
  return [ageProblems, learningProblems, momentProblems, misreadText].flatMap((rule) => [
    ...rule(activity),
  ]);
}
