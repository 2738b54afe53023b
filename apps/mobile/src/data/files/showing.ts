import type { MediaVariant } from '@planner/shared';
import type { MediaLibrary, MediaType } from './library';

// Decoding an original takes tens of megabytes, so a list waits this long for a small copy first.
const THUMB_PATIENCE_MS = 3000;
/** What is shown at once, while the size that was asked for is fetched. */
const STAND_INS = { thumb: ['display'], display: ['original', 'thumb'], original: [] } as const;

export interface ShownMedia {
  uri: string | null;
  problem: string | null;
}

/** Reports the best of a file that can be had, and again whenever that improves. */
export function showMedia(
  library: MediaLibrary,
  { key, type, variant }: { key: string; type: MediaType; variant: MediaVariant },
  report: (shown: ShownMedia) => void,
) {
  let held: { release(): void } | undefined;
  let stopped = false;
  let failed = false;

  async function show(size: MediaVariant): Promise<boolean> {
    const file = await library.open(key, type, size);
    if (!file) return false;
    if (stopped || (held && size !== variant)) file.release();
    else {
      held?.release();
      held = file;
      report({ uri: file.uri, problem: null });
    }
    return true;
  }

  const showOriginal = async () => void (held || stopped || (await show('original')));

  async function load(): Promise<void> {
    if (await show(variant)) return;
    for (const size of STAND_INS[variant]) if (!held) await show(size);
    if (stopped) return;
    const timer = setTimeout(() => showOriginal().catch(console.warn), THUMB_PATIENCE_MS);
    try {
      await library.download(key, type, variant);
      await show(variant);
    } catch (error) {
      await showOriginal();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  function start() {
    failed = false;
    load().catch((error: Error) => {
      failed = true;
      if (!held && !stopped) report({ uri: null, problem: error.message });
    });
  }
  start();

  return {
    retry: () => void (failed && start()),
    stop() {
      stopped = true;
      held?.release();
    },
  };
}
