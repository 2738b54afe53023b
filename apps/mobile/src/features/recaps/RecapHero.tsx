import { MEMORY_TYPES, plural } from '@planner/shared';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Picture } from '@/components/Picture';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLargeText } from '@/components/useLargeText';
import { useToday } from '@/components/useLocalTime';
import { radius, space } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/useTheme';
import { AVATAR_PICTURES } from '../children/labels';
import type { Child } from '../children/useChildren';
import { TYPE_LOOKS } from '../memories/typeLooks';
import { stageInWords } from './stage';
import type { MonthRecap } from './useRecap';

/** A memory may hold ten photos, so the count says what it counts. */
const COUNTED = {
  photo: ['photo memory', 'photo memories'],
  voice: ['voice note', 'voice notes'],
  text: ['written memory', 'written memories'],
} as const;

const keepNumbersWithUnits = (words: string) => words.replace(/(\d) /g, '$1\u00a0');

export function RecapHero({ child, recap }: { child: Child; recap: MonthRecap }) {
  const styles = useStyles();
  const palette = usePalette();
  const today = useToday();
  const large = useLargeText();
  const stage = stageInWords(child, recap.month, today);
  const days = new Set(recap.memories.map(({ takenOn }) => takenOn)).size;
  const kept = plural(recap.memories.length, 'memory', 'memories');
  return (
    <LinearGradient
      colors={[palette.plumTint, palette.coralTint, palette.sunTint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <Inline gap="lg" wrap>
        {!large && (
          <View style={styles.avatar}>
            <Picture name={AVATAR_PICTURES[child.avatar]} size={48} />
            <View style={styles.sparkle}>
              <Picture name="✨" size={28} />
            </View>
          </View>
        )}
        <Stack gap="xs" style={styles.words}>
          <Text variant="title" aria-level={2}>
            {large ? stage : keepNumbersWithUnits(stage)}
          </Text>
          <Text variant="small">{`${kept} from ${plural(days, 'day')}`}</Text>
        </Stack>
      </Inline>
      <Inline wrap gap="sm" style={styles.counts}>
        {MEMORY_TYPES.map((type) => (
          <View key={type} accessible testID="recap-count" style={styles.count}>
            <Inline gap="xs">
              <Picture name={TYPE_LOOKS[type].picture} size={22} />
              <Text variant="title" role={undefined} aria-level={undefined}>
                {recap.counts[type]}
              </Text>
            </Inline>
            <Text variant="tag" colour="muted" centred>
              {COUNTED[type][recap.counts[type] === 1 ? 0 : 1].replace(' ', '\n')}
            </Text>
          </View>
        ))}
      </Inline>
    </LinearGradient>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: { padding: space.lg, gap: space.lg, borderRadius: radius.hero },
  avatar: { padding: space.md, borderRadius: radius.pill, backgroundColor: palette.card },
  sparkle: { position: 'absolute', right: -8, top: -4 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  counts: { alignItems: 'stretch' },
  count: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    backgroundColor: palette.card,
  },
}));
