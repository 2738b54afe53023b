import { formatTypedDate, parseTypedDate } from '@planner/shared';
import * as z from 'zod';
import { deviceDateOrder } from '@/device/locale';

export const dateOrder = deviceDateOrder();

export const dateToText = (date: string | null) => (date ? formatTypedDate(date, dateOrder) : '');
export const readDateText = (text: string) => parseTypedDate(text, dateOrder);

/** For forms: a date field's text becomes a calendar date, or null when it is blank. */
export const dateTextSchema = z.string().transform((text, context) => {
  if (!text.trim()) return null;
  const { date, problem } = readDateText(text);
  if (problem) context.addIssue({ code: 'custom', message: problem });
  return date ?? z.NEVER;
});
