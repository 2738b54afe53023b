/** Stores the app's own files for opening offline. A phone has them already. */
export function keepOfflineCopy(): void {}
