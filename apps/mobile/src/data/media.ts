import type { MediaVariant } from '@planner/shared';
import { useEffect, useState } from 'react';
import type { MediaType } from './files/library';
import { showMedia, type ShownMedia } from './files/showing';
import { currentSession } from './session';
import { useSyncStatus } from './sync/loop';

/** Writes a file to the account's permanent folder, and resolves with its key. */
export const keepMedia = (bytes: Uint8Array<ArrayBuffer>, type: MediaType) =>
  currentSession().library.keep(bytes, type);

/** A photo that the server has yet to copy comes as its original, whatever size is asked for. */
export const mediaBytes = (key: string, type: MediaType, variant: MediaVariant) =>
  currentSession().library.bytes(key, type, variant);

const LOADING: ShownMedia = { uri: null, problem: null };

/** What could not be fetched is asked for again after each sync. */
export function useMediaUri(key: string, type: MediaType, variant: MediaVariant): ShownMedia {
  const wanted = `${key} ${variant}`;
  const [shown, setShown] = useState({ ...LOADING, wanted });

  useEffect(() => {
    const showing = showMedia(currentSession().library, { key, type, variant }, (media) =>
      setShown({ ...media, wanted }),
    );
    const unsubscribe = useSyncStatus.subscribe((status, previous) => {
      if (status.syncedAt !== previous.syncedAt) showing.retry();
    });
    return () => {
      unsubscribe();
      showing.stop();
    };
  }, [key, type, variant, wanted]);

  return shown.wanted === wanted ? shown : LOADING;
}
