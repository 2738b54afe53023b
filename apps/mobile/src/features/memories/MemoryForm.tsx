import { zodResolver } from '@hookform/resolvers/zod';
import { memorySchema, type Activity } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { DateField, dateTextSchema, dateToText } from '@/components/DateField';
import { firstMessage, FormText, useFormText } from '@/components/FormText';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { today } from '@/components/useLocalTime';
import { store } from '@/data/store';
import { withTyped } from '@/features/children/typedList';
import type { Child } from '@/features/children/useChildren';

const formSchema = (childId: string, activity?: Activity) =>
  z
    .object({
      text: z.string(),
      takenOn: dateTextSchema
        .pipe(z.string('Enter a date'))
        .refine((date) => date <= today(), 'Choose today or an earlier date'),
      tags: z.string(),
    })
    .transform(({ tags, ...typed }): z.input<typeof memorySchema> => ({
      ...typed,
      childId,
      type: 'text',
      tags: withTyped([], tags),
      activityId: activity?.id,
      activityTitle: activity?.title,
    }))
    .pipe(memorySchema);

export function MemoryForm({ child, activity }: { child: Child; activity?: Activity }) {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema(child.id, activity)),
    defaultValues: { text: '', takenOn: dateToText(today()), tags: '' },
  });
  const date = useFormText({ control, name: 'takenOn' });
  const release = useLeaveGuard(formState.isDirty);
  const save = handleSubmit(async (memory) => {
    await store.create('memories', memory);
    showToast('Memory saved');
    release();
    navigation.goBack();
  });
  return (
    <Screen
      title="New memory"
      subtitle={child.name}
      footer={<Button label="Save memory" onPress={() => save()} />}
    >
      {activity && (
        <RowCard>
          <Row picture="🧩" title={activity.title} detail="Add a few words, or just save it." />
        </RowCard>
      )}
      <FormText control={control} name="text" label="What happened?" multiline />
      <DateField label="Date" {...date} />
      <FormText
        control={control}
        name="tags"
        label="Tags"
        hint="Separate tags with commas"
        autoCapitalize="none"
        error={firstMessage(formState.errors.tags)}
      />
    </Screen>
  );
}
