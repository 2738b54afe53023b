import { useDeferredValue } from 'react';
import { Button } from '@/components/Button';
import { Notice, PermissionNotice } from '@/components/Notice';
import { definePreference } from '@/data/preference';
import { hemisphere } from './conditions';
import { setSeasonsFromLocation, useLocationAccess } from './useLocationAccess';

const dismissed = definePreference('ideas.locationNoticeDismissed', false);

export const LOCATION_DENIED = {
  picture: '📍',
  title: 'Location is off',
  text: 'It only tells us which season it is where you live, and never leaves this device. Ideas work without it.',
};

/** Sits below the ideas, which never wait for it. */
export function LocationNotice({ onChooseInSettings }: { onChooseInSettings(): void }) {
  const access = useDeferredValue(useLocationAccess(), null);
  const side = hemisphere.useValue();
  if (dismissed.useValue() || access === null) return null;
  const dismiss = (
    <Button
      compact
      kind="quiet"
      label={access === 'denied' ? 'Got it' : 'That’s right'}
      onPress={() => dismissed.set(true)}
    />
  );

  if (access === 'denied') {
    return (
      <PermissionNotice {...LOCATION_DENIED}>
        <Button
          compact
          kind="quiet"
          label="Choose seasons in Settings"
          onPress={onChooseInSettings}
        />
        {dismiss}
      </PermissionNotice>
    );
  }
  return (
    <Notice
      picture="🌍"
      text={`Seasons follow the ${side}ern hemisphere. Your location can check that, and never leaves this device.`}
    >
      <Button compact label="Use my location" onPress={setSeasonsFromLocation} />
      {dismiss}
    </Notice>
  );
}
