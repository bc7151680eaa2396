import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { weekIdAt, weekStart } from '@reelbout/core';
import { addMember } from '../../../../dev/members';
import { setDebate } from '../../../../dev/polls';
import { listenOnLoopback } from '../../../../dev/ports';
import { addShowdown, openRound } from '../../../../dev/showdown';
import { startStack } from '../../../../dev/stack';

// It is always early on Monday there, with the week's Showdown open.
const week = weekIdAt(Date.now());
const sinceMonday = Date.now() - weekStart(week);
const stack = await startStack({ services: { now: () => new Date(Date.now() - sinceMonday) } });
await addShowdown(stack, week);
await openRound(stack, week, 1);

/** What tests in other processes may ask of the stack, through `askTestServer`. */
const questions = {
  member: (profile) => addMember(stack, profile),
  debate: (options) => setDebate(stack, options),
  code: ({ email }) => ({ code: stack.mail.codeFor(email) }),
};
const desk = createServer(async (request, response) => {
  // A test that is busy for seconds would miss a kept connection's end, and then send into it.
  response.setHeader('Connection', 'close');
  try {
    response.end(JSON.stringify(await questions[request.url.slice(1)](await json(request))));
  } catch (error) {
    response.writeHead(500).end(String(error.cause ?? error));
  }
});

process.once('disconnect', async () => {
  await stack.stop();
  process.exit(0);
});
process.send({ url: stack.url, deskUrl: `http://127.0.0.1:${await listenOnLoopback(desk)}` });
