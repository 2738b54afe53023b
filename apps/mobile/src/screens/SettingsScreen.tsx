import { Screen } from '@/components/Screen';
import { AccountSettings } from '@/features/account/AccountSettings';
import { ChildrenSettings } from '@/features/children/ChildrenSettings';
import { IdeasSettings } from '@/features/ideas/IdeasSettings';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ChildrenSettings />
      <IdeasSettings />
      <AccountSettings />
    </Screen>
  );
}
