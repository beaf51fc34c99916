export { buildSentence, buildWordSequence } from './buildSentence';
export { createCustomLexeme, getDisplayForm } from './lexemes';
export {
  formatCount,
  formatNativeNumeral,
  formatSinoNumeral,
} from './numerals';
export { attachCopula, attachParticle } from './particles';
