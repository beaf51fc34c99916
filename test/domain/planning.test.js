import { getDailyPlan } from '../../src/domain/assignments';
import {
  moveAssignment,
  planAssignments,
  planWeekCopy,
} from '../../src/domain/planning';
import {
  getWeekStart,
  listWeekDates,
  moveToWeek,
} from '../../src/domain/weeks';

const MONDAY = '2027-01-11';
const studentId = 'student';

const createAssignment = (activityId, fields) => ({
  id: `${activityId}:${fields?.date ?? MONDAY}`,
  studentId,
  activityId,
  date: MONDAY,
  isHomework: false,
  order: 0,
  status: 'pending',
  ...fields,
});

describe('weeks', () => {
  it.each(['2027-01-11', '2027-01-13', '2027-01-17'])(
    'starts the week of %s on Monday',
    date => expect(getWeekStart(date)).toBe(MONDAY),
  );

  it('moves dates to the same weekdays of another week', () => {
    expect(moveToWeek([MONDAY, '2027-01-17'], '2027-01-20')).toEqual([
      '2027-01-18',
      '2027-01-24',
    ]);
  });

  it('lists a week across a year boundary', () => {
    const dates = listWeekDates('2027-01-01');
    expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
  });
});

describe('planAssignments', () => {
  const planItems = (assignments, items, dates = [MONDAY]) =>
    planAssignments(assignments, { studentId, dates, items });

  it("appends the items to each day's own plan, in selection order", () => {
    const records = planItems(
      [createAssignment('shape', { order: 4 })],
      [
        { activityId: 'color', isHomework: false },
        { activityId: 'count', isHomework: true },
      ],
      [MONDAY, '2027-01-12'],
    );
    expect(records).toMatchObject([
      { activityId: 'color', date: MONDAY, order: 5, isHomework: false },
      { activityId: 'count', date: MONDAY, order: 6, isHomework: true },
      { activityId: 'color', date: '2027-01-12', order: 0 },
      { activityId: 'count', date: '2027-01-12', order: 1 },
    ]);
  });

  it('leaves existing homework unchanged when its activity is assigned again', () => {
    const existing = createAssignment('shape', { isHomework: true });
    const items = [{ activityId: 'shape', isHomework: false }];
    expect(planItems([existing], items)).toEqual([]);
  });

  it('turns a planned activity into homework instead of duplicating it', () => {
    const existing = createAssignment('shape');
    const items = [{ activityId: 'shape', isHomework: true }];
    expect(planItems([existing], items)).toEqual([
      { ...existing, isHomework: true },
    ]);
  });
});

describe('planWeekCopy', () => {
  const lastWeek = [
    createAssignment('shape', {
      date: '2027-01-04',
      isHomework: true,
      status: 'done',
    }),
    createAssignment('color', { date: '2027-01-08' }),
  ];
  const copyWeek = (assignments, today = MONDAY) =>
    planWeekCopy(assignments, { studentId, date: '2027-01-14', today });

  it('copies each day to the same weekday, without ids and stamps', () => {
    expect(copyWeek(lastWeek)).toEqual([
      {
        studentId,
        activityId: 'shape',
        date: MONDAY,
        isHomework: true,
        order: 0,
      },
      {
        studentId,
        activityId: 'color',
        date: '2027-01-15',
        isHomework: false,
        order: 0,
      },
    ]);
  });

  it('adds nothing on a second copy', () => {
    expect(copyWeek([...lastWeek, ...copyWeek(lastWeek)])).toEqual([]);
  });

  it('copies a duplicated activity once', () => {
    const duplicate = { ...lastWeek[1], id: 'duplicate' };
    expect(copyWeek([...lastWeek, duplicate])).toHaveLength(2);
  });

  it('skips days before today', () => {
    expect(copyWeek(lastWeek, '2027-01-12')).toMatchObject([
      { date: '2027-01-15' },
    ]);
  });
});

describe('moveAssignment', () => {
  const plan = [
    createAssignment('count', { isHomework: true }),
    createAssignment('color'),
    createAssignment('shape'),
  ];

  it('swaps two neighbours whose order values are equal', () => {
    const reordered = [plan[0], ...moveAssignment(plan, 2, -1)];
    expect(
      getDailyPlan(reordered, MONDAY).map(({ activityId }) => activityId),
    ).toEqual(['count', 'shape', 'color']);
  });

  it.each([
    ['above the first', 0, -1],
    ['below the last', 2, 1],
    ['above homework', 1, -1],
  ])('moves nothing %s', (_, index, offset) => {
    expect(moveAssignment(plan, index, offset)).toEqual([]);
  });
});
