import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { accessOf, type Permission } from './access';
import { takeFromCache } from './cacheFile';

export interface Recording {
  seconds(): number;
  /** False once the system has taken the microphone away, as for a call. */
  isLive(): boolean;
  finish(): Promise<Uint8Array<ArrayBuffer>>;
}

export const microphonePermission: Permission = {
  read: () => getRecordingPermissionsAsync().then(accessOf),
  ask: () => requestRecordingPermissionsAsync().then(accessOf),
};

const AWAKE_TAG = 'voice-note';
const { ios, android, web, ...common } = RecordingPresets.HIGH_QUALITY;
// The native class takes its own platform's options at the top level.
const OPTIONS = {
  ...common,
  numberOfChannels: 1,
  bitRate: 64_000,
  ...(Platform.OS === 'ios' ? ios : android),
};

/** Not expo-audio's hook, which discards a recording when its screen closes. */
export async function startRecording(): Promise<Recording> {
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  function release() {
    recorder.release();
    deactivateKeepAwake(AWAKE_TAG).catch(console.warn);
  }
  try {
    // A screen that locked itself would end the recording.
    await activateKeepAwakeAsync(AWAKE_TAG);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (cause) {
    release();
    throw new Error('The microphone didn’t start. Another app may be using it.', { cause });
  }
  const file = new File(recorder.uri ?? '');
  return {
    seconds: () => recorder.getStatus().durationMillis / 1000,
    isLive: () => recorder.isRecording,
    async finish() {
      await recorder.stop().finally(release);
      return takeFromCache(file);
    },
  };
}
