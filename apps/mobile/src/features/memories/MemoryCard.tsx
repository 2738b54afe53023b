import { lengthInWords, dateInWords } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { PictureTile } from '@/components/Picture';
import { Inline, Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useLargeText } from '@/components/useLargeText';
import { radius, space } from '@/theme/tokens';
import { Mosaic } from '../archive/Mosaic';
import type { ListedMemory } from '../archive/queries';
import { QueueBadge, QueueFoot } from '../archive/QueueStatus';
import { MemoryPhoto } from './MemoryPhoto';
import { TYPE_LOOKS } from './typeLooks';

const PHOTOS_SHOWN = 3;
const TAGS_SHOWN = 4;
const TILE = 64;
// More than three lines hold, and far less than a screen reader should have to say for one card.
const EXCERPT = /^.{0,300}/su;

interface MemoryCardProps {
  memory: ListedMemory;
  /** Given where the list mixes children. */
  childName?: string;
  /** One small picture beside the words. */
  compact?: boolean;
}

function Photos({ memory: { mediaKeys } }: MemoryCardProps) {
  const unseen = mediaKeys.length - PHOTOS_SHOWN;
  return (
    <View>
      <Mosaic
        mediaKeys={mediaKeys.slice(0, PHOTOS_SHOWN)}
        tile={(key, place) => (
          <MemoryPhoto
            mediaKey={key}
            variant="thumb"
            label={`Photo ${place + 1} of ${mediaKeys.length}`}
            style={StyleSheet.absoluteFill}
          />
        )}
      />
      {unseen > 0 && (
        <View style={styles.unseen}>
          <Badge label={`+${unseen}`} />
        </View>
      )}
    </View>
  );
}

function Tile({ memory: { type, mediaKeys } }: MemoryCardProps) {
  const { picture, tone } = TYPE_LOOKS[type];
  return type === 'photo' && mediaKeys[0] ? (
    <MemoryPhoto mediaKey={mediaKeys[0]} variant="thumb" label="Photo" style={styles.tile} />
  ) : (
    <PictureTile name={picture} tone={tone} size={TILE} />
  );
}

function Words({ memory, childName, compact }: MemoryCardProps) {
  const { type, caption, text, activityTitle, durationSec, starred, onlyMe } = memory;
  const title = caption || activityTitle;
  const tags = compact ? [] : memory.tags.slice(0, TAGS_SHOWN);
  const tagsUnseen = compact ? 0 : memory.tags.length - TAGS_SHOWN;
  const voice = type === 'voice' && `Voice note ${lengthInWords(durationSec ?? 0)}`;
  const played = caption && activityTitle;
  return (
    <Stack gap="xs" grow>
      <Inline wrap gap="xs" style={styles.spread}>
        <Text variant="small" colour="muted">
          {childName ? `${childName} · ` : ''}
          {dateInWords(memory.takenOn)}
        </Text>
        {(!compact || memory.queueState !== 'synced') && <QueueBadge memory={memory} />}
      </Inline>
      {title ? (
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      {text ? <Text numberOfLines={compact ? 2 : 3}>{text.match(EXCERPT)}</Text> : null}
      {voice || played || starred || onlyMe || tags.length > 0 ? (
        <Inline wrap gap="xs">
          {voice && <Badge label={voice} tone="plum" />}
          {starred && <Badge picture="⭐" label="Highlight" tone="sun" />}
          {onlyMe && <Badge picture="🔒" label="Only me" />}
          {played ? <Badge picture="🧩" label={played} tone="leaf" /> : null}
          {tags.map((tag, place) => (
            <Badge key={place} label={tag} tone="sky" />
          ))}
          {tagsUnseen > 0 && <Badge label={`+${tagsUnseen}`} tone="sky" />}
        </Inline>
      ) : null}
    </Stack>
  );
}

export const MemoryCard = memo(function MemoryCard(props: MemoryCardProps) {
  const navigation = useNavigation();
  const { memory, compact } = props;
  const hasTile = !useLargeText() && (compact || memory.type === 'voice');
  return (
    <Card style={styles.card} testID="memory">
      <Tappable onPress={() => navigation.navigate('Memory', { id: memory.id })}>
        {memory.type === 'photo' && !compact && <Photos memory={memory} />}
        <Inline style={styles.body}>
          {hasTile && <Tile memory={memory} />}
          <Words {...props} />
        </Inline>
      </Tappable>
      <QueueFoot memory={memory} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  body: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingVertical: space.md },
  spread: { justifyContent: 'space-between' },
  tile: { width: TILE, height: TILE, borderRadius: radius.tile },
  unseen: { position: 'absolute', right: space.sm, bottom: space.sm },
});
