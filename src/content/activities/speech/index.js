import minimalPair from './minimalPair';
import onomatopoeia from './onomatopoeia';
import syllable from './syllable';
import syllableCount from './syllableCount';
import vowel from './vowel';
import word from './word';

export default [
  vowel,
  onomatopoeia,
  syllable,
  word,
  minimalPair,
  syllableCount,
];
