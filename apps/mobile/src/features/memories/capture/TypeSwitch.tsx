import { MEMORY_TYPES, type MemoryType } from '@planner/shared';
import { Picture } from '@/components/Picture';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { TYPE_LOOKS } from '../typeLooks';

interface TypeSwitchProps {
  value: MemoryType;
  onChange(type: MemoryType): void;
}

export function TypeSwitch({ value, onChange }: TypeSwitchProps) {
  const styles = useStyles();
  return (
    <Inline wrap gap="xs" role="radiogroup" aria-label="Type of memory" style={styles.bar}>
      {MEMORY_TYPES.map((type) => (
        <Tappable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.segment, type === value && styles.chosen]}
        >
          <Picture name={TYPE_LOOKS[type].picture} size={20} />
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
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    minHeight: size.touch + space.xs,
    borderRadius: radius.tile,
  },
  chosen: { backgroundColor: palette.ink },
}));
