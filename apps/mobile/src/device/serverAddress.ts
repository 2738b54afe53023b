import { Platform } from 'react-native';

/** The web build is served by its own backend. A phone is told the address when it is built. */
export const serverAddress =
  Platform.OS === 'web'
    ? location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
