import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...props }: StackProps) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

export function Inline({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack style={[styles.inline, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  grow: { flex: 1, minWidth: 0 },
});
