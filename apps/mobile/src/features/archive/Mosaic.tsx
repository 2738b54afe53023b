import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mosaicBands } from './mosaicBands';

const GROUT = 3;

interface MosaicProps {
  mediaKeys: readonly string[];
  /** Draws one photo. It should fill its cell. */
  tile(key: string, place: number): ReactNode;
}

/** Its height follows from the number of photos alone, so nothing jumps as they load. */
export function Mosaic({ mediaKeys, tile }: MosaicProps) {
  return (
    <View style={styles.bands}>
      {mosaicBands(mediaKeys).map(({ aspectRatio, columns }, band) => (
        <View key={band} style={[styles.band, { aspectRatio }]}>
          {columns.map(({ share, items }) => (
            <View key={items[0]?.place} style={[styles.bands, { flex: share }]}>
              {items.map(({ item, place }) => (
                <View key={place} style={styles.cell}>
                  {tile(item, place)}
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { gap: GROUT },
  band: { flexDirection: 'row', gap: GROUT, width: '100%' },
  cell: { flex: 1 },
});
