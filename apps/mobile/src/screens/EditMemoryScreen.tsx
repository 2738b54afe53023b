import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { dateToText } from '@/components/dateText';
import { WithChild } from '@/features/children/WithChild';
import { draftOf, editSlot } from '@/features/memories/capture/draft';
import { keptDraft } from '@/features/memories/capture/drafts';
import { MemoryForm } from '@/features/memories/capture/MemoryForm';
import { NoMemory } from '@/features/memories/view/NoMemory';
import { useMemory } from '@/features/memories/view/useMemory';

/** Once open it stays open, even if another phone deletes the memory. */
function Editor({ id }: { id: string }) {
  const found = useMemory(id);
  const memory = found.data;
  const [start, setStart] = useState(() => keptDraft(editSlot(id)));
  if (!start && memory) setStart(draftOf(memory, dateToText(memory.takenOn)));
  if (!start) return <NoMemory {...found} />;
  return (
    <WithChild title="Edit memory">
      {(child) => <MemoryForm start={start} activeChild={child} />}
    </WithChild>
  );
}

export function EditMemoryScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  return <Editor key={params.id} id={params.id} />;
}
