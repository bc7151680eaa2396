import { accountsFeature } from './accounts/feature';
import { discoverFeature } from './discover/feature';
import { healthFeature } from './health/feature';
import { historyFeature } from './history/feature';
import { linksFeature } from './links/feature';
import { listsFeature } from './lists/feature';
import { leaveAllLists } from './lists/members';
import type { MailService } from './mail/mailService';
import { mediaFeature } from './media/feature';
import { notificationsFeature } from './notifications/feature';
import { createNotifier } from './notifications/notifier';
import type { PushSender } from './notifications/pushSender';
import { createTonightPicker } from './notifications/tonightPick';
import { createMemberCanons } from './people/canons';
import { peopleFeature } from './people/feature';
import { indexNames } from './people/search';
import { createTies } from './people/ties';
import type { Clock, Context, Feature } from './platform/context';
import type { WebApp } from './platform/webApp';
import { uncountPollVotes } from './polls/ballots';
import { pollsFeature } from './polls/feature';
import { showdownFeature } from './showdown/feature';
import { syncFeature } from './sync/feature';
import { createTitleCatalog } from './titles/catalog';
import { titlesFeature } from './titles/feature';
import { createImageLoader } from './titles/images';
import { watchFeature } from './watch/feature';

/** What an entry point hands to the server. */
export interface ServerServices {
  now: Clock;
  mail: MailService;
  webApp: WebApp;
  push?: PushSender;
}

/** Every area of the server, each given the parts of the others that it needs. */
export function createFeatures(context: Context, services: ServerServices): Feature[] {
  const catalog = createTitleCatalog(context);
  const loadImage = createImageLoader(context);
  const notifier = createNotifier(context);
  const canons = createMemberCanons(context.db);
  const ties = createTies(context, notifier);
  return [
    healthFeature(context),
    accountsFeature(context, services.mail, {
      onRenamed: [indexNames],
      onGoingPublic: [ties.approveAll],
      onDeleting: [ties.uncountAll, leaveAllLists(context), uncountPollVotes],
    }),
    mediaFeature(context),
    syncFeature(context, catalog),
    titlesFeature(catalog, loadImage),
    historyFeature(context, catalog),
    listsFeature(context, catalog),
    pollsFeature(context, catalog),
    linksFeature(context, services.webApp, loadImage),
    discoverFeature(catalog),
    watchFeature(catalog),
    showdownFeature(context, catalog, notifier),
    notificationsFeature(context, createTonightPicker(context.db, catalog, canons), services.push),
    peopleFeature(context, { catalog, canons, ties }),
  ];
}
