import type { StaticScreenProps } from '@react-navigation/native';
import { Missing } from '@/components/Missing';
import { useMirror } from '@/data/mirror';
import { BuilderForm } from '@/features/activities/BuilderForm';
import { Gate } from '@/features/billing/Gate';

export function NewActivityScreen() {
  return (
    <Gate feature="builder">
      <BuilderForm />
    </Gate>
  );
}

/** What a family has already made stays theirs to edit and delete, with or without a plan. */
export function EditActivityScreen({ route }: StaticScreenProps<{ id: string }>) {
  const activity = useMirror((mirror) =>
    mirror.activities.find(({ id }) => id === route.params.id),
  );
  return activity ? (
    <BuilderForm key={activity.id} activity={activity} />
  ) : (
    <Missing what="activity" />
  );
}
