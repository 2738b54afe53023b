import { WithLibrary } from '@/features/activities/WithLibrary';
import { Gate } from '@/features/billing/Gate';
import { WithChild } from '@/features/children/WithChild';
import { IdeasView } from '@/features/ideas/IdeasView';

export function IdeasScreen() {
  return (
    <Gate feature="ideas">
      <WithChild title="Today’s ideas">
        {(child) => (
          <WithLibrary>{(library) => <IdeasView child={child} library={library} />}</WithLibrary>
        )}
      </WithChild>
    </Gate>
  );
}
