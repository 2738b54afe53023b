import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { DateField, dateTextSchema, dateToText } from '@/components/DateField';
import { useFormText } from '@/components/FormText';
import { Inline, Stack } from '@/components/Stack';
import type { DateRange } from './queries';

export const dateRangeSchema = z
  .object({ from: dateTextSchema, to: dateTextSchema })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The last day can’t be before the first',
  });

const rangeToText = ({ from, to }: DateRange) => ({
  from: dateToText(from),
  to: dateToText(to),
});

export const useDateRangeForm = (range: DateRange) =>
  useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: rangeToText(range),
    mode: 'onTouched',
  });

export function DateRangeFields({ control }: Pick<ReturnType<typeof useDateRangeForm>, 'control'>) {
  const from = useFormText({ control, name: 'from' });
  const to = useFormText({ control, name: 'to' });
  return (
    <Inline wrap style={styles.pair}>
      <Stack style={styles.field}>
        <DateField label="From" hint="Blank for the beginning" {...from} />
      </Stack>
      <Stack style={styles.field}>
        <DateField label="To" hint="Blank for today" {...to} />
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 152 },
});
