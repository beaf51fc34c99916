import fs from 'node:fs';
import path from 'node:path';
import { CREDIT_SECTIONS, LICENSE_NOTICES } from '../../src/content/credits';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../src/assets');

it.each([
  ['photos', 'pictures/photo', '.webp'],
  ['sounds', 'sounds', '.mp3'],
])('credits exactly the bundled %s', (sectionId, directory, extension) => {
  const bundledFiles = fs
    .readdirSync(path.join(ASSET_DIRECTORY, directory))
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => `${directory}/${fileName}`);
  const { entries } = CREDIT_SECTIONS.find(({ id }) => id === sectionId);
  expect(entries.map(({ file }) => file).sort()).toEqual(bundledFiles.sort());
});

it('has a name, an author and a licence in every entry', () => {
  const entries = CREDIT_SECTIONS.flatMap(section => section.entries);
  expect(
    entries.filter(({ name, author, license }) => !name || !author || !license),
  ).toEqual([]);
});

it("includes Microsoft's copyright line in the MIT notice", () => {
  expect(LICENSE_NOTICES.find(({ id }) => id === 'mit').text).toContain(
    'Copyright (c) Microsoft Corporation',
  );
});
