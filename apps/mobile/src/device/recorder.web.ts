import { accessOf, type Permission } from './access';
import type { Recording } from './recorder';

// Not expo-audio, which on the web prompts when the permission is read, and loses the recording
// when the microphone goes away.

const release = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** Null if the carer or the browser refuses. */
function openMicrophone(): Promise<MediaStream | null> {
  return navigator.mediaDevices.getUserMedia({ audio: true }).catch((cause: Error) => {
    if (cause.name === 'NotAllowedError') return null;
    throw new Error('No microphone was found, or another app is using it.', { cause });
  });
}

export const microphonePermission: Permission = {
  async read() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return accessOf({ status: state });
  },
  async ask() {
    const stream = await openMicrophone();
    if (stream) release(stream);
    return stream ? 'granted' : 'denied';
  },
};

export async function startRecording(): Promise<Recording> {
  const stream = await openMicrophone();
  if (!stream) throw new Error('The browser didn’t allow the microphone.');
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  const startedAt = performance.now();
  return {
    seconds: () => (performance.now() - startedAt) / 1000,
    isLive: () => stream.getTracks().some((track) => track.readyState === 'live' && !track.muted),
    async finish() {
      recorder.stop();
      release(stream);
      return new Uint8Array(await (await recorded).arrayBuffer());
    },
  };
}
