module.exports = function stopBackend() {
  return globalThis.testServer.stop();
};
