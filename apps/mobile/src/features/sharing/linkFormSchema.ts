import { daysAfter, monthsAfter } from '@planner/shared';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { readDateText } from '@/components/dateText';
import { today } from '@/components/useLocalTime';

/** A date field counts only while its chip is chosen, so text left in a hidden one blocks nothing. */
export const linkFormSchema = z
  .object({
    childId: z.string(),
    scope: z.enum(['all', 'from']),
    from: z.string(),
    expiry: z.enum(['never', 'week', 'month', 'date']),
    until: z.string(),
  })
  .transform((values, context) => {
    function read(field: 'from' | 'until', earliest = '') {
      const { date = '', problem } = readDateText(values[field]);
      const message = problem ?? (date < earliest && 'That day has passed. Choose today or later.');
      if (message) context.addIssue({ code: 'custom', path: [field], message });
      return date;
    }
    const lastDay = {
      never: () => null,
      week: () => daysAfter(today(), 7),
      month: () => monthsAfter(today(), 1),
      date: () => read('until', today()),
    }[values.expiry]();
    return {
      childId: values.childId,
      scopeFrom: values.scope === 'from' ? read('from') : null,
      expiresAt: lastDay ? endOfDay(parseISO(lastDay)).toISOString() : null,
    };
  });

export type LinkFormValues = z.input<typeof linkFormSchema>;
