const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.testServer.disconnect();
  await once(globalThis.testServer, 'exit');
};
