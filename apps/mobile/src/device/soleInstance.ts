/** Resolves once this is the only copy of the app that may open its store. A phone runs just one. */
export const becomeSoleInstance: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();
