import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Access, Permission } from '@/device/access';

/** Asks only when told to. It is read again on return from the system's Settings. */
export function usePermission(permission: Permission) {
  const [access, setAccess] = useState<Access>('unasked');

  useEffect(() => {
    // A browser that can't report the permission can still ask for it.
    const refresh = () => void permission.read().then(setAccess, () => setAccess('unasked'));
    refresh();
    const foreground = AppState.addEventListener('change', refresh);
    return () => foreground.remove();
  }, [permission]);

  return {
    denied: access === 'denied',
    async obtain(): Promise<boolean> {
      const answer = access === 'granted' ? access : await permission.ask();
      setAccess(answer);
      return answer === 'granted';
    },
  };
}
