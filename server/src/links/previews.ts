import {
  countOf,
  handleSchema,
  imageUrl,
  invitePath,
  mediaUrl,
  pollName,
  pollPath,
  pollQuestion,
  profilePath,
  uuidSchema,
  type Poll,
} from '@reelbout/core';
import { findInvite } from '../lists/queries';
import { findPerson } from '../people/visibility';
import type { Database } from '../platform/database';
import { findPoll } from '../polls/queries';
import { PICTURE_SIZE } from './drawPoll';
import type { Preview } from './tags';

/** Takes the link's last part as typed, and shows no more than a guest who follows it would see. */
export type Previewer = (db: Database, key: string) => Promise<Preview | undefined>;

export const pollPicturePath = <Id extends string>(id: Id): `/previews/poll/${Id}.jpg` =>
  `/previews/poll/${id}.jpg`;

export async function findLinkedPoll(db: Database, key: string): Promise<Poll | undefined> {
  const id = uuidSchema.safeParse(key).data;
  return id ? findPoll(db, id) : undefined;
}

function invitationTo({ open, debate }: Poll): string {
  if (!open) return 'See how the vote went.';
  return debate ? 'Join the debate.' : 'Vote in one tap, with no account or app.';
}

export const previewPoll: Previewer = async (db, key) => {
  const poll = await findLinkedPoll(db, key);
  if (!poll) return undefined;
  return {
    path: pollPath(poll.id),
    title: pollName(poll),
    description: `${pollQuestion(poll)} ${invitationTo(poll)}`,
    image: { path: pollPicturePath(poll.id), ...PICTURE_SIZE },
    listed: poll.debate,
  };
};

export const previewInvite: Previewer = async (db, code) => {
  const invite = await findInvite(db, code, null);
  if (!invite) return undefined;
  const { name, ownerName, titleCount, memberCount, covers } = invite;
  const inviting = ownerName ? `${ownerName} invites you` : "You're invited";
  const poster = covers.find(({ posterPath }) => posterPath)?.posterPath;
  return {
    path: invitePath(encodeURIComponent(code)),
    title: `Join ${name}`,
    description: `${inviting} to rank this list together: ${countOf(titleCount, 'title')}, ${countOf(memberCount, 'member')}.`,
    image: poster ? { path: imageUrl('', 'w500', poster) } : undefined,
  };
};

export const previewProfile: Previewer = async (db, key) => {
  const handle = handleSchema.safeParse(key).data;
  const sighting = handle && (await findPerson(db, handle, null));
  if (!sighting) return undefined;
  const { displayName, avatarId } = sighting.person;
  const isPublic = sighting.access === 'everything';
  return {
    path: profilePath(handle),
    title: `${displayName} (@${handle})`,
    description: isPublic
      ? 'See the films and shows they rank highest.'
      : 'Ask to follow them, and see the films and shows they rank highest.',
    image: avatarId ? { path: mediaUrl('', avatarId) } : undefined,
    listed: isPublic,
  };
};
