import type { MediaFolder } from './mediaFolder';

export function mediaFolderOf(storeId: string): MediaFolder {
  const cacheName = `media-${storeId}`;
  const cache = () => caches.open(cacheName);
  const find = async (name: string) => (await cache()).match(`/${name}`);
  return {
    write: async (name, bytes) => (await cache()).put(`/${name}`, new Response(bytes)),
    async read(name) {
      const stored = await find(name);
      return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
    },
    async open(name) {
      const stored = await find(name);
      if (!stored) return null;
      const uri = URL.createObjectURL(await stored.blob());
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    list: async () =>
      (await (await cache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    remove: async (name) => void (await (await cache()).delete(`/${name}`)),
    removeAll: async () => void (await caches.delete(cacheName)),
  };
}
