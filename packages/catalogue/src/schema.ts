import {
  AGE_BANDS,
  ALLERGENS,
  CHARACTERISTICS,
  ENERGY_LEVELS,
  GOALS,
  HAZARDS,
  INTERESTS,
  LEARNING_AREAS,
  MESS_LEVELS,
  OLDEST_MONTH,
  SEASONS,
  SETTINGS,
  SKILLS,
  TIME_SLOTS,
  WEATHER_KINDS,
} from '@planner/shared';
import { z } from 'zod';

const MISSING = 'is missing: fill it in';

const expecting = (cure: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined || input === null ? MISSING : cure,
});

const text = (longest: number) =>
  z
    .string(expecting('must be text: put quotes round any text that holds a colon'))
    .trim()
    .min(1, MISSING)
    .max(longest, `is too long: keep it to ${longest} characters`)
    .regex(/^\P{Cc}*$/u, 'must be one line: remove the line break or control character');

const wholeNumber = (least: number, most: number) => {
  const cure = `must be a whole number from ${least} to ${most}`;
  return z.int(expecting(cure)).min(least, cure).max(most, cure);
};

const oneOf = <const T extends readonly string[]>(values: T) =>
  z.enum(values, {
    error: ({ input }) =>
      `${input ? `can't be ${JSON.stringify(input)}` : 'is missing'}: choose from ${values.join(', ')}`,
  });

const listOf = <T extends z.ZodType>(item: T, least: number, most: number) => {
  const cure = `must list ${least === most ? least : `${least} to ${most}`}: add or remove some`;
  return z
    .array(item, expecting('must be a list: write [] for none'))
    .min(least, cure)
    .max(most, cure)
    .refine((items) => new Set(items).size === items.length, 'lists one twice: remove the repeat');
};

const someOf = <const T extends readonly string[]>(values: T, least = 0, most = values.length) =>
  listOf(oneOf(values), least, most);

const fields = <T extends z.ZodRawShape>(shape: T) =>
  z.strictObject(shape, {
    error: (issue) =>
      issue.code === 'unrecognized_keys'
        ? `has no field called ${issue.keys.join(', ')}: correct or remove it`
        : 'must be a set of "name: value" lines: check its indentation',
  });

const id = text(80).regex(
  /^[a-z0-9]+(-[a-z0-9]+)*$/,
  'must be lower-case words joined by hyphens, like flannel-ferry',
);

export const activitySchema = fields({
  id,
  version: wholeNumber(1, 9999),
  withdrawn: z.literal(true, 'must be true: remove it to offer the activity').optional(),
  title: text(80),
  emoji: text(16),
  summary: text(250),
  minAgeMonths: wholeNumber(0, OLDEST_MONTH),
  maxAgeMonths: wholeNumber(0, OLDEST_MONTH),
  minutes: wholeNumber(1, 180),
  prepMinutes: wholeNumber(0, 60),
  mess: oneOf(MESS_LEVELS),
  energy: oneOf(ENERGY_LEVELS),
  timeSlots: someOf(TIME_SLOTS, 1),
  setting: oneOf(SETTINGS),
  weatherOk: someOf(WEATHER_KINDS, 1),
  seasons: someOf(SEASONS),
  interestTags: someOf(INTERESTS, 1, 3),
  keywords: listOf(text(40), 0, 12),
  materials: listOf(text(150), 0, 12),
  steps: listOf(text(400), 3, 6),
  say: text(300),
  easier: text(400),
  harder: text(400),
  why: text(400),
  learningAreas: someOf(LEARNING_AREAS, 1, 3),
  goals: someOf(GOALS, 1),
  characteristic: oneOf(CHARACTERISTICS),
  needs: someOf(SKILLS),
  hazards: someOf(HAZARDS),
  allergens: someOf(ALLERGENS),
  safety: text(500).optional(),
});
export type WrittenActivity = z.infer<typeof activitySchema>;

export const guideSchema = fields({
  band: oneOf(AGE_BANDS),
  area: oneOf(LEARNING_AREAS),
  notice: text(600),
  ways: listOf(text(300), 3, 3),
  activityIds: listOf(id, 2, 3),
});
export type WrittenGuide = z.infer<typeof guideSchema>;

export const guideId = ({ band, area }: Pick<WrittenGuide, 'band' | 'area'>) => `${band}/${area}`;

/** What an educator can sign. */
export type Signable = WrittenActivity | WrittenGuide;

export const isActivity = (entry: Signable) => 'steps' in entry;
export const idOf = (entry: Signable) => (isActivity(entry) ? entry.id : guideId(entry));

export const characteristicSchema = fields({
  characteristic: oneOf(CHARACTERISTICS),
  title: text(80),
  meaning: text(600),
  notice: text(600),
  help: text(600),
});

export const educatorSchema = fields({ name: text(100), qualification: text(150) });
export type Educator = z.infer<typeof educatorSchema>;

export const VERDICTS = ['approved', 'rewritten', 'withdrawn'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const signOffSchema = educatorSchema.extend({
  /** An activity's id, or a guide's, like "12-17/maths". */
  id: text(80),
  verdict: oneOf(VERDICTS),
  role: oneOf(['writer', 'reviewer']),
  signedAt: z.iso.datetime('must be a time in UTC, like 2027-01-06T10:00:00Z'),
  hash: text(64),
});
export type SignOff = z.infer<typeof signOffSchema>;
