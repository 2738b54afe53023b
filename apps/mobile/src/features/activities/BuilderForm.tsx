import { zodResolver } from '@hookform/resolvers/zod';
import {
  capitalise,
  OLDEST_MONTH,
  playAge,
  SETTINGS,
  TIME_SLOTS,
  type FieldsOf,
} from '@planner/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChipChecks, ChipRadios } from '@/components/Chip';
import { confirm } from '@/components/Dialog';
import { Field, TextField } from '@/components/Field';
import { firstMessage, FormText, useFormText } from '@/components/FormText';
import { Screen } from '@/components/Screen';
import { Select } from '@/components/Select';
import { showError } from '@/components/toast';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { today } from '@/components/useLocalTime';
import type { Stored } from '@/data/rows';
import { store } from '@/data/store';
import { InterestPicker } from '../children/InterestPicker';
import { useActiveChild } from '../children/useChildren';
import { builderSchema, toBuilderValues } from './builderSchema';
import { SETTING_LABELS } from './labels';
import { MONTH_OPTIONS } from './monthOptions';
import { StepFields } from './StepFields';

const SLOT_OPTIONS = TIME_SLOTS.map((value) => ({ value, label: capitalise(value) }));
const SETTING_OPTIONS = SETTINGS.map((value) => ({ value, label: SETTING_LABELS[value] }));

function blankActivity(age: number): FieldsOf<'activities'> {
  const ages = { minAgeMonths: age, maxAgeMonths: Math.min(age + 12, OLDEST_MONTH) };
  return {
    title: '',
    steps: [''],
    materials: [],
    minutes: 10,
    ...ages,
    timeSlots: [...TIME_SLOTS],
    setting: 'indoor',
    interestTags: [],
  };
}

export function BuilderForm({ activity }: { activity?: Stored<'activities'> }) {
  const navigation = useNavigation();
  const child = useActiveChild();
  const [shown] = useState(activity);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(builderSchema),
    defaultValues: toBuilderValues(shown ?? blankActivity(child ? playAge(child, today()) : 0)),
  });
  const { errors, isDirty } = formState;
  const releaseGuard = useLeaveGuard(isDirty);
  const materials = useFormText({ control, name: 'materials' });

  const save = handleSubmit(
    async (fields) => {
      if (shown) await store.edit('activities', shown, fields);
      const next = shown
        ? StackActions.pop()
        : StackActions.replace('Activity', { id: await store.create('activities', fields) });
      releaseGuard();
      navigation.dispatch(next);
    },
    // A text field with an error takes the focus. The rest may be scrolled out of sight.
    ({ title, minutes, ...others }) =>
      !title &&
      !minutes &&
      showError(firstMessage(Object.values(others).flat()) ?? 'Check the steps'),
  );

  async function remove({ id, title }: Stored<'activities'>) {
    if (
      !(await confirm({
        title: `Delete “${title}”?`,
        text: 'Memories of playing it stay in the journal.',
        action: 'Delete activity',
      }))
    )
      return;
    releaseGuard();
    navigation.dispatch(StackActions.popToTop());
    await store.delete('activities', id);
  }

  return (
    <Screen
      title={shown ? 'Edit activity' : 'Your own activity'}
      subtitle="Private to your account"
      footer={<Button label="Save activity" onPress={save} />}
    >
      <FormText control={control} name="title" label="Title" />
      <StepFields control={control} error={firstMessage(errors.steps)} />
      <TextField
        label="Materials"
        hint="One on each line"
        multiline
        {...materials}
        error={firstMessage(errors.materials)}
      />
      <FormText control={control} name="minutes" label="Minutes" inputMode="numeric" />
      {(['minAgeMonths', 'maxAgeMonths'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <Select
              label={name === 'minAgeMonths' ? 'Youngest age' : 'Oldest age'}
              options={MONTH_OPTIONS}
              value={field.value}
              onChange={field.onChange}
              error={errors[name]?.message}
            />
          )}
        />
      ))}
      <Field label="Time of day" error={errors.timeSlots?.message}>
        <Controller
          control={control}
          name="timeSlots"
          render={({ field }) => (
            <ChipChecks
              label="Time of day"
              options={SLOT_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Field label="Where">
        <Controller
          control={control}
          name="setting"
          render={({ field }) => (
            <ChipRadios
              label="Where"
              options={SETTING_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Controller
        control={control}
        name="interestTags"
        render={({ field }) => (
          <InterestPicker
            label="Interests"
            age={null}
            value={field.value}
            onChange={field.onChange}
            error={firstMessage(errors.interestTags)}
          />
        )}
      />
      {shown && <Button kind="danger" label="Delete activity" onPress={() => remove(shown)} />}
    </Screen>
  );
}
