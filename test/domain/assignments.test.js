import {
  completeAssignment,
  findOpenAssignment,
  getDailyPlan,
  startAssignment,
} from '../../src/domain/assignments';

const DATE = '2027-03-02';
const STAMPED_AT = '2027-03-02T01:00:00.000Z';

const createAssignment = overrides => ({
  id: 'a',
  activityId: `activity-${overrides?.id}`,
  date: DATE,
  isHomework: false,
  order: 0,
  status: 'pending',
  stampedAt: null,
  ...overrides,
});
const getPlanIds = overrides =>
  getDailyPlan(overrides.map(createAssignment), DATE).map(({ id }) => id);

describe('getDailyPlan', () => {
  it('lists homework first, then by order', () => {
    expect(
      getPlanIds([
        { id: 'third', order: 1 },
        { id: 'second', order: 0 },
        { id: 'first', order: 2, isHomework: true },
      ]),
    ).toEqual(['first', 'second', 'third']);
  });

  it('omits other dates', () => {
    expect(getPlanIds([{ id: 'past', date: '2027-03-01' }, {}])).toEqual(['a']);
  });

  it('keeps a stamped assignment at its index', () => {
    expect(
      getPlanIds([
        { id: 'stamped', status: 'done' },
        { id: 'open', order: 1 },
      ]),
    ).toEqual(['stamped', 'open']);
  });

  it('sorts equal orders by id, so every device agrees', () => {
    expect(getPlanIds([{ id: 'b' }, { id: 'a' }])).toEqual(['a', 'b']);
  });

  it.each([
    ['pending', 'a'],
    ['inProgress', 'b'],
    ['done', 'b'],
  ])(
    'lists an activity once when its duplicate is %s',
    (status, expectedId) => {
      expect(
        getPlanIds([
          { id: 'b', activityId: 'visual-color', status },
          { id: 'a', activityId: 'visual-color' },
        ]),
      ).toEqual([expectedId]);
    },
  );

  it('lists the same activity for each student', () => {
    expect(
      getPlanIds([
        { id: 'a', activityId: 'visual-color', studentId: 'first' },
        { id: 'b', activityId: 'visual-color', studentId: 'second' },
      ]),
    ).toEqual(['a', 'b']);
  });
});

describe('findOpenAssignment', () => {
  const assignments = [
    { id: 'done', activityId: 'number-count', status: 'done' },
    { id: 'open', activityId: 'visual-color', order: 1 },
  ].map(createAssignment);

  it("returns the activity's pending assignment", () => {
    expect(findOpenAssignment(assignments, 'visual-color', DATE).id).toBe(
      'open',
    );
  });

  it('returns undefined for a done assignment', () => {
    expect(
      findOpenAssignment(assignments, 'number-count', DATE),
    ).toBeUndefined();
  });
});

describe('status transitions', () => {
  it.each([
    ['pending', 'inProgress'],
    ['inProgress', 'inProgress'],
    ['done', 'done'],
  ])('starting a %s assignment gives %s', (status, expected) => {
    expect(startAssignment(createAssignment({ status })).status).toBe(expected);
  });

  it('stamps a completed assignment', () => {
    expect(completeAssignment(createAssignment(), STAMPED_AT)).toMatchObject({
      status: 'done',
      stampedAt: STAMPED_AT,
    });
  });

  it('keeps the first stamp when an assignment is played again', () => {
    const done = createAssignment({ status: 'done', stampedAt: STAMPED_AT });

    expect(completeAssignment(done, '2027-03-02T09:00:00.000Z').stampedAt).toBe(
      STAMPED_AT,
    );
  });
});
