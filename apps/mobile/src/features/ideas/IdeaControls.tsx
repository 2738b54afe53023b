import {
  capitalise,
  listInWords,
  NARROWINGS,
  WEATHER_KINDS,
  type Choice,
  type Narrowing,
  type WeatherKind,
} from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '@/components/Button';
import { Chip, toggled } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { WEATHER_PICTURES } from '../activities/labels';
import type { Child } from '../children/useChildren';
import { answerWeather } from './conditions';
import { useDrawState } from './drawIdeas';

const CHOICE_LABELS: Record<Choice, string> = {
  quick: '5 minutes',
  nothingToFetch: 'Nothing to fetch',
  noMess: 'No mess',
  hiddenIds: 'Hidden ideas',
  notYet: 'Not yet',
  avoid: 'Things to avoid',
};

function toggleNarrowing(narrowing: Narrowing, redraw: () => Promise<void>): Promise<void> {
  useDrawState.setState(({ narrow }) => ({ narrow: toggled(narrow, narrowing) }));
  return redraw();
}

export const IdeaControls = memo(function IdeaControls({
  weather,
  redraw,
}: {
  weather: WeatherKind | null;
  redraw(): Promise<void>;
}) {
  const narrow = useDrawState((state) => state.narrow);
  return (
    <Stack gap="sm">
      <Text variant="small" colour="muted">
        {weather ? 'The weather just now' : 'Tap the weather to add outdoor ideas'}
      </Text>
      <Inline wrap gap="sm" role="radiogroup" aria-label="Weather outside">
        {WEATHER_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            tile
            label={capitalise(kind)}
            picture={WEATHER_PICTURES[kind]}
            selected={kind === weather}
            onPress={() => answerWeather(kind === weather ? null : kind)}
          />
        ))}
      </Inline>
      <Inline wrap gap="sm">
        {NARROWINGS.map((narrowing) => (
          <Chip
            key={narrowing}
            role="checkbox"
            label={CHOICE_LABELS[narrowing]}
            selected={narrow.includes(narrowing)}
            onPress={() => toggleNarrowing(narrowing, redraw)}
          />
        ))}
      </Inline>
    </Stack>
  );
});

/** Says which of the carer's own choices left fewer than three ideas. */
export function LoosenNotice({ child, redraw }: { child: Child; redraw(): Promise<void> }) {
  const navigation = useNavigation();
  const loosen = useDrawState((state) => state.loosen);
  // An allergy is never something to loosen.
  const choices = loosen.filter((choice) => choice !== 'avoid');
  if (choices.length === 0) return null;

  function change(choice: (typeof choices)[number]) {
    if (choice === 'hiddenIds') return navigation.navigate('HiddenIdeas');
    if (choice === 'notYet') return navigation.navigate('EditChild', { id: child.id });
    return toggleNarrowing(choice, redraw);
  }

  const names = listInWords(
    choices.map((choice) => `“${CHOICE_LABELS[choice]}”`),
    'or',
  );
  return (
    <Notice
      picture="🔍"
      tone="sun"
      title="Fewer than three ideas fit"
      text={`Loosen ${names} to see more.`}
    >
      {choices.map((choice) => (
        <Button
          key={choice}
          compact
          label={`Loosen “${CHOICE_LABELS[choice]}”`}
          onPress={() => change(choice)}
        />
      ))}
    </Notice>
  );
}
