import { birthDateProblem, childSchema, daysBetween } from '@planner/shared';
import * as z from 'zod';
import { dateTextSchema } from '@/components/dateText';
import { chosenAndTypedSchema } from './typedList';

// A longer gap than 20 weeks is a slip of the thumb.
const MOST_DAYS_EARLY = 140;

const { name, avatar, interests, avoid, notYet } = childSchema.shape;

export function dueDateProblem(birthDate: string, dueDate: string): string | null {
  const daysEarly = daysBetween(birthDate, dueDate);
  if (daysEarly < 0) return 'That is before the birth date. Leave it empty unless they came early.';
  return daysEarly > MOST_DAYS_EARLY
    ? 'That is more than 20 weeks after the birth date. Check both dates.'
    : null;
}

/** The saved date is let through unchecked, so that a child who has turned six can be edited. */
export const birthDateRule = (today: string, savedBirthDate?: string) => (date: string) =>
  date === savedBirthDate ? null : birthDateProblem(date, today);

export function childFormSchema(birthProblem: ReturnType<typeof birthDateRule>) {
  const birthDate = dateTextSchema
    .pipe(z.string('Birth date required'))
    .superRefine((date, context) => {
      const problem = birthProblem(date);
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
      const message = due && dueDateProblem(born, due);
      if (message) context.addIssue({ code: 'custom', path: ['dueDate'], message });
    });
}

export type ChildFormValues = z.input<ReturnType<typeof childFormSchema>>;
export type ChildFormResult = z.output<ReturnType<typeof childFormSchema>>;
