import actions from './categories/actions';
import core from './categories/core';
import descriptions from './categories/descriptions';
import food from './categories/food';
import nature from './categories/nature';
import people from './categories/people';
import places from './categories/places';
import things from './categories/things';

const CATEGORY_DEFINITIONS = [
  core,
  people,
  food,
  actions,
  descriptions,
  things,
  places,
  nature,
];

function createSubcategories({ id: categoryId, frequentIds, subcategories }) {
  const topics = subcategories.map(({ words, ...subcategory }) => ({
    ...subcategory,
    lexemeIds: words.map(word => word.id),
  }));
  if (!frequentIds) {
    return topics;
  }
  const frequent = {
    id: `frequent_${categoryId}`,
    label: '자주 써요',
    pictureId: 'red_heart',
    lexemeIds: frequentIds,
  };
  return [frequent, ...topics];
}

/**
 * `[{id, label, pictureId, subcategories: [{id, label, pictureId, lexemeIds}]}]`, most used first.
 * A `frequent_*` subcategory repeats words whose `subcategoryId` names another one.
 */
export const CATEGORIES = CATEGORY_DEFINITIONS.map(category => ({
  id: category.id,
  label: category.label,
  pictureId: category.pictureId,
  subcategories: createSubcategories(category),
}));

/** Every built-in word. A word's id is also its picture's id, so no two words share a picture. */
export const LEXEMES = CATEGORY_DEFINITIONS.flatMap(category =>
  category.subcategories.flatMap(subcategory =>
    subcategory.words.map(word => ({
      ...word,
      pictureId: word.id,
      categoryId: category.id,
      subcategoryId: subcategory.id,
    })),
  ),
);

const LEXEMES_BY_ID = new Map(LEXEMES.map(lexeme => [lexeme.id, lexeme]));

/** Returns the built-in word with `id`, or undefined. */
export function getLexeme(id) {
  return LEXEMES_BY_ID.get(id);
}
