import { Archive } from '@/features/archive/Archive';
import { useActiveChild } from '@/features/children/useChildren';
import { NoChildYet } from '@/features/children/WithChild';

/** Unlike the other screens it outlasts a switch of child, so that a search carries over. */
export function MemoriesScreen() {
  const child = useActiveChild();
  return child ? <Archive child={child} /> : <NoChildYet title="Memories" />;
}
