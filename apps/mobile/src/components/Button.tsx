import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, type Colour } from '@/theme/tokens';
import { useFills, usePalette } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { attempt } from './toast';

const KINDS = {
  primary: { fill: 'sky', text: 'onSolid' },
  hero: { fill: 'coral', text: 'onSolid' },
  secondary: { fill: 'skyTint', text: 'sky' },
  danger: { fill: 'coralTint', text: 'coral' },
  quiet: { fill: null, text: 'sky' },
} as const satisfies Record<string, { fill: Colour | null; text: Colour }>;

export interface ButtonProps {
  label: string;
  /** May return a promise: the button is then busy until it ends, and shows any failure. */
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Runs one press at a time, so that a double tap can't save twice. */
export function useSinglePress(onPress: () => unknown) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function press() {
    if (running.current) return;
    running.current = true;
    await attempt(() => {
      const result = onPress();
      if (result instanceof Promise) setBusy(true);
      return result;
    });
    running.current = false;
    setBusy(false);
  }
  return { busy, press };
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const fills = useFills();
  const { busy, press } = useSinglePress(onPress);
  const { fill, text } = KINDS[kind];
  return (
    <Tappable
      onPress={press}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, fill && fills[fill], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={palette[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} colour={text} size={compact ? 18 : 22} />
      )}
      <Text variant={compact ? 'label' : 'strong'} colour={text} centred>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  colour?: Colour;
  filled?: boolean;
}

export function IconButton({ icon, label, onPress, colour, filled }: IconButtonProps) {
  const fill = useFills().card;
  const { press } = useSinglePress(onPress);
  return (
    <Tappable aria-label={label} onPress={press} style={[styles.round, fill]}>
      <Icon name={icon} colour={colour} filled={filled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.hero,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, gap: 6 },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
