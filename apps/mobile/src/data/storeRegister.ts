import type { Vault } from '@/device/vault';
import type { Api } from './api';

export interface StoreOwner {
  accountId: string;
  email: string;
  /** Names the database and the media folder. It is the id of the account that first had them. */
  storeId: string;
}

export type KeptStore = Omit<StoreOwner, 'email'>;

/**
 * Which store each email address has on this phone. A server restored from a backup has never
 * heard of a later account, so its owner signs in to a new id, which must carry on the same store.
 */
export function createStoreRegister(
  vault: Vault,
  digest: (text: string) => Promise<string>,
  erase: (store: KeptStore) => Promise<unknown>,
) {
  const keyOf = async (email: string) => `store-${await digest(email)}`;

  async function remember({ email, accountId, storeId }: StoreOwner): Promise<void> {
    await vault.write(await keyOf(email), JSON.stringify({ accountId, storeId }));
  }

  return {
    remember,
    forget: async (email: string) => vault.remove(await keyOf(email)),

    async choose(api: Pick<Api, 'getUser' | 'succeedAccount'>): Promise<StoreOwner> {
      const { id: accountId, email } = await api.getUser();
      const saved = await vault.read(await keyOf(email));
      const last = saved ? (JSON.parse(saved) as KeptStore) : null;
      const former =
        last && last.accountId !== accountId ? await api.succeedAccount(last.accountId) : null;
      const carriesOn = last && (!former || former.succeeded);
      const owner = { accountId, email, storeId: carriesOn ? last.storeId : accountId };
      await remember(owner);
      // This phone was signed out when the account was deleted, so it hears only now.
      if (last && former?.deleted) await erase(last);
      return owner;
    },
  };
}
