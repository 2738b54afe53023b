import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadow, space, tintOf, type Tone } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/useTheme';

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }) {
  const styles = useStyles();
  const palette = usePalette();
  const ground = tone ? { backgroundColor: palette[tintOf(tone)] } : styles.raised;
  return <View style={[styles.card, ground, style]} {...props} />;
}

/** A card of rows, with a line between each. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
  raised: { backgroundColor: palette.card, boxShadow: shadow.card },
  rows: { paddingVertical: space.xs, gap: 0 },
  divider: { height: 1, backgroundColor: palette.line },
}));
