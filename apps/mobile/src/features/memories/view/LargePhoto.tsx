import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import type { Stored } from '@/data/rows';
import { handOnMedia } from '@/features/export/handOn';
import { radius, space } from '@/theme/tokens';
import { MemoryPhoto } from '../MemoryPhoto';

// A panorama or a long screenshot is shown whole inside these shapes.
const TALLEST = 0.5;
const WIDEST = 3;

/** Takes the photo's own shape once it has loaded, so nothing is cropped. */
export function LargePhoto({ memory, mediaKey }: { memory: Stored<'memories'>; mediaKey: string }) {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const place = memory.mediaKeys.indexOf(mediaKey) + 1;
  return (
    <View>
      <MemoryPhoto
        mediaKey={mediaKey}
        variant="display"
        label={`Photo ${place} of ${memory.mediaKeys.length}`}
        contentFit="contain"
        onShape={(shape) => setAspectRatio(Math.min(Math.max(shape, TALLEST), WIDEST))}
        style={[styles.photo, { aspectRatio }]}
      />
      <View style={styles.corner}>
        <IconButton
          icon="send"
          label={`Send or save photo ${place}`}
          onPress={() => handOnMedia(memory, mediaKey)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.card },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
});
