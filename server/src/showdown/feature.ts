import { showdownChannel, showdownEndpoints } from '@reelbout/core';
import type { Notifier } from '../notifications/notifier';
import type { Context, Feature } from '../platform/context';
import { route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import { createLiveCounts } from './liveCounts';
import { createTournaments } from './tournaments';

export function showdownFeature(context: Context, catalog: TitleCatalog, notifier: Notifier): Feature {
  const { db, now } = context;
  const tournaments = createTournaments({ db, now, catalog, notifier });
  const liveCounts = createLiveCounts(context, tournaments);
  return {
    routes: [
      route(showdownEndpoints.current, async ({ viewer }) => ({
        showdown: await tournaments.current(viewer?.uid ?? null),
        serverTime: now().toISOString(),
      })),
      route(showdownEndpoints.read, ({ input, viewer }) => tournaments.read(input.id, viewer?.uid ?? null)),
      route(showdownEndpoints.vote, async ({ input, viewer, response }) => {
        const showdown = await tournaments.vote(input, viewer.uid);
        liveCounts.changed(showdown.id);
        // A member casts 15 ballots a week at most, so compressing the answer costs more than it saves.
        response.set('Cache-Control', 'no-store, no-transform');
        return showdown;
      }),
    ],
    // Counts are public, and a scheduled Showdown has none.
    feeds: [{ channel: showdownChannel, admit: () => {} }],
    jobs: [
      {
        // Tells members of an opening when nobody is looking, and sends counts that a stopped server still owed.
        name: 'advance_showdown',
        schedule: '* * * * *',
        async run() {
          const showdown = await tournaments.current(null);
          if (showdown?.state === 'open') liveCounts.changed(showdown.id);
        },
      },
    ],
    stop: liveCounts.stop,
  };
}
