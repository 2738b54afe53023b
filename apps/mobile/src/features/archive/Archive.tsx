import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Inline } from '@/components/Stack';
import { Empty, Loading } from '@/components/States';
import { space } from '@/theme/tokens';
import { ChildChips } from '../children/ChildChips';
import { useChildren, type Child } from '../children/useChildren';
import { DraftNotices } from '../memories/capture/DraftNotices';
import { MemoryCard } from '../memories/MemoryCard';
import { useMemories } from '../memories/useMemories';
import { ArchiveFilters, NO_NARROWING } from './ArchiveFilters';
import { LoadFailure } from './LoadFailure';
import { MonthHeadingRow } from './MonthHeadingRow';
import { withMonthHeadings, type MonthHeading } from './months';
import type { ListedMemory } from './queries';

const PAGE_SIZE = 30;
const FIRST_ROWS = 4;

// A photo is held only while its card is within a screen of being seen.
const WINDOW = { initialNumToRender: FIRST_ROWS, maxToRenderPerBatch: 4, windowSize: 3 };

export function Archive({ child }: { child: Child }) {
  const navigation = useNavigation();
  const children = useChildren();
  const [everyone, setEveryone] = useState(false);
  const [search, setSearch] = useState('');
  const [narrowing, setNarrowing] = useState(NO_NARROWING);
  const childId = everyone && children.length > 1 ? null : child.id;
  const filter = useMemo(() => ({ childId, search, ...narrowing }), [childId, search, narrowing]);
  const { list, showMore } = useMemories(filter, PAGE_SIZE);
  // New results are drawn a screenful first, and the rest once that has been painted.
  const isNew = useDeferredValue(list?.filter) !== list?.filter;
  const rows = useMemo(
    () => withMonthHeadings(list?.memories ?? []).slice(0, isNew ? FIRST_ROWS : undefined),
    [list, isNew],
  );

  const renderItem = useCallback(
    ({ item }: { item: MonthHeading | ListedMemory }) => {
      if ('childIds' in item) return <MonthHeadingRow heading={item} />;
      const named = childId ? undefined : children.find(({ id }) => id === item.childId);
      return <MemoryCard memory={item} childName={named?.name} />;
    },
    [childId, children],
  );

  function emptyState() {
    if (!list) return <Loading />;
    if (list.error) return null;
    if (Object.values(narrowing).some(Boolean)) {
      return (
        <Empty picture="🔍" title="No memories match" text="Try loosening a filter.">
          <Button
            compact
            kind="secondary"
            label="Clear all filters"
            onPress={() => setNarrowing(NO_NARROWING)}
          />
        </Empty>
      );
    }
    if (search.trim())
      return <Empty picture="🔍" title="No memories match" text="Try fewer or other words." />;
    const text = 'Keep a photo, a voice note or a few words. Each month they become a recap.';
    return <Empty picture="📸" title="No memories yet" text={text} />;
  }

  return (
    <ListScreen
      title="Memories"
      actions={
        <Inline wrap style={{ gap: 0, marginRight: -space.md }}>
          <Button
            compact
            kind="quiet"
            label="Share"
            aria-label="Share links"
            onPress={() => navigation.navigate('ShareLinks')}
          />
          <Button
            compact
            kind="quiet"
            label="Export"
            onPress={() => navigation.navigate('Export')}
          />
        </Inline>
      }
      footer={
        <Button icon="plus" label="New memory" onPress={() => navigation.navigate('NewMemory')} />
      }
      list={{
        ...WINDOW,
        testID: 'archive',
        data: rows,
        renderItem,
        onEndReached: isNew ? undefined : showMore,
        ListEmptyComponent: emptyState(),
        ListFooterComponent: list?.error ? <LoadFailure /> : null,
      }}
    >
      <ChildChips all={{ selected: childId === null, onChange: setEveryone }} />
      <DraftNotices />
      <SearchField
        label="Search memories"
        placeholder="Search words and tags"
        onSearch={setSearch}
      />
      <ArchiveFilters childId={childId} value={narrowing} onChange={setNarrowing} />
    </ListScreen>
  );
}
