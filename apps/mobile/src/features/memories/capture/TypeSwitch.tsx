import { MEMORY_TYPES, type MemoryType } from '@planner/shared';
import { Picture } from '@/components/Picture';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

export const TYPE_LOOKS = {
  photo: { picture: '📷', label: 'Photo' },
  voice: { picture: '🎙️', label: 'Voice' },
  text: { picture: '✏️', label: 'Words' },
} as const;

interface TypeSwitchProps {
  value: MemoryType;
  onChange(type: MemoryType): void;
}

export function TypeSwitch({ value, onChange }: TypeSwitchProps) {
  const styles = useStyles();
  return (
    <Inline gap="xs" role="radiogroup" aria-label="Type of memory" style={styles.bar}>
      {MEMORY_TYPES.map((type) => (
        <Tappable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.segment, type === value && styles.chosen]}
        >
          <Picture name={TYPE_LOOKS[type].picture} size={22} />
          <Text variant="label" colour={type === value ? 'onSolid' : 'ink'}>
            {TYPE_LOOKS[type].label}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { padding: space.xs, borderRadius: radius.card, backgroundColor: palette.card },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: size.touch + space.xs,
    borderRadius: radius.tile,
  },
  chosen: { backgroundColor: palette.ink },
}));
