import * as fc from 'fast-check';
import { CATEGORIES, LEXEMES, getLexeme } from '../../../src/content/lexicon';
import { buildSentence } from '../../../src/domain/grammar';

const PROPERTY_OPTIONS = { numRuns: 5000, seed: 1 };
const MAX_TILE_COUNT = 8;
const COUNTING_FORMS = { 하나: '한', 둘: '두', 셋: '세', 넷: '네' };

// Most of the lexicon is nouns, so core words and auxiliaries are also drawn separately.
const lexemeArbitrary = fc.oneof(
  fc.constantFrom(...LEXEMES),
  fc.constantFrom(...LEXEMES.filter(({ categoryId }) => categoryId === 'core')),
  fc.constantFrom(
    ...LEXEMES.filter(({ subcategoryId }) => subcategoryId === 'basic_action'),
  ),
  fc.constantFrom(
    ...CATEGORIES.flatMap(
      ({ subcategories }) => subcategories[0].lexemeIds,
    ).map(getLexeme),
  ),
);
const tilesArbitrary = fc.array(lexemeArbitrary, {
  minLength: 1,
  maxLength: MAX_TILE_COUNT,
  size: 'max',
});
const optionsArbitrary = fc.record({
  register: fc.constantFrom('polite', 'casual'),
  tense: fc.constantFrom('past', 'present', 'future'),
  mood: fc.constantFrom('statement', 'question', 'suggestion'),
});

const listInflections = ({
  stem,
  present,
  politePresent,
  past,
  future,
} = {}) => [stem, present, politePresent, past, future];

/** Returns every spelling that `lexeme` may have in a sentence. */
function listSurfaceForms(lexeme) {
  const forms = [
    lexeme.lemma,
    lexeme.attributive,
    lexeme.nounPrefix,
    COUNTING_FORMS[lexeme.lemma],
    ...[lexeme, lexeme.negative, lexeme.honorific].flatMap(listInflections),
    ...Object.values(lexeme.displayForms ?? {}),
    ...Object.values(lexeme.imperative ?? {}),
    ...Object.values(lexeme.pronounForms ?? {}).flatMap(Object.values),
  ];
  return forms.filter(Boolean);
}

/** Returns the lemma of the first of `lexemes` that does not follow the previous one in `text`. */
function findOutOfOrderLemma(lexemes, text) {
  let offset = 0;
  for (const lexeme of lexemes) {
    const endOffsets = listSurfaceForms(lexeme)
      .filter(form => text.includes(form, offset))
      .map(form => text.indexOf(form, offset) + form.length);
    if (endOffsets.length === 0) {
      return lexeme.lemma;
    }
    offset = Math.min(...endOffsets);
  }
  return null;
}

function assertForAnySentence(checkSentence) {
  fc.assert(
    fc.property(tilesArbitrary, optionsArbitrary, (tiles, options) =>
      checkSentence(buildSentence(tiles, options), tiles),
    ),
    PROPERTY_OPTIONS,
  );
}

it('keeps the content words of any tile sequence in order', () => {
  assertForAnySentence((text, tiles) => {
    const contentWords = tiles.filter(
      ({ negation, partOfSpeech }) => !negation && partOfSpeech !== 'copula',
    );
    expect(findOutOfOrderLemma(contentWords, text)).toBeNull();
  });
});

it('gives single-spaced Hangul with end punctuation for any tile sequence', () => {
  assertForAnySentence(text => {
    expect(text).toMatch(/^([가-힣]+[,.?]? )*[가-힣]+[.?]$/);
  });
});

it('never makes the first of two people the object of a verb that acts on a person', () => {
  const people = LEXEMES.filter(
    ({ partOfSpeech, wordClass }) =>
      partOfSpeech === 'noun' && wordClass === 'person',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...people),
      fc.constantFrom(...LEXEMES.filter(({ actsOnPerson }) => actsOnPerson)),
      fc.constantFrom('past', 'present', 'future'),
      (person, verb, tense) => {
        expect(
          buildSentence([person, getLexeme('core_me'), verb], { tense }),
        ).toMatch(new RegExp(`^${person.lemma}[이가] 저를 `));
      },
    ),
    { seed: PROPERTY_OPTIONS.seed },
  );
});
