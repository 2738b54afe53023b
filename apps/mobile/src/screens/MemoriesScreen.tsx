import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Empty, Loading } from '@/components/States';
import { ChildChips } from '@/features/children/ChildChips';
import { WithChild } from '@/features/children/WithChild';
import { MemoryCard } from '@/features/memories/MemoryCard';
import { useMemories } from '@/features/memories/useMemories';

const PAGE_SIZE = 30;

function Timeline({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, error } = useMemories(childId, limit, search);

  function emptyState() {
    if (error)
      return (
        <Empty
          picture="📦"
          title="The memories didn’t load"
          text="Close the app and open it again."
        />
      );
    if (!data) return <Loading />;
    if (search) return <Empty picture="📸" title="No memories match" text="Try another word." />;
    return (
      <Empty picture="📸" title="No memories yet" text="Write down a moment you want to keep." />
    );
  }

  return (
    <ListScreen
      title="Memories"
      footer={<Button label="New memory" onPress={() => navigation.navigate('NewMemory')} />}
      list={{
        data: data ?? [],
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <MemoryCard memory={item} />,
        onEndReached: () => {
          if (data?.length === limit) setLimit(limit + PAGE_SIZE);
        },
        ListEmptyComponent: emptyState(),
      }}
    >
      <ChildChips />
      <SearchField
        label="Search memories"
        placeholder="Search memories"
        onSearch={(query) => {
          setSearch(query);
          setLimit(PAGE_SIZE);
        }}
      />
    </ListScreen>
  );
}

export function MemoriesScreen() {
  return <WithChild title="Memories">{(child) => <Timeline childId={child.id} />}</WithChild>;
}
