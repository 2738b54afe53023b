import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useAccountUpkeep } from '@/features/account/useAccountUpkeep';
import { useEntitlementUpkeep } from '@/features/billing/useEntitlement';
import { useDraftRescue } from '@/features/memories/capture/DraftNotices';
import { useReminderUpkeep } from '@/features/reminders/upkeep';
import { useRevokeUpkeep } from '@/features/sharing/useRevokeUpkeep';
import { BrowseScreen } from '@/screens/BrowseScreen';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { MemoriesScreen } from '@/screens/MemoriesScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

// Phones do this by default. Without it a browser goes on painting the tabs that lie underneath.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

/** The tabs lie under every signed-in screen, so they also host the account's background upkeep. */
export function Tabs() {
  useAccountUpkeep();
  useRevokeUpkeep();
  useEntitlementUpkeep();
  useDraftRescue();
  useReminderUpkeep();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={DashboardScreen} />
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Memories" component={MemoriesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
