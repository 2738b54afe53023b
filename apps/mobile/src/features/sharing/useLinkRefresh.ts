import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { onReconnect } from '@/device/network';
import { refreshLinks } from './links';

/** Fetches the links whenever this screen comes into view or the connection comes back. */
export function useLinkRefresh() {
  const [failure, setFailure] = useState<Error | null>(null);
  const refresh = useCallback(() => refreshLinks().then(() => setFailure(null), setFailure), []);
  useFocusEffect(
    useCallback(() => {
      void refresh();
      return onReconnect(refresh);
    }, [refresh]),
  );
  return { failure, refresh };
}
