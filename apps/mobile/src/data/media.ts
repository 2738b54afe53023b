import type { MediaVariant } from '@planner/shared';
import { useEffect, useState } from 'react';
import type { MediaType } from './files/library';
import { currentSession } from './session';
import { useSyncStatus } from './sync/loop';

export type { MediaType };

/** Writes a file to the account's permanent folder, and resolves with its key. */
export const keepMedia = (bytes: Uint8Array<ArrayBuffer>, type: MediaType) =>
  currentSession().library.keep(bytes, type);

/** A photo that the server has yet to copy comes as its original, whatever size is asked for. */
export const mediaBytes = (key: string, type: MediaType, variant: MediaVariant) =>
  currentSession().library.bytes(key, type, variant);

interface ShownMedia {
  uri: string | null;
  problem: string | null;
}

const LOADING: ShownMedia = { uri: null, problem: null };

/** What could not be fetched is asked for again after each sync. */
export function useMediaUri(key: string, type: MediaType, variant: MediaVariant): ShownMedia {
  const wanted = `${key} ${variant}`;
  const [shown, setShown] = useState({ ...LOADING, wanted });

  useEffect(() => {
    const { library } = currentSession();
    let mounted = true;
    let wantsAnotherTry = false;
    let held: { release(): void } | undefined;

    function load() {
      wantsAnotherTry = false;
      library.open(key, type, variant).then(
        (file) => {
          wantsAnotherTry = file.isStandIn;
          if (!mounted || (held && file.isStandIn)) return file.release();
          held?.release();
          held = file;
          setShown({ uri: file.uri, problem: null, wanted });
        },
        (error: Error) => {
          wantsAnotherTry = true;
          if (mounted && !held) setShown({ uri: null, problem: error.message, wanted });
        },
      );
    }
    load();
    const unsubscribe = useSyncStatus.subscribe((status, previous) => {
      if (wantsAnotherTry && status.syncedAt !== previous.syncedAt) load();
    });
    return () => {
      mounted = false;
      unsubscribe();
      held?.release();
    };
  }, [key, type, variant, wanted]);

  return shown.wanted === wanted ? shown : LOADING;
}
