import type { Activity } from '@planner/shared';
import { useMemo } from 'react';
import { dateToText } from '@/components/dateText';
import { today } from '@/components/useLocalTime';
import { WithLibrary } from '@/features/activities/WithLibrary';
import { Gate } from '@/features/billing/Gate';
import { WithChild } from '@/features/children/WithChild';
import { blankDraft, newSlot } from '@/features/memories/capture/draft';
import { keptDraft } from '@/features/memories/capture/drafts';
import { MemoryForm } from '@/features/memories/capture/MemoryForm';

export function NewMemoryScreen({ route }: { route: { params?: { activityId?: string } } }) {
  const activityId = route.params?.activityId;
  const begun = useMemo(() => keptDraft(newSlot(activityId)), [activityId]);
  const form = (activity?: Activity) => (
    <WithChild title="New memory">
      {(child) => (
        <MemoryForm
          activeChild={child}
          start={begun ?? blankDraft(child.id, dateToText(today()), activity)}
        />
      )}
    </WithChild>
  );
  return (
    <Gate key={activityId} feature="memory" exempt={Boolean(begun)}>
      {activityId ? <WithLibrary>{({ byId }) => form(byId.get(activityId))}</WithLibrary> : form()}
    </Gate>
  );
}
