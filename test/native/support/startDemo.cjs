const { fork } = require('node:child_process');

module.exports = async function startDemo() {
  const server = fork(require.resolve('./demoServer.ts'), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      TSX_TSCONFIG_PATH: require.resolve('../../../dev/server/tsconfig.json'),
    },
  });
  const demo = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The demo server did not start')));
  });
  globalThis.demoServer = server;
  process.env.DEMO = JSON.stringify(demo);
  process.env.EXPO_PUBLIC_API_URL = demo.url;
  // Expo's own fetch is native code. This leaves Node's in place for the live stream.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
};
