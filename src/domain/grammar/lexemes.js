const PREDICATE_PARTS_OF_SPEECH = ['verb', 'adjective', 'copula'];

export const isPredicate = lexeme =>
  PREDICATE_PARTS_OF_SPEECH.includes(lexeme.partOfSpeech);
export const isNoun = lexeme => lexeme.partOfSpeech === 'noun';
export const isPronoun = lexeme => lexeme.partOfSpeech === 'pronoun';

export function appendPoliteEnding(casualForm, register) {
  return register === 'polite' ? `${casualForm}요` : casualForm;
}

/** Returns what the tile of `lexeme` shows and speaks: 먹어요 for 먹다, and a noun as it is. */
export function getDisplayForm(lexeme, register = 'polite') {
  if (lexeme.displayForms) {
    return lexeme.displayForms[register];
  }
  return isPredicate(lexeme)
    ? appendPoliteEnding(lexeme.present, register)
    : lexeme.lemma;
}

/**
 * Builds the lexeme of a word that an adult added. `wordClass` is 'person', 'location', 'tool'
 * or 'thing' for a noun, or 'phrase' for text that is spoken verbatim.
 */
export function createCustomLexeme({ id, word, wordClass }) {
  const lemma = word.trim();
  if (wordClass === 'phrase') {
    return { id, lemma, partOfSpeech: 'phrase' };
  }
  return {
    id,
    lemma,
    partOfSpeech: 'noun',
    wordClass: wordClass ?? 'thing',
    counter: wordClass === 'person' ? '명' : '개',
  };
}
