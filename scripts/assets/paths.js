const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const resolveFromRoot = relativePath => path.join(ROOT_DIRECTORY, relativePath);

module.exports = {
  MANIFEST_DIRECTORY: resolveFromRoot('src/content/pictures'),
  DRAWING_DIRECTORY: resolveFromRoot('scripts/drawings'),
  PICTURE_DIRECTORY: resolveFromRoot('src/assets/pictures'),
  SOUND_DIRECTORY: resolveFromRoot('src/assets/sounds'),
  CREDITS_FILE: resolveFromRoot('CREDITS.md'),
  CACHE_FILE: resolveFromRoot('node_modules/.cache/harukong/pictures.json'),
  FLUENT_DIRECTORY: resolveFromRoot(
    'node_modules/@lobehub/fluent-emoji-3d/assets',
  ),
  OPENMOJI_DIRECTORY: resolveFromRoot('node_modules/openmoji/color/svg'),
};
