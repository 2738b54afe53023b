import { MAX_PHOTOS } from '@planner/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Inline, Stack } from '@/components/Stack';
import { showToast } from '@/components/toast';
import { photoPermissions, pickPhotos, type PhotoSource } from '@/device/photoPicker';
import { radius, space } from '@/theme/tokens';
import { MemoryPhoto } from '../MemoryPhoto';
import { AccessNotice } from './AccessNotice';
import { addPhotos } from './addPhotos';
import type { DraftPhoto } from './draft';
import { useDraft, type OpenDraft } from './drafts';
import { usePermission } from './usePermission';

const REFUSALS_SHOWN = 10;

export function PhotoPanel({ open, error }: { open: OpenDraft; error?: string }) {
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

  const button = { kind: 'secondary', style: styles.source, disabled: awaitsPhotos } as const;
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
                <View style={styles.remove}>
                  <IconButton
                    icon="close"
                    label={`Remove photo ${place + 1}`}
                    onPress={() => remove(photo, place)}
                  />
                </View>
              </View>
            ))}
          </View>
        )}
        {room > 0 && (
          <Inline wrap gap="sm">
            <Button
              {...button}
              compact
              icon="plus"
              label="Choose photos"
              onPress={() => pick('library')}
            />
            <Button
              {...button}
              compact
              icon="camera"
              label="Take a photo"
              onPress={() => pick('camera')}
            />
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  small: { width: '33.33%' },
  photo: { aspectRatio: 1, borderRadius: radius.tile },
  remove: { position: 'absolute', top: 0, right: 0 },
  source: { flexGrow: 1, minHeight: 56 },
});
