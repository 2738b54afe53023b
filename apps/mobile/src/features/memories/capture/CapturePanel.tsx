import { dateInWords } from '@planner/shared';
import { Button } from '@/components/Button';
import { dateToText, readDateText } from '@/components/dateText';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { attempt } from '@/components/toast';
import { useToday } from '@/components/useLocalTime';
import { useDraft, type OpenDraft } from './drafts';
import { PhotoPanel } from './PhotoPanel';
import { dateOfPhotos } from './photoRules';
import { setAsideInWords } from './saveDraft';
import { TypeSwitch } from './TypeSwitch';
import type { Recorder } from './useRecorder';
import { VoicePanel } from './VoicePanel';

interface CapturePanelProps {
  open: OpenDraft;
  recorder: Recorder;
  error?: string;
}

/** The choice of type, and the photos or the recorder that go with it. */
export function CapturePanel({ open, recorder, error }: CapturePanelProps) {
  const draft = useDraft(open);
  const today = useToday();
  const photoDate = draft.type === 'photo' && dateOfPhotos(draft.photos, today);
  const isUndated = readDateText(draft.dateText).date === today;
  const setAside = setAsideInWords(draft);
  return (
    <>
      <TypeSwitch
        value={draft.type}
        onChange={(type) => attempt(() => Promise.all([recorder.stop(), open.change({ type })]))}
      />
      {draft.type === 'photo' && <PhotoPanel open={open} error={error} />}
      {draft.type === 'voice' && <VoicePanel voice={draft.voice} {...{ recorder, error }} />}
      {photoDate && photoDate !== today && isUndated && (
        <Notice picture="📅" text={`This was taken on ${dateInWords(photoDate)}.`}>
          <Button
            compact
            label="Use that date"
            onPress={() => open.change({ dateText: dateToText(photoDate) })}
          />
        </Notice>
      )}
      {setAside ? (
        <Text variant="small" colour="muted">
          This draft also has {setAside}.
        </Text>
      ) : null}
    </>
  );
}
