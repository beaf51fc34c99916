import { getJongseong } from 'es-hangul';
import { CATEGORIES, LEXEMES, getLexeme } from '../../src/content/lexicon';
import { COLLOCATIONS } from '../../src/content/lexicon/collocations';
import { hasPicture } from '../../src/content/pictures';

const SUBCATEGORIES = CATEGORIES.flatMap(({ subcategories }) => subcategories);

const countLexemes = partOfSpeech =>
  LEXEMES.filter(lexeme => lexeme.partOfSpeech === partOfSpeech).length;

it('has at least 600 words', () => {
  expect(LEXEMES.length).toBeGreaterThanOrEqual(600);
});

it.each([
  [70, 'verb'],
  [40, 'adjective'],
])('has at least %i words that are a %s', (minimumCount, partOfSpeech) => {
  expect(countLexemes(partOfSpeech)).toBeGreaterThanOrEqual(minimumCount);
});

it('gives each word its own id', () => {
  expect(LEXEMES.filter(lexeme => getLexeme(lexeme.id) !== lexeme)).toEqual([]);
});

it('has a picture for every word, category and subcategory', () => {
  const pictureIds = [...LEXEMES, ...CATEGORIES, ...SUBCATEGORIES].map(
    ({ pictureId }) => pictureId,
  );
  expect(pictureIds.filter(pictureId => !hasPicture(pictureId))).toEqual([]);
});

it('has at most 8 categories of at most 8 subcategories', () => {
  const counts = [
    CATEGORIES.length,
    ...CATEGORIES.map(({ subcategories }) => subcategories.length),
  ];
  expect(Math.max(...counts)).toBeLessThanOrEqual(8);
});

it('refers only to defined words in subcategories and collocations', () => {
  const ids = [
    ...SUBCATEGORIES.flatMap(({ lexemeIds }) => lexemeIds),
    ...Object.keys(COLLOCATIONS),
    ...Object.values(COLLOCATIONS).flatMap(Object.values).flat(),
  ];
  expect(ids.filter(id => !getLexeme(id))).toEqual([]);
});

it('stores a past form in -ㅆ어 and a future form in -ㄹ for every predicate', () => {
  const malformed = LEXEMES.filter(({ stem }) => stem).filter(
    ({ past, future }) =>
      !past.endsWith('어') ||
      getJongseong(past.at(-2)) !== 'ㅆ' ||
      getJongseong(future.at(-1)) !== 'ㄹ',
  );
  expect(malformed).toEqual([]);
});

it('keeps homographs apart', () => {
  const ids = LEXEMES.filter(({ lemma }) => lemma === '배').map(({ id }) => id);
  expect(ids).toEqual(['body_belly', 'pear', 'ship']);
});
