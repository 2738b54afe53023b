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

// A step left blank is skipped rather than refused.
function checkStep(text: string, context: z.RefinementCtx): void {
  const message = text && steps.element.safeParse(text).error?.issues[0]?.message;
  if (message) context.addIssue({ code: 'custom', message });
}

/** The Builder's fields, as typed, on their way to the one schema that the server checks too. */
export const builderSchema = z
  .object({
    title,
    steps: z
      .array(z.object({ text: z.string().trim().superRefine(checkStep) }))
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
