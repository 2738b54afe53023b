import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { tick } from '@/device/haptics';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { Inline } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { attempt } from './toast';
import { useLargeText } from './useLargeText';

interface ChipProps {
  label: string;
  onPress(): unknown;
  picture?: string;
  icon?: IconName;
  selected?: boolean;
  /** Sets the picture above the label, and shares a row evenly with its neighbours. */
  tile?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
  'aria-expanded'?: boolean;
}

export function Chip({
  label,
  onPress,
  picture,
  icon,
  selected = false,
  tile,
  role = 'button',
  ...props
}: ChipProps) {
  const styles = useStyles();
  const colour = selected ? 'onSolid' : 'ink';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        tick();
        void attempt(onPress);
      }}
      style={[styles.chip, tile && styles.tile, selected && styles.selected]}
      {...props}
    >
      {picture && <Picture name={picture} size={22} />}
      {icon && <Icon name={icon} colour={colour} size={16} />}
      <Text variant="label" colour={colour}>
        {label}
      </Text>
    </Tappable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  picture?: string;
}

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
}

/** Any number of the options. */
export function ChipChecks<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value> & { value: readonly Value[]; onChange(value: Value[]): unknown }) {
  return (
    <Inline wrap gap="sm" role="group" aria-label={label}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={option}
          role="checkbox"
          selected={value.includes(option)}
          onPress={() => onChange(toggled(value, option))}
          {...chip}
        />
      ))}
    </Inline>
  );
}

/** One of the options. */
export function ChipRadios<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value> & { value: Value | null; onChange(value: Value): unknown }) {
  return (
    <Inline wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={option}
          role="radio"
          selected={value === option}
          onPress={() => onChange(option)}
          {...chip}
        />
      ))}
    </Inline>
  );
}

export function toggled<Value>(list: readonly Value[], item: Value): Value[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

/** One line that scrolls sideways, out to the screen's edges. With large text it wraps instead. */
export function Shelf({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (useLargeText())
    return (
      <Inline wrap gap="sm">
        {children}
      </Inline>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.shelf}
      contentContainerStyle={styles.shelfContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    flexDirection: 'column',
    gap: 0,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: palette.ink, borderColor: palette.ink },
  // The vertical room keeps the cards' shadows from being clipped.
  shelf: { marginHorizontal: -space.gutter, marginVertical: -space.md, flexGrow: 0 },
  shelfContent: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
}));
