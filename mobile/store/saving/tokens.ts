import * as z from 'zod';
import type { TokenVault } from '../../services/appServices';
import { takeTurns } from './turns';

// A keychain entry holds about 2 KB. A token dropped from this list still expires.
const MAX_RETIRED = 20;

const heldSchema = z.object({
  current: z.object({ uid: z.string(), token: z.string() }).nullable(),
  retired: z.array(z.string()),
});
type Held = z.infer<typeof heldSchema>;

/** The session token in use, and retired ones that the server has yet to revoke. */
export interface Tokens {
  /** The token of this owner. Anyone else's is retired, such as one that iOS kept across a reinstall. */
  claim(owner: string): Promise<string | null>;
  keep(uid: string, token: string): Promise<void>;
  retired(): Promise<string[]>;
  /** Forgets a token that the server no longer accepts. */
  drop(token: string): Promise<void>;
}

export function createTokens(vault: TokenVault): Tokens {
  const inTurn = takeTurns();
  const read = (): Promise<Held> =>
    vault
      .read()
      .then((text) => heldSchema.parse(JSON.parse(text ?? '')))
      .catch(() => ({ current: null, retired: [] }));
  const write = (held: Held): Promise<void> => vault.write(JSON.stringify(held));

  function replace({ current, retired }: Held, next: Held['current']): Promise<void> {
    const replaced = current && current.token !== next?.token ? [current.token] : [];
    return write({ current: next, retired: [...retired, ...replaced].slice(-MAX_RETIRED) });
  }

  return {
    claim: (owner) =>
      inTurn(async () => {
        const held = await read();
        if (held.current?.uid === owner) return held.current.token;
        // If this fails, the next launch tries again.
        if (held.current) await replace(held, null).catch(() => {});
        return null;
      }),
    keep: (uid, token) => inTurn(async () => replace(await read(), { uid, token })),
    retired: () => inTurn(async () => (await read()).retired),
    drop: (token) =>
      inTurn(async () => {
        const { current, retired } = await read();
        if (current?.token === token) await write({ current: null, retired });
        if (retired.includes(token))
          await write({ current, retired: retired.filter((one) => one !== token) });
      }).catch(() => {}),
  };
}
