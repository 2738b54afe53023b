import { dateInWords, howOld } from '@planner/shared';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Button, IconButton } from '@/components/Button';
import { Missing } from '@/components/Missing';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useClose } from '@/components/useClose';
import { store } from '@/data/store';
import { useChild } from '@/features/children/useChildren';
import { editSlot } from '@/features/memories/capture/draft';
import { DraftNotices } from '@/features/memories/capture/DraftNotices';
import { keepDraft } from '@/features/memories/capture/drafts';
import { MemoryBody } from '@/features/memories/view/MemoryBody';
import { NoMemory } from '@/features/memories/view/NoMemory';
import { useMemory } from '@/features/memories/view/useMemory';

export function MemoryScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const navigation = useNavigation();
  const close = useClose();
  const found = useMemory(id);
  const child = useChild(found.data?.childId);
  if (!found.data) return <NoMemory {...found} />;
  if (!child) return <Missing what="memory" />;
  const { takenOn } = found.data;

  async function remove() {
    await store.delete('memories', id);
    close();
    showToast('Moved to Recently deleted', {
      label: 'Undo',
      run: () => store.restore('memories', id),
    });
    await keepDraft(editSlot(id), undefined);
  }

  return (
    <Screen
      title={dateInWords(takenOn)}
      subtitle={`${child.name} · ${howOld(child.birthDate, takenOn)}`}
      actions={<IconButton icon="bin" colour="coral" label="Delete" onPress={remove} />}
      footer={
        <Button
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate('EditMemory', { id })}
        />
      }
    >
      <DraftNotices memoryId={id} />
      <MemoryBody memory={found.data} />
    </Screen>
  );
}
