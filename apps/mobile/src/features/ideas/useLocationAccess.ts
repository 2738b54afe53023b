import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { showToast } from '@/components/toast';
import type { Access } from '@/device/access';
import { askForLocation, findHemisphere, locationAccess } from '@/device/location';
import { hemisphere } from './conditions';

const useKnown = create<{ access: Access | null }>(() => ({ access: null }));

// A browser that can't report the permission can still ask for it.
const refresh = () =>
  void locationAccess().then(
    (access) => useKnown.setState({ access }),
    () => useKnown.setState({ access: 'unasked' }),
  );

/** Null until it has been read. It is read again on return from the system's Settings. */
export function useLocationAccess(): Access | null {
  useEffect(() => {
    refresh();
    const foreground = AppState.addEventListener('change', refresh);
    return () => foreground.remove();
  }, []);
  return useKnown((state) => state.access);
}

export async function setSeasonsFromLocation(): Promise<void> {
  const access = await askForLocation();
  useKnown.setState({ access });
  if (access !== 'granted') return;
  const found = await findHemisphere().catch((cause: unknown) => {
    throw new Error('Your location couldn’t be found. You can choose the hemisphere in Settings.', {
      cause,
    });
  });
  await hemisphere.set(found);
  showToast(`Seasons now follow the ${found}ern hemisphere`);
}
