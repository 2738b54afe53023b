import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Picture } from '@/components/Picture';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, shadow, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import type { TabParams } from './routes';

const PICTURES: Record<keyof TabParams, string> = {
  Today: '☀️',
  Browse: '🧩',
  Memories: '📸',
  Settings: '⚙️',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.ground, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Picture name={PICTURES[name as keyof TabParams]} size={24} />
              <Text
                variant="tag"
                colour={selected ? 'sky' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: {
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    alignItems: 'center',
    backgroundColor: palette.ground,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.column,
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: shadow.raised,
  },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 14,
  },
  selected: { backgroundColor: palette.skyTint },
}));
