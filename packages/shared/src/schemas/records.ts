import * as z from 'zod';
import {
  ALLERGENS,
  AVATARS,
  OLDEST_MONTH,
  SEASONS,
  SETTINGS,
  SKILLS,
  TIME_SLOTS,
  WEATHER_KINDS,
} from '../vocabulary';
import {
  calendarDateSchema,
  idSchema,
  localTimeSchema,
  mediaKeySchema,
  optional,
  requiredTextSchema,
  textSchema,
} from './fields';

export const MAX_INTERESTS = 10;
export const MAX_STEPS = 20;
export const MAX_PHOTOS = 10;
export const MAX_TAGS = 20;
export const MAX_MEMORY_TEXT = 5000;
export const MAX_VOICE_SECONDS = 300;
export const MAX_MEDIA_BYTES = 30 * 1024 * 1024;
export const MAX_MEGAPIXELS = 120;
export const DAYS_UNTIL_PURGE = 30;

const interestsSchema = z
  .array(requiredTextSchema('Interest', 40))
  .max(MAX_INTERESTS, `Choose up to ${MAX_INTERESTS} interests`)
  .default([]);

export const childSchema = z.object({
  name: requiredTextSchema('Name', 40),
  birthDate: calendarDateSchema,
  interests: interestsSchema,
  avatar: z.enum(AVATARS).default('fox'),
  dueDate: optional(calendarDateSchema),
  avoid: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).default([]),
  notYet: z.array(z.enum(SKILLS)).max(SKILLS.length).default([]),
  /** When the carer last confirmed `notYet`, so that the app can ask again a month on. */
  notYetConfirmedOn: optional(calendarDateSchema),
  hiddenIds: z.array(idSchema).max(2000).default([]),
});

const minutesMessage = 'Minutes must be a whole number from 1 to 180';
const monthsMessage = `Age must be from 0 to ${OLDEST_MONTH} months`;
const monthsSchema = z.int(monthsMessage).min(0, monthsMessage).max(OLDEST_MONTH, monthsMessage);

export const customActivitySchema = z
  .object({
    title: requiredTextSchema('Title', 80),
    steps: z
      .array(requiredTextSchema('Step', 500))
      .min(1, 'Add at least one step')
      .max(MAX_STEPS, `An activity can have up to ${MAX_STEPS} steps`),
    materials: z
      .array(requiredTextSchema('Material', 100))
      .max(30, 'List up to 30 materials')
      .default([]),
    minutes: z.int(minutesMessage).min(1, minutesMessage).max(180, minutesMessage),
    minAgeMonths: monthsSchema,
    maxAgeMonths: monthsSchema,
    timeSlots: z.array(z.enum(TIME_SLOTS)).min(1, 'Choose at least one time of day').max(3),
    setting: z.enum(SETTINGS),
    interestTags: interestsSchema,
  })
  .refine((activity) => activity.minAgeMonths <= activity.maxAgeMonths, {
    path: ['maxAgeMonths'],
    message: 'The oldest age can’t be below the youngest',
  });

export const favouriteSchema = z.object({ activityId: idSchema });

export const suggestionSetSchema = z.object({
  childId: idSchema,
  localTime: localTimeSchema,
  timeSlot: z.enum(TIME_SLOTS),
  season: z.enum(SEASONS),
  weather: optional(z.enum(WEATHER_KINDS)),
  /** Three to five, unless the carer's own choices left fewer. */
  activityIds: z.array(idSchema).min(1).max(5),
});

export const MEMORY_TYPES = ['photo', 'voice', 'text'] as const;
export type MemoryType = (typeof MEMORY_TYPES)[number];

export const memorySchema = z
  .object({
    childId: idSchema,
    type: z.enum(MEMORY_TYPES),
    text: optional(textSchema('Text', MAX_MEMORY_TEXT)),
    caption: optional(textSchema('Caption', 300)),
    mediaKeys: z
      .array(mediaKeySchema)
      .max(MAX_PHOTOS, `A memory holds up to ${MAX_PHOTOS} photos`)
      .default([]),
    durationSec: optional(z.int().min(0).max(MAX_VOICE_SECONDS)),
    takenOn: calendarDateSchema,
    tags: z
      .array(requiredTextSchema('Tag', 40))
      .max(MAX_TAGS, `Use up to ${MAX_TAGS} tags`)
      .default([]),
    activityId: optional(idSchema),
    /** Kept with the memory, so that it outlives a deleted activity and needs no catalogue to show. */
    activityTitle: optional(textSchema('Activity title', 80)),
    starred: z.boolean().default(false),
    onlyMe: z.boolean().default(false),
  })
  .superRefine(({ type, text, mediaKeys, activityId }, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (type === 'photo' && mediaKeys.length === 0) refuse('mediaKeys', 'Add at least one photo');
    if (type === 'voice' && mediaKeys.length !== 1) refuse('mediaKeys', 'Record one voice note');
    if (type === 'text' && mediaKeys.length > 0)
      refuse('mediaKeys', 'A written memory holds no files');
    // "We did this" is a memory in itself, with or without words.
    if (type === 'text' && !text && !activityId) refuse('text', 'Write a few words');
  });

/** Every kind of record that a phone writes, by its name in `/api/v1/KIND/:id`. */
export const recordSchemas = {
  children: childSchema,
  memories: memorySchema,
  activities: customActivitySchema,
  favourites: favouriteSchema,
  'suggestion-sets': suggestionSetSchema,
};
export type RecordKind = keyof typeof recordSchemas;
export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

export type FieldsOf<Kind extends RecordKind> = z.output<(typeof recordSchemas)[Kind]>;
export type InputOf<Kind extends RecordKind> = z.input<(typeof recordSchemas)[Kind]>;
