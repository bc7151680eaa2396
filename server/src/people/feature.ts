import { peopleChannel, peopleEndpoints, topOfCanon, votedOrderOf } from '@reelbout/core';
import type { Context, Feature, Viewer } from '../platform/context';
import { createLimit } from '../platform/limits';
import { ownFeed } from '../platform/live';
import { route, type Route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import type { MemberCanons } from './canons';
import { createPeopleLists } from './lists';
import { closeSocketsJob, fileReport } from './moderation';
import { createProfiles } from './profiles';
import { createPeopleSearch } from './search';
import { showEntries } from './shownCanon';
import type { Ties } from './ties';

interface Parts {
  catalog: TitleCatalog;
  canons: MemberCanons;
  ties: Ties;
}

const uidOf = (viewer: Viewer | null): string | null => viewer?.uid ?? null;
const done = (): Record<string, never> => ({});

function readRoutes({ db }: Context, { catalog, canons }: Parts): Route[] {
  const { search, profile, canon, order, requests, blocked } = peopleEndpoints;
  const [profiles, lists, find] = [createProfiles(db), createPeopleLists(db), createPeopleSearch(db)];
  return [
    route(search, async ({ input, viewer }) => ({ people: await find(input.q, uidOf(viewer)) })),
    route(profile, ({ input, viewer }) => profiles.read(input.handle, uidOf(viewer))),
    route(canon, async ({ input, viewer, request }) => {
      const { uid, changeCounter } = await profiles.open(input.handle, uidOf(viewer));
      return {
        entries: await showEntries(
          catalog.for(request),
          topOfCanon(await canons.of(uid, changeCounter), input.type),
        ),
      };
    }),
    route(order, async ({ input, viewer }) => {
      const { uid, changeCounter } = await profiles.open(input.handle, uidOf(viewer));
      return votedOrderOf(await canons.of(uid, changeCounter));
    }),
    ...(['followers', 'following'] as const).map((list) =>
      route(peopleEndpoints[list], async ({ input, viewer }) => {
        const { uid } = await profiles.open(input.handle, uidOf(viewer));
        return lists[list](uid, uidOf(viewer), input.cursor);
      }),
    ),
    route(requests, ({ input, viewer }) => lists.requests(viewer.uid, viewer.uid, input.cursor)),
    route(blocked, ({ input, viewer }) => lists.blocked(viewer.uid, viewer.uid, input.cursor)),
  ];
}

function writeRoutes(context: Context, { ties }: Parts): Route[] {
  const { follow, unfollow, approve, removeFollower, block, unblock, report } = peopleEndpoints;
  const hourly = { perSeconds: 3600 };
  const limitFollows = createLimit(context, {
    ...hourly,
    name: 'follows',
    count: 600,
    refusal: 'Too many follows.',
  });
  const limitReports = createLimit(context, {
    ...hourly,
    name: 'reports',
    count: 60,
    refusal: 'Too many reports.',
  });
  return [
    route(follow, async ({ input, viewer }) => {
      await limitFollows(viewer.uid);
      return { state: await ties.follow(viewer.uid, input.followeeUid) };
    }),
    route(unfollow, ({ input, viewer }) => ties.unfollow(viewer.uid, input.followeeUid).then(done)),
    route(approve, ({ input, viewer }) => ties.approve(viewer.uid, input.followerUid).then(done)),
    route(removeFollower, ({ input, viewer }) =>
      ties.removeFollower(viewer.uid, input.followerUid).then(done),
    ),
    route(block, ({ input, viewer }) => ties.block(viewer.uid, input.uid).then(done)),
    route(unblock, ({ input, viewer }) => ties.unblock(viewer.uid, input.uid).then(done)),
    route(report, async ({ input, viewer }) => {
      await limitReports(viewer.uid);
      return fileReport(context, viewer.uid, input).then(done);
    }),
  ];
}

export function peopleFeature(context: Context, parts: Parts): Feature {
  return {
    routes: [...readRoutes(context, parts), ...writeRoutes(context, parts)],
    feeds: [ownFeed(peopleChannel)],
    jobs: [closeSocketsJob(context)],
  };
}
