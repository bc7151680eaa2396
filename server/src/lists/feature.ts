import { listChannel, listEndpoints } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import type { Context, Feature, Viewer } from '../platform/context';
import { ApiError } from '../platform/errors';
import { route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import { requireSummaries } from '../titles/summaries';
import { editList, type Change, type Edit, type Seat } from './change';
import { joinList, leaveList, removeMember } from './members';
import { createList, deleteList, newInviteCode, renameList, renewInvite } from './owner';
import { findInvite, readIndex, readList, readMyVotes, requireMembership } from './queries';
import { deadInvite } from './refusals';
import { lists } from './tables';
import { addTitles, removeTitle } from './titles';
import { createTurns } from './turns';
import { castVote, markSeen, undoVote } from './votes';

export function listsFeature(context: Context, catalog: TitleCatalog): Feature {
  const { db } = context;
  const inTurn = createTurns();
  const change = (id: string, uid: string, edit: Edit): Promise<void> =>
    inTurn(id, () => editList(context, id, uid, edit));

  /** `doneIf` names the refusals that a repeat of the call would meet, which count as success. */
  const editing =
    <Input>(edit: (seat: Seat, input: Input) => Promise<Change | undefined>, doneIf: string[] = []) =>
    async ({
      input,
      viewer,
    }: {
      input: Input & { id: string };
      viewer: Viewer;
    }): Promise<Record<string, never>> => {
      try {
        await change(input.id, viewer.uid, (seat) => edit(seat, input));
      } catch (error) {
        if (!(error instanceof ApiError && doneIf.includes(error.code))) throw error;
      }
      return {};
    };

  return {
    routes: [
      route(listEndpoints.index, async ({ viewer }) => ({ lists: await readIndex(db, viewer.uid) })),
      route(listEndpoints.create, async ({ input, viewer }) => {
        await createList(db, viewer.uid, input);
        return readList(db, input.id, viewer.uid);
      }),
      route(listEndpoints.read, ({ input, viewer }) => readList(db, input.id, viewer.uid)),
      route(listEndpoints.rename, editing(renameList)),
      route(listEndpoints.delete, editing(deleteList, ['not_found'])),
      route(listEndpoints.invite, async ({ input, viewer }) => {
        const invite = await findInvite(db, input.inviteCode, viewer?.uid ?? null);
        if (!invite) throw deadInvite();
        return invite;
      }),
      route(listEndpoints.renewInvite, async ({ input, viewer }) => {
        const inviteCode = newInviteCode();
        await change(input.id, viewer.uid, (seat) => renewInvite(seat, inviteCode));
        return { inviteCode };
      }),
      route(listEndpoints.join, async ({ input, viewer }) => {
        await inTurn(input.id, () => joinList(context, viewer.uid, input));
        return readList(db, input.id, viewer.uid);
      }),
      route(listEndpoints.leave, editing(leaveList, ['not_found', 'forbidden'])),
      route(listEndpoints.removeMember, editing(removeMember)),
      route(listEndpoints.addTitles, async ({ input, viewer, request }) => {
        // TMDB is asked only for a member, and before the list is locked.
        await requireMembership(db, eq(lists.id, input.id), viewer.uid);
        const titles = await requireSummaries(catalog.for(request), input.titleIds);
        await change(input.id, viewer.uid, (seat) => addTitles(seat, titles));
        return {};
      }),
      route(listEndpoints.removeTitle, editing(removeTitle)),
      route(listEndpoints.markSeen, editing(markSeen)),
      route(listEndpoints.myVotes, async ({ input, viewer }) => ({
        votes: await readMyVotes(db, input.id, viewer.uid),
      })),
      route(listEndpoints.vote, editing(castVote)),
      route(listEndpoints.undoVote, editing(undoVote)),
    ],
    feeds: [
      {
        channel: listChannel,
        admit: (key, viewer) => requireMembership(db, eq(lists.feedKey, key), viewer?.uid ?? null),
      },
    ],
  };
}
