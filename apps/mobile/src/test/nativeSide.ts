// Stands in for a phone's Swift and Kotlin. Import it before the app: every library's own
// JavaScript then runs as it would on a phone. The file system is Expo's own in-memory one.
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import { AppState, Linking } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { leaveInCache, mediaModules, permission } from './mediaModules';
import { connection } from './networking';
import './notifications';
import { ExpoSQLite } from './sqliteModule';

export const keychain = new Map<string, string>();
export const clipboard = { text: '' };

const sha256 = (data: string | Uint8Array) => createHash('sha256').update(data).digest();
const readAsset = (name: string) => readFileSync(join(__dirname, '../../assets/generated', name));

const network = Object.assign(new (globalThis.expo as any).NativeModule(), {
  getNetworkStateAsync: async () => connection,
});

const MODULES: Record<string, object> = {
  ...mediaModules,
  ExpoSQLite,
  ExpoNetwork: network,
  ExpoAsset: { downloadAsync: async (name: string) => leaveInCache(name, readAsset(name)) },
  ExpoClipboard: { setStringAsync: async (text: string) => Boolean((clipboard.text = text)) },
  ExpoCrypto: {
    randomUUID,
    digest: (_name: string, output: Uint8Array, data: Uint8Array) => output.set(sha256(data)),
    digestStringAsync: async (_name: string, text: string) => sha256(text).toString('hex'),
  },
  ExpoLocation: {
    ...permission('Foreground'),
    getCurrentPositionAsync: async () => ({ coords: { latitude: -41 } }),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  },
};

// Libraries tell a phone from a server by this, and time their effects differently.
Object.assign(globalThis, { navigator: { product: 'ReactNative' } });

const core = jest.requireMock<any>('expo-modules-core');
const presetModule = core.requireNativeModule;
core.requireNativeModule = (name: string) => MODULES[name] ?? presetModule(name);

jest.mock('../../assets/generated/activities.catalogue', () => 'activities.catalogue');
jest.mock('../../assets/generated/search-index.catalogue', () => 'search-index.catalogue');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<any>('react-native-safe-area-context/jest/mock').default,
);

/** Gives the way to send an event to whoever is listening to one of React Native's modules. */
function eventsOf(module: typeof AppState | typeof Linking) {
  const listeners = new Set<(event: unknown) => void>();
  jest.spyOn(module as any, 'addEventListener').mockImplementation((_name, listener: any) => {
    const own = (event: unknown) => listener(event);
    listeners.add(own);
    return { remove: () => listeners.delete(own) };
  });
  return (event: unknown) => [...listeners].forEach((listener) => listener(event));
}

const tellAppState = eventsOf(AppState);
const tellLinking = eventsOf(Linking);
AppState.currentState = 'active';

export const openLink = (url: string) => tellLinking({ url });

export function leaveAndReturn(): void {
  for (const state of ['background', 'active'] as const) {
    tellAppState((AppState.currentState = state));
  }
}

export function setConnected(isConnected: boolean): void {
  connection.isConnected = isConnected;
  network.emit('onNetworkStateChanged', connection);
}
