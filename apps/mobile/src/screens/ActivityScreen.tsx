import type { Activity } from '@planner/shared';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Button, IconButton } from '@/components/Button';
import { Missing } from '@/components/Missing';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ActivityGate } from '@/features/activities/ActivityGate';
import { ActivityHero } from '@/features/activities/ActivityHero';
import { toggleFavourite, useFavouriteIds } from '@/features/activities/favourites';
import { Materials, Steps } from '@/features/activities/Instructions';
import { SafetyCard } from '@/features/activities/SafetyCard';
import { WithLibrary } from '@/features/activities/WithLibrary';
import { LearningCard } from '@/features/learning/LearningCard';

function ActivityDetail({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const { id } = activity;
  const isFavourite = useFavouriteIds().has(id);
  const actions = (
    <>
      {activity.source === 'custom' && (
        <IconButton
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate('EditActivity', { id })}
        />
      )}
      <IconButton
        icon="heart"
        colour="coral"
        filled={isFavourite}
        label={isFavourite ? 'Remove from favourites' : 'Favourite'}
        onPress={() => toggleFavourite(id)}
      />
    </>
  );
  return (
    <Screen
      actions={actions}
      footer={
        <Button
          icon="check"
          label="We did this"
          onPress={() => navigation.navigate('NewMemory', { activityId: id })}
        />
      }
    >
      {activity.withdrawn && (
        <Notice
          picture="📦"
          tone="coral"
          title="Withdrawn"
          text="We no longer suggest this activity. It is here for your memories and favourites."
        />
      )}
      <ActivityHero activity={activity} />
      <SafetyCard activity={activity} />
      <Materials materials={activity.materials} />
      <Steps activity={activity} />
      <LearningCard activity={activity} />
    </Screen>
  );
}

export function ActivityScreen({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <WithLibrary>
      {(library) => {
        const activity = library.byId.get(route.params.id);
        if (!activity) return <Missing what="activity" />;
        return (
          <ActivityGate key={activity.id} activity={activity} library={library}>
            <ActivityDetail activity={activity} />
          </ActivityGate>
        );
      }}
    </WithLibrary>
  );
}
