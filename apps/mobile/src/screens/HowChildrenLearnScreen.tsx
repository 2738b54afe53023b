import type { Characteristic } from '@planner/shared';
import { Card } from '@/components/Card';
import { PictureTile } from '@/components/Picture';
import { Screen } from '@/components/Screen';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { WithLibrary } from '@/features/activities/WithLibrary';
import { creditLine } from '@/features/learning/credit';
import type { Tone } from '@/theme/tokens';

const LOOKS: Record<Characteristic, { name: string; tone: Tone }> = {
  'playing-and-exploring': { name: '🔍', tone: 'sky' },
  'active-learning': { name: '🐢', tone: 'leaf' },
  'thinking-critically': { name: '💡', tone: 'sun' },
};

export function HowChildrenLearnScreen() {
  return (
    <WithLibrary>
      {({ catalogue }) => (
        <Screen title="How children learn">
          <Text colour="muted">
            Early years teachers watch how a child goes about things, as well as what they can do.
            The EYFS calls these the three characteristics of effective learning. You can see them
            at any age, in any game.
          </Text>
          {catalogue.characteristics.map(({ characteristic, title, meaning, notice, help }) => (
            <Card key={characteristic}>
              <Inline>
                <PictureTile {...LOOKS[characteristic]} size={48} />
                <Text variant="heading">{title}</Text>
              </Inline>
              <Text>{meaning}</Text>
              {Object.entries({ 'You might notice': notice, 'How to help': help }).map(
                ([label, text]) => (
                  <Stack key={label} gap="xs">
                    <Text variant="label" colour={LOOKS[characteristic].tone}>
                      {label}
                    </Text>
                    <Text>{text}</Text>
                  </Stack>
                ),
              )}
            </Card>
          ))}
          <Text variant="small" colour="muted" centred>
            {creditLine(undefined)}
          </Text>
        </Screen>
      )}
    </WithLibrary>
  );
}
