import { AREA_NAMES, LEARNING_AREAS } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, size, space, tintOf } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/useTheme';
import { ActivityRow } from '../activities/ActivityLink';
import { AREA_LOOKS } from '../activities/labels';
import type { Library } from '../activities/useLibrary';
import type { Child } from '../children/useChildren';
import { useWeekOfPlay } from './useWeekOfPlay';

export function WeekOfPlay({ child, library }: { child: Child; library: Library | null }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const palette = usePalette();
  const week = useWeekOfPlay(child, library);
  if (!week) return null;
  const { touched, offer } = week;
  return (
    <Section title="This week’s play">
      <Text variant="small" colour="muted">
        {touched.size === 0
          ? 'Tap “We did this” after a game and its areas light up here.'
          : `What ${child.name}’s games touched in the last seven days.`}{' '}
        Each tile opens a short guide.
      </Text>
      <Inline wrap gap="sm" style={styles.tiles}>
        {LEARNING_AREAS.map((area) => {
          const { picture, tone } = AREA_LOOKS[area];
          const lit = touched.has(area) && {
            backgroundColor: palette[tintOf(tone)],
            borderColor: palette[tone],
          };
          return (
            <Tappable
              key={area}
              aria-label={AREA_NAMES[area].plain + (lit ? ', played this week' : '')}
              onPress={() => navigation.navigate('AreaGuide', { area })}
              style={[styles.tile, lit]}
            >
              <Picture name={picture} size={26} />
              <Text variant="tag" style={styles.name}>
                {AREA_NAMES[area].plain}
              </Text>
              {lit && <Icon name="check" colour={tone} size={18} />}
            </Tappable>
          );
        })}
        <Tappable
          onPress={() => navigation.navigate('HowChildrenLearn')}
          style={[styles.tile, styles.plain]}
        >
          <Text variant="tag" colour="sky" style={styles.name}>
            How children learn
          </Text>
          <Icon name="forward" colour="sky" size={16} />
        </Tappable>
      </Inline>
      {offer && (
        <RowCard>
          <ActivityRow
            activity={offer.activity}
            detail={`To try next, for ${AREA_NAMES[offer.area].plain.toLowerCase()}`}
          />
        </RowCard>
      )}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  plain: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  name: { flexGrow: 1, flexBasis: 70 },
}));
