import { WithLibrary } from '@/features/activities/WithLibrary';
import { Gate } from '@/features/billing/Gate';
import { WithChild } from '@/features/children/WithChild';
import { MemoryForm } from '@/features/memories/MemoryForm';

export function NewMemoryScreen({ route }: { route: { params?: { activityId?: string } } }) {
  const activityId = route.params?.activityId;
  return (
    <Gate feature="memory">
      <WithChild title="New memory">
        {(child) =>
          activityId ? (
            <WithLibrary>
              {({ byId }) => <MemoryForm child={child} activity={byId.get(activityId)} />}
            </WithLibrary>
          ) : (
            <MemoryForm child={child} />
          )
        }
      </WithChild>
    </Gate>
  );
}
