import type { Profile } from '@reelbout/core';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../platform/database';
import { forbidden } from '../platform/errors';
import { syncCounters } from '../sync/tables';
import { noSuchMember } from './errors';
import { followCounts } from './tables';
import { accessFor, followStateOf, isShownTo, personFor } from './visibility';

interface Profiles {
  read(handle: string, viewerUid: string | null): Promise<Profile>;
  /** Throws unless the viewer may see all of the profile. */
  open(handle: string, viewerUid: string | null): Promise<{ uid: string; changeCounter: number }>;
}

export function createProfiles(db: Database): Profiles {
  const viewer = sql.placeholder('viewer');
  const isTheOne = and(eq(users.handle, sql.placeholder('handle')), isShownTo(viewer));
  const readProfile = db
    .select({
      person: personFor(viewer),
      access: accessFor(viewer),
      follow: followStateOf(viewer, users.uid),
      followOfMe: followStateOf(users.uid, viewer),
      counts: followCounts,
    })
    .from(users)
    .leftJoin(followCounts, eq(followCounts.uid, users.uid))
    .where(isTheOne)
    .prepare('read_profile');
  const openProfile = db
    .select({ uid: users.uid, access: accessFor(viewer), changeCounter: syncCounters.lastChange })
    .from(users)
    .leftJoin(syncCounters, eq(syncCounters.uid, users.uid))
    .where(isTheOne)
    .prepare('open_profile');

  return {
    async read(handle, viewer) {
      const [row] = await readProfile.execute({ handle, viewer });
      if (!row) throw noSuchMember();
      const { person, access, follow, followOfMe } = row;
      const { followers = 0, following = 0, requests = 0 } = row.counts ?? {};
      const counts = { followers, following, ...(person.uid === viewer && { requests }) };
      return { ...person, follow, followOfMe, counts: access === 'everything' ? counts : null };
    },

    async open(handle, viewer) {
      const [row] = await openProfile.execute({ handle, viewer });
      if (!row) throw noSuchMember();
      if (row.access !== 'everything') throw forbidden('This profile is private. Ask to follow it.');
      return { uid: row.uid, changeCounter: row.changeCounter ?? 0 };
    },
  };
}
