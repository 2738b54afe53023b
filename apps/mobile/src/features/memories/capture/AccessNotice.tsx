import { Button } from '@/components/Button';
import { ask } from '@/components/Dialog';
import { PermissionNotice } from '@/components/Notice';
import { openSystemSettings } from '@/device/systemSettings';

const REASONS = {
  microphone: {
    picture: '🎙️',
    title: 'The microphone is off',
    text: 'Voice notes need it, and it listens only while you record.',
  },
  camera: {
    picture: '📷',
    title: 'The camera is off',
    text: 'It is needed to take a photo from here.',
  },
  library: {
    picture: '🖼️',
    title: 'Photos are off',
    text: 'They are needed to add a photo that you already have. Only those you choose are read.',
  },
};

const showWayToSettings = () =>
  void ask({
    title: 'Your browser’s settings',
    text: 'Tap the icon beside this site’s address, set Microphone to Allow, then tap Ask again.',
    answers: [],
    cancelLabel: 'Got it',
  });

export function AccessNotice({ to, onAsk }: { to: keyof typeof REASONS; onAsk(): unknown }) {
  return (
    <PermissionNotice {...REASONS[to]}>
      {!openSystemSettings && <Button compact label="Find Settings" onPress={showWayToSettings} />}
      <Button compact kind="quiet" label="Ask again" onPress={onAsk} />
    </PermissionNotice>
  );
}
