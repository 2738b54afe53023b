/** A phone has no tab to close or reload. */
export const warnBeforeUnload: (() => () => void) | null = null;
