import { LEARNING_AREAS } from '@planner/shared';
import type { StaticScreenProps } from '@react-navigation/native';
import { Missing } from '@/components/Missing';
import { WithLibrary } from '@/features/activities/WithLibrary';
import { AreaGuideView } from '@/features/learning/AreaGuideView';

export function AreaGuideScreen({ route }: StaticScreenProps<{ area: string }>) {
  const area = LEARNING_AREAS.find((known) => known === route.params.area);
  return area ? (
    <WithLibrary>{(library) => <AreaGuideView area={area} library={library} />}</WithLibrary>
  ) : (
    <Missing what="guide" />
  );
}
