import {
  createChosenTileRecords,
  listChosenTileIds,
} from '../../src/domain/lowTechBoard';

const APPLE = { id: 'word:apple', label: '사과' };
const MILK = { id: 'word:milk', label: '우유' };

const createRecords = (records, tiles) =>
  createChosenTileRecords(records, tiles, 'student');

it('lists chosen words in the order of selection', () => {
  const records = createRecords([], [MILK, APPLE]).reverse();
  expect(listChosenTileIds(records)).toEqual(['word:milk', 'word:apple']);
});

it('ignores the records of other boards', () => {
  const record = { id: 'quick:0', boardKind: 'quick', order: 0 };
  expect(listChosenTileIds([record])).toEqual([]);
});

it('writes only the added word', () => {
  const records = createRecords([], [APPLE]);
  expect(createRecords(records, [APPLE, MILK])).toMatchObject([
    { id: 'lowTech:word:milk', word: '우유', order: 1 },
  ]);
});

it('hides a removed word', () => {
  const records = createRecords([], [APPLE]);
  expect(createRecords(records, [])).toMatchObject([
    { id: 'lowTech:word:apple', isHidden: true },
  ]);
});

it('restores a word that was removed before', () => {
  const hiddenRecords = createRecords(createRecords([], [APPLE]), []);
  expect(listChosenTileIds(createRecords(hiddenRecords, [APPLE]))).toEqual([
    'word:apple',
  ]);
});
