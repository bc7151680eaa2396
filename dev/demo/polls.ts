import { pollEndpoints } from '@reelbout/core';
import type { Member } from '../members';
import { ALIEN, setDebate, THE_THING } from '../polls';
import type { Stack } from '../stack';

const POLL = { id: '5e1ec7ed-0000-4000-8000-000000000001', leftId: ALIEN, rightId: THE_THING };

const DEBATES = [
  { leftId: 'movie:346698', rightId: 'movie:872585', question: 'Who really won the summer of 2023?' },
  { leftId: 'tv:1398', rightId: 'tv:1438', question: 'The best drama ever put on TV?' },
  { leftId: ALIEN, rightId: 'movie:679', question: 'Slow dread or all-out war?' },
  { leftId: 'movie:238', rightId: 'movie:240', question: 'Did the sequel top the original?' },
];

/** The first member owns a poll and has not voted anywhere. The others have. */
export async function seedPolls(stack: Stack, [owner, ...voters]: Member[]): Promise<void> {
  const polls = [await owner.call(pollEndpoints.create, POLL)];
  for (const debate of DEBATES) await setDebate(stack, debate);
  polls.push(...(await stack.guest.call(pollEndpoints.debates, {})).polls);
  for (const [at, { id }] of polls.entries()) {
    for (const [seat, voter] of voters.entries())
      await voter.attempt(pollEndpoints.vote, { id, side: seat > at % 3 ? 'left' : 'right' });
  }
}
