export function keepOfflineCopy(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(console.warn);
}
