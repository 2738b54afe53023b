import { Screen } from '@/components/Screen';
import { AccountSettings } from '@/features/account/AccountSettings';
import { BackupSettings } from '@/features/account/BackupSettings';
import { ChildrenSettings } from '@/features/children/ChildrenSettings';
import { IdeasSettings } from '@/features/ideas/IdeasSettings';
import { RecentlyDeleted } from '@/features/memories/deleted/RecentlyDeleted';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ChildrenSettings />
      <RecentlyDeleted />
      <BackupSettings />
      <IdeasSettings />
      <AccountSettings />
    </Screen>
  );
}
