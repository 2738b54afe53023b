import { DATE_PATTERNS, dateInWords, formatTypedDate, parseTypedDate } from '@planner/shared';
import { formatWithMask } from 'react-native-mask-input';
import * as z from 'zod';
import { deviceDateOrder } from '@/device/locale';
import { TextField, type TextFieldProps } from './Field';

const order = deviceDateOrder();
const pattern = DATE_PATTERNS[order];
const mask = [...pattern].map((place) => (place === '/' ? place : /\d/));

export const dateToText = (date: string | null) => (date ? formatTypedDate(date, order) : '');
export const readDateText = (text: string) => parseTypedDate(text, order);

/** For forms: a date field's text becomes a calendar date, or null when it is blank. */
export const dateTextSchema = z.string().transform((text, context) => {
  if (!text.trim()) return null;
  const { date, problem } = readDateText(text);
  if (problem) context.addIssue({ code: 'custom', message: problem });
  return date ?? z.NEVER;
});

/** Digits typed in a row gain their slashes. A pasted or edited date is left as it came. */
function maskTyping(text: string, previous: string): string {
  const { masked } = formatWithMask({ text, mask });
  const isTyping = text.startsWith(previous) && /^\d+$/.test(text.slice(previous.length));
  return isTyping && formatWithMask({ text: previous, mask }).masked === previous ? masked : text;
}

interface DateFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Words for a date that has been understood. By default, "6 November 2025". */
  describe?(date: string): string;
}

export function DateField({
  value,
  onChangeText,
  describe = dateInWords,
  hint,
  ...props
}: DateFieldProps) {
  const { date } = readDateText(value);
  return (
    <TextField
      inputMode="numeric"
      placeholder={pattern}
      maxLength={40}
      value={value}
      onChangeText={(text) => onChangeText(maskTyping(text, value))}
      hint={date ? describe(date) : hint}
      {...props}
    />
  );
}
