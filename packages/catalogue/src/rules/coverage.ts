import {
  AGE_BANDS,
  bandOf,
  GOALS,
  INTERESTS,
  LEARNING_AREAS,
  OLDEST_MONTH,
  PRIME_AREAS,
  SEASONS,
  suitsWeather,
  TIME_SLOTS,
  WEATHER_KINDS,
  type Interest,
} from '@planner/shared';
import type { Finding } from '../finding';
import type { WrittenActivity } from '../schema';
import { BAND_RULES } from './bands';

export interface Quota {
  kind:
    | 'band'
    | 'total'
    | 'season'
    | 'goal'
    | 'start'
    | 'moment'
    | 'no materials'
    | 'outdoor'
    | 'area'
    | 'interest';
  name: string;
  have: number;
  need: number;
}

export const MONTHS = Array.from({ length: OLDEST_MONTH + 1 }, (_, month) => month);

const lessTenPerCent = (count: number) => Math.ceil(count * 0.9);

const quotasOver =
  (activities: readonly WrittenActivity[]) =>
  (
    kind: Quota['kind'],
    name: string,
    need: number,
    counts: (activity: WrittenActivity) => boolean,
  ): Quota => ({
    kind,
    name,
    need,
    have: activities.filter(counts).length,
  });

function interestFloor(interest: Interest, month: number): number {
  const comesLater = interest === 'dinosaurs' || interest === 'space';
  if (month >= (comesLater ? 36 : 24)) return 8;
  return month >= (comesLater ? 24 : 6) ? 4 : 0;
}

function startFloor(month: number): number {
  if (month === 0) return lessTenPerCent(35);
  return month <= 60 ? 4 : 0;
}

export const inRange = (activities: readonly WrittenActivity[], month: number) =>
  activities.filter((a) => a.minAgeMonths <= month && month <= a.maxAgeMonths);

export function monthQuotas(activities: readonly WrittenActivity[], month: number): Quota[] {
  const quota = quotasOver(inRange(activities, month));
  return [
    quota('start', 'starting this month', startFloor(month), (a) => a.minAgeMonths === month),
    ...TIME_SLOTS.flatMap((slot) =>
      [...WEATHER_KINDS, null].map((weather) =>
        quota(
          'moment',
          `${slot} in ${weather ?? 'unknown'} weather`,
          month < 3 ? 25 : 35,
          (a) => a.timeSlots.includes(slot) && suitsWeather(a, weather),
        ),
      ),
    ),
    quota('no materials', 'no materials', 15, (a) => a.materials.length === 0),
    quota('outdoor', 'outdoor', month < 6 ? 0 : 10, (a) => a.setting === 'outdoor'),
    ...(month < 24 ? PRIME_AREAS : LEARNING_AREAS).map((area) =>
      quota('area', `main area ${area}`, 8, (a) => a.learningAreas[0] === area),
    ),
    ...INTERESTS.map((interest) =>
      quota('interest', `interest ${interest}`, interestFloor(interest, month), (a) =>
        a.interestTags.includes(interest),
      ),
    ),
  ];
}

export function wholeQuotas(activities: readonly WrittenActivity[]): Quota[] {
  const quota = quotasOver(activities);
  const total = AGE_BANDS.reduce((sum, band) => sum + BAND_RULES[band].count, 0);
  return [
    quota('total', 'all activities', total, () => true),
    ...AGE_BANDS.map((band) =>
      quota(
        'band',
        `band ${band}`,
        lessTenPerCent(BAND_RULES[band].count),
        (a) => bandOf(a.minAgeMonths) === band,
      ),
    ),
    ...SEASONS.map((season) =>
      quota('season', `season ${season}`, 50, (a) => a.seasons.includes(season)),
    ),
    ...GOALS.map((goal) => quota('goal', `goal ${goal}`, 15, (a) => a.goals.includes(goal))),
  ];
}

export function coverageFindings(activities: readonly WrittenActivity[]): Finding[] {
  const shortfalls = (subject: string, quotas: Quota[]) =>
    quotas
      .filter(({ have, need }) => have < need)
      .map(({ name, have, need }) => ({
        file: 'activities',
        subject,
        field: name,
        message: `has ${have} of the ${need} needed: write ${need - have} more`,
      }));
  return [
    ...shortfalls('all ages', wholeQuotas(activities)),
    ...MONTHS.flatMap((month) => shortfalls(`month ${month}`, monthQuotas(activities, month))),
  ];
}

export function newShortfalls(
  before: readonly WrittenActivity[],
  after: readonly WrittenActivity[],
) {
  const key = ({ subject, field }: Finding) => `${subject} ${field}`;
  const known = new Set(coverageFindings(before).map(key));
  return coverageFindings(after).filter((finding) => !known.has(key(finding)));
}
