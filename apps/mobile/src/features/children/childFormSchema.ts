import { birthDateProblem, childSchema, daysBetween } from '@planner/shared';
import * as z from 'zod';
import { dateTextSchema } from '@/components/DateField';
import { today } from '@/components/useLocalTime';
import { chosenAndTypedSchema } from './typedList';

// No baby has survived a birth much over four months early, so a longer gap is a slip of the thumb.
const MOST_DAYS_EARLY = 140;

const { name, avatar, interests, avoid, notYet } = childSchema.shape;

/** `savedBirthDate` is let through unchecked, so that a child who has turned six can be edited. */
export function childFormSchema(savedBirthDate?: string) {
  const birthDate = dateTextSchema
    .pipe(z.string('Birth date required'))
    .superRefine((date, context) => {
      const problem = date === savedBirthDate ? null : birthDateProblem(date, today());
      if (problem) context.addIssue({ code: 'custom', message: problem });
    });
  return z
    .object({
      name,
      birthDate,
      avatar: avatar.unwrap(),
      interests: chosenAndTypedSchema.pipe(interests.unwrap()),
      dueDate: dateTextSchema,
      avoid: avoid.unwrap(),
      notYet: notYet.unwrap(),
    })
    .superRefine(({ birthDate: born, dueDate: due }, context) => {
      const daysEarly = due ? daysBetween(born, due) : 0;
      if (daysEarly >= 0 && daysEarly <= MOST_DAYS_EARLY) return;
      const message =
        daysEarly < 0
          ? 'That is before the birth date. Leave it empty unless they came early.'
          : 'That is more than 20 weeks after the birth date. Check both dates.';
      context.addIssue({ code: 'custom', path: ['dueDate'], message });
    });
}

export type ChildFormValues = z.input<ReturnType<typeof childFormSchema>>;
export type ChildFormResult = z.output<ReturnType<typeof childFormSchema>>;
