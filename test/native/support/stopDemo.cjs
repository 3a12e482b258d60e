const { once } = require('node:events');

module.exports = async function stopDemo() {
  globalThis.demoServer.disconnect();
  await once(globalThis.demoServer, 'exit');
};
