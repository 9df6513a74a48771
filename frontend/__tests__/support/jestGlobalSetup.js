module.exports = async function startBackend() {
  const {forkTestServer} = require('../../../dev/server/forkTestServer');
  globalThis.testServer = await forkTestServer();
  process.env.TEST_API_URL = globalThis.testServer.url;
};
