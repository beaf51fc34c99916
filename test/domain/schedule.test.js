import { createAdultPair, getDaySchedule } from '../../src/domain/schedule';
import {
  createBuiltInItems,
  createItemRecord,
  listVisibleItems,
  mergeItems,
  moveItem,
} from '../../src/domain/scheduleItems';

const DATE = '2027-03-02';
const BUILT_IN = createBuiltInItems(
  'schedule',
  ['a', 'b', 'c'].map(id => ({ id, label: id, pictureId: 'apple' })),
);

const editItem = (index, changes) =>
  createItemRecord({ ...BUILT_IN[index], ...changes }, 'student');
const listLabels = items => items.map(({ label }) => label);
const createCheck = (id, fields) => ({
  scheduleItemId: `schedule:${id}`,
  date: DATE,
  isDone: true,
  ...fields,
});

function createPair(labels, { date = DATE, updatedAt = `${DATE}T01:00:00Z` }) {
  const entries = labels.map(label => ({ label }));
  return createAdultPair(entries, { pairId: labels[0], date }).map(item => ({
    ...item,
    updatedAt,
  }));
}

describe('items', () => {
  it('replaces a built-in item with the record that has its id', () => {
    const items = mergeItems(BUILT_IN, [editItem(1, { label: 'edited' })]);
    expect(listLabels(items)).toEqual(['a', 'edited', 'c']);
  });

  it("marks only an item with an adult's text as typed", () => {
    const items = mergeItems(BUILT_IN, [
      editItem(0, { spokenText: 'line' }),
      editItem(1, { imageRef: 'picture:dog' }),
    ]);
    expect(items.map(({ isTyped }) => isTyped)).toEqual([true, false, false]);
  });

  it('leaves a hidden item out of its list', () => {
    const items = mergeItems(BUILT_IN, [editItem(0, { isHidden: true })]);
    expect(listLabels(listVisibleItems(items, 'schedule'))).toEqual(['b', 'c']);
  });

  it('shows a library picture for an item whose photo was deleted', () => {
    const items = mergeItems(BUILT_IN.slice(0, 1), [
      editItem(0, { imageRef: null }),
      editItem(1, { imageRef: null }),
    ]);
    expect(items.map(({ imageRef }) => imageRef)).toEqual([
      'picture:apple',
      'picture:calendar',
    ]);
  });

  it('trims text, and stores a blank spoken line as null', () => {
    expect(editItem(0, { label: ' 간식 ', spokenText: ' ' })).toMatchObject({
      label: '간식',
      spokenText: null,
    });
  });
});

describe('moveItem', () => {
  it('changes only the two items that swap', () => {
    expect(moveItem(BUILT_IN, 'schedule:c', -1)).toMatchObject([
      { label: 'c', order: 1 },
      { label: 'b', order: 2 },
    ]);
  });

  it('moves past a hidden item', () => {
    const items = mergeItems(BUILT_IN, [editItem(1, { isHidden: true })]);
    expect(listLabels(moveItem(items, 'schedule:a', 1))).toEqual(['c', 'a']);
  });

  it('separates items that have the same order', () => {
    const items = BUILT_IN.map(item => ({ ...item, order: 5 }));
    expect(moveItem(items, 'schedule:a', 1)).toMatchObject([
      { label: 'b', order: 0 },
      { label: 'a', order: 1 },
      { label: 'c', order: 2 },
    ]);
  });

  it('changes nothing at the end of the list', () => {
    expect(moveItem(BUILT_IN, 'schedule:c', 1)).toEqual([]);
  });
});

describe('getDaySchedule', () => {
  it('takes the first two unchecked steps as now and next', () => {
    expect(getDaySchedule(BUILT_IN, [createCheck('b')], DATE)).toMatchObject({
      now: { label: 'a' },
      next: { label: 'c' },
    });
  });

  it.each([
    ['was undone', { isDone: false }],
    ['is from another day', { date: '2027-03-01' }],
  ])('ignores a check that %s', (_, fields) => {
    const { now } = getDaySchedule(BUILT_IN, [createCheck('a', fields)], DATE);
    expect(now.label).toBe('a');
  });

  it('has no current step when every step is checked', () => {
    const checks = ['a', 'b', 'c'].map(id => createCheck(id));
    expect(getDaySchedule(BUILT_IN, checks, DATE).now).toBeNull();
  });

  it("puts an adult's pair before the schedule", () => {
    const items = mergeItems(BUILT_IN, createPair(['x', 'y'], {}));
    expect(listLabels(getDaySchedule(items, [], DATE).steps)).toEqual([
      ...'xyabc',
    ]);
  });

  it("ignores yesterday's pair", () => {
    const pair = createPair(['x', 'y'], { date: '2027-03-01' });
    const { now } = getDaySchedule(mergeItems(BUILT_IN, pair), [], DATE);
    expect(now.label).toBe('a');
  });

  it('applies the newer of two pairs', () => {
    const items = mergeItems(
      [],
      [
        ...createPair(['v', 'w'], {}),
        ...createPair(['x', 'y'], { updatedAt: `${DATE}T02:00:00Z` }),
      ],
    );
    expect(listLabels(getDaySchedule(items, [], DATE).steps)).toEqual([
      'x',
      'y',
    ]);
  });
});
