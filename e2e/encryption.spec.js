import { expect, test } from './support';
import { MATCH_ACTIVITY, openAssignedActivity } from './support/player';

const SENTENCE_TEXT = '저는 사과를 먹고 싶어요.';

/** Runs in the page. Returns each file of its file system, database journal and WAL included, in base64. */
async function readStoredFiles() {
  async function readDirectory(directory) {
    const files = [];
    for await (const entry of directory.values()) {
      if (entry.kind === 'directory') {
        files.push(...(await readDirectory(entry)));
      } else {
        const bytes = new Uint8Array(
          await (await entry.getFile()).arrayBuffer(),
        );
        files.push(
          btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join('')),
        );
      }
    }
    return files;
  }
  return readDirectory(await navigator.storage.getDirectory());
}

async function readStoredBytes(page) {
  const files = await page.evaluate(readStoredFiles);
  const webStorage = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage]),
  );
  return Buffer.concat([
    ...files.map(file => Buffer.from(file, 'base64')),
    Buffer.from(webStorage),
  ]);
}

/** Decodes every run of base64 at each alignment, so that encoding cannot pass for encryption. */
function decodeBase64Runs(bytes) {
  const runs = bytes.toString('latin1').match(/[A-Za-z0-9+/]{40,}/g) ?? [];
  return Buffer.concat(
    runs.flatMap(run =>
      [0, 1, 2, 3].map(offset => Buffer.from(run.slice(offset), 'base64')),
    ),
  );
}

test('acceptance check 12: the stored bytes contain no plaintext trial or sentence', async ({
  api,
  center,
  device,
}) => {
  const { student } = center;
  await api.pushRecords(student, {
    sentences: [
      {
        studentId: student.id,
        tileIds: ['apple'],
        text: SENTENCE_TEXT,
        createdAt: new Date().toISOString(),
      },
    ],
  });
  const player = await openAssignedActivity(device, { api, center });
  // Offline, the trials also stay in the queue.
  await device.setOffline(true);
  await player.answerWithHelp();
  await player.finishRun(player.answerCorrectly);
  await expect(device.getButton(/도장 받았어요/)).toBeVisible();

  const bytes = await readStoredBytes(device.page);

  // A row's index columns are its student id and its type, which shows that these bytes hold the rows.
  const countRows = type =>
    bytes.toString('latin1').split(student.id + type).length - 1;
  expect(countRows('trials')).toBeGreaterThanOrEqual(5);
  expect(countRows('sentences')).toBeGreaterThanOrEqual(1);
  const plaintexts = [
    SENTENCE_TEXT,
    '사과를',
    'independent',
    'assisted',
    'promptLevel',
    'latencyMs',
    MATCH_ACTIVITY.id,
    student.code,
    student.profile.displayLabel,
  ];
  const searchedBytes = Buffer.concat([bytes, decodeBase64Runs(bytes)]);
  expect(
    plaintexts.filter(
      text =>
        searchedBytes.includes(text, 'utf8') ||
        searchedBytes.includes(text, 'utf16le'),
    ),
  ).toEqual([]);
});
