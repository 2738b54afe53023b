import { MAX_PHOTOS } from '@planner/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Picture } from '@/components/Picture';
import { Inline, Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { attempt, showToast } from '@/components/toast';
import { photoPermissions, pickPhotos, type PhotoSource } from '@/device/photoPicker';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { MemoryPhoto } from '../MemoryPhoto';
import { AccessNotice } from './AccessNotice';
import { addPhotos } from './addPhotos';
import type { DraftPhoto } from './draft';
import { useDraft, type OpenDraft } from './drafts';
import { usePermission } from './usePermission';

const REFUSALS_SHOWN = 10;
const SOURCES = [
  { source: 'library', picture: '🖼️', label: 'Choose photos' },
  { source: 'camera', picture: '📷', label: 'Take a photo' },
] as const;

export function PhotoPanel({ open, error }: { open: OpenDraft; error?: string }) {
  const styles = useStyles();
  const { photos, awaitsPhotos } = useDraft(open);
  const [refusals, setRefusals] = useState<string[]>([]);
  const access = {
    library: usePermission(photoPermissions.library),
    camera: usePermission(photoPermissions.camera),
  };
  const [tried, setTried] = useState<PhotoSource>();
  const room = MAX_PHOTOS - photos.length;

  async function pick(source: PhotoSource) {
    setTried(source);
    if (!(await access[source].obtain())) return;
    const picking = open.setAwaitsPhotos(true).then(() => pickPhotos(source, room));
    setRefusals(await addPhotos(open, picking));
  }

  async function remove(photo: DraftPhoto, place: number) {
    const others = () => open.get().photos.filter(({ key }) => key !== photo.key);
    const putBack = () =>
      open.change({ photos: [...others().slice(0, place), photo, ...others().slice(place)] });
    await open.change({ photos: others() });
    // One taken from here is in no other album.
    showToast('Photo removed', { label: 'Undo', run: putBack });
  }

  const count = photos.length > 0 ? `${photos.length} of ${MAX_PHOTOS} photos` : undefined;
  return (
    <Stack>
      <Field label="Photos" hideLabel hint={count} error={error}>
        {photos.length > 0 && (
          <View style={styles.grid}>
            {photos.map((photo, place) => (
              <View key={photo.key} style={[styles.cell, photos.length > 2 && styles.small]}>
                <MemoryPhoto
                  mediaKey={photo.key}
                  variant="thumb"
                  label={`Photo ${place + 1}`}
                  style={styles.photo}
                />
                <Tappable
                  aria-label={`Remove photo ${place + 1}`}
                  onPress={() => attempt(() => remove(photo, place))}
                  style={styles.remove}
                >
                  <View style={styles.cross}>
                    <Icon name="close" size={16} />
                  </View>
                </Tappable>
              </View>
            ))}
          </View>
        )}
        {room > 0 && (
          <Inline wrap gap="sm" style={styles.sources}>
            {SOURCES.map(({ source, picture, label }) => (
              <Tappable
                key={source}
                disabled={awaitsPhotos}
                onPress={() => attempt(() => pick(source))}
                style={styles.source}
              >
                {photos.length === 0 && <Picture name={picture} size={44} />}
                <Text variant="label" colour="sky" centred>
                  {label}
                </Text>
              </Tappable>
            ))}
          </Inline>
        )}
      </Field>
      {tried && access[tried].denied && <AccessNotice to={tried} onAsk={() => pick(tried)} />}
      {refusals.length > 0 && (
        <View role="alert">
          <Notice picture="🖼️" tone="coral" text={refusals.slice(-REFUSALS_SHOWN).join('\n')} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  small: { width: '33.33%' },
  photo: { aspectRatio: 1, borderRadius: radius.tile },
  remove: { position: 'absolute', top: 0, right: 0, padding: space.sm },
  cross: { padding: 6, borderRadius: radius.pill, backgroundColor: palette.card },
  sources: { alignItems: 'stretch' },
  source: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingVertical: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.skyTint,
  },
}));
