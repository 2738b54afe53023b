import { DATE_PATTERNS, dateInWords } from '@planner/shared';
import { formatWithMask } from 'react-native-mask-input';
import { dateOrder, readDateText } from './dateText';
import { TextField, type TextFieldProps } from './Field';

export { dateTextSchema, dateToText, readDateText } from './dateText';

const pattern = DATE_PATTERNS[dateOrder];
const mask = [...pattern].map((place) => (place === '/' ? place : /\d/));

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
  /** Why a real date can't be taken, if it can't. */
  problemWith?(date: string): string | null;
}

export function DateField({
  value,
  onChangeText,
  describe = dateInWords,
  problemWith,
  hint,
  error,
  ...props
}: DateFieldProps) {
  const { date, problem } = readDateText(value);
  // "06/11/20" is on its way to 2025, so a fault is named only once the mask is full.
  const isFull = formatWithMask({ text: value, mask }).masked.length === pattern.length;
  const fault = isFull ? (date ? problemWith?.(date) : problem) : null;
  return (
    <TextField
      inputMode="numeric"
      placeholder={pattern}
      maxLength={40}
      value={value}
      onChangeText={(text) => onChangeText(maskTyping(text, value))}
      hint={date ? describe(date) : hint}
      error={error ?? fault ?? undefined}
      {...props}
    />
  );
}
