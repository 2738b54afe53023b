import type { Activity } from '@planner/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Section } from '@/components/Section';
import { Inline, Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

function Material({ name }: { name: string }) {
  const styles = useStyles();
  const [fetched, setFetched] = useState(false);
  return (
    <Tappable
      role="checkbox"
      aria-checked={fetched}
      onPress={() => setFetched(!fetched)}
      style={styles.material}
    >
      <View style={[styles.box, fetched && styles.ticked]}>
        {fetched && <Icon name="check" colour="onSolid" size={16} />}
      </View>
      <Text colour={fetched ? 'muted' : 'ink'}>{name}</Text>
    </Tappable>
  );
}

export function Materials({ materials }: Pick<Activity, 'materials'>) {
  return (
    <Section title="What you need">
      {materials.length === 0 ? (
        <Card>
          <Text>Nothing to fetch. Just the two of you.</Text>
        </Card>
      ) : (
        <RowCard>
          {materials.map((name, index) => (
            <Material key={index} name={name} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

export function Steps({ activity: { steps, say, easier, harder } }: { activity: Activity }) {
  const styles = useStyles();
  const variations = Object.entries({ 'Make it easier': easier, 'Make it harder': harder }).filter(
    ([, text]) => text,
  );
  return (
    <Section title="How to play">
      <Card role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <Inline key={index} role="listitem" style={styles.top}>
            <View style={styles.number}>
              <Text variant="label" colour="sky">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.step}>{step}</Text>
          </Inline>
        ))}
      </Card>
      {say && (
        <Card tone="sky">
          <Inline style={styles.top}>
            <Picture name="💬" size={28} />
            <Stack gap="xs" grow>
              <Text variant="tag" colour="sky">
                Words to say
              </Text>
              <Text variant="strong">“{say}”</Text>
            </Stack>
          </Inline>
        </Card>
      )}
      {variations.length > 0 && (
        <RowCard>
          {variations.map(([title, text]) => (
            <Stack key={title} gap="xs" style={styles.variation}>
              <Text variant="label">{title}</Text>
              <Text colour="muted">{text}</Text>
            </Stack>
          ))}
        </RowCard>
      )}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  material: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.md,
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: palette.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: palette.leaf, borderColor: palette.leaf },
  steps: { gap: space.lg },
  top: { alignItems: 'flex-start' },
  number: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.skyTint,
  },
  step: { flex: 1, paddingTop: 3, fontSize: 17, lineHeight: 25 },
  variation: { paddingVertical: space.md },
}));
