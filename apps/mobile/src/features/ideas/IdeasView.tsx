import {
  capitalise,
  isSameMoment,
  playAge,
  playMomentAt,
  plural,
  reasonFor,
  seasonOn,
} from '@planner/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Empty } from '@/components/States';
import { attempt } from '@/components/toast';
import { useLocalTime } from '@/components/useLocalTime';
import { Rise } from '@/device/Rise';
import type { Library } from '../activities/useLibrary';
import { playAgeInWords } from '../children/playAgeInWords';
import type { Child } from '../children/useChildren';
import { useLatitude, useWeather } from './conditions';
import {
  cardsOf,
  drawIdeas,
  ensureIdeas,
  hideIdea,
  NO_NARROWING,
  swapIdea,
  useDrawState,
} from './drawIdeas';
import { useLatestSet } from './history';
import { IdeaCard } from './IdeaCard';
import { IdeaControls, LoosenNotice } from './IdeaControls';
import { LocationNotice } from './LocationNotice';
import { momentLabel } from './momentLabel';

export function IdeasView({ child, library }: { child: Child; library: Library }) {
  const navigation = useNavigation();
  const localTime = useLocalTime();
  const weather = useWeather();
  const latitude = useLatitude();
  const set = useLatestSet(child.id);
  const narrow = useDrawState((state) => state.narrow);

  const ensure = useEffectEvent(() => void attempt(() => ensureIdeas(child, library)));
  useLayoutEffect(() => ensure(), [weather, latitude]);
  // The carer may be back from loosening a choice that had left the set short.
  const refill = useEffectEvent(() => {
    if (useDrawState.getState().loosen.length > 0) void attempt(() => drawIdeas(child, library));
  });
  useEffect(() => navigation.addListener('focus', () => refill()), [navigation]);
  useEffect(() => () => useDrawState.setState(NO_NARROWING), []);

  const now = playMomentAt(localTime);
  const cards = set ? cardsOf(set, child, library, narrow) : [];
  const age = playAge(child, set ? playMomentAt(set.localTime).date : now.date);
  const redraw = useCallback(() => drawIdeas(child, library), [child, library]);

  const scroller = useRef<ScrollView>(null);
  function refresh() {
    scroller.current?.scrollTo({ y: 0, animated: false });
    void attempt(redraw);
  }

  return (
    <Screen
      title={`For ${child.name} ${now.date > localTime.slice(0, 10) ? 'tomorrow' : 'today'}`}
      subtitle={`${capitalise(momentLabel(localTime, localTime))} · ${seasonOn(now.date, latitude)} · ${playAgeInWords(child, now.date)}`}
      footer={<Button icon="refresh" label="Refresh" onPress={refresh} />}
      scrollRef={scroller}
    >
      <IdeaControls weather={weather} redraw={redraw} />
      {set && cards.length > 0 && !isSameMoment(playMomentAt(set.localTime), now) && (
        <Notice
          picture="🕰️"
          text={`These were for ${momentLabel(set.localTime, localTime)}. Refresh for ideas that suit ${momentLabel(localTime, localTime)}.`}
        />
      )}
      <LoosenNotice child={child} redraw={redraw} />
      {set && (
        <Stack>
          {cards.map((activity, order) => (
            <Rise key={activity.id} order={order}>
              <IdeaCard
                activity={activity}
                set={set}
                reason={reasonFor(activity, { ...child, age, season: set.season })}
                onSwap={() => void attempt(() => swapIdea(child, library, set, activity.id))}
                onHide={() => hideIdea(child, library, set, activity)}
              />
            </Rise>
          ))}
        </Stack>
      )}
      {cards.length === 0 && <Empty picture="🧺" title="No ideas fit all of that" />}
      {child.hiddenIds.length > 0 && (
        <Button
          compact
          kind="quiet"
          label={plural(child.hiddenIds.length, 'hidden idea')}
          onPress={() => navigation.navigate('HiddenIdeas')}
        />
      )}
      <LocationNotice
        onChooseInSettings={() =>
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Settings' }))
        }
      />
    </Screen>
  );
}
