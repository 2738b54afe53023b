import { DAYS_UNTIL_PURGE } from '@planner/shared';
import { ListScreen } from '@/components/Screen';
import { Empty, Loading } from '@/components/States';
import { DeletedCard } from '@/features/memories/deleted/DeletedCard';
import { useDeleted } from '@/features/memories/deleted/RecentlyDeleted';

export function RecentlyDeletedScreen() {
  const { data, error } = useDeleted();

  function emptyState() {
    if (error) {
      return <Empty picture="📦" title="The list didn’t load" text="Go back and open it again." />;
    }
    if (!data) return <Loading />;
    return (
      <Empty
        picture="🗑️"
        title="Nothing here"
        text="If you delete a memory or a child by mistake, this is where to restore them."
      />
    );
  }

  return (
    <ListScreen
      title="Recently deleted"
      subtitle={`Gone for good after ${DAYS_UNTIL_PURGE} days`}
      list={{
        data: data ?? [],
        keyExtractor: ({ record }) => record.id,
        renderItem: ({ item }) => <DeletedCard item={item} />,
        ListEmptyComponent: emptyState(),
      }}
    />
  );
}
