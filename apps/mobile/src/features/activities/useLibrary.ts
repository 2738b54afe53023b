import type { Activity, Catalogue } from '@planner/shared';
import { useCatalogueState } from '@/data/catalogue';
import { useMirror } from '@/data/mirror';
import type { Stored } from '@/data/rows';
import { makeLibrary, type Library } from './library';

export { lookUp, type Library } from './library';

let last: { stored: Stored<'activities'>[]; library: Library } | undefined;

// One library is shared by every screen, so that search indexes and match caches are built once.
function libraryOf(catalogue: Catalogue, stored: Stored<'activities'>[]): Library {
  if (last?.stored !== stored || last.library.catalogue !== catalogue) {
    const own = stored.map((activity): Activity => ({ ...activity, source: 'custom', version: 1 }));
    last = { stored, library: makeLibrary(catalogue, own) };
  }
  return last.library;
}

/** The catalogue and the family's own activities. Null until the catalogue has been read. */
export function useLibrary(): Library | null {
  const catalogue = useCatalogueState((state) => state.catalogue);
  const stored = useMirror((mirror) => mirror.activities);
  return catalogue && libraryOf(catalogue, stored);
}
