import type { Title } from '@reelbout/core';
import type { AppServices, KeyValueStorage, TokenVault } from '../mobile/services/appServices';
import { createAppStore, type AppStore } from '../mobile/store/store';

interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  unreadable: Set<string>;
  full: boolean;
  charactersWritten: number;
}

/** AsyncStorage in memory. `full` makes writes fail, and `unreadable` holds keys whose reads fail. */
export function memoryStorage(): MemoryStorage {
  const storage: MemoryStorage = {
    values: new Map<string, string>(),
    unreadable: new Set<string>(),
    full: false,
    charactersWritten: 0,
    getAllKeys: async () => [...storage.values.keys()],
    async getItem(key) {
      if (storage.unreadable.has(key)) throw new Error('Row too big to fit into CursorWindow');
      return storage.values.get(key) ?? null;
    },
    async multiSet(pairs) {
      if (storage.full) throw new Error('database or disk is full');
      for (const [key, value] of pairs) {
        storage.values.set(key, value);
        storage.charactersWritten += value.length;
      }
    },
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  };
  return storage;
}

/** Kept in the same storage, so that it outlives a restart and fails along with it. */
function vaultIn(storage: KeyValueStorage): TokenVault {
  return { read: () => storage.getItem('keychain'), write: (text) => storage.multiSet([['keychain', text]]) };
}

/** Starts the app's real store, as a launch does. */
export async function launch(
  storage = memoryStorage(),
  services: Partial<AppServices> = {},
): Promise<AppStore> {
  const store = createAppStore({
    serverUrl: '',
    storage,
    tokenVault: vaultIn(storage),
    timeZone: () => 'UTC',
    now: Date.now,
    country: 'US',
    lock: { support: async () => 'noHardware', confirmOwner: async () => false, hidePreview: async () => {} },
    ...services,
  });
  await store.tools.saver.open();
  return store;
}

export function titleNumbered(number: number): Title {
  const isShow = number % 4 === 0;
  return {
    id: `${isShow ? 'tv' : 'movie'}:${100_000 + number}`,
    type: isShow ? 'tv' : 'film',
    name: `A Title of Ordinary Length ${number}`,
    year: 1960 + (number % 60),
    posterPath: '/f89U3ADr1oiB1s9GkdPOEpXUk5H.jpg',
    genres: [18, 53],
    popularity: 12.345,
    cachedAt: '2027-01-01T00:00:00.000Z',
  };
}
