import type { ScratchPad } from './scratchPad';

export function scratchPadOf(storeId: string): ScratchPad {
  const key = `unwritten.${storeId}`;
  return {
    read: () => localStorage.getItem(key),
    write: (text) => (text ? localStorage.setItem(key, text) : localStorage.removeItem(key)),
  };
}
