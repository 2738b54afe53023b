import type { MediaVariant } from '@planner/shared';
import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { useMediaUri } from '@/data/media';
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

const UNDRAWABLE = 'This photo is saved, and will show once it has uploaded.';

interface MemoryPhotoProps {
  mediaKey: string;
  variant: MediaVariant;
  label: string;
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** Told the width over the height, once the photo has loaded. */
  onShape?(aspectRatio: number): void;
}

export function MemoryPhoto({
  mediaKey,
  variant,
  label,
  style,
  contentFit,
  onShape,
}: MemoryPhotoProps) {
  const styles = useStyles();
  const { uri, problem } = useMediaUri(mediaKey, 'photo', variant);
  // Most browsers can't draw HEIC, so such a photo waits for the server's JPEG.
  const [undrawableUri, setUndrawableUri] = useState<string>();
  const reason = uri === undrawableUri ? UNDRAWABLE : problem;

  if (uri && !reason) {
    return (
      <View style={[styles.frame, style]}>
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          accessible
          contentFit={contentFit}
          cachePolicy="none"
          recyclingKey={mediaKey}
          onLoad={({ source }) => onShape?.(source.width / source.height || 1)}
          onError={() => setUndrawableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${reason ?? 'Loading'}`}
      style={[styles.frame, styles.placeholder, style]}
    >
      {reason && <Picture name="🖼️" size={28} />}
      {reason && variant !== 'thumb' && (
        <Text variant="small" centred style={styles.reason}>
          {reason}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.line },
  reason: { padding: space.sm },
}));
