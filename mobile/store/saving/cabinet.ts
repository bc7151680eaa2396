import * as z from 'zod';
import type { KeyValueStorage } from '../../services/appServices';
import type { RootState } from '../types';
import type { Shelf } from './shelf';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** A key is `reelbout/<cabinet>/<shelf>/<part>/<copy>`. */
export const KEY_PREFIX = 'reelbout/';

/** The saved slices of one owner, or of the device. */
export interface Cabinet {
  /** A slice with nothing saved is there as undefined. */
  slices: Partial<RootState>;
  unreadable: boolean;
  /** Writes what differs from the last save, shelf by shelf, and stops at the first failure. */
  save: (state: Partial<RootState>) => Promise<void>;
  /** Removes every key that could be read, last shelf first. */
  erase: () => Promise<void>;
  /** Removes the keys that could not be read as well. */
  destroy: () => Promise<void>;
}

interface OpenShelf {
  slice: unknown;
  unreadable: boolean;
  save: Cabinet['save'];
  erase: Cabinet['erase'];
}

async function openShelf(
  storage: KeyValueStorage,
  prefix: string,
  allKeys: readonly string[],
  shelf: Shelf,
): Promise<OpenShelf> {
  const readCopy = async (
    key: string,
  ): Promise<{ key: string; name: string; copy: number; part: unknown }> => {
    const [name, copy] = key.slice(prefix.length).split('/');
    const part = await storage
      .getItem(key)
      // Frozen, so that Immer does not walk through all of it at the first edit.
      .then((text) => Object.freeze(shelf.decode(envelopeSchema.parse(JSON.parse(text ?? '')).data)))
      .catch(() => undefined);
    return { key, name, copy: Number(copy), part };
  };
  const copies = await Promise.all(allKeys.filter((key) => key.startsWith(prefix)).map(readCopy));

  let saved: Record<string, unknown> = {};
  const writableCopy: Record<string, number> = {};
  const readableKeys: Record<string, string[]> = {};
  for (const { key, name, copy, part } of copies.sort((a, b) => a.copy - b.copy)) {
    // A key that failed to load is never overwritten: its part moves on to the next copy.
    writableCopy[name] = part === undefined ? copy + 1 : copy;
    if (part === undefined) continue;
    saved[name] = name in saved && shelf.merge ? shelf.merge(saved[name], part) : part;
    readableKeys[name] = [...(readableKeys[name] ?? []), key];
  }

  const keyOf = (name: string): string => `${prefix}${name}/${writableCopy[name] ?? 0}`;
  const textOf = (part: unknown): string =>
    JSON.stringify({ version: FORMAT_VERSION, data: shelf.encode ? shelf.encode(part) : part });
  let savedSlice = Object.keys(saved).length > 0 ? shelf.join({ ...saved }) : undefined;

  return {
    slice: savedSlice,
    unreadable: copies.some(({ part }) => part === undefined),
    async save({ [shelf.name]: slice }) {
      if (slice === undefined || slice === savedSlice) return;
      const parts = shelf.split(slice);
      const changed = Object.keys({ ...saved, ...parts }).filter((name) => parts[name] !== saved[name]);
      const writes = changed
        .filter((name) => name in parts)
        .map((name) => [keyOf(name), textOf(parts[name])] as const);
      if (writes.length > 0) await storage.multiSet(writes);
      for (const name of changed) {
        const current = name in parts ? [keyOf(name)] : [];
        const outdated = readableKeys[name]?.filter((key) => !current.includes(key));
        if (outdated?.length) await storage.multiRemove(outdated);
        readableKeys[name] = current;
      }
      [saved, savedSlice] = [parts, slice];
    },
    async erase() {
      const keys = Object.values(readableKeys).flat();
      [saved, savedSlice] = [{}, undefined];
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}

export async function openCabinet(
  storage: KeyValueStorage,
  name: string,
  shelves: Shelf[],
): Promise<Cabinet> {
  const prefix = `${KEY_PREFIX}${name}/`;
  const keys = await storage.getAllKeys();
  const opened = await Promise.all(
    shelves.map((shelf) => openShelf(storage, `${prefix}${shelf.name}/`, keys, shelf)),
  );
  const erase = async (): Promise<void> => {
    for (const shelf of [...opened].reverse()) await shelf.erase();
  };
  return {
    slices: Object.fromEntries(shelves.map((shelf, index) => [shelf.name, opened[index].slice])),
    unreadable: opened.some((shelf) => shelf.unreadable),
    async save(state) {
      for (const shelf of opened) await shelf.save(state);
    },
    erase,
    async destroy() {
      await erase();
      const rest = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (rest.length > 0) await storage.multiRemove(rest);
    },
  };
}
