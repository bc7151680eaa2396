import { syncChannel, syncEndpoints } from '@reelbout/core';
import { call, feed, MEMBERS, onlyOwner } from '../rules';

export const rules = [
  call(syncEndpoints.push, MEMBERS, () => ({ votes: [] })),
  call(syncEndpoints.pull, MEMBERS),
  feed(syncChannel, onlyOwner('forbidden'), ({ owner }) => owner.uid),
];
