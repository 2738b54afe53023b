import {
  AGE_BANDS,
  ALLERGENS,
  AREA_NAMES,
  CHARACTERISTICS,
  ENERGY_LEVELS,
  GOALS,
  HAZARD_DETAILS,
  HAZARDS,
  INTERESTS,
  LEARNING_AREAS,
  MESS_LEVELS,
  SEASONS,
  SETTINGS,
  SKILLS,
  TIME_SLOTS,
  WEATHER_KINDS,
  type LearningArea,
} from '@planner/shared';
import { VERDICTS, type WrittenActivity, type WrittenGuide } from '../schema';
import { hashOf } from '../sign-offs';
import {
  commaList,
  idList,
  lines,
  numberedLines,
  oneOf,
  optionalProse,
  prose,
  someOf,
  tidy,
  wholeNumber,
  type CellFormat,
} from './cells';

export interface Column {
  field: string;
  heading: string;
  /** In characters. */
  width: number;
  format: CellFormat;
}

export interface Layout {
  name: 'Activities' | 'Guides';
  /** The columns that an educator signs. */
  content: Column[];
  /** Those, with the verdict before them and the bookkeeping after. */
  columns: Column[];
}

const column = <F extends string>(field: F, heading: string, width: number, format = prose) => ({
  field,
  heading,
  width,
  format,
});

/** Written for the educator to read, and never read back. */
export const STATUS = column('status', 'Signed so far', 24);
export const ID = column('id', 'ID', 22);
export const ROW_CODE = column('rowCode', 'Row code', 16);

function layout<T>(
  name: Layout['name'],
  verdicts: readonly string[],
  content: (Column & { field: keyof T })[],
): Layout {
  const verdict = column('verdict', 'Verdict', 12, oneOf(verdicts));
  return { name, content, columns: [verdict, ...content, STATUS, ID, ROW_CODE] };
}

const areaNames = (area: LearningArea) => [AREA_NAMES[area].official, AREA_NAMES[area].plain];
const hazards = someOf(HAZARDS, (hazard) => [
  hazard.replace('-', ' '),
  HAZARD_DETAILS[hazard].name,
]);

export const ACTIVITY_LAYOUT = layout<WrittenActivity>('Activities', VERDICTS, [
  column('title', 'Title', 22),
  column('minAgeMonths', 'Youngest age (months)', 11, wholeNumber('months')),
  column('maxAgeMonths', 'Oldest age (months)', 11, wholeNumber('months')),
  column('hazards', 'Hazards', 14, hazards),
  column('safety', 'Safety note', 32, optionalProse),
  column('materials', 'Materials', 26, lines),
  column('steps', 'Steps', 72, numberedLines),
  column('easier', 'Make it easier', 30),
  column('harder', 'Make it harder', 30),
  column('say', 'Something to say', 26),
  column('why', 'Why it helps', 36),
  column('summary', 'Summary', 30),
  column('allergens', 'Allergens', 12, someOf(ALLERGENS)),
  column('needs', 'Skills needed', 12, someOf(SKILLS)),
  column('learningAreas', 'Areas of learning', 26, someOf(LEARNING_AREAS, areaNames)),
  column('goals', 'Early learning goals', 20, someOf(GOALS)),
  column('characteristic', 'Characteristic', 16, oneOf(CHARACTERISTICS)),
  column('minutes', 'Minutes of play', 10, wholeNumber('minutes')),
  column('prepMinutes', 'Minutes to set up', 10, wholeNumber('minutes')),
  column('mess', 'Mess', 9, oneOf(MESS_LEVELS)),
  column('energy', 'Energy', 9, oneOf(ENERGY_LEVELS)),
  column('timeSlots', 'Times of day', 12, someOf(TIME_SLOTS)),
  column('setting', 'Setting', 10, oneOf(SETTINGS)),
  column('weatherOk', 'Weather', 11, someOf(WEATHER_KINDS)),
  column('seasons', 'Seasons', 11, someOf(SEASONS)),
  column('interestTags', 'Interests', 13, someOf(INTERESTS)),
  column('keywords', 'Search words', 18, commaList),
  column('emoji', 'Picture', 9),
]);

export const GUIDE_LAYOUT = layout<WrittenGuide>(
  'Guides',
  ['approved', 'rewritten'],
  [
    // Not "3-5", which spreadsheets take for a date.
    column(
      'band',
      'Age',
      16,
      oneOf(AGE_BANDS, (band) => [`${band.replace('-', ' to ')} months`]),
    ),
    column('area', 'Area of learning', 24, oneOf(LEARNING_AREAS, areaNames)),
    column('notice', 'What you might notice', 55),
    column('ways', 'Three ways to help', 72, numberedLines),
    column('activityIds', 'Activities to try (IDs)', 30, idList),
  ],
);

export const LAYOUTS = [ACTIVITY_LAYOUT, GUIDE_LAYOUT];

export type Values = Record<string, unknown>;

export const cellText = ({ field, format }: Column, values: Values) =>
  tidy(String(format.write(values[field])));

export const fingerprint = ({ content }: Layout, values: Values) =>
  hashOf(content.map((each) => cellText(each, values))).slice(0, 12);

/**
 * What a row held when it was exported. The letter marks a withdrawn activity, and keeps a code
 * like 1234e5 from being taken for a number.
 */
export const rowCode = (sheet: Layout, values: Values) =>
  `${values.withdrawn ? 'w' : 'r'}${fingerprint(sheet, values)}`;
