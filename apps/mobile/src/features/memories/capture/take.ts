import { MAX_VOICE_SECONDS } from '@planner/shared';
import type { Recording } from '@/device/recorder';

const TICK_MS = 250;

export type Ending = 'stopped' | 'interrupted' | 'full';

export interface Take {
  bytes: Uint8Array<ArrayBuffer>;
  seconds: number;
  ending: Ending;
}

/** Watches a recording until it ends, for whatever reason, and always hands over what it has. */
export function watchRecording(recording: Recording, onTick: (seconds: number) => void) {
  let heard = 0;
  // A phone's recorder reports zero once the system has stopped it.
  const measure = () => (heard = Math.max(heard, recording.seconds()));
  let end: (ending: Ending) => void = () => undefined;
  const ended = new Promise<Ending>((resolve) => (end = resolve));

  const timer = setInterval(() => {
    onTick(measure());
    if (heard >= MAX_VOICE_SECONDS) end('full');
    else if (!recording.isLive()) end('interrupted');
  }, TICK_MS);

  const take = ended.then(async (ending): Promise<Take> => {
    clearInterval(timer);
    const seconds = Math.min(Math.round(measure()), MAX_VOICE_SECONDS);
    return { seconds, ending, bytes: await recording.finish() };
  });
  return { take, end };
}
