import { getDisplayForm } from '../domain/grammar';
import { createPictureRef } from '../domain/mediaRefs';
import { CATEGORIES, getLexeme } from './lexicon';
import { BODY_PARTS, SAFETY_CARDS, TASKS } from './routines';
import { BREAKS } from './routines/breaks';

/**
 * What an adult browses: `[{id, label, pictureId, sections: [{id, label, entries}]}]`.
 * An entry is `{id, label, lemma?, imageRef}`.
 */

function createCategories(listSections) {
  return CATEGORIES.map(category => ({
    id: category.id,
    label: category.label,
    pictureId: category.pictureId,
    sections: listSections(category).filter(
      ({ entries }) => entries.length > 0,
    ),
  })).filter(({ sections }) => sections.length > 0);
}

function createLexemeEntry(lexeme) {
  const { id, lemma, pictureId } = lexeme;
  return {
    id,
    lemma,
    label: getDisplayForm(lexeme),
    imageRef: createPictureRef(pictureId),
  };
}

/** The built-in words that pass `isIncluded(lexeme)`. An entry's id is its lexeme id. */
export function createWordLibrary(isIncluded = () => true) {
  return createCategories(({ subcategories }) =>
    subcategories.map(({ id, label, lexemeIds }) => ({
      id,
      label,
      entries: lexemeIds
        .map(getLexeme)
        .filter(isIncluded)
        .map(createLexemeEntry),
    })),
  );
}

/** One child's words, with edits and added words. An entry is a tile of `wordBoard`. */
export function createTileLibrary(wordBoard) {
  return createCategories(category =>
    wordBoard.listSubcategories(category.id).map(({ id, label, tileIds }) => ({
      id,
      label,
      entries: tileIds.map(tileId => {
        const tile = wordBoard.getTile(tileId);
        return { ...tile, lemma: tile.lexeme.lemma };
      }),
    })),
  );
}

function createRoutineSection(id, label, items) {
  const entries = items.map(item => ({
    id: `${id}:${item.id}`,
    label: item.label,
    imageRef: createPictureRef(item.pictureId),
  }));
  return { id, label, entries };
}

/** The pictures of the words, then those of the routines. */
export function createPictureLibrary() {
  const sections = [
    ...TASKS.map(task => createRoutineSection(task.id, task.label, task.steps)),
    createRoutineSection('breaks', '쉬기', BREAKS),
    createRoutineSection('safety', '안전', SAFETY_CARDS),
    createRoutineSection('pain', '아픈 곳', BODY_PARTS),
  ];
  return [
    ...createWordLibrary(),
    { id: 'routines', label: '생활·안전', pictureId: 'soap', sections },
  ];
}
