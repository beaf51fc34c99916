import { createPictureRef } from './mediaRefs';
import { normalizeTypedText } from './typedText';

/**
 * A draft holds the editor's fields of a `boardTiles` record. A template describes the
 * unedited tile: `{id, kind: 'quick' | 'word' | 'custom', defaults, canHide, storedWord?}`.
 */

export const WORD_CLASSES = ['thing', 'person', 'location', 'tool', 'phrase'];

const BLANK_DRAFT = {
  word: '',
  imageRef: null,
  voiceRef: null,
  isHidden: false,
  categoryId: null,
  wordClass: null,
};

function createBuiltInDraft(word, pictureId) {
  return { ...BLANK_DRAFT, word, imageRef: createPictureRef(pictureId) };
}

/** An unchanged word is stored in its polite form, which keeps following `register`. */
export function createQuickTemplate({ id, builtIn }, register) {
  return {
    id,
    kind: 'quick',
    defaults: createBuiltInDraft(builtIn[register], builtIn.pictureId),
    storedWord: builtIn.polite,
    canHide: builtIn.canHide,
  };
}

export function createWordTemplate({ id, label, lexeme }) {
  return {
    id,
    kind: 'word',
    defaults: createBuiltInDraft(label, lexeme.pictureId),
    storedWord: lexeme.lemma,
    canHide: true,
  };
}

/** `id` is undefined for a word that has not been saved. */
export function createCustomTemplate(id) {
  return {
    id,
    kind: 'custom',
    defaults: { ...BLANK_DRAFT, categoryId: 'things', wordClass: 'thing' },
    canHide: true,
  };
}

export function createTileDraft({ defaults, storedWord, canHide }, record) {
  if (!record) {
    return defaults;
  }
  return {
    word: record.word === storedWord ? defaults.word : record.word,
    imageRef: record.imageRef ?? defaults.imageRef,
    voiceRef: record.voiceRef ?? null,
    isHidden: record.isHidden && canHide,
    categoryId: record.categoryId ?? defaults.categoryId,
    wordClass: record.wordClass ?? defaults.wordClass,
  };
}

export function isSameDraft(first, second) {
  return Object.keys(BLANK_DRAFT).every(
    field => first[field] === second[field],
  );
}

/** Returns the names of the required fields that are empty. */
export function listMissingFields({ word, imageRef }) {
  return [
    normalizeTypedText(word) === '' && 'word',
    imageRef === null && 'imageRef',
  ].filter(Boolean);
}

/** Returns the record's fields, except `id`, `studentId` and `order`. */
export function toTileFields({ kind, defaults, storedWord }, draft) {
  const word = normalizeTypedText(draft.word);
  return {
    ...draft,
    boardKind: kind === 'quick' ? 'quick' : 'word',
    word: word === defaults.word ? storedWord : word,
    imageRef: draft.imageRef === defaults.imageRef ? null : draft.imageRef,
  };
}

/** False for a built-in tile that was reset, whose record stays because its id is fixed. */
export function isEditedTile({ imageRef, voiceRef, isHidden }, pictureId) {
  return (
    isHidden || voiceRef !== null || imageRef !== createPictureRef(pictureId)
  );
}
