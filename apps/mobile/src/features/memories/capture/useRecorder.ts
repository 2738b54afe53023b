import { MAX_VOICE_SECONDS, messageOf } from '@planner/shared';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { ask } from '@/components/Dialog';
import { attempt, showToast } from '@/components/toast';
import { keepMedia } from '@/data/media';
import { startRecording } from '@/device/recorder';
import { warnBeforeUnload } from '@/device/unloadWarning';
import type { OpenDraft } from './drafts';
import { watchRecording, type Ending, type Take } from './take';

const NOTES: Partial<Record<Ending, string>> = {
  interrupted: 'The recording stopped early. What you recorded is in your draft.',
  full: `That’s the full ${MAX_VOICE_SECONDS / 60} minutes. It’s all in your draft.`,
};

/** The recording exists only in memory, so a full disk gets another chance. Null if given up. */
async function keepPatiently(open: OpenDraft, bytes: Take['bytes']): Promise<string | null> {
  await open.whenSignedIn();
  try {
    return await keepMedia(bytes, 'voice');
  } catch (error) {
    const again = await ask({
      title: 'The recording isn’t saved yet',
      text: `This device may be full. Free some space, then try again. (${messageOf(error)})`,
      answers: [{ value: true, label: 'Try again' }],
      cancelLabel: 'Discard the recording',
    });
    return again && keepPatiently(open, bytes);
  }
}

async function keepTake(open: OpenDraft, { bytes, seconds, ending }: Take): Promise<void> {
  if (seconds === 0)
    throw new Error('That was too short to keep. Tap Record, talk, then tap Stop.');
  const earlier = open.get().voice;
  const key = await keepPatiently(open, bytes);
  if (!key) return;
  await open.change({ voice: { key, seconds } });
  const note = NOTES[ending] ?? (earlier && 'Recording replaced');
  const undo = { label: 'Undo', run: () => open.change({ voice: earlier }) };
  if (note) showToast(note, earlier ? undo : undefined);
}

/** Records into a draft. Leaving the screen or the app ends the recording and keeps it. */
export function useRecorder(open: OpenDraft) {
  const [seconds, setSeconds] = useState<number | null>(null);
  const current = useRef<{ end(ending: Ending): void; kept: Promise<void> }>(null);
  const mounted = useRef(true);

  useEffect(() => {
    mounted.current = true;
    const interrupt = () => current.current?.end('interrupted');
    const away = AppState.addEventListener('change', (to) => to === 'background' && interrupt());
    return () => {
      mounted.current = false;
      away.remove();
      interrupt();
    };
  }, []);

  const atRisk = seconds !== null;
  useEffect(() => (atRisk ? warnBeforeUnload?.() : undefined), [atRisk]);

  return {
    /** Null unless it is recording. */
    seconds,
    async start(): Promise<void> {
      const recording = await startRecording();
      if (!mounted.current) return void (await recording.finish());
      const { take, end } = watchRecording(recording, (heard) => setSeconds(Math.floor(heard)));
      setSeconds(0);
      const kept = attempt(async () => keepTake(open, await take)).then(() => setSeconds(null));
      current.current = { end, kept };
    },
    /** Resolves once any recording is in the draft. */
    async stop(): Promise<void> {
      current.current?.end('stopped');
      await current.current?.kept;
    },
  };
}
export type Recorder = ReturnType<typeof useRecorder>;
