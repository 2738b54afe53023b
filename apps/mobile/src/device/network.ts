import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}

export function onReconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
}
