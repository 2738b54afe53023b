import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { attempt, showError } from '@/components/toast';
import { photosLeftWaiting } from '@/device/photoPicker';
import { TYPE_LOOKS } from '../typeLooks';
import { addPhotos } from './addPhotos';
import { slotOf, type Draft } from './draft';
import { keptDrafts, openDraft, useKeptDrafts } from './drafts';
import { loadPhotoReader } from './photoRules';

const GLIMPSE_LENGTH = 50;

const routeOf = ({ original, activityId }: Draft) =>
  original
    ? ({ name: 'EditMemory', params: { id: original.id } } as const)
    : ({ name: 'NewMemory', params: activityId ? { activityId } : undefined } as const);

/** Mounted once for each sign-in. Reopens the draft that was behind the camera when the app ended. */
export function useDraftRescue(): void {
  const navigation = useNavigation();
  useEffect(() => {
    // Fetched ahead, so that photos can be added after the network has gone.
    loadPhotoReader().catch(console.warn);
    for (const draft of keptDrafts().filter(({ awaitsPhotos }) => awaitsPhotos)) {
      void attempt(async () => {
        const refusals = await addPhotos(openDraft(draft), photosLeftWaiting());
        if (refusals.length > 0) showError(refusals.join(' '));
        if (keptDrafts().map(slotOf).includes(slotOf(draft))) navigation.navigate(routeOf(draft));
      });
    }
  }, [navigation]);
}

function glimpseOf({ caption, text, activityTitle }: Draft): string {
  const letters = [...(caption || text || activityTitle || '').replace(/\s+/g, ' ').trim()];
  if (letters.length === 0) return 'Not saved yet';
  return letters.slice(0, GLIMPSE_LENGTH).join('') + (letters.length > GLIMPSE_LENGTH ? '…' : '');
}

/** The way back to every unfinished memory, or to the unsaved edit of one. */
export function DraftNotices({ memoryId }: { memoryId?: string }) {
  const navigation = useNavigation();
  const drafts = useKeptDrafts().filter(({ original }) => !memoryId || original?.id === memoryId);
  if (drafts.length === 0) return null;
  return (
    <RowCard>
      {drafts.map((draft) => (
        <Row
          key={slotOf(draft)}
          picture={TYPE_LOOKS[draft.type].picture}
          tone="sun"
          title={draft.original ? 'Finish your edit' : 'Finish your draft'}
          detail={glimpseOf(draft)}
          onPress={() => navigation.navigate(routeOf(draft))}
        />
      ))}
    </RowCard>
  );
}
