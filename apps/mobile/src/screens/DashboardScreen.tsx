import { dateInWords } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { RowCard } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { useToday } from '@/components/useLocalTime';
import { useMirror } from '@/data/mirror';
import { useLibrary } from '@/features/activities/useLibrary';
import { SubscriptionRow } from '@/features/billing/SubscriptionRow';
import { ChildChips } from '@/features/children/ChildChips';
import { ChildNotices } from '@/features/children/ChildNotices';
import { WithChild } from '@/features/children/WithChild';
import { LastIdeas, NewThisMonth } from '@/features/ideas/DashboardIdeas';
import { TodayHero } from '@/features/ideas/TodayHero';
import { WeekOfPlay } from '@/features/learning/WeekOfPlay';
import { DraftNotices } from '@/features/memories/capture/DraftNotices';
import { RecentMemories } from '@/features/memories/RecentMemories';
import { NewRecap } from '@/features/recaps/NewRecap';
import { ReminderRow } from '@/features/reminders/ReminderRow';
import { ShareLinksRow } from '@/features/sharing/ShareLinksRow';

export function DashboardScreen() {
  const navigation = useNavigation();
  const library = useLibrary();
  const today = useToday();

  useEffect(() => {
    if (useMirror.getState().children.length === 0 && navigation.isFocused())
      navigation.navigate('AddChild');
  }, [navigation]);

  return (
    <WithChild title="Today">
      {(child) => (
        <Screen title="Today" subtitle={dateInWords(today)}>
          <ChildChips canAdd />
          <TodayHero child={child} />
          <DraftNotices />
          <ChildNotices child={child} />
          <NewRecap child={child} />
          {library && <LastIdeas child={child} library={library} />}
          {library && <NewThisMonth child={child} library={library} />}
          <WeekOfPlay child={child} library={library} />
          <RecentMemories childId={child.id} />
          <RowCard>
            <ReminderRow />
            <ShareLinksRow />
            <SubscriptionRow />
          </RowCard>
        </Screen>
      )}
    </WithChild>
  );
}
