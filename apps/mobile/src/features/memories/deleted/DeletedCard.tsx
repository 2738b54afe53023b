import { dateInWords, plural } from '@planner/shared';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PictureTile } from '@/components/Picture';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useLargeText } from '@/components/useLargeText';
import { store } from '@/data/store';
import { AVATAR_PICTURES } from '@/features/children/labels';
import { useChild } from '@/features/children/useChildren';
import { radius, space } from '@/theme/tokens';
import { MemoryPhoto } from '../MemoryPhoto';
import { TYPE_LOOKS } from '../typeLooks';
import { type Deleted } from './listDeleted';

const THUMB = 56;

function useSummary({ kind, record }: Deleted) {
  const child = useChild(kind === 'memories' ? record.childId : undefined);
  if (kind === 'children') {
    const picture = AVATAR_PICTURES[record.avatar];
    return { title: record.name, detail: 'With their memories', picture };
  }
  const { type, caption, text, activityTitle, mediaKeys, takenOn } = record;
  const files = type === 'voice' ? 'Voice note' : plural(mediaKeys.length, 'photo');
  return {
    title: caption || text || activityTitle || files,
    detail: `${child?.name ?? ''} · ${dateInWords(takenOn)}`,
    picture: TYPE_LOOKS[type].picture,
    photoKey: type === 'photo' ? mediaKeys[0] : undefined,
  };
}

export function DeletedCard({ item }: { item: Deleted }) {
  const { title, detail, picture, photoKey } = useSummary(item);
  const large = useLargeText();
  async function restore() {
    await store.restore(item.kind, item.record.id);
    showToast(item.kind === 'children' ? `${title} is back` : 'Memory restored');
  }
  return (
    <Card style={styles.card}>
      <Inline style={large && styles.stacked}>
        {photoKey ? (
          <MemoryPhoto mediaKey={photoKey} variant="thumb" label="Photo" style={styles.photo} />
        ) : (
          <PictureTile name={picture} size={THUMB} />
        )}
        <Stack gap="xs" grow={!large}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap style={styles.foot}>
        <Badge label={`${plural(item.daysLeft, 'day')} left`} tone="sun" />
        <Button
          compact
          kind="secondary"
          label="Restore"
          aria-label={`Restore ${title.slice(0, 60)}`}
          onPress={restore}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  photo: { width: THUMB, height: THUMB, borderRadius: radius.tile },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  foot: { justifyContent: 'space-between' },
});
