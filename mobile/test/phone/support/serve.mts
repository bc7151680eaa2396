import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { addMember } from '../../../../dev/members';
import { setDebate } from '../../../../dev/polls';
import { listenOnLoopback } from '../../../../dev/ports';
import { startStack } from '../../../../dev/stack';

const stack = await startStack();

/** What tests in other processes may ask of the stack, through `askTestServer`. */
const questions = {
  member: (profile) => addMember(stack, profile),
  debate: (options) => setDebate(stack, options),
  code: ({ email }) => ({ code: stack.mail.codeFor(email) }),
};
const desk = createServer(async (request, response) => {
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
