import { MAX_STEPS } from '@planner/shared';
import { useFieldArray, type Control } from 'react-hook-form';
import { Button, IconButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormText } from '@/components/FormText';
import type { BuilderResult, BuilderValues } from './builderSchema';

export function StepFields({
  control,
  error,
}: {
  control: Control<BuilderValues, unknown, BuilderResult>;
  error?: string;
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  return (
    <Field label="Steps" error={error}>
      {fields.map(({ id }, index) => (
        <FormText
          key={id}
          control={control}
          name={`steps.${index}.text`}
          label={`Step ${index + 1}`}
          placeholder={`Step ${index + 1}`}
          hideLabel
          multiline
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="close"
                colour="muted"
                label={`Remove step ${index + 1}`}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      <Button
        compact
        kind="secondary"
        icon="plus"
        label={fields.length < MAX_STEPS ? 'Add a step' : `Up to ${MAX_STEPS} steps`}
        disabled={fields.length >= MAX_STEPS}
        onPress={() => append({ text: '' }, { focusName: `steps.${fields.length}.text` })}
      />
    </Field>
  );
}
