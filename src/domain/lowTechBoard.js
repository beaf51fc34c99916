/**
 * The words that an adult chose for a printed board. Each is a `boardTiles` record whose
 * id names a word tile, so the board follows later edits of that word.
 */
const BOARD_KIND = 'lowTech';
const ID_PREFIX = `${BOARD_KIND}:`;

export const MAX_CHOSEN_TILE_COUNT = 36;

const isChosen = record => record.boardKind === BOARD_KIND && !record.isHidden;

export function listChosenTileIds(records) {
  return records
    .filter(isChosen)
    .sort((a, b) => a.order - b.order || a.id.localeCompare(b.id))
    .map(({ id }) => id.slice(ID_PREFIX.length));
}

/**
 * Returns the records to save so that the board holds `tiles` in order. A removed word is
 * hidden rather than deleted, because a deleted id can never be saved again.
 */
export function createChosenTileRecords(records, tiles, studentId) {
  const previousRecords = records.filter(isChosen);
  const nextRecords = tiles.map(({ id, label }, order) => ({
    id: `${ID_PREFIX}${id}`,
    studentId,
    boardKind: BOARD_KIND,
    word: label,
    order,
    isHidden: false,
  }));
  const findRecord = (list, { id }) => list.find(other => other.id === id);
  return [
    ...nextRecords.filter(
      record => findRecord(previousRecords, record)?.order !== record.order,
    ),
    ...previousRecords
      .filter(record => !findRecord(nextRecords, record))
      .map(record => ({ ...record, isHidden: true })),
  ];
}
