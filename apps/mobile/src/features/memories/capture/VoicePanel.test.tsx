import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { useRecorder } from './useRecorder';
import { VoicePanel } from './VoicePanel';

const mockPhone = { status: 'undetermined', answer: 'granted', asked: 0, calls: [] as string[] };

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: async () => ({ status: mockPhone.status }),
  requestRecordingPermissionsAsync: async () => {
    mockPhone.asked += 1;
    return { status: (mockPhone.status = mockPhone.answer) };
  },
  setAudioModeAsync: async () => undefined,
  AudioModule: {
    AudioRecorder: class {
      uri = 'file:///take.m4a';
      isRecording = true;
      getStatus = () => ({ durationMillis: 40_200 });
      prepareToRecordAsync = async () => mockPhone.calls.push('prepare');
      record = () => mockPhone.calls.push('record');
      stop = async () => mockPhone.calls.push('stop');
      release = () => mockPhone.calls.push('release');
    },
  },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => undefined,
  deactivateKeepAwake: async () => undefined,
}));
jest.mock('expo-file-system', () => ({
  File: class {
    delete = () => undefined;
    bytes = async () => Uint8Array.of(4, 2);
  },
}));
jest.mock('@/data/media', () => ({ keepMedia: async (bytes: Uint8Array) => bytes.join('') }));
jest.mock('@/components/Picture', () => ({ Picture: () => null }));

const change = jest.fn();
const open: any = { whenSignedIn: async () => undefined, get: () => ({ voice: null }), change };
const Panel = () => <VoicePanel voice={null} recorder={useRecorder(open)} />;

const listen = jest.spyOn(AppState, 'addEventListener');
const appGoes = (state: 'active' | 'background') =>
  act(async () => listen.mock.calls.forEach(([, listener]) => listener(state)));
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockPhone, { status: 'undetermined', answer: 'granted', asked: 0, calls: [] });
});

test('a denial explains itself, links to Settings and disables recording until allowed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mockPhone.answer = 'denied';
  render(<Panel />);
  await appGoes('active');
  expect(mockPhone.asked).toBe(0);
  await press('Record');
  expect(screen.getByText('The microphone is off')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Record', disabled: true })).toBeTruthy();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(mockPhone.calls).toEqual([]);

  mockPhone.status = 'granted';
  await appGoes('active');
  expect(screen.getByRole('button', { name: 'Record', disabled: false })).toBeTruthy();
}, 30_000);

test.each([
  ['the app', () => appGoes('background')],
  ['the screen', () => screen.unmount()],
])(
  'leaving %s puts the recording in the draft',
  async (_place, leave) => {
    render(<Panel />);
    await press('Record');
    await leave();
    await waitFor(() => expect(change).toHaveBeenCalledWith({ voice: { key: '42', seconds: 40 } }));
    expect(mockPhone.calls).toEqual(['prepare', 'record', 'stop', 'release']);
  },
  30_000,
);
