import fs from 'node:fs';
import path from 'node:path';
import {
  checkApiPrerequisites,
  getDatabaseUrl,
  startApiProcess,
} from '../../dev/apiProcess';
import { buildPreview, servePreview } from '../../dev/previewBuild';
import {
  probePort,
  ROOT_DIRECTORY,
  stopProcess,
  waitUntilReady,
} from '../../dev/processes';

async function startPreview(runId) {
  if (process.env.PREVIEW_URL) return () => {};
  const directory = path.join(ROOT_DIRECTORY, 'build', `preview-${runId}`);
  await buildPreview(directory);
  const preview = await servePreview(directory);
  process.env.PREVIEW_URL = preview.url;
  return () => {
    preview.close();
    fs.rmSync(directory, { recursive: true });
  };
}

async function startApi(runId) {
  const port = await probePort(0);
  const databaseUrl = getDatabaseUrl(`harukong_e2e_${runId}`);
  const logPath = path.join(ROOT_DIRECTORY, 'test-results', `api-${runId}.log`);
  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = fs.openSync(logPath, 'w');
  const api = startApiProcess({
    port,
    databaseUrl,
    args: ['--drop-database'],
    stdio: ['ignore', logFile, logFile],
  });
  process.env.E2E_API_URL = `http://localhost:${port}`;
  process.env.E2E_API_LOG_PATH = logPath;
  process.env.E2E_DATABASE_URL = databaseUrl;
  try {
    await waitUntilReady(api, `${process.env.E2E_API_URL}/health`);
  } catch (error) {
    await stopProcess(api);
    throw new Error(`${error.message}:\n${fs.readFileSync(logPath, 'utf8')}`);
  }
  return () => stopProcess(api);
}

/**
 * Gives the run an API and a database of its own, and a production build of the
 * preview. Set PREVIEW_URL to use a running Metro and skip the build.
 */
export default async function setUpRun() {
  await checkApiPrerequisites();
  const stopPreview = await startPreview(process.env.E2E_RUN_ID);
  const stopApi = await startApi(process.env.E2E_RUN_ID);
  return async () => {
    stopPreview();
    await stopApi();
  };
}
