import {
  createCustomWordTile,
  createWordTile,
  CUSTOM_SUBCATEGORY_ID,
  getWordTileId,
  indexById,
  isCustomWord,
} from '../domain/boards';
import { CATEGORIES, getLexeme } from './lexicon';

const CUSTOM_SUBCATEGORY = {
  id: CUSTOM_SUBCATEGORY_ID,
  label: '내 낱말',
  pictureId: 'pencil',
};

const CATEGORY_TINTS = {
  core: 'red',
  people: 'yellow',
  food: 'orange',
  actions: 'green',
  descriptions: 'blue',
  things: 'pink',
  places: 'purple',
  nature: 'teal',
};

export const getCategoryTint = categoryId => CATEGORY_TINTS[categoryId];

/** The lexicon as one child sees it, with the edits and added words in the `boardTiles` `records`. */
export function createWordBoard(records, register) {
  const recordsById = indexById(records);
  const customWords = records
    .filter(isCustomWord)
    .sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));

  return {
    /** Returns null for a word that no longer exists. */
    getTile(tileId) {
      const lexeme = getLexeme(tileId.replace(getWordTileId(''), ''));
      if (lexeme) {
        const tile = createWordTile(lexeme, recordsById, register);
        return { ...tile, tint: getCategoryTint(lexeme.categoryId) };
      }
      const record = customWords.find(({ id }) => id === tileId);
      if (!record) {
        return null;
      }
      return {
        ...createCustomWordTile(record, 'talk'),
        tint: getCategoryTint(record.categoryId),
      };
    },

    /** `[{id, label, pictureId, tileIds}]`. Added words follow the first subcategory. */
    listSubcategories(categoryId) {
      const [first, ...rest] = CATEGORIES.find(
        ({ id }) => id === categoryId,
      ).subcategories.map(({ lexemeIds, ...subcategory }) => ({
        ...subcategory,
        tileIds: lexemeIds.map(getWordTileId),
      }));
      const tileIds = customWords
        .filter(record => record.categoryId === categoryId)
        .map(({ id }) => id);
      return tileIds.length > 0
        ? [first, { ...CUSTOM_SUBCATEGORY, tileIds }, ...rest]
        : [first, ...rest];
    },
  };
}
