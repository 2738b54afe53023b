import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { warnBeforeUnload } from '@/device/unloadWarning';
import { confirm } from './Dialog';

/** Asks before a changed form is left. Call the result just before leaving on purpose, as after a save. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  useEffect(() => (changed ? warnBeforeUnload?.() : undefined), [changed]);
  usePreventRemove(changed, async ({ data }) => {
    const leave =
      released.current ||
      (await confirm({
        title: 'Leave without saving?',
        text: 'What you changed here will be lost.',
        action: 'Discard changes',
        cancelLabel: 'Keep editing',
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
