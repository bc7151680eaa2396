import { createHash } from 'node:crypto';

/** Stable bytes for a key, so that made-up facts are the same on every run. */
export const digestOf = (key: string): Buffer => createHash('md5').update(key).digest();

/** A stable number in [0, 1). */
export const chanceOf = (key: string): number => digestOf(key).readUInt32BE() / 2 ** 32;

export const pickBy = <Item>(key: string, items: readonly Item[]): Item =>
  items[Math.floor(chanceOf(key) * items.length)];
