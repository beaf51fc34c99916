import { createCustomLexeme, getDisplayForm } from './grammar';

/**
 * A board tile is `{id, label, imageRef, voiceRef, isHidden}`, and `id` is also
 * the id of the `boardTiles` record that holds an adult's edit of it.
 */

export const CUSTOM_SUBCATEGORY_ID = 'custom';

const getQuickTileId = index => `quick:${index}`;
export const getWordTileId = lexemeId => `word:${lexemeId}`;

export const indexById = records =>
  new Map(records.map(record => [record.id, record]));

function applyEdit(pictureId, edit) {
  return {
    imageRef: edit?.imageRef ?? `picture:${pictureId}`,
    voiceRef: edit?.voiceRef ?? null,
    isHidden: edit?.isHidden ?? false,
  };
}

/** The quick-talk tiles in board order. An edit that keeps the polite word still follows `register`. */
export function mergeQuickTiles(builtInTiles, recordsById, register) {
  return builtInTiles.map((builtIn, index) => {
    const id = getQuickTileId(index);
    const edit = recordsById.get(id);
    const tile = applyEdit(builtIn.pictureId, edit);
    const isReworded = edit !== undefined && edit.word !== builtIn.polite;
    return {
      ...tile,
      id,
      label: isReworded ? edit.word : builtIn[register],
      isHidden: tile.isHidden && builtIn.canHide,
      builtIn,
    };
  });
}

/** A built-in word keeps its text, which the grammar inflects; its picture and voice can be edited. */
export function createWordTile(lexeme, recordsById, register) {
  const id = getWordTileId(lexeme.id);
  return {
    ...applyEdit(lexeme.pictureId, recordsById.get(id)),
    id,
    label: getDisplayForm(lexeme, register),
    lexeme,
  };
}

export const isCustomWord = record =>
  record.boardKind === 'word' && !record.id.startsWith(getWordTileId(''));

/** `fallbackPictureId` shows for a word whose photo was deleted. */
export function createCustomWordTile(record, fallbackPictureId) {
  const lexeme = createCustomLexeme(record);
  return {
    ...applyEdit(fallbackPictureId, record),
    id: record.id,
    label: lexeme.lemma,
    lexeme,
  };
}

/** Moves the lower half of a board's rows to the right of the upper half, which doubles `columnCount`. */
export function splitBoard(tiles, columnCount) {
  const halfCount = tiles.length / 2;
  const getRow = start => tiles.slice(start, start + columnCount);
  return Array.from({ length: halfCount / columnCount }, (_, rowIndex) => [
    ...getRow(rowIndex * columnCount),
    ...getRow(rowIndex * columnCount + halfCount),
  ]).flat();
}

/** Splits subcategories into pages of `pageSize` tile ids. Each subcategory starts a page. */
export function paginateSubcategories(subcategories, pageSize) {
  return subcategories.flatMap(subcategory =>
    Array.from(
      { length: Math.ceil(subcategory.tileIds.length / pageSize) },
      (_, offset) => ({
        subcategory,
        offset,
        tileIds: subcategory.tileIds.slice(
          offset * pageSize,
          (offset + 1) * pageSize,
        ),
      }),
    ),
  );
}
