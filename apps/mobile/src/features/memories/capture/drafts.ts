import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Database } from '@/data/database';
import { useMirror } from '@/data/mirror';
import { currentSession, useSessionState } from '@/data/session';
import { warnBeforeUnload } from '@/device/unloadWarning';
import { isWorthKeeping, SLOT_PREFIX, slotOf, type Draft } from './draft';
import { writeDraft } from './draftRows';

type Values = { values: Record<string, unknown> };

export const keptDraft = (slot: string, { values }: Values = useMirror.getState()) =>
  values[slot] as Draft | undefined;

export const keptDrafts = ({ values }: Values = useMirror.getState()) =>
  Object.keys(values).flatMap((key) =>
    key.startsWith(SLOT_PREFIX) ? ((values[key] as Draft | undefined) ?? []) : [],
  );

export const useKeptDraft = (slot: string) => useMirror((mirror) => keptDraft(slot, mirror));
export const useKeptDrafts = () => useMirror(useShallow(keptDrafts));

const unwritten = new WeakMap<Database, Map<string, Draft | undefined>>();

/** Shows at once, and resolves when stored. Keystrokes that outrun the disk share one write. */
export async function keepDraft(slot: string, draft: Draft | undefined): Promise<void> {
  const { database } = currentSession();
  useMirror.setState(({ values }) => ({ values: { ...values, [slot]: draft } }));
  const waiting = unwritten.get(database) ?? new Map();
  unwritten.set(database, waiting.set(slot, draft));
  const stopWarning = warnBeforeUnload?.();
  const writing = database.write(async ({ sql }) => {
    const newest = waiting.get(slot);
    if (waiting.delete(slot)) await writeDraft(sql, slot, newest);
  });
  await writing.finally(stopWarning);
}

function whenSignedInAs(accountId: string): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useSessionState.subscribe(check);
    function check() {
      const state = useSessionState.getState();
      if (state.status !== 'signed-in' || state.session.accountId !== accountId) return;
      unsubscribe();
      resolve();
    }
    check();
  });
}

/** A hold on one draft. It outlives its screen, so a recording that ends late still finds it. */
export function openDraft(start: Draft) {
  const slot = slotOf(start);
  const { accountId } = currentSession();
  const latest = createStore(() => start);
  const get = () => keptDraft(slot) ?? latest.getState();
  let closed = false;

  async function set(changes: Partial<Draft>) {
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
    whenSignedIn: () => whenSignedInAs(accountId),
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
