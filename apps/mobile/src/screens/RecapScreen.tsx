import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Missing } from '@/components/Missing';
import { useChild } from '@/features/children/useChildren';
import { RecapView } from '@/features/recaps/RecapView';
import { isMonth } from '@/features/recaps/stage';

type Props = NativeStackScreenProps<{ Recap: { childId: string; month: string } }, 'Recap'>;

export function RecapScreen({ route: { params }, navigation }: Props) {
  const child = useChild(params.childId);
  if (!child || !isMonth(params.month)) return <Missing what="recap" />;
  return (
    <RecapView
      key={params.month}
      child={child}
      month={params.month}
      onChangeMonth={(month) => navigation.setParams({ month })}
    />
  );
}
