import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { ChipRadios } from '@/components/Chip';
import { confirm } from '@/components/Dialog';
import { Row, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { attempt, showError, showToast } from '@/components/toast';
import { useClose } from '@/components/useClose';
import { childOption } from '@/features/children/labels';
import { chosenChildId, useChild, useChildren, type Child } from '@/features/children/useChildren';
import { CapturePanel } from './CapturePanel';
import { DateFields, TagFields, WordFields } from './DetailFields';
import { isWorthKeeping, type Draft } from './draft';
import { openDraft, useDraft } from './drafts';
import { saveDraft } from './saveDraft';
import type { DraftProblems } from './toMemories';
import { useRecentTags } from './useRecentTags';
import { useRecorder } from './useRecorder';

/** `activeChild` takes the memory if the draft's own child has been deleted. */
export function MemoryForm({ start, activeChild }: { start: Draft; activeChild: Child }) {
  const close = useClose();
  const [open] = useState(() => openDraft(start));
  const draft = useDraft(open);
  const recorder = useRecorder(open);
  const children = useChildren();
  const child = useChild(draft.childId) ?? activeChild;
  const knownTags = useRecentTags();
  // Problems belong to the draft that was checked, and go at the next change.
  const [checked, setChecked] = useState<{ draft: Draft; problems: DraftProblems }>();
  const problems = checked?.draft === draft ? checked.problems : {};
  const onChange = (changes: Partial<Draft>) => void attempt(() => open.change(changes));
  const fields = { draft, problems, onChange };
  const isKept = isWorthKeeping(draft);

  async function save() {
    await recorder.stop();
    const latest = open.get();
    const { saved, problems } = await saveDraft({ ...latest, childId: child.id }, knownTags);
    setChecked({ draft: latest, problems });
    // The field at fault may be off the screen.
    const [problem] = Object.values(problems);
    if (problem) showError(`Not saved yet. ${problem}.`);
    if (saved === 0) return;
    await open.close();
    showToast(saved === 1 ? 'Memory saved' : 'Two memories saved');
    close();
    if (!draft.original) await chosenChildId.set(child.id);
  }

  async function discard() {
    const agreed = await confirm({
      title: draft.original ? 'Discard your changes?' : 'Discard this draft?',
      text: draft.original ? 'The memory stays as it was.' : 'What you added here will be lost.',
      action: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (!agreed) return;
    await recorder.stop();
    await open.close();
    close();
  }

  return (
    <Screen
      title={draft.original ? 'Edit memory' : 'New memory'}
      subtitle={isKept ? `For ${child.name} · Draft kept` : `For ${child.name}`}
      actions={isKept && <IconButton icon="bin" label="Discard draft" onPress={discard} />}
      footer={<Button label="Save memory" disabled={draft.awaitsPhotos} onPress={save} />}
    >
      {children.length > 1 && (
        <ChipRadios
          label="Whose memory"
          options={children.map(childOption)}
          value={child.id}
          onChange={(childId) => onChange({ childId })}
        />
      )}
      {draft.activityTitle ? (
        <RowCard>
          <Row picture="🧩" title={draft.activityTitle} detail="Add something, or just save it." />
        </RowCard>
      ) : null}
      <CapturePanel open={open} recorder={recorder} error={problems.mediaKeys} />
      <WordFields {...fields} />
      <DateFields {...fields} child={child} />
      <TagFields {...fields} known={knownTags} />
      <RowCard>
        <SwitchRow
          picture="⭐"
          tone="sun"
          title="Star it"
          detail="A highlight of the month’s recap"
          value={draft.starred}
          onChange={(starred) => onChange({ starred })}
        />
        <SwitchRow
          picture="🔒"
          tone="plum"
          title="Only me"
          detail="Never on a share link"
          value={draft.onlyMe}
          onChange={(onlyMe) => onChange({ onlyMe })}
        />
      </RowCard>
    </Screen>
  );
}
