import {
  ageInWords,
  capitalise,
  listInWords,
  playMomentAt,
  seasonOn,
  type Season,
} from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Inline, Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { attempt } from '@/components/toast';
import { useLargeText } from '@/components/useLargeText';
import { useLocalTime } from '@/components/useLocalTime';
import { radius, shadow, space } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/useTheme';
import { useLibrary } from '../activities/useLibrary';
import { useIsEntitled } from '../billing/useEntitlement';
import { AVATAR_PICTURES } from '../children/labels';
import type { Child } from '../children/useChildren';
import { useLatitude, useWeather } from './conditions';
import { ensureIdeas } from './drawIdeas';

const SEASON_PICTURES: Record<Season, string> = {
  spring: '🌷',
  summer: '🌻',
  autumn: '🍂',
  winter: '❄️',
};

export function TodayHero({ child }: { child: Child }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const palette = usePalette();
  const library = useLibrary();
  const entitled = useIsEntitled();
  const localTime = useLocalTime();
  const { date, timeSlot } = playMomentAt(localTime);
  const season = seasonOn(date, useLatitude());
  const large = useLargeText();
  const age = ageInWords(child.birthDate, localTime.slice(0, 10));
  useWeather();

  function openIdeas() {
    // Drawing first lets the next screen's first frame be the right one.
    if (library && entitled) void attempt(() => ensureIdeas(child, library));
    navigation.navigate('Ideas');
  }

  const { interests } = child;
  const named =
    interests.length > 3 ? [...interests.slice(0, 2), `${interests.length - 2} more`] : interests;
  const loves = named.length > 0 ? `Loves ${listInWords(named)}` : 'Add what they love';
  return (
    <LinearGradient
      colors={[palette.skyTint, palette.sunTint]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={styles.hero}
    >
      <Tappable
        aria-label={`Edit ${child.name}: ${age}. ${loves}`}
        onPress={() => navigation.navigate('EditChild', { id: child.id })}
      >
        <Inline gap="lg" wrap>
          <View style={styles.avatar}>
            <Picture name={AVATAR_PICTURES[child.avatar]} size={60} />
            <View style={styles.edit}>
              <Icon name="edit" colour="onSolid" size={14} />
            </View>
            <View style={styles.season}>
              <Picture name={SEASON_PICTURES[season]} size={30} />
            </View>
          </View>
          <Stack gap="xs" style={[styles.words, large && styles.ownLine]}>
            <Text variant={large ? 'heading' : 'title'} role={undefined} aria-level={undefined}>
              {/* A number stays on the line of its unit. */}
              {capitalise(age).replace(/(\d) /g, '$1\u00a0')}
            </Text>
            <Text variant="small" numberOfLines={2}>
              {loves}
            </Text>
          </Stack>
        </Inline>
      </Tappable>
      <Button
        kind="hero"
        label={`For ${child.name} today`}
        onPress={openIdeas}
        style={styles.button}
      />
      <Text variant="small" colour="muted" centred>
        Screen-free ideas for{' '}
        {date > localTime.slice(0, 10) ? 'tomorrow morning' : `this ${season} ${timeSlot}`}
      </Text>
    </LinearGradient>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: {
    padding: space.gutter,
    paddingBottom: space.lg,
    gap: space.md,
    borderRadius: radius.hero,
  },
  avatar: {
    width: 88,
    height: 88,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
  },
  season: { position: 'absolute', right: -6, top: -4 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  ownLine: { flexBasis: '100%' },
  edit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.sky,
  },
  button: { minHeight: 64, marginTop: space.sm, borderRadius: 32, boxShadow: shadow.raised },
}));
