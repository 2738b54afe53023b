import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalogueState } from '@/data/catalogue';
import { SvgPicture } from '@/device/SvgPicture';
import { tintOf, type Tone } from '@/theme/tokens';
import { useFills } from '@/theme/useTheme';
import appPictures from '../../assets/generated/pictures.json';

interface PictureProps {
  /** An emoji, or `mark` for the app's own. The build bundles each one that the source names. */
  name: string;
  size: number;
}

export const Picture = memo(function Picture({ name, size }: PictureProps) {
  const svg = useCatalogueState(
    ({ catalogue }) => (appPictures as Record<string, string>)[name] ?? catalogue?.pictures[name],
  );
  return svg ? (
    <SvgPicture svg={svg} size={size} />
  ) : (
    <View style={{ width: size, height: size }} />
  );
});

export function PictureTile({
  name,
  size,
  tone = 'sky',
  round,
}: PictureProps & { tone?: Tone; round?: boolean }) {
  const fill = useFills()[tintOf(tone)];
  const borderRadius = size * (round ? 0.5 : 0.28);
  return (
    <View style={[styles.tile, fill, { width: size, height: size, borderRadius }]}>
      <Picture name={name} size={Math.round(size * 0.64)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
