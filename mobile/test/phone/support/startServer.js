const { fork } = require('node:child_process');
const { once } = require('node:events');

// In a process of its own, since Jest's loader is set up for React Native.
module.exports = async function startServer() {
  const server = fork(require.resolve('./serve.mts'), { execArgv: ['--import', 'tsx'] });
  const [started] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!started?.url) throw new Error('The test server did not start.');
  globalThis.testServer = server;
  process.env.TEST_SERVER_URL = started.url;
  process.env.TEST_DESK_URL = started.deskUrl;
};
