import { lengthInWords, MAX_VOICE_SECONDS } from '@planner/shared';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { microphonePermission } from '@/device/recorder';
import { VoicePlayer } from '../VoicePlayer';
import { AccessNotice } from './AccessNotice';
import type { VoiceNote } from './draft';
import { usePermission } from './usePermission';
import type { Recorder } from './useRecorder';

interface VoicePanelProps {
  voice: VoiceNote | null;
  recorder: Recorder;
  error?: string;
}

export function VoicePanel({ voice, recorder: { seconds, start, stop }, error }: VoicePanelProps) {
  const microphone = usePermission(microphonePermission);
  const recording = seconds !== null;
  return (
    <Field label="Voice note" hideLabel error={error}>
      {microphone.denied && <AccessNotice to="microphone" onAsk={microphone.obtain} />}
      <Card tone={recording ? 'coral' : 'plum'}>
        {voice && !recording ? (
          <VoicePlayer mediaKey={voice.key} seconds={voice.seconds} />
        ) : (
          <Stack gap="xs">
            <Text variant="display" role="timer" aria-level={undefined} centred>
              {lengthInWords(seconds ?? 0)}
            </Text>
            <Text variant="small" centred aria-live="polite">
              {recording ? 'Recording, for up' : 'Up'} to {MAX_VOICE_SECONDS / 60} minutes
            </Text>
          </Stack>
        )}
        {recording ? (
          <Button key="stop" kind="hero" icon="stop" label="Stop" onPress={stop} />
        ) : (
          <Button
            kind={voice ? 'quiet' : 'hero'}
            icon="microphone"
            label={voice ? 'Record again' : 'Record'}
            disabled={microphone.denied}
            onPress={async () => (await microphone.obtain()) && start()}
          />
        )}
      </Card>
    </Field>
  );
}
