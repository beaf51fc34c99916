import {
  groupActivityCopies,
  listInvalidFields,
} from '../../src/domain/customActivities';

const SPOKEN_FORMS = { pear: '배', ship: '배' };
const getSpokenForm = id => SPOKEN_FORMS[id] ?? id;
const validDraft = {
  title: '간식',
  kind: 'listen',
  lexemeIds: ['apple', 'pear'],
  studentIds: ['student'],
};
const createIds = count =>
  Array.from({ length: count }, (_, index) => `word${index}`);

it.each([
  ['40 words', { lexemeIds: createIds(40) }, []],
  ['41 words', { lexemeIds: createIds(41) }, ['lexemeIds']],
  ['one word', { lexemeIds: ['apple'] }, ['lexemeIds']],
  [
    'only homophones to listen to',
    { lexemeIds: ['pear', 'ship'] },
    ['lexemeIds'],
  ],
  ['homophones to match', { kind: 'match', lexemeIds: ['pear', 'ship'] }, []],
  ['a blank title', { title: '  ' }, ['title']],
  ['no student', { studentIds: [] }, ['studentIds']],
])('validates a draft with %s', (_, fields, expected) => {
  expect(
    listInvalidFields({ ...validDraft, ...fields }, getSpokenForm),
  ).toEqual(expected);
});

it("groups the students' copies under the most recent edit", () => {
  const older = {
    id: 'a',
    studentId: 'first',
    title: '과일',
    updatedAt: '2027-01-10',
  };
  const newer = {
    id: 'a',
    studentId: 'second',
    title: '간식',
    updatedAt: '2027-01-11',
  };
  expect(groupActivityCopies([older, newer])).toEqual([
    { record: newer, studentIds: ['first', 'second'] },
  ]);
});
