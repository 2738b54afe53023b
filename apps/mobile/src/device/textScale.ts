import { useWindowDimensions } from 'react-native';

/** How many times larger than usual the carer has set their text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
