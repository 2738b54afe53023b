export interface ScratchPad {
  read(): string | null;
  /** Stored by the time that it returns. Null empties the pad. */
  write(text: string | null): void;
}

/** Null on a phone, which has no tab to close or reload in the middle of a write. */
export const scratchPadOf: ((storeId: string) => ScratchPad) | null = null;
