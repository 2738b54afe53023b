import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { store } from '@/data/store';
import { useSyncStatus } from '@/data/sync/loop';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import type { ListedMemory } from './queries';

const BADGES = {
  pending: { label: 'Pending', tone: 'sun' },
  synced: { label: 'Synced', tone: undefined },
  failed: { label: 'Failed', tone: 'coral' },
} as const;

/** Null unless this memory is on its way now. */
const usePercentSent = (id: string) =>
  useSyncStatus(({ sending }) =>
    sending?.recordId === id ? Math.round(sending.progress * 100) : null,
  );

export function QueueBadge({ memory }: { memory: ListedMemory }) {
  const percent = usePercentSent(memory.id);
  if (percent === null) return <Badge {...BADGES[memory.queueState]} />;
  return <Badge label={percent > 0 ? `Uploading ${percent}%` : 'Uploading'} tone="sky" />;
}

/** The foot of a card: how far an upload has got, or why it stopped. */
export function QueueFoot({ memory }: { memory: ListedMemory }) {
  const styles = useStyles();
  const percent = usePercentSent(memory.id);
  if (percent !== null && memory.mediaKeys.length > 0) {
    return (
      <View role="progressbar" aria-label="Upload" aria-valuenow={percent} style={styles.track}>
        <View style={[styles.sent, { width: `${percent}%` }]} />
      </View>
    );
  }
  if (memory.queueState !== 'failed') return null;
  return (
    <Inline wrap style={styles.failure}>
      <Text variant="small" style={styles.reason}>
        Not uploaded. {memory.queueProblem}
      </Text>
      <Button compact icon="refresh" label="Retry" onPress={() => store.retry(memory.id)} />
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  // Laid over the card's edge, so that the list keeps still as uploads come and go.
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: palette.skyTint },
  sent: { height: 5, borderRadius: radius.pill, backgroundColor: palette.sky },
  failure: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: palette.coralTint,
  },
  reason: { flexGrow: 1, flexBasis: 140 },
}));
