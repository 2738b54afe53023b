import { customActivitySchema, type FieldsOf } from '@planner/shared';
import * as z from 'zod';
import { chosenAndTypedSchema } from '../children/typedList';

const {
  title,
  steps,
  materials,
  minutes,
  minAgeMonths,
  maxAgeMonths,
  timeSlots,
  setting,
  interestTags,
} = customActivitySchema.shape;

/** The Builder's fields, as typed, on their way to the one schema that the server checks too. */
export const builderSchema = z
  .object({
    title,
    // A step left blank is skipped rather than refused.
    steps: z
      .array(z.object({ text: steps.element.or(z.string().trim().length(0)) }))
      .transform((rows) => rows.map(({ text }) => text).filter(Boolean))
      .pipe(steps),
    materials: z
      .string()
      .transform((lines) => lines.split('\n').filter((line) => line.trim()))
      .pipe(materials.unwrap()),
    minutes: z
      .string()
      .transform((text) => Number(text.replace(/m(in(ute)?s?)?\s*$/i, '')))
      .pipe(minutes),
    minAgeMonths,
    maxAgeMonths,
    timeSlots,
    setting,
    interestTags: chosenAndTypedSchema.pipe(interestTags.unwrap()),
  })
  .superRefine((activity, context) => {
    const issue = customActivitySchema
      .safeParse(activity)
      .error?.issues.find(({ path }) => path[0] === 'maxAgeMonths');
    if (issue) context.addIssue({ code: 'custom', path: issue.path, message: issue.message });
  });

export type BuilderValues = z.input<typeof builderSchema>;
export type BuilderResult = z.output<typeof builderSchema>;

export function toBuilderValues(activity: FieldsOf<'activities'>): BuilderValues {
  const { title, minAgeMonths, maxAgeMonths, timeSlots, setting } = activity;
  return {
    title,
    steps: activity.steps.map((text) => ({ text })),
    materials: activity.materials.join('\n'),
    minutes: String(activity.minutes),
    minAgeMonths,
    maxAgeMonths,
    timeSlots,
    setting,
    interestTags: { chosen: activity.interestTags, typed: '' },
  };
}
