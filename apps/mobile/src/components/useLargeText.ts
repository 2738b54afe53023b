import { useTextScale } from '@/device/textScale';

/** From this size on, what sat side by side is stacked, and decoration gives way to words. */
export const useLargeText = () => useTextScale() >= 1.4;
