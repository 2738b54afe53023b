import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';
import { styleEach } from '@/theme/useTheme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...props }: StackProps) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

export function Inline({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack style={[styles.inline, wrap && styles.wrap, style]} {...props} />;
}

const gaps = StyleSheet.create(styleEach(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  grow: { flex: 1, minWidth: 0 },
});
