import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Stored } from '@/data/rows';
import { store } from '@/data/store';
import { useLibrary } from '@/features/activities/useLibrary';
import type { ListedMemory } from '@/features/archive/queries';
import { QueueBadge } from '@/features/archive/QueueStatus';
import { handOnMedia } from '@/features/export/handOn';
import { VoicePlayer } from '../VoicePlayer';
import { LargePhoto } from './LargePhoto';

type Memory = Stored<'memories'>;

function VoiceCard({ memory, mediaKey }: { memory: Memory; mediaKey: string }) {
  // Without its player the voice note stops, as it should when another screen opens over it.
  const inFront = useIsFocused();
  return (
    <Card tone="plum">
      {inFront && <VoicePlayer mediaKey={mediaKey} seconds={memory.durationSec ?? 0} />}
      <Button
        compact
        kind="quiet"
        icon="send"
        label="Send or save voice note"
        onPress={() => handOnMedia(memory, mediaKey)}
      />
    </Card>
  );
}

function PlayedRow({ activityId, activityTitle }: Memory) {
  const navigation = useNavigation();
  const activity = useLibrary()?.byId.get(activityId ?? '');
  const title = activityTitle ?? activity?.title;
  if (!title) return null;
  const onPress = activity && (() => navigation.navigate('Activity', { id: activity.id }));
  return (
    <RowCard>
      <Row picture="🧩" title={title} detail="We did this" onPress={onPress} />
    </RowCard>
  );
}

/** The first photo leads, and the words come before the rest so that ten can't bury them. */
export function MemoryBody({ memory }: { memory: ListedMemory }) {
  const { queueState, queueProblem } = memory;
  const { id, type, mediaKeys, caption, text, tags, starred, onlyMe } = memory;
  const [first, ...others] = mediaKeys.map((key) =>
    type === 'voice' ? (
      <VoiceCard key={key} memory={memory} mediaKey={key} />
    ) : (
      <LargePhoto key={key} memory={memory} mediaKey={key} />
    ),
  );
  return (
    <>
      {queueState === 'failed' && (
        <Notice
          picture="☁️"
          tone="coral"
          title="On this device, but not backed up"
          text={queueProblem ?? ''}
        >
          <Button compact label="Retry" onPress={() => store.retry(id)} />
        </Notice>
      )}
      {first}
      <Card>
        {caption ? (
          <Text variant="heading" selectable>
            {caption}
          </Text>
        ) : null}
        {text ? <Text selectable>{text}</Text> : null}
        <Inline wrap gap="xs">
          <QueueBadge memory={memory} />
          {starred && <Badge label="Highlight" picture="⭐" tone="sun" />}
          {onlyMe && <Badge label="Only me" picture="🔒" />}
          {tags.map((tag) => (
            <Badge key={tag} label={tag} tone="sky" />
          ))}
        </Inline>
      </Card>
      <PlayedRow {...memory} />
      {others}
    </>
  );
}
