const { once } = require('node:events');
const { startProcess } = require('./processes');

const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
};

function startExpo(args, { env, stdio } = {}) {
  return startProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    { env: { ...EXPO_ENVIRONMENT, ...env }, stdio },
  );
}

/** Runs an Expo command to its end. Its long list of assets is left out of the output. */
async function runExpo(args, { env } = {}) {
  const child = startExpo(args, {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
  }
}

module.exports = { runExpo, startExpo };
