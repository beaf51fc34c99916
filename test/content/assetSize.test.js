import fs from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../src/assets');
const MAX_TOTAL_BYTES = 35_000_000;

it('keeps the bundled pictures, sounds and fonts under 35 MB', () => {
  const totalBytes = fs
    .readdirSync(ASSET_DIRECTORY, { recursive: true })
    .map(relativePath => fs.statSync(path.join(ASSET_DIRECTORY, relativePath)))
    .filter(stats => stats.isFile())
    .reduce((total, stats) => total + stats.size, 0);

  expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
});
