import { plural, type Activity } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ListScreen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { ActivityCard } from '@/features/activities/ActivityLink';
import { FilterBar } from '@/features/activities/FilterBar';
import { DEFAULT_FILTERS } from '@/features/activities/filters';
import { NoMatches } from '@/features/activities/NoMatches';
import { useBrowseResults } from '@/features/activities/useBrowseResults';
import type { Library } from '@/features/activities/useLibrary';
import { WithLibrary } from '@/features/activities/WithLibrary';
import { useActiveChild } from '@/features/children/useChildren';

const CARDS_IN_VIEW = 5;

// A card keeps no state, so new results refill the cards that are there and build none.
const byPlace = (_: Activity, place: number) => String(place);

function Browse({ library }: { library: Library }) {
  const navigation = useNavigation();
  const child = useActiveChild();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const { shown, lockedCount, filteredOut } = useBrowseResults(library, query, filters);
  // New results show a screenful at once, and the rest of the list follows out of sight.
  const isNewSearch = useDeferredValue(query) !== query;
  const forChild = child && filters.age === 'child' && !filters.favourites && !filters.mine;

  const locked = (
    <Notice
      picture="🪁"
      tone="plum"
      title={`${plural(lockedCount, 'more activity', 'more activities')}`}
      text="A trial or a plan opens the whole catalogue."
    >
      <Button
        compact
        label="See them all"
        onPress={() => navigation.navigate('Paywall', { feature: 'browse' })}
      />
    </Notice>
  );
  const clearFilters = () => setFilters({ ...DEFAULT_FILTERS, age: child ? 'any' : 'child' });
  const noMatches = <NoMatches filters={filters} onClear={filteredOut ? clearFilters : null} />;
  const avoid = child?.avoid;
  const renderItem = useCallback(
    ({ item }: { item: Activity }) => <ActivityCard activity={item} avoid={avoid} />,
    [avoid],
  );

  return (
    <ListScreen
      title="Browse"
      subtitle={
        plural(shown.length + lockedCount, 'activity', 'activities') +
        (forChild ? ` for ${child.name}` : '')
      }
      actions={
        <Button
          compact
          kind="secondary"
          icon="plus"
          label="Create"
          aria-label="Create your own activity"
          onPress={() => navigation.navigate('NewActivity')}
        />
      }
      list={{
        data: isNewSearch ? shown.slice(0, CARDS_IN_VIEW) : shown,
        initialNumToRender: CARDS_IN_VIEW,
        keyExtractor: byPlace,
        renderItem,
        ListEmptyComponent: lockedCount > 0 ? null : noMatches,
        ListFooterComponent: lockedCount > 0 ? locked : null,
      }}
    >
      <SearchField
        label="Search activities"
        placeholder="Socks, bath, rhyme…"
        onSearch={setQuery}
      />
      <FilterBar filters={filters} onChange={setFilters} childName={child?.name} />
    </ListScreen>
  );
}

export const BrowseScreen = () => (
  <WithLibrary>{(library) => <Browse library={library} />}</WithLibrary>
);
