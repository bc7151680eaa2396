import { countOf, fitsKind, MAX_LIST_TITLES, type Title } from '@reelbout/core';
import { and, eq, inArray, or } from 'drizzle-orm';
import { ApiError, forbidden } from '../platform/errors';
import type { Change, Seat } from './change';
import { readTitleIds, refit } from './scores';
import { listMembers, listTitles, listVotes } from './tables';

/** Votes on a title count only while it is in the list, so its coming or going moves its voters' scores. */
async function refitVotersOn(seat: Seat, titleIds: string[]): Promise<Change> {
  const { tx, list } = seat;
  const onTitles = or(inArray(listVotes.leftId, titleIds), inArray(listVotes.rightId, titleIds));
  const voterUids = tx
    .select({ uid: listVotes.uid })
    .from(listVotes)
    .where(and(eq(listVotes.listId, list.id), onTitles));
  const voters = await tx
    .select({ uid: listMembers.uid, unseenIds: listMembers.unseenIds })
    .from(listMembers)
    .where(and(eq(listMembers.listId, list.id), inArray(listMembers.uid, voterUids)));
  const listedIds = voters.length > 0 ? await readTitleIds(seat) : [];
  for (const voter of voters) await refit({ ...seat, ...voter }, listedIds);
  return {};
}

export async function addTitles(seat: Seat, titles: Title[]): Promise<Change | undefined> {
  const { tx, list, uid } = seat;
  if (!titles.every(({ id }) => fitsKind(id, list.kind)))
    throw new ApiError(400, 'wrong_kind', `This list is for ${list.kind === 'film' ? 'films' : 'TV'} only.`);
  const listed = new Set(await readTitleIds(seat));
  const added = titles.filter(({ id }) => !listed.has(id));
  if (added.length === 0) return;
  const room = MAX_LIST_TITLES - listed.size;
  if (added.length > room) {
    const state = room === 0 ? 'is full' : `has room for only ${countOf(room, 'more title')}`;
    throw new ApiError(
      409,
      'too_many_titles',
      `This list ${state}. It holds at most ${MAX_LIST_TITLES} titles.`,
    );
  }
  await tx
    .insert(listTitles)
    .values(added.map((title) => ({ listId: list.id, titleId: title.id, title, addedBy: uid })));
  return refitVotersOn(
    seat,
    added.map(({ id }) => id),
  );
}

export async function removeTitle(seat: Seat, { titleId }: { titleId: string }): Promise<Change | undefined> {
  const { tx, list, uid } = seat;
  const isTitle = and(eq(listTitles.listId, list.id), eq(listTitles.titleId, titleId));
  const [listed] = await tx.select({ addedBy: listTitles.addedBy }).from(listTitles).where(isTitle);
  if (!listed) return;
  if (uid !== listed.addedBy && uid !== list.ownerUid)
    throw forbidden("Only whoever added a title, or the list's owner, can remove it.");
  await tx.delete(listTitles).where(isTitle);
  return refitVotersOn(seat, [titleId]);
}
