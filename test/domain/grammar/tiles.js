import { LEXEMES, getLexeme } from '../../../src/content/lexicon';

/** Resolves `'물|주다'` to lexemes. A tile is a lemma (the first of its homographs) or a lexeme id. */
export function parseTiles(tiles) {
  return tiles.split('|').map(tile => {
    const lexeme =
      getLexeme(tile) ?? LEXEMES.find(({ lemma }) => lemma === tile);
    if (!lexeme) {
      throw new Error(`No lexeme has the id or lemma "${tile}"`);
    }
    return lexeme;
  });
}
