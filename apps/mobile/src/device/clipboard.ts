import { setStringAsync } from 'expo-clipboard';

/** False when a browser would not allow it. */
export const copyText = (text: string) => setStringAsync(text);
