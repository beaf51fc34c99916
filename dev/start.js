const { once } = require('node:events');
const { parseArgs } = require('node:util');
const accounts = require('./accounts.json');
const { checkApiPrerequisites, startApiProcess } = require('./apiProcess');
const { startExpo } = require('./expoCli');
const { probePort, stopProcess, waitUntilReady } = require('./processes');

const API_PORT = 8000;
const METRO_PORT = 8081;
const API_URL = `http://localhost:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
const CHILD_STDIO = ['ignore', 'inherit', 'inherit'];

async function checkPortIsFree(port) {
  await probePort(port).catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that uses it.`);
  });
}

function startMetro(isLanEnabled) {
  const hostOption = isLanEnabled ? '--lan' : '--localhost';
  return startExpo(['start', hostOption, '--port', String(METRO_PORT)], {
    env: {
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? API_URL,
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: CHILD_STDIO,
  });
}

function printSummary() {
  const { students, teachers, centerAccounts } = accounts;
  const lines = [
    '',
    'Harukong is running. The first page load takes about a minute.',
    '',
    `  Preview        ${PREVIEW_URL}`,
    `  Second device  ${PREVIEW_URL}/?device=teacher`,
    `  API            ${API_URL}`,
    `  Center pages   ${API_URL}/center/sign-in`,
    '',
    ...students.map(
      ({ code, description }) => `  Student        ${code}  ${description}`,
    ),
    ...teachers.map(({ code }) => `  Teacher        ${code}`),
    ...centerAccounts.map(
      ({ email, password }) => `  Center account ${email}  ${password}`,
    ),
    '',
    'Press Ctrl-C to stop.',
    '',
  ];
  console.log(lines.join('\n'));
}

async function superviseProcesses(api, metro) {
  await waitUntilReady(api, `${API_URL}/health`);
  await waitUntilReady(metro, `${PREVIEW_URL}/status`);
  printSummary();
  await Promise.race([once(api, 'exit'), once(metro, 'exit')]);
  throw new Error('The API or Metro stopped. See its output above.');
}

async function runDevelopmentServers() {
  // A phone on Wi-Fi needs --lan, which opens the test logins to that network.
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  await checkApiPrerequisites();
  await checkPortIsFree(API_PORT);
  await checkPortIsFree(METRO_PORT);

  // npm forwards Ctrl-C, so the signal arrives twice and the listeners must stay.
  const stopRequest = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const api = startApiProcess({
    port: API_PORT,
    args: lan ? ['--host=0.0.0.0'] : [],
    stdio: CHILD_STDIO,
  });
  const metro = startMetro(lan);
  try {
    await Promise.race([stopRequest, superviseProcesses(api, metro)]);
  } finally {
    await Promise.all([stopProcess(api), stopProcess(metro)]);
  }
}

runDevelopmentServers().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
