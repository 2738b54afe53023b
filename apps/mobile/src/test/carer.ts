import { format } from 'node:util';
import { expect, jest } from '@jest/globals';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const NATIVE_STYLES = jest.requireActual<any>(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
).default;

configure({ asyncUtilTimeout: 20_000 });

export const visited = new Set<string>();
const faults = new Set<string>();
jest.spyOn(console, 'error').mockImplementation((...words) => void faults.add(format(...words)));

/** Notes what a browser forgives and a phone doesn't. */
function inspect(node: ReactTestInstance, host = ''): void {
  const { type, props, children } = node;
  if (props.route?.name && props.navigation?.isFocused()) visited.add(props.route.name);
  if (props.xml) return;
  const isHost = typeof type === 'string';
  for (const name of Object.keys((isHost && StyleSheet.flatten(props.style)) || {})) {
    if (!(name in NATIVE_STYLES)) faults.add(`A phone has no style called ${name}`);
  }
  const within = isHost ? type : host;
  for (const child of children) {
    if (typeof child !== 'string') inspect(child, within);
    else if (within !== 'Text') faults.add(`"${child}" is outside a Text`);
  }
}

export function expectNoFaults(): void {
  inspect(screen.UNSAFE_root);
  expect([...faults]).toEqual([]);
}

const wordsShown = () =>
  screen
    .queryAllByText(/./)
    .map(({ props }) => props.children)
    .join(' | ');

/** Waits for `check` to pass, then looks over all that is on the screen. */
export async function until<Result>(check: () => Result): Promise<Result> {
  const onTimeout = (error: Error) =>
    new Error(`${error.message.slice(0, 400)}\nOn the screen: ${wordsShown()}`);
  return waitFor(check, { interval: 20, onTimeout }).finally(expectNoFaults);
}

type Name = string | RegExp;

// Not `getBy`, which spends a second printing the whole tree each time that it misses.
const first = (name: Name, query: () => ReactTestInstance[]) =>
  until(() => {
    const [found] = query();
    if (!found) throw new Error(`Nothing matches ${name}`);
    return found;
  });

const byLabel = (label: string) => first(label, () => screen.queryAllByLabelText(label));
const byRole = (role: string, name: Name) =>
  first(name, () => screen.queryAllByRole(role, { name, disabled: false, busy: false }));

export const see = (text: Name) => first(text, () => screen.queryAllByText(text));
export const seeCount = (testId: string, count: number) =>
  until(() => expect(screen.queryAllByTestId(testId).length).toBe(count));

export const tap = async (name: Name, role = 'button') =>
  void fireEvent.press(await byRole(role, name));
export const openTab = (name: string) => tap(name, 'tab');
export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await byLabel(label), text);
export const switchOn = async (label: string) =>
  void fireEvent(await byLabel(label), 'valueChange', true);

/** Turns the wheel on an iPhone, or chooses from Android's list. */
export async function choose(label: string, option: string): Promise<void> {
  if (Platform.OS === 'ios') await tap(label);
  const isPicker = ({ type, props }: ReactTestInstance) =>
    /^RNC.*Picker$/.test(String(type)) && props.accessibilityLabel === label;
  const picker = await first(label, () => screen.UNSAFE_root.findAll(isPicker));
  const place = picker.props.items.findIndex((item: { label: string }) => item.label === option);
  const nativeEvent = { position: place, newIndex: place, newValue: option };
  fireEvent(picker, Platform.OS === 'ios' ? 'change' : 'select', { nativeEvent });
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
}

/** By the system's button on Android, which must not close the app. */
export async function goBack(): Promise<void> {
  if (Platform.OS === 'ios') return tap('Back');
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await byRole('button', 'Back');
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(exit).not.toHaveBeenCalled();
}
