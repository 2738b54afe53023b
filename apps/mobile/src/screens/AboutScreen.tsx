import type { Catalogue } from '@planner/shared';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { WithLibrary } from '@/features/activities/WithLibrary';
import { describeAuthorship } from '@/features/learning/authorship';

const TOPICS = {
  'What they are based on':
    'Each activity is matched to the areas of learning in the Early Years Foundation Stage (EYFS), the framework that nurseries and childminders in England follow. This app is independent: the Department for Education has not reviewed or endorsed it.',
  'Goals, not tests':
    'The EYFS goals describe the end of the first school year, so a game only ever builds towards them. Nothing here scores or assesses your child.',
  'You know your child best':
    'Every activity is for an adult and child together. Read its warnings first, stay close, and stop when your child has had enough.',
};

function About({ catalogue }: { catalogue: Catalogue }) {
  const { headline, text } = describeAuthorship(catalogue.activities);
  return (
    <Screen title="About these activities">
      <Card tone="sky">
        <Text variant="heading">{headline}</Text>
        <Text>{text}</Text>
      </Card>
      {Object.entries(TOPICS).map(([title, words]) => (
        <Card key={title}>
          <Text variant="heading">{title}</Text>
          <Text>{words}</Text>
        </Card>
      ))}
      <Text variant="small" colour="muted" centred>
        Catalogue {catalogue.version}. Pictures are Fluent Emoji by Microsoft (MIT licence). The
        typeface is Nunito (SIL Open Font License).
      </Text>
    </Screen>
  );
}

export const AboutScreen = () => (
  <WithLibrary>{({ catalogue }) => <About catalogue={catalogue} />}</WithLibrary>
);
