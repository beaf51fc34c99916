const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');

/** Returns the sorted base names of the files in `directory` that end with `extension`. */
function listBaseNames(directory, extension) {
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.basename(fileName, extension))
    .sort();
}

/** Writes through a rename, so that a running bundler never reads a partial file. */
function writeFileAtomically(filePath, content) {
  const temporaryPath = `${filePath}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

/** Formats `source` with Prettier and writes it, unless `filePath` already has that content. */
async function writeFormattedFile(filePath, source) {
  const options = await prettier.resolveConfig(filePath);
  const content = await prettier.format(source, {
    ...options,
    filepath: filePath,
  });
  if (
    !fs.existsSync(filePath) ||
    fs.readFileSync(filePath, 'utf8') !== content
  ) {
    writeFileAtomically(filePath, content);
  }
}

module.exports = { listBaseNames, writeFileAtomically, writeFormattedFile };
