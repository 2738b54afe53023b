import { reminderTimeSchema } from '@planner/shared';
import { useState } from 'react';
import { Field } from '@/components/Field';
import { Select } from '@/components/Select';
import { Inline, Stack } from '@/components/Stack';
import { attempt } from '@/components/toast';

const steps = (count: number, step: number) =>
  Array.from({ length: count }, (_, place) => String(place * step).padStart(2, '0'));
const toOptions = (values: string[]) =>
  [...new Set(values)].sort().map((value) => ({ value, label: value }));

/** A time outside the allowed range stays on show beside its error, and is never passed on. */
export function TimePicker({ time, onChange }: { time: string; onChange(time: string): unknown }) {
  const [refused, setRefused] = useState<{ time: string; reason?: string } | null>(null);
  const [hour = '', minute = ''] = (refused?.time ?? time).split(':');

  function pick(picked: string) {
    const { error } = reminderTimeSchema.safeParse(picked);
    setRefused(error ? { time: picked, reason: error.issues[0]?.message } : null);
    if (!error) void attempt(() => onChange(picked));
  }

  return (
    <Field label="Reminder time" hideLabel error={refused?.reason}>
      <Inline>
        <Stack grow>
          <Select
            label="Hour"
            options={toOptions(steps(24, 1))}
            value={hour}
            onChange={(next) => pick(`${next}:${minute}`)}
          />
        </Stack>
        <Stack grow>
          <Select
            label="Minutes"
            options={toOptions([...steps(12, 5), minute])}
            value={minute}
            onChange={(next) => pick(`${hour}:${next}`)}
          />
        </Stack>
      </Inline>
    </Field>
  );
}
