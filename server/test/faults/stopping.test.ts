import {
  healthEndpoint,
  notificationEndpoints,
  syncChannel,
  syncEndpoints,
  titleEndpoints,
} from '@reelbout/core';
import { expect, test } from 'vitest';
import { createNotifier } from '../../src/notifications/notifier';
import { addMember } from '../support';
import { deploymentForFile, holdTable, newVote, on, watch } from './support';

const { stack, pool, start } = await deploymentForFile();
const { context } = stack.server;
const idsOf = (votes) => votes.map(({ id }) => id);

test('a kill in mid-batch and mid-job loses nothing that was acknowledged, and doubles nothing', async () => {
  const doomed = await start();
  const members = await Promise.all(Array.from({ length: 4 }, () => addMember(stack)));
  const notifications = await holdTable(pool, 'notifications');
  await createNotifier(context).tellEveryone(context.db, {
    kind: 'showdown',
    showdownId: '2020-W10',
    theme: 'Heists',
  });
  await notifications.untilWaitedFor();

  let batches = 0;
  const voting = members.map(async (member) => {
    const acknowledged = [];
    for (;;) {
      const votes = Array.from({ length: 20 }, newVote);
      const answer = await on(doomed, member)
        .call(syncEndpoints.push, { votes })
        .catch(() => null);
      if (!answer) return { member, acknowledged, unanswered: votes };
      acknowledged.push(...votes);
      batches++;
    }
  });
  await expect.poll(() => batches).toBeGreaterThan(10);
  const votes = await holdTable(pool, 'sync_counters');
  await votes.untilWaitedFor(members.length);
  await doomed.stop('SIGKILL');
  await Promise.all([votes.release(), notifications.release()]);
  // As if the two minutes for which a job is left to its server had passed.
  await pool.query("update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'");

  const restarted = await start();
  for (const { member, acknowledged, unanswered } of await Promise.all(voting)) {
    await on(restarted, member).call(syncEndpoints.push, { votes: unanswered });
    const { rows } = await pool.query('select id from votes where uid = $1 order by change', [member.uid]);
    expect(idsOf(rows)).toEqual(idsOf([...acknowledged, ...unanswered]));
    await expect
      .poll(() => on(restarted, member).call(notificationEndpoints.inbox, {}))
      .toMatchObject({ items: [{ kind: 'showdown' }] });
  }
});

test('SIGTERM takes nothing new, but finishes and announces what is under way', async () => {
  const [leaving, staying] = await Promise.all([start({ LOG_LEVEL: 'warn' }), start()]);
  const ada = await addMember(stack);
  const near = await watch(on(leaving, ada), syncChannel, ada.uid);
  const far = await watch(on(staying, ada), syncChannel, ada.uid);
  const votes = await holdTable(pool, 'votes');
  const pushing = on(leaving, ada).call(syncEndpoints.push, { votes: [newVote()] });
  await votes.untilWaitedFor();

  const exit = leaving.stop();
  await expect.poll(() => near.socket.connected).toBe(false);
  await expect(leaving.guest.call(healthEndpoint, {})).rejects.toThrow();
  await votes.release();
  const { results, cursor } = await pushing;
  expect(results).toMatchObject([{ outcome: 'applied' }]);
  expect(await exit).toBe(0);
  expect(leaving.log).toEqual([]);
  await expect.poll(() => far.heard).toEqual([{ cursor }]);
});

test('SIGTERM lets the work of a caller who has hung up end quietly', async () => {
  const server = await start({ LOG_LEVEL: 'warn' });
  const ada = await addMember(stack);
  const { socket } = await watch(on(server, ada), syncChannel, ada.uid);
  const titles = await holdTable(pool, 'titles');
  const caller = new AbortController();
  const reading = fetch(`${server.url}/api${titleEndpoints.trending.path}`, { signal: caller.signal });
  await titles.untilWaitedFor();
  caller.abort();
  await expect(reading).rejects.toThrow();

  const exit = server.stop();
  await expect.poll(() => socket.connected).toBe(false);
  await titles.release();
  expect(await exit).toBe(0);
  expect(server.log).toEqual([]);
  expect((await pool.query('select from tmdb_answers')).rowCount).toBe(1);
});
