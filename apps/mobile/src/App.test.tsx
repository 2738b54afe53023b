import { clipboard, keychain, leaveAndReturn, openLink, setConnected } from './test/nativeSide';
import { afterAll, expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { App } from './App';
import { endSession } from './data/session';
import { linking } from './navigation/routes';
import {
  choose,
  fill,
  goBack,
  openTab,
  see,
  seeCount,
  switchOn,
  tap,
  until,
  visited,
} from './test/carer';
import { setClock } from './test/clock';
import { PHOTO, played, RECORDING, shared } from './test/mediaModules';
import { server } from './test/networking';
import { notifications } from './test/notifications';
import { databases } from './test/sqliteModule';

const EMAIL = 'carer@example.com';
const onServer = (kind: string) =>
  [...server.state.records.values()].filter((record) => record.kind === kind);

async function signIn() {
  await fill('Email', EMAIL);
  await tap('Email me a code');
  await see(/We sent 6 digits/);
  await fill('Sign-in code', server.codeFor(EMAIL) ?? '');
  await tap('Sign in');
}

async function addAvaAndGetIdeas() {
  await fill('Name', 'Ava');
  await fill('Birth date', '2026-01-05');
  await tap('Water', 'checkbox');
  await tap('Save for Ava');
  await tap('For Ava today');
  await tap('Start trial');
  await seeCount('activity-title', 5);
  await tap(/^Not for us:/);
  await tap('1 hidden idea');
  await see('Never suggested for Ava');
  await goBack();
  await see('Refresh');
  fireEvent.press(screen.getAllByTestId('activity-title')[0]!);
  await tap('Favourite');
  await until(() => expect(onServer('favourites')).toHaveLength(1));
}

async function writeAMemoryOffline() {
  setConnected(false);
  await tap('We did this');
  await tap('Words', 'radio');
  await fill('What happened?', 'Zoë’s first splash');
  await tap('Save memory');
  await see('Why it helps');
  await goBack();
  await see('Refresh');
  await goBack();
  await openTab('Memories');
  await see('Pending');
  expect(onServer('memories')).toEqual([]);
  setConnected(true);
  await see('Synced');
}

async function keepAPhotoAndAVoiceNote() {
  await tap('New memory');
  await tap('Photo', 'radio');
  await tap('Choose photos');
  await see('This was taken on 2 March 2027.');
  await fill('Caption', 'Puddles');
  await tap('Save memory');
  await tap('New memory');
  await tap('Voice', 'radio');
  await tap('Record');
  await tap('Stop');
  await tap('Play voice note');
  await until(() => expect(played).toEqual([RECORDING.toString()]));
  await tap('Save memory');
  await until(() => expect(onServer('memories')).toHaveLength(3));
  const uploads = [...server.state.media.values()].map((bytes) => Buffer.from(bytes));
  expect(uploads).toEqual([PHOTO, RECORDING]);
}

async function lookBackAndExport() {
  await fill('Search memories', 'pudd');
  await seeCount('memory', 1);
  await tap('Puddles');
  await tap('Send or save photo 1');
  await until(() =>
    expect(shared).toEqual([{ name: 'Ava 2027-03-10 Puddles.jpeg', content: PHOTO }]),
  );
  await tap('Edit');
  await fill('Caption', 'Puddles & boots');
  await tap('Save memory');
  await see('Puddles & boots');
  await goBack();
  await tap('Month so far');
  await tap('Save March as a PDF');
  await tap('Make a PDF for Ava');
  await until(() => expect(shared[1]?.name).toMatch(/^Ava memories .*\.pdf$/));
  expect(String(shared[1]?.content)).toContain(PHOTO.toString('base64'));
  expect(String(shared[1]?.content)).toContain('Zoë’s first splash');
  await goBack();
  await see('March so far');
  await goBack();
}

async function shareWithRelatives() {
  await tap('Share links');
  await tap('New link');
  await tap('Create link for Ava');
  await tap('Copy link');
  await until(() => expect(clipboard.text).toMatch(/\/s\/[\w-]{32}$/));
  await tap('Revoke');
  await tap('Revoke link');
  await see('No longer active');
  await goBack();
}

async function browseAndBuild() {
  await openTab('Browse');
  await tap('Create your own activity');
  await fill('Title', 'Marmalade parade');
  await goBack();
  await tap('Keep editing');
  await fill('Step 1', 'March round the table');
  await tap('Save activity');
  await tap('Edit');
  await see('Edit activity');
  await goBack();
  await see('We did this');
  await goBack();
  await fill('Search activities', 'marmalde parade');
  await see('Mine');
}

async function goThroughSettings() {
  await openTab('Settings');
  await tap('Location');
  await see(/December is summer/);
  for (const [row, words] of [
    ['Ava', 'Save for Ava'],
    ['Recently deleted', 'Nothing here'],
    ['How children learn', 'You might notice'],
    ['About these activities', 'Goals, not tests'],
  ] as const) {
    await tap(row);
    await see(words);
    await goBack();
  }
  await openTab('Today');
  await tap('Numbers and shapes');
  await see('Three everyday ways to help');
  await goBack();
}

const expectRemindersFrom = (first: Date) =>
  until(() => {
    expect(notifications.triggers.length).toBeGreaterThan(7);
    expect(notifications.triggers[0]?.at).toEqual(first);
  });

async function setAReminder() {
  expect(notifications.prompts).toBe(0);
  await switchOn('Daily reminder');
  await see('Notifications are off');
  expect(notifications).toMatchObject({ prompts: 1, triggers: [] });
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  notifications.allowed = true;
  leaveAndReturn();
  await expectRemindersFrom(new Date(2027, 2, 11, 9));
  await until(() => expect(screen.queryAllByText('Notifications are off').length).toBe(0));
  await choose('Hour', '22');
  await see(/07:00.*20:00/);
  await choose('Hour', '17');
  await expectRemindersFrom(new Date(2027, 2, 11, 17));

  await openTab('Settings');
  openLink('activityplanner://plans');
  await see('Family plan');
  openLink('activityplanner://gallery');
  await see('Opens a dialog');
  notifications.tap(notifications.triggers[0]!.notification);
  await see('For Ava today');
}

async function signOutAndReturnWithoutFiles() {
  await openTab('Settings');
  await tap('Sign out');
  await see('Email me a code');
  await until(() => expect(notifications.triggers).toEqual([]));
  new Directory(Paths.document, 'media').delete();
  await signIn();
  await expectRemindersFrom(new Date(2027, 2, 11, 17));
  await tap('Puddles & boots');
  await tap('Send or save photo 1');
  await until(() => expect(shared[2]?.content).toEqual(PHOTO));
  await goBack();
}

async function deleteTheAccount() {
  await openTab('Settings');
  await tap('Delete account');
  await tap('Delete my account');
  await tap('Delete everything');
  await see('Your account has been deleted');
  await until(() => expect(notifications.triggers).toEqual([]));
  expect(server.state.users.size).toBe(0);
  expect(databases.size).toBe(0);
  expect(new Directory(Paths.document, 'media').list()).toEqual([]);
  expect(keychain.has('sign-in')).toBe(false);
}

// After a failure, the sync loop would keep Jest alive.
afterAll(() => endSession());

test('a carer uses every screen of the phone app', async () => {
  setClock(new Date(2027, 2, 10, 10));
  // Updates come when they come, as on a phone, and not in React's test batches.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App />);

  await signIn();
  await addAvaAndGetIdeas();
  await writeAMemoryOffline();
  await keepAPhotoAndAVoiceNote();
  await lookBackAndExport();
  await shareWithRelatives();
  await browseAndBuild();
  await goThroughSettings();
  await setAReminder();
  await signOutAndReturnWithoutFiles();
  await deleteTheAccount();

  const screens: any = linking.config?.screens;
  expect([...visited].sort()).toEqual(Object.keys({ ...screens, ...screens.Tabs.screens }).sort());
}, 180_000);
