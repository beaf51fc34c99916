import { ACTIVITIES, generateItems } from '../../../src/content/activities';
import { listPairs } from '../../../src/content/activities/options';
import { AREAS } from '../../../src/content/areas';
import { getLexeme } from '../../../src/content/lexicon';
import { hasPicture } from '../../../src/content/pictures';
import { listPictureIds, listRange } from '../../../src/content/visuals';
import {
  findAnswerDefects,
  findAssetDefects,
  findChoiceDefects,
  findStyleDefects,
  findTextDefects,
  listItemPictureIds,
} from './itemChecks';

const LEVELS = listRange(1, 5);
const SEEDS_PER_COMBINATION = 12;
const MIN_ITEM_COUNT = 10;

/** Item counts of the levels whose concept has fewer than MIN_ITEM_COUNT cases. */
const LIMITED_ITEM_COUNTS = {
  'number-numeral': { 1: 3, 2: 5 },
  'number-money': { 1: 8, 2: 8 },
  'auditory-rhythm': { 1: 6, 2: 6 },
  'aac-find-symbol': { 1: 4, 2: 8 },
  'daily-handwashing': { 1: 4 },
  'daily-toileting': { 1: 5 },
  'daily-dressing': { 1: 5, 2: 4 },
};

const SETTINGS = listPairs(
  LEVELS,
  listPairs(listRange(2, 5), ['photo', 'realistic', 'drawing']),
)
  .flatMap(([level, [choiceCount, imageStyle]]) =>
    Array(SEEDS_PER_COMBINATION).fill({ level, choiceCount, imageStyle }),
  )
  .map((settings, index) => ({
    ...settings,
    randomSeed: index,
    register: index % 2 ? 'casual' : 'polite',
  }));

const generateRuns = activity =>
  SETTINGS.map(settings => ({
    settings: { ...settings, kind: activity.kind },
    items: generateItems(activity, settings),
  }));

/** Returns each distinct defect once, with its level. */
function collectDefects(runs, findDefects) {
  const defects = runs.flatMap(({ settings, items }) =>
    items
      .flatMap(item => findDefects(item, settings))
      .map(defect => `level ${settings.level}: ${defect}`),
  );
  return [...new Set(defects)];
}

function countItemsByLevel(runs, level) {
  return new Set(
    runs
      .filter(run => run.settings.level === level)
      .flatMap(run => run.items.map(item => item.key)),
  ).size;
}

function isBalanced({ settings, items }) {
  const counts = listRange(0, settings.choiceCount - 1).map(
    index => items.filter(item => item.correctIndex === index).length,
  );
  const hasTripleRepeat = /(\d)\1\1/.test(
    items.map(item => item.correctIndex).join(''),
  );
  return Math.max(...counts) - Math.min(...counts) <= 1 && !hasTripleRepeat;
}

describe('the curriculum', () => {
  test('has six activities in each of the eight areas', () => {
    expect(
      AREAS.map(
        area => ACTIVITIES.filter(activity => activity.area === area.id).length,
      ),
    ).toEqual(Array(8).fill(6));
  });

  test('has 36 scored activities', () => {
    expect(ACTIVITIES.filter(activity => activity.isScored)).toHaveLength(36);
  });

  test.each(['id', 'title', 'cover'])(
    'gives every activity its own %s',
    property => {
      expect(
        new Set(ACTIVITIES.map(activity => JSON.stringify(activity[property])))
          .size,
      ).toBe(48);
    },
  );

  test('draws on at least 250 pictured words', () => {
    const settingsSample = SETTINGS.filter(
      settings =>
        settings.choiceCount === 3 && settings.imageStyle === 'realistic',
    );
    const items = listPairs(ACTIVITIES, settingsSample).flatMap(
      ([activity, settings]) => generateItems(activity, settings),
    );

    expect(
      new Set(items.flatMap(listItemPictureIds).filter(getLexeme)).size,
    ).toBeGreaterThanOrEqual(250);
  });
});

describe.each(ACTIVITIES)('$id', activity => {
  let runs;
  beforeAll(() => {
    runs = generateRuns(activity);
  });
  afterAll(() => {
    runs = null;
  });

  test('has a cover whose pictures exist', () => {
    expect(
      listPictureIds(activity.cover).filter(id => !hasPicture(id)),
    ).toEqual([]);
  });

  test('has a complete teaching guide', () => {
    const korean = expect.stringMatching(/[가-힣]/);

    expect(activity.guide).toMatchObject({
      goal: korean,
      levels: Array(5).fill(korean),
      script: Array(4).fill(korean),
      fading: korean,
      followUp: korean,
    });
  });

  test('generates five items per run', () => {
    expect(new Set(runs.map(run => run.items.length))).toEqual(new Set([5]));
  });

  test('generates the same items from the same seed', () => {
    expect(JSON.stringify(generateItems(activity, runs[0].settings))).toBe(
      JSON.stringify(runs[0].items),
    );
  });

  test.each([
    ['offers exactly choiceCount distinct choices', findChoiceDefects],
    ['uses one image style per item', findStyleDefects],
    ['refers only to existing pictures and sounds', findAssetDefects],
    ['has speakable Korean text', findTextDefects],
  ])('%s', (_, findDefects) => {
    expect(collectDefects(runs, findDefects)).toEqual([]);
  });

  if (!activity.isScored) {
    test('marks no choice as correct', () => {
      expect(
        new Set(runs.flatMap(run => run.items.map(item => item.correctIndex))),
      ).toEqual(new Set([null]));
    });
    return;
  }

  test('has exactly one correct choice per item', () => {
    expect(collectDefects(runs, findAnswerDefects)).toEqual([]);
  });

  test('balances the correct position in every run', () => {
    expect(
      runs.filter(run => !isBalanced(run)).map(run => run.settings),
    ).toEqual([]);
  });

  test('has ten distinct items per level, or all that its concept allows', () => {
    const itemCounts = LEVELS.map(level =>
      Math.min(MIN_ITEM_COUNT, countItemsByLevel(runs, level)),
    );

    expect(itemCounts).toEqual(
      LEVELS.map(
        level => LIMITED_ITEM_COUNTS[activity.id]?.[level] ?? MIN_ITEM_COUNT,
      ),
    );
  });

  test('repeats no item in a run unless the level has fewer than five', () => {
    const expectedCounts = LEVELS.map(level =>
      Math.min(5, countItemsByLevel(runs, level)),
    );
    const repeatingRuns = runs.filter(
      ({ settings, items }) =>
        new Set(items.map(item => item.key)).size <
        expectedCounts[settings.level - 1],
    );

    expect(
      repeatingRuns.slice(0, 3).map(run => run.items.map(item => item.key)),
    ).toEqual([]);
  });
});
