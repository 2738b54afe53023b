/** Has the browser ask before the tab is closed or reloaded, until the result is called. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}
