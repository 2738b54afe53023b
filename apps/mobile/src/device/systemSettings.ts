import { Linking } from 'react-native';

/** Opens the place where a denied permission can be allowed. Null where no app may open it. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
