import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListScreen } from '@/components/Screen';
import { Empty } from '@/components/States';
import { ActivityRow } from '@/features/activities/ActivityLink';
import { lookUp, type Library } from '@/features/activities/useLibrary';
import { WithLibrary } from '@/features/activities/WithLibrary';
import { ChildChips } from '@/features/children/ChildChips';
import type { Child } from '@/features/children/useChildren';
import { WithChild } from '@/features/children/WithChild';
import { unhideIdea } from '@/features/ideas/drawIdeas';
import { space } from '@/theme/tokens';

function HiddenIdeas({ child, library }: { child: Child; library: Library }) {
  return (
    <ListScreen
      title="Hidden ideas"
      subtitle={`Never suggested for ${child.name}`}
      list={{
        data: lookUp(library, child.hiddenIds).reverse(),
        ListEmptyComponent: (
          <Empty
            picture="🙈"
            title="Nothing hidden"
            text="Tap “Not for us” on an idea and it will wait here."
          />
        ),
        renderItem: ({ item }) => (
          <Card style={styles.card}>
            <ActivityRow activity={item} />
            <Button
              compact
              kind="secondary"
              label="Bring back"
              aria-label={`Bring back ${item.title}`}
              onPress={() => unhideIdea(child.id, item.id)}
            />
          </Card>
        ),
      }}
    >
      <ChildChips />
    </ListScreen>
  );
}

export function HiddenIdeasScreen() {
  return (
    <WithChild title="Hidden ideas">
      {(child) => (
        <WithLibrary>{(library) => <HiddenIdeas child={child} library={library} />}</WithLibrary>
      )}
    </WithChild>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs, gap: 0 } });
