/** What the stand-ins have output since the page loaded. Tests read it from `window`. */
export const previewLog = {
  spokenTexts: [],
  playedSounds: [],
  printedDocuments: [],
  sharedDocuments: [],
  settingsOpenCount: 0,
};

window.previewLog = previewLog;
