const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 180_000;

/** Returns the port that it could bind. Port 0 finds a free one; a port in use rejects. */
async function probePort(port) {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function hasExited(child) {
  return child.exitCode !== null || child.signalCode !== null;
}

function startProcess(command, args, { env, stdio = 'inherit' } = {}) {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio,
  });
}

async function stopProcess(child) {
  if (hasExited(child)) return;
  // Ctrl-C reaches the child too, and Uvicorn treats a second SIGINT as a forced exit.
  child.kill('SIGTERM');
  await once(child, 'exit');
}

/** Resolves once `url` answers 200. Rejects if `child` exits first. */
async function waitUntilReady(child, url) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (hasExited(child)) {
      throw new Error(`The process for ${url} exited before it was ready`);
    }
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} was not ready within ${START_TIMEOUT_MS} ms`);
}

module.exports = {
  ROOT_DIRECTORY,
  probePort,
  startProcess,
  stopProcess,
  waitUntilReady,
};
