import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Empty, Loading } from '@/components/States';
import { loadCatalogue, useCatalogueState } from '@/data/catalogue';
import { useLibrary, type Library } from './useLibrary';

/** For a screen that has nothing to show until the catalogue has been read. */
export function WithLibrary({ children }: { children(library: Library): ReactNode }) {
  const library = useLibrary();
  const failed = useCatalogueState((state) => state.failed);
  if (library) return children(library);
  return (
    <Screen>
      {failed ? (
        <Empty picture="📦" title="The activities didn’t load" text="Nothing of yours is lost.">
          <Button label="Try again" onPress={loadCatalogue} />
        </Empty>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
