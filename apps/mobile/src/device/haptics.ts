import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A small buzz for a choice made. A phone that can't buzz has lost nothing, so it only logs. */
export function tick(): void {
  if (Platform.OS !== 'web') Haptics.selectionAsync().catch(console.warn);
}
