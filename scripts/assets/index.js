const { writeCredits } = require('./credits');
const { readDefinitions } = require('./definitions');
const paths = require('./paths');
const { buildPictures } = require('./pictures');
const { writeSoundIndex } = require('./sounds');

function reportError(message) {
  console.error(message);
  process.exitCode = 1;
}

async function buildAssets() {
  await writeCredits(paths.CREDITS_FILE);
  await writeSoundIndex(paths.SOUND_DIRECTORY);
  const { definitions, errors: definitionErrors } = readDefinitions({
    manifestDirectory: paths.MANIFEST_DIRECTORY,
    drawingDirectory: paths.DRAWING_DIRECTORY,
  });
  const { renderedCount, errors: renderErrors } = await buildPictures({
    definitions,
    outputDirectory: paths.PICTURE_DIRECTORY,
    cacheFile: paths.CACHE_FILE,
  });
  console.log(
    `${definitions.length} pictures; rendered ${renderedCount} files.`,
  );
  [...definitionErrors, ...renderErrors].forEach(reportError);
}

buildAssets().catch(error => reportError(error.message));
