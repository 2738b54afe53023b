import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Picture, PictureTile } from '@/components/Picture';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius, shadow, space, type Tone } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

const tilted = (degrees: number, place: ViewStyle): ViewStyle => ({
  position: 'absolute',
  transform: [{ rotate: `${degrees}deg` }],
  ...place,
});

const TOYS: { name: string; tone: Tone; size: number; style: ViewStyle }[] = [
  { name: '🥁', tone: 'coral', size: 64, style: tilted(-10, { left: 4, top: 22 }) },
  { name: '🦆', tone: 'sky', size: 58, style: tilted(9, { right: 14, top: 0 }) },
  { name: '🍂', tone: 'sun', size: 54, style: tilted(8, { left: 16, bottom: 8 }) },
  { name: '🧦', tone: 'plum', size: 64, style: tilted(-8, { right: 0, bottom: 28 }) },
];

function ToyScene() {
  const styles = useStyles();
  return (
    <View style={styles.scene}>
      <View style={styles.disc}>
        <Picture name="mark" size={176} />
      </View>
      {TOYS.map(({ style, ...tile }) => (
        <View key={tile.name} style={style}>
          <PictureTile {...tile} />
        </View>
      ))}
    </View>
  );
}

export function WelcomeHero() {
  const styles = useStyles();
  // On a small phone the toys would push signing in off the screen.
  const isSmall = useWindowDimensions().width < 360;
  return (
    <Stack grow style={styles.hero}>
      {isSmall ? <Picture name="mark" size={88} /> : <ToyScene />}
      <Text variant="tag" colour="sky" centred>
        Parenting Activity Planner
      </Text>
      <Text variant="display" centred>
        What shall we play today?
      </Text>
      <Text colour="muted" centred>
        Screen-free ideas that fit your child’s exact age, using what’s already at home. And a
        journal for the best bits.
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: {
    flexBasis: 'auto',
    flexShrink: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.lg,
  },
  scene: {
    width: 280,
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  disc: {
    width: 184,
    height: 184,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
}));
