import dayjs from 'dayjs';
import {
  buildReport,
  countOutcomes,
  findSideBias,
  getPeriod,
  getRateChange,
  listLevelGains,
  summarizeAreas,
  summarizeParticipation,
} from '../../src/domain/reports';
import { createTrialChange } from '../support/recordFactories';

// A Wednesday.
const TODAY = '2027-01-13';
const ACTIVITIES = [
  { id: 'same_picture', area: 'visual', level: 1 },
  { id: 'count', area: 'number', level: 2 },
];
const ASSISTED = { outcome: 'assisted', isFirstCorrect: false, promptLevel: 1 };
const NO_RESPONSE = {
  outcome: 'noResponse',
  isFirstCorrect: false,
  promptLevel: 3,
  firstSelectedIndex: null,
};

const toTimestamp = localTime => dayjs(localTime).toISOString();

function createTrials(count, fields, localTime = `${TODAY} 10:00`) {
  const at = toTimestamp(localTime);
  return Array.from(
    { length: count },
    () => createTrialChange('student', { at, ...fields }).record,
  );
}

function createRun(localTime, fields) {
  const startedAt = toTimestamp(localTime);
  return {
    activityId: 'same_picture',
    startedAt,
    endedAt: startedAt,
    completedItemCount: 5,
    speechObservations: [],
    ...fields,
  };
}

/** `trialGroups` are newest first. */
function createReport(trialGroups, options) {
  return buildReport({
    trials: trialGroups.flat(),
    runs: [],
    activities: ACTIVITIES,
    progressRecords: [],
    period: getPeriod('weeks4'),
    today: TODAY,
    ...options,
  });
}

const listValues = ({ series }, name) => series.map(point => point[name]);

describe('outcome counts', () => {
  it('count a first-attempt success as independent too', () => {
    const trials = [
      ...createTrials(4),
      ...createTrials(2, { isFirstCorrect: false }),
      ...createTrials(3, ASSISTED),
      ...createTrials(1, NO_RESPONSE),
    ];
    expect(countOutcomes(trials)).toEqual({
      first: 4,
      independent: 6,
      assisted: 3,
      noResponse: 1,
      total: 10,
      rate: 0.6,
    });
  });

  it('leave out trials with missing audio', () => {
    const report = createReport([
      createTrials(1),
      createTrials(3, { ...ASSISTED, isAudioMissing: true }),
    ]);
    expect(report.counts).toMatchObject({ total: 1, assisted: 0, rate: 1 });
    expect(listValues(report, 'total')).toEqual([0, 0, 0, 1]);
  });

  it('cover only the given activities', () => {
    const report = createReport(
      [createTrials(2), createTrials(3, { activityId: 'count' })],
      { activities: [ACTIVITIES[1]] },
    );
    expect(report.counts.total).toBe(3);
  });

  it('keep unanswered trials apart from answers at prompt level 3', () => {
    const report = createReport([
      createTrials(5),
      createTrials(4, ASSISTED),
      createTrials(2, { ...ASSISTED, promptLevel: 3 }),
      createTrials(1, NO_RESPONSE),
    ]);
    expect(report.promptCounts).toEqual([5, 4, 0, 2, 1]);
  });

  it('compare solo trials with those in parent or guide mode', () => {
    const { support } = createReport([
      createTrials(1),
      createTrials(3, ASSISTED),
      createTrials(4, { supportMode: 'parent' }),
      createTrials(1, { ...ASSISTED, supportMode: 'guide' }),
    ]);
    expect(support).toMatchObject({
      solo: { total: 4, rate: 0.25 },
      withAdult: { total: 5, rate: 0.8 },
    });
  });
});

describe('the series', () => {
  it('starts each week on Monday at local midnight', () => {
    const report = createReport([
      createTrials(1, {}, '2027-01-11 00:00'),
      createTrials(2, {}, '2027-01-10 23:59'),
      createTrials(4, {}, '2026-12-21 00:00'),
      createTrials(8, {}, '2026-12-20 23:59'),
    ]);
    expect(report.series.map(({ date, total }) => [date, total])).toEqual([
      ['2026-12-21', 4],
      ['2026-12-28', 0],
      ['2027-01-04', 2],
      ['2027-01-11', 1],
    ]);
  });

  it('has a null rate for a day with no trial, and 0 for one with no success', () => {
    const report = createReport(
      [createTrials(1), createTrials(2, ASSISTED, '2027-01-07 09:00')],
      { period: getPeriod('days7') },
    );
    expect(listValues(report, 'rate')).toEqual([
      0,
      null,
      null,
      null,
      null,
      null,
      1,
    ]);
  });

  it('takes the chance rate from the most frequent choice count', () => {
    const report = createReport([
      createTrials(3, { choiceCount: 4 }),
      createTrials(1, { choiceCount: 2 }),
      createTrials(1, { choiceCount: 2 }, '2027-01-05 10:00'),
    ]);
    expect(listValues(report, 'chanceRate')).toEqual([null, null, 0.5, 0.25]);
  });

  it('marks a level change at the first trial of the new level, per activity', () => {
    const report = createReport([
      createTrials(1, { activityId: 'count', level: 4 }),
      createTrials(2, { level: 2 }, '2026-12-29 10:00'),
      createTrials(2, { level: 1 }, '2026-12-01 10:00'),
    ]);
    expect(listValues(report, 'levelChanges')).toMatchObject([
      [],
      [{ activityId: 'same_picture', fromLevel: 1, toLevel: 2 }],
      [],
      [],
    ]);
  });

  it('compares a point with the first one that has trials', () => {
    const { series } = createReport([
      createTrials(3),
      createTrials(1, ASSISTED),
      createTrials(1, {}, '2026-12-29 10:00'),
      createTrials(2, ASSISTED, '2026-12-29 10:00'),
    ]);
    const changes = series.map((_, index) => getRateChange(series, index));
    expect(changes).toEqual([null, null, null, 42]);
  });
});

describe('side bias', () => {
  const createSelections = (count, firstSelectedIndex) =>
    createTrials(count, { firstSelectedIndex });

  it('is found at exactly 16 of the last 20 first selections', () => {
    const trials = [...createSelections(4, 0), ...createSelections(30, 2)];
    expect(findSideBias(trials)).toEqual({ index: 2, count: 16, total: 20 });
  });

  it('is not found at 15 of 20', () => {
    const trials = [...createSelections(5, 0), ...createSelections(30, 2)];
    expect(findSideBias(trials)).toBeNull();
  });

  it('needs 20 valid trials with a selection', () => {
    const trials = [
      ...createSelections(19, 0),
      ...createTrials(1, NO_RESPONSE),
      ...createTrials(1, { isAudioMissing: true }),
    ];
    expect(findSideBias(trials)).toBeNull();
  });
});

describe('activity summaries', () => {
  const progress = { id: 'same_picture', level: 3, isPinned: true };

  it('give an activity with no records its starting level', () => {
    expect(createReport([]).activities[1]).toMatchObject({
      level: 2,
      isPinned: false,
      lastPlayedAt: null,
    });
  });

  it('take the recent rate from the last 10 trials', () => {
    const report = createReport([createTrials(7), createTrials(9, ASSISTED)]);
    expect(report.activities[0].recent).toMatchObject({ total: 10, rate: 0.7 });
  });

  it('restart the recent rate at a level change', () => {
    const levelChangedAt = toTimestamp('2027-01-12 10:00');
    const report = createReport(
      [createTrials(2, ASSISTED), createTrials(9, {}, '2027-01-11 10:00')],
      { progressRecords: [{ ...progress, levelChangedAt }] },
    );
    expect(report.activities[0].recent).toMatchObject({ total: 2, rate: 0 });
  });

  it('list a level gain from the first level of the period to the current one', () => {
    const report = createReport(
      [3, 2, 1].map(level => createTrials(1, { level })),
      { progressRecords: [progress] },
    );
    expect(listLevelGains(report)).toEqual([
      { activity: ACTIVITIES[0], fromLevel: 1, toLevel: 3 },
    ]);
  });

  it('count speech observations over the runs', () => {
    const runs = ['accurate', 'listened', 'accurate'].map(observation =>
      createRun(TODAY, { speechObservations: [{ itemIndex: 0, observation }] }),
    );
    expect(createReport([], { runs }).activities[0].observationCounts).toEqual({
      accurate: 2,
      approximate: 0,
      vocalized: 0,
      listened: 1,
    });
  });
});

it('gives each area its own rate', () => {
  const report = createReport([createTrials(1), createTrials(3, ASSISTED)]);
  expect(
    summarizeAreas(report, [{ id: 'visual' }, { id: 'number' }]),
  ).toMatchObject([
    { total: 4, rate: 0.25 },
    { total: 0, rate: null },
  ]);
});

it('counts no participation for a run that was only opened', () => {
  const runs = [
    createRun('2027-01-13 15:00'),
    createRun('2027-01-13 09:00'),
    createRun('2027-01-12 09:00', { endedAt: null, completedItemCount: 2 }),
    createRun('2027-01-11 09:00', { endedAt: null, completedItemCount: 0 }),
  ];
  expect(summarizeParticipation(createReport([], { runs }))).toEqual({
    dayCount: 2,
    finishedRunCount: 2,
  });
});
