const path = require('node:path');
const { listBaseNames } = require('./files');

const PICTURE_ID_PATTERN = /^[a-z][a-z0-9_]*$/;

function loadEntries(filePath) {
  try {
    return Object.entries(require(filePath));
  } catch (error) {
    throw new Error(`Cannot load ${filePath}: ${error.message}`, {
      cause: error,
    });
  }
}

function readDirectory(directory, extension, kind) {
  return listBaseNames(directory, extension).flatMap(baseName => {
    const filePath = path.join(directory, `${baseName}${extension}`);
    return loadEntries(filePath).map(([id, value]) => ({
      id,
      kind,
      value,
      filePath,
    }));
  });
}

function findProblem({ id, value }, previousDefinition) {
  if (!PICTURE_ID_PATTERN.test(id)) {
    return 'is not snake_case';
  }
  if (typeof value !== 'string') {
    return `has a value of type ${typeof value}; expected a string`;
  }
  if (previousDefinition) {
    return `is already defined in ${previousDefinition.filePath}`;
  }
  return null;
}

/**
 * Reads every picture definition `{id, kind: 'emoji' | 'drawing', value, filePath}`.
 * An invalid or repeated entry is left out and described in `errors`.
 * Throws if a whole file cannot be loaded.
 */
function readDefinitions({ manifestDirectory, drawingDirectory }) {
  const definitionsById = new Map();
  const errors = [];
  const candidates = [
    ...readDirectory(drawingDirectory, '.js', 'drawing'),
    ...readDirectory(manifestDirectory, '.json', 'emoji'),
  ];
  for (const definition of candidates) {
    const problem = findProblem(definition, definitionsById.get(definition.id));
    if (problem) {
      errors.push(
        `${definition.filePath}: picture id "${definition.id}" ${problem}`,
      );
    } else {
      definitionsById.set(definition.id, definition);
    }
  }
  return { definitions: [...definitionsById.values()], errors };
}

module.exports = { readDefinitions };
