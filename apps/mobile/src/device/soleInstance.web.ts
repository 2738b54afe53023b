const LOCK = 'planner-store';
// A page that is reloading holds the lock for a moment longer, which is no reason for a message.
const PATIENCE_MS = 600;

let claim: Promise<void> | undefined;

/** A second tab on the same SQLite file would break it, so it waits until the first has closed. */
export function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  return (claim ??= new Promise((resolve, reject) => {
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    const holdForever = () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks.request(LOCK, holdForever).catch(reject);
  }));
}
