const artwork = require('../../src/content/credits/artwork.json');
const notices = require('../../src/content/credits/notices.json');
const photos = require('../../src/content/credits/photos.json');
const sounds = require('../../src/content/credits/sounds.json');
const { writeFormattedFile } = require('./files');

function formatCredit({ file, name, author, license, debianPackage, url }) {
  const subject = file ? `\`${file}\`` : name;
  const sources = [
    debianPackage && `Debian package \`${debianPackage}\``,
    url && `<${url}>`,
  ];
  return `- ${subject}: ${[author, license, ...sources].filter(Boolean).join('; ')}`;
}

function formatSection(title, credits) {
  return `## ${title}\n\n${credits.map(formatCredit).join('\n')}`;
}

/** Writes the Markdown version of the credits that the app shows to `filePath`. */
function writeCredits(filePath) {
  const blocks = [
    '# Credits',
    '`npm run assets` generates this page from `src/content/credits/`. File paths are relative to `src/assets/`. Authors and licences are as their packages state them. The `.wav` sounds are synthesized by scripts in this repository.',
    formatSection('Pictures, icons and fonts', artwork),
    formatSection('Photos', photos),
    formatSection('Sounds', sounds),
    ...notices.map(({ title, text }) => `## ${title}\n\n${text}`),
  ];
  return writeFormattedFile(filePath, blocks.join('\n\n'));
}

module.exports = { writeCredits };
