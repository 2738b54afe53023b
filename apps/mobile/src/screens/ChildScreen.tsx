import type { StaticScreenProps } from '@react-navigation/native';
import { Missing } from '@/components/Missing';
import { ChildForm } from '@/features/children/ChildForm';
import { useChild } from '@/features/children/useChildren';

export const AddChildScreen = () => <ChildForm />;

export function EditChildScreen({ route }: StaticScreenProps<{ id: string }>) {
  const child = useChild(route.params.id);
  return child ? <ChildForm key={child.id} child={child} /> : <Missing what="child" />;
}
