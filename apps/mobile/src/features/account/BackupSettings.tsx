import { momentInWords } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useToday } from '@/components/useLocalTime';
import { retryFailed } from '@/data/outbox';
import { currentSession } from '@/data/session';
import { useSyncStatus } from '@/data/sync/loop';
import { space } from '@/theme/tokens';
import { ShareLinksRow } from '../sharing/ShareLinksRow';
import { backlogInWords } from './backlog';
import { lastSyncedAt } from './useAccountUpkeep';
import { readBacklog, useBacklog } from './useBacklog';

async function backUpNow(): Promise<void> {
  const { database, sync } = currentSession();
  await retryFailed(database, { memories: true });
  await sync.syncNow();
  const trouble = useSyncStatus.getState().trouble ?? (await database.read(readBacklog)).problem;
  if (trouble) throw new Error(`The backup didn’t finish. ${trouble}`);
  showToast('Everything is backed up');
}

function BackupState() {
  const backlog = useBacklog();
  const syncTrouble = useSyncStatus((status) => status.trouble);
  const syncedAt = lastSyncedAt.useValue();
  const today = useToday();
  if (!backlog) return <Row picture="☁️" title="Backup" />;
  const waiting = backlogInWords(backlog);
  const trouble = backlog.problem ?? syncTrouble;
  return (
    <Stack gap="xs" style={{ paddingBottom: space.md }}>
      <Row
        picture={waiting ? '⏳' : '☁️'}
        tone={waiting ? 'sun' : 'sky'}
        title={waiting ? `${waiting} to back up` : 'All backed up'}
        detail={
          syncedAt ? `Last synced ${momentInWords(new Date(syncedAt), today)}` : 'Not synced yet'
        }
      />
      <Stack gap="sm">
        {trouble && (
          <Text variant="small" colour="coral">
            {trouble} What you saved is still on this device.
          </Text>
        )}
        <Button compact kind="secondary" icon="refresh" label="Back up now" onPress={backUpNow} />
      </Stack>
    </Stack>
  );
}

export function BackupSettings() {
  const navigation = useNavigation();
  return (
    <Section title="Backup and sharing">
      <RowCard>
        <BackupState />
        <ShareLinksRow />
        <Row
          picture="📦"
          tone="sun"
          title="Export memories"
          detail="A copy to keep, always free"
          onPress={() => navigation.navigate('Export')}
        />
      </RowCard>
    </Section>
  );
}
