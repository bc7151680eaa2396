import { foldName, handleSchema, type ListedPerson } from '@reelbout/core';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { readUser } from '../accounts/users';
import type { Database } from '../platform/database';
import { searchTerms } from './tables';
import { followStateOf, isShownTo, personFor } from './visibility';

const MAX_FOUND = 30;
/** Above every byte of UTF-8. */
const AFTER_ANY_TEXT = Buffer.of(0xff);

/** "Ada King" gives "ada king" and "king". */
function termsOf(text: string): string[] {
  return foldName(text)
    .split(' ')
    .map((_, index, words) => words.slice(index).join(' '));
}

export async function indexNames(db: Database, uid: string): Promise<void> {
  const { handle, displayName } = await readUser(db, uid);
  const terms = new Set([handle ?? '', displayName].flatMap(termsOf));
  await db.delete(searchTerms).where(eq(searchTerms.uid, uid));
  await db.insert(searchTerms).values([...terms].map((term) => ({ uid, term: Buffer.from(term) })));
}

/** The member with that very handle comes first, then the rest by the matching words. */
export function createPeopleSearch(
  db: Database,
): (typed: string, viewerUid: string | null) => Promise<ListedPerson[]> {
  const viewer = sql.placeholder('viewer');
  const columns = { person: personFor(viewer), follow: followStateOf(viewer, users.uid) };
  const { term, uid } = searchTerms;
  const byTerm = db
    .select(columns)
    .from(searchTerms)
    .innerJoin(users, eq(users.uid, uid))
    .where(and(gte(term, sql.placeholder('from')), lt(term, sql.placeholder('to')), isShownTo(viewer)))
    .orderBy(term, uid)
    // A member often matches twice, by handle and by name.
    .limit(2 * MAX_FOUND);
  const query = db
    .select(columns)
    .from(users)
    .where(and(eq(users.handle, sql.placeholder('handle')), isShownTo(viewer)))
    .unionAll(byTerm)
    .prepare('search_people');

  return async (typed, viewer) => {
    const from = Buffer.from(foldName(typed));
    const to = from.length > 0 ? Buffer.concat([from, AFTER_ANY_TEXT]) : from;
    const rows = await query.execute({
      viewer,
      from,
      to,
      handle: handleSchema.safeParse(typed).data ?? null,
    });
    const found = new Map(rows.map(({ person, follow }) => [person.uid, { ...person, follow }]));
    return [...found.values()].slice(0, MAX_FOUND);
  };
}
