const fs = require('node:fs');
const path = require('node:path');
const { Client } = require('pg');
const { ROOT_DIRECTORY, startProcess } = require('./processes');

const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgresql://postgres@localhost:5432/harukong_dev';
const CONNECT_TIMEOUT_MS = 5000;

/** Returns the address of another database on the development PostgreSQL server. */
function getDatabaseUrl(databaseName) {
  const url = new URL(
    DEV_DATABASE_URL.replace(/^postgresql\+\w+/, 'postgresql'),
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Throws a one-line error that names the fix for a missing prerequisite. */
async function checkApiPrerequisites() {
  if (!fs.existsSync(PYTHON_PATH)) {
    throw new Error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
  }
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.code ?? error.message}). Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/harukong_dev`,
    );
  } finally {
    await client.end();
  }
}

/** Starts the API's development entry, which creates and migrates its database. */
function startApiProcess({
  port,
  databaseUrl = DEV_DATABASE_URL,
  args = [],
  stdio,
}) {
  return startProcess(
    PYTHON_PATH,
    ['-m', 'dev.server', '--port', String(port), ...args],
    {
      env: {
        DATABASE_URL: databaseUrl,
        PYTHONPATH: 'server',
        PYTHONUNBUFFERED: '1',
      },
      stdio,
    },
  );
}

module.exports = { checkApiPrerequisites, getDatabaseUrl, startApiProcess };
