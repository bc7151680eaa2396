import { inboxChannel, notificationEndpoints } from '@reelbout/core';
import { expect, onTestFinished } from 'vitest';
import { addMember } from '../support';

export const eventually = (read) => expect.poll(read, { timeout: 30_000 });

/** A member with a phone, whose push token is their uid. */
export async function memberWithPhone(stack, profile = {}) {
  const member = await addMember(stack, profile);
  await member.call(notificationEndpoints.registerPush, { token: member.uid, platform: 'ios' });
  return member;
}

export const inboxOf = async (member) => (await member.call(notificationEndpoints.inbox, {})).items;

export const pushedTo = (stack, token) =>
  stack.push.sent.filter((push) => push.token === token).map(({ message }) => message.body);

const featureOf = (stack) => stack.server.features.find(({ feeds }) => feeds?.[0]?.channel === inboxChannel);

export async function jobsDone(stack) {
  const { pool } = stack.server.context;
  await eventually(
    async () => (await pool.query('select task_identifier from graphile_worker.jobs')).rows,
  ).toEqual([]);
}

/** Waits until every job has run and every push has been handed over. */
export async function settled(stack) {
  await jobsDone(stack);
  await featureOf(stack).stop();
}

export async function runJob(stack, name) {
  await featureOf(stack)
    .jobs.find((job) => job.name === name)
    .run();
  await settled(stack);
}

/** Gives the keys of the messages heard so far. */
export async function watchInbox(member, key = member.uid) {
  const heard = [];
  const socket = await member.connect();
  onTestFinished(() => void socket.close());
  await socket
    .on(inboxChannel.name, (from) => heard.push(from))
    .emitWithAck('watch', { channel: inboxChannel.name, key });
  return heard;
}
