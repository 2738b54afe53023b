import { StyleSheet, View } from 'react-native';
import { radius, space, tintOf, type Tone } from '@/theme/tokens';
import { useFills } from '@/theme/useTheme';
import { Picture } from './Picture';
import { Text } from './Text';

export function Badge({ label, picture, tone }: { label: string; picture?: string; tone?: Tone }) {
  const fill = useFills()[tone ? tintOf(tone) : 'ground'];
  return (
    <View style={[styles.badge, fill]}>
      {picture && <Picture name={picture} size={15} />}
      <Text variant="tag" colour={tone ?? 'muted'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
});
