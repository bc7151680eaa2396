import * as z from 'zod';
import type { KeyValueStorage } from '../../services/appServices';
import { takeTurns } from './turns';

const PREFIX = 'reelbout-reads/';
// Raise the number when an answer changes shape: with no index, old answers are cleared.
const INDEX_KEY = `${PREFIX}index-1`;
const MAX_ANSWERS = 120;
const MAX_CHARACTERS = 1_200_000;
const MAX_ANSWER_CHARACTERS = 500_000;
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;

const indexSchema = z.array(z.object({ key: z.string(), size: z.number(), keptAt: z.number() }));
type Index = z.infer<typeof indexSchema>;

/** The server's last answers, so that screens open at once and offline. Losing one is harmless, so no call fails. */
export interface KeptReads {
  get: (key: string) => Promise<unknown>;
  /** Keeping `undefined` forgets the answer. */
  keep: (key: string, answer: unknown) => Promise<void>;
  clear: () => Promise<void>;
}

export function createKeptReads(storage: KeyValueStorage, now: () => number): KeptReads {
  const inTurn = takeTurns();
  const read = async (key: string): Promise<unknown> => JSON.parse((await storage.getItem(key)) ?? '');

  async function clear(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  const readIndex = (): Promise<Index> =>
    read(INDEX_KEY)
      .then((saved) => indexSchema.parse(saved))
      .catch(() => clear().then(() => []));

  async function keep(key: string, answer: unknown): Promise<void> {
    const text: string | undefined = JSON.stringify(answer);
    const fits = text !== undefined && text.length <= MAX_ANSWER_CHARACTERS;
    const before = await readIndex();
    const candidates = [
      ...(fits ? [{ key, size: text.length, keptAt: now() }] : []),
      ...before.filter((entry) => entry.key !== key),
    ];
    let total = 0;
    const index = candidates
      .slice(0, MAX_ANSWERS)
      .filter(({ size, keptAt }) => (total += size) <= MAX_CHARACTERS && now() - keptAt < MAX_AGE_MS);

    const dropped = before.filter((entry) => !index.includes(entry));
    if (dropped.length > 0) await storage.multiRemove(dropped.map((entry) => PREFIX + entry.key));
    await storage.multiSet([[INDEX_KEY, JSON.stringify(index)]]);
    if (fits) await storage.multiSet([[PREFIX + key, text]]);
  }

  return {
    get: (key) => inTurn(() => readIndex().then(() => read(PREFIX + key))).catch(() => undefined),
    keep: (key, answer) => inTurn(() => keep(key, answer)).catch(() => {}),
    clear: () => inTurn(clear).catch(() => {}),
  };
}
