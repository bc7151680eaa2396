import { requestFor, type Channel, type Endpoint, type InputOf } from '@reelbout/core';
import type { Client } from '../../../dev/client';
import type { Member } from '../../../dev/members';
import type { Stack } from '../../../dev/stack';

export const ROLES = ['guest', 'stranger', 'pending', 'follower', 'blocked', 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** Made afresh for each role in each rule. The owner's profile is private. */
export interface Scene {
  stack: Stack;
  owner: Member;
  caller: Client;
}

/** `ok`, or the code of the refusal. */
type Outcomes = Record<Role, string>;

export interface Rule {
  name: string;
  outcomes: Outcomes;
  /** Gives the answer's body. */
  attempt: (scene: Scene) => Promise<unknown>;
}

export const everyone = (outcome: string) =>
  Object.fromEntries(ROLES.map((role) => [role, outcome])) as Outcomes;
export const ANYONE = everyone('ok');
export const MEMBERS = { ...ANYONE, guest: 'not_signed_in' };
export const onlyOwner = (refusal: string) => ({ ...everyone(refusal), guest: 'not_signed_in', owner: 'ok' });

export const nameOfCall = ({ method, path }: Endpoint) => `${method} ${path}`;
export const nameOfFeed = ({ name }: Channel) => `watch ${name}`;

/** `prepare` makes whatever the call needs, as the owner, and gives the caller's input. */
export function call<E extends Endpoint>(
  endpoint: E,
  outcomes: Outcomes,
  prepare: (scene: Scene) => InputOf<E> | Promise<InputOf<E>> = () => ({}) as InputOf<E>,
): Rule {
  return {
    name: nameOfCall(endpoint),
    outcomes,
    attempt: async (scene) => (await scene.caller.send(requestFor(endpoint, await prepare(scene)))).body,
  };
}

/** `prepare` gives the key that the caller asks to watch. */
export function feed(
  channel: Channel,
  outcomes: Outcomes,
  prepare: (scene: Scene) => string | Promise<string>,
): Rule {
  return {
    name: nameOfFeed(channel),
    outcomes,
    async attempt(scene) {
      const request = { channel: channel.name, key: await prepare(scene) };
      const socket = await scene.caller.connect();
      const replies = [
        await socket.emitWithAck('watch', request),
        await socket.emitWithAck('unwatch', request),
      ];
      socket.close();
      return Object.assign({}, ...replies);
    },
  };
}
