import * as SecureStore from 'expo-secure-store';

/** Small values that live outside any account's database: the sign-in and the entitlement. */
export const vault = {
  read: (key: string) => SecureStore.getItemAsync(key),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value),
  remove: (key: string) => SecureStore.deleteItemAsync(key),
};
export type Vault = typeof vault;
