import { pollEndpoints, type Poll } from '@reelbout/core';
import { clientOf } from '../platform/client';
import type { Context, Feature } from '../platform/context';
import { ApiError } from '../platform/errors';
import { route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import { createBallotBox } from './ballots';
import { createGuestLimit } from './guestLimit';
import { createPoll, deletePoll } from './owner';
import { findPoll, noSuchPoll, readOpenDebates, readOwnPolls, type Voter } from './queries';

export function pollsFeature(context: Context, catalog: TitleCatalog): Feature {
  const { db } = context;
  const castBallot = createBallotBox(db);
  const limitGuests = createGuestLimit();

  async function requirePoll(id: string, voter: Voter): Promise<Poll> {
    const poll = await findPoll(db, id, voter);
    if (!poll) throw noSuchPoll();
    return poll;
  }

  return {
    routes: [
      route(pollEndpoints.create, async ({ input, viewer: { uid }, request }) => {
        await createPoll(context, catalog.for(request), uid, input);
        return requirePoll(input.id, { uid });
      }),
      route(pollEndpoints.mine, async ({ viewer }) => ({ polls: await readOwnPolls(db, viewer.uid) })),
      route(pollEndpoints.read, ({ input: { id, deviceId }, viewer }) =>
        requirePoll(id, { uid: viewer?.uid, deviceId }),
      ),
      route(pollEndpoints.vote, ({ input, viewer, request }) => {
        if (viewer) return castBallot({ ...input, uid: viewer.uid });
        if (!input.deviceId) throw new ApiError(400, 'bad_input', "deviceId: A guest's vote needs one.");
        limitGuests(clientOf(request));
        return castBallot(input);
      }),
      route(pollEndpoints.delete, async ({ input, viewer }) => {
        await deletePoll(db, viewer.uid, input.id);
        return {};
      }),
      route(pollEndpoints.debates, async ({ viewer }) => ({ polls: await readOpenDebates(db, viewer?.uid) })),
    ],
  };
}
