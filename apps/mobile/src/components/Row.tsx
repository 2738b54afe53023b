import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { size, space, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';
import { useSinglePress } from './Button';
import { Icon } from './Icon';
import { PictureTile } from './Picture';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { attempt } from './toast';
import { useLargeText } from './useLargeText';

interface RowProps {
  title: string;
  /** The row's present value, or a line about it. */
  detail?: string;
  picture?: string;
  tone?: Tone;
  onPress?(): unknown;
  trailing?: ReactNode;
  'aria-expanded'?: boolean;
}

export function Row({ title, detail, picture, tone, onPress, trailing, ...aria }: RowProps) {
  const { press } = useSinglePress(() => onPress?.());
  const large = useLargeText();
  const style = [styles.row, large && styles.wraps];
  const content = (
    <>
      {picture && !large && <PictureTile name={picture} tone={tone} size={40} />}
      <Stack style={[styles.words, large && styles.wideWords]}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Icon name="forward" colour="muted" size={18} />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable onPress={press} style={style} {...aria}>
      {content}
    </Tappable>
  );
}

type SwitchRowProps = Omit<RowProps, 'onPress' | 'trailing'> & {
  value: boolean;
  onChange(value: boolean): unknown;
};

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const palette = usePalette();
  const toggle = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={(next) => attempt(() => onChange(next))}
      trackColor={{ false: palette.outline, true: palette.leaf }}
      thumbColor={palette.card}
      {...{ activeThumbColor: palette.card }}
      style={styles.toggle}
    />
  );
  return <Row {...row} trailing={toggle} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingVertical: space.md,
  },
  wraps: { flexWrap: 'wrap' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  // Leaves room beside it for a switch, and sends a button to the next line.
  wideWords: { flexBasis: '72%' },
  // A phone's switch has a size of its own, and would spill out of this one.
  toggle: Platform.OS === 'web' ? { height: 30, width: 52 } : {},
});
