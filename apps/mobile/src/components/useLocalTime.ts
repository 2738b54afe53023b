import { toLocalTime } from '@planner/shared';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const localTimeNow = () => toLocalTime(new Date());
export const today = () => localTimeNow().slice(0, 10);

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 20_000);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The wall clock to the minute, kept fresh while a screen is open. */
export const useLocalTime = () => useSyncExternalStore(subscribe, localTimeNow);
export const useToday = () => useSyncExternalStore(subscribe, today);
