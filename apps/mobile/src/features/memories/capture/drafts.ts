import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { keepValue } from '@/data/keptValues';
import { useMirror } from '@/data/mirror';
import { currentSession, useSessionState } from '@/data/session';
import { isWorthKeeping, mediaKeysOf, SLOT_PREFIX, slotOf, type Draft } from './draft';

type Values = { values: Record<string, unknown> };

export const keptDraft = (slot: string, { values }: Values = useMirror.getState()) =>
  values[slot] as Draft | undefined;

export const keptDrafts = ({ values }: Values = useMirror.getState()) =>
  Object.keys(values).flatMap((key) =>
    key.startsWith(SLOT_PREFIX) ? ((values[key] as Draft | undefined) ?? []) : [],
  );

const useKeptDraft = (slot: string) => useMirror((mirror) => keptDraft(slot, mirror));
export const useKeptDrafts = () => useMirror(useShallow(keptDrafts));

export async function keepDraft(slot: string, draft: Draft | undefined): Promise<void> {
  // The sweep of unused files spares those named here.
  const mediaKeys = draft && [...mediaKeysOf(draft, 'photo'), ...mediaKeysOf(draft, 'voice')];
  await keepValue(currentSession(), slot, draft && { ...draft, mediaKeys });
}

function isOpen(storeId: string): boolean {
  const state = useSessionState.getState();
  return state.status === 'signed-in' && state.session.storeId === storeId;
}

function whenOpen(storeId: string): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useSessionState.subscribe(check);
    function check() {
      if (!isOpen(storeId)) return;
      unsubscribe();
      resolve();
    }
    check();
  });
}

/** A hold on one draft. It outlives its screen, so a recording that ends late still finds it. */
export function openDraft(start: Draft) {
  const slot = slotOf(start);
  const { storeId } = currentSession();
  const latest = createStore(() => start);
  const get = () => keptDraft(slot) ?? latest.getState();
  let closed = false;

  async function set(changes: Partial<Draft>) {
    // A late Undo or photo must not land in the draft of whoever signed in next.
    if (!isOpen(storeId)) await whenOpen(storeId);
    if (closed) return;
    const draft = { ...get(), ...changes };
    latest.setState(draft, true);
    await keepDraft(slot, isWorthKeeping(draft) ? draft : undefined);
  }

  return {
    slot,
    latest,
    get,
    change: (changes: Partial<Draft>) => set({ ...changes, edited: true }),
    setAwaitsPhotos: (awaitsPhotos: boolean) => set({ awaitsPhotos }),
    /** A sign-in can lapse during a recording. The file then waits for its own account. */
    whenSignedIn: () => whenOpen(storeId),
    async close() {
      closed = true;
      await keepDraft(slot, undefined);
    },
  };
}
export type OpenDraft = ReturnType<typeof openDraft>;

export function useDraft({ slot, latest }: OpenDraft): Draft {
  const unkept = useStore(latest);
  return useKeptDraft(slot) ?? unkept;
}
