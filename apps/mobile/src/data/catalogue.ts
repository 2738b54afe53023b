import type { Catalogue } from '@planner/shared';
import { create } from 'zustand';
import { readBundledText } from '@/device/bundledText';
import catalogueAsset from '../../assets/generated/activities.catalogue';

interface CatalogueState {
  catalogue: Catalogue | null;
  failed: boolean;
}

export const useCatalogueState = create<CatalogueState>(() => ({ catalogue: null, failed: false }));

let loading: Promise<void> | null = null;

/** Reads the bundled catalogue once. After a failure, calling it again tries again. */
export function loadCatalogue(): Promise<void> {
  useCatalogueState.setState({ failed: false });
  return (loading ??= readBundledText(catalogueAsset)
    .then((text) => useCatalogueState.setState({ catalogue: JSON.parse(text) as Catalogue }))
    .catch((error: unknown) => {
      console.warn(error);
      loading = null;
      useCatalogueState.setState({ failed: true });
    }));
}
