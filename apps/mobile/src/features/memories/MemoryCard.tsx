import { dateInWords } from '@planner/shared';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { retryFailed } from '@/data/outbox';
import { currentSession } from '@/data/session';
import type { ListedMemory } from './useMemories';

const TONES = { Pending: 'sun', Synced: 'leaf', Failed: 'coral' } as const;
const retry = () => retryFailed(currentSession().database, { memories: true });

export function MemoryCard({ memory }: { memory: ListedMemory }) {
  const { takenOn, text, activityTitle, tags, status } = memory;
  return (
    <Card>
      <Inline wrap>
        <Text variant="small" colour="muted">
          {dateInWords(takenOn)}
        </Text>
        <Badge label={status} tone={TONES[status]} />
      </Inline>
      {activityTitle ? <Text variant="strong">{activityTitle}</Text> : null}
      {text ? <Text>{text}</Text> : null}
      {tags.length > 0 && (
        <Inline wrap gap="xs">
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Inline>
      )}
      {status === 'Failed' && <Button compact kind="secondary" label="Retry" onPress={retry} />}
    </Card>
  );
}
