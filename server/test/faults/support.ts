import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, onTestFinished, vi } from 'vitest';
import { createClient } from '../../../dev/client';
import { prepareDeployment } from '../../../dev/deployment';

/** Each test starts its own server processes, which are killed after it. */
export async function deploymentForFile(options?) {
  const deployment = await prepareDeployment(options);
  afterEach(deployment.killAll);
  afterAll(deployment.stop);
  return { ...deployment, pool: deployment.stack.server.context.pool };
}

export const on = (server, member) => createClient(server.url, member.token);

export const eventually = (attempt) => vi.waitFor(attempt, { timeout: 30_000, interval: 100 });

export const errorsLoggedBy = ({ log }) => log.filter((line) => JSON.parse(line).level >= 50);

export const newVote = () => ({
  id: randomUUID(),
  leftId: 'movie:603',
  rightId: 'tv:1396',
  result: 'left',
  context: 'A wild card',
  createdAt: '2027-01-07T12:00:00.000Z',
});

export async function watch(client, { name }, key) {
  const socket = await client.connect();
  onTestFinished(() => socket.close());
  const heard = [];
  socket.on(name, (_key, message) => heard.push(message));
  expect(await socket.emitWithAck('watch', { channel: name, key })).toEqual({});
  return { socket, heard };
}

/** Whatever needs the table stops in mid-statement until `release`. */
export async function holdTable(pool, table) {
  const holder = await pool.connect();
  await holder.query(`begin; lock table ${table}`);
  onTestFinished(() => holder.release(true));
  const waiting = `select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and relation = $1::regclass and not granted`;
  return {
    untilWaitedFor: (count = 1) =>
      expect.poll(async () => (await pool.query(waiting, [table])).rowCount).toBeGreaterThanOrEqual(count),
    release: () => holder.query('rollback'),
  };
}
