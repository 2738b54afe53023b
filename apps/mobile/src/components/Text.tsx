import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type Colour } from '@/theme/tokens';
import { styleEach, themedStyles } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
}

const HEADING_LEVELS: Partial<Record<keyof typeof typeScale, number>> = {
  display: 1,
  title: 1,
  heading: 2,
};

export function Text({ variant = 'body', colour = 'ink', centred, style, ...props }: TextProps) {
  const styles = useStyles();
  const colours = useColours();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles[variant], styles.wraps, colours[colour], centred && styles.centred, style]}
      {...props}
    />
  );
}

const useColours = themedStyles((palette) => styleEach(palette, (color) => ({ color })));

const useStyles = themedStyles(() => ({
  ...typeScale,
  wraps: { flexShrink: 1 },
  centred: { textAlign: 'center' },
}));
