/** @jest-environment node */
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { readDefinitions } = require('../../scripts/assets/definitions');
const paths = require('../../scripts/assets/paths');
const { buildPictures } = require('../../scripts/assets/pictures');
const { hasPicture } = require('../../src/content/pictures');

// Prettier 3 loads its plugins with import(), which Jest's CommonJS runtime does not support.
jest.mock('prettier', () => ({
  resolveConfig: async () => ({}),
  format: async source => source,
}));

const APPLE = {
  id: 'apple',
  kind: 'emoji',
  value: '🍎',
  filePath: 'food.json',
};

let directory;

function createDrawing(radius) {
  const value = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72"><circle r="${radius}"/></svg>`;
  return { id: 'dot', kind: 'drawing', value, filePath: 'shapes.js' };
}

function build(definitions) {
  return buildPictures({
    definitions,
    outputDirectory: directory,
    cacheFile: path.join(directory, 'cache.json'),
  });
}

function readManifests(contentsByFileName) {
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    fs.writeFileSync(path.join(directory, fileName), content);
  }
  return readDefinitions({
    manifestDirectory: directory,
    drawingDirectory: directory,
  });
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'harukong-assets-'));
  fs.mkdirSync(path.join(directory, 'photo'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

it('renders only the picture that changed', async () => {
  await build([APPLE, createDrawing(10)]);
  const { renderedCount } = await build([APPLE, createDrawing(20)]);
  expect(renderedCount).toBe(1);
});

it('removes the output of a picture that is no longer defined', async () => {
  await build([createDrawing(10)]);
  await build([]);
  expect(fs.readdirSync(path.join(directory, 'original'))).toEqual([]);
});

it('names the file and id of a drawing that cannot be rendered', async () => {
  const { errors } = await build([{ ...createDrawing(10), value: '<svg' }]);
  expect(errors).toEqual([
    expect.stringContaining('shapes.js: cannot render picture id "dot"'),
  ]);
});

it('names both files of a repeated id', () => {
  const { errors } = readManifests({
    'food.json': '{"apple": "🍎"}',
    'fruit.json': '{"apple": "🍏"}',
  });
  expect(errors).toEqual([
    expect.stringMatching(/fruit\.json.*"apple".*food\.json/),
  ]);
});

it('names a manifest that cannot be parsed', () => {
  expect(() => readManifests({ 'food.json': '{' })).toThrow(
    /Cannot load .*food\.json/,
  );
});

describe("the repository's picture definitions", () => {
  const readRepositoryDefinitions = () =>
    readDefinitions({
      manifestDirectory: paths.MANIFEST_DIRECTORY,
      drawingDirectory: paths.DRAWING_DIRECTORY,
    });

  it('have no invalid or repeated id', () => {
    expect(readRepositoryDefinitions().errors).toEqual([]);
  });

  it('are all in the generated index', () => {
    const ids = readRepositoryDefinitions().definitions.map(({ id }) => id);
    expect(ids.filter(id => !hasPicture(id))).toEqual([]);
  });
});
