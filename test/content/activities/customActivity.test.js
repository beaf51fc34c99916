import {
  createCustomActivity,
  generateItems,
} from '../../../src/content/activities';

function createRecord(kind, lexemeIds) {
  return {
    id: 'custom-1',
    area: 'language',
    title: '우리 반 낱말',
    level: 1,
    itemsJson: { kind, lexemeIds },
    guideText: '천천히 기다려요.',
  };
}

function generateCustomItems(kind, lexemeIds, settings) {
  return generateItems(createCustomActivity(createRecord(kind, lexemeIds)), {
    level: 1,
    choiceCount: 3,
    imageStyle: 'realistic',
    randomSeed: 1,
    ...settings,
  });
}

const listChoiceIds = item => item.choices.map(choice => choice.id).sort();

test('asks for nouns with a particle and for verbs in their polite form', () => {
  const items = generateCustomItems('listen', ['apple', 'ball', 'verb_eat']);

  expect(new Set(items.map(item => item.instruction.text))).toEqual(
    new Set(['사과를 찾아요', '공을 찾아요', '먹어요. 어느 그림일까요?']),
  );
});

test('shows the correct picture as the sample of a match item', () => {
  const [item] = generateCustomItems('match', ['apple', 'ball', 'dog']);

  expect(item.sample).toEqual(item.choices[item.correctIndex].visual);
});

test('shows all words when there are fewer than the choice count', () => {
  const items = generateCustomItems('listen', ['apple', 'ball'], {
    choiceCount: 5,
  });

  expect(items.map(listChoiceIds)).toEqual(Array(5).fill(['apple', 'ball']));
});

test('does not offer a homophone of the spoken word', () => {
  const item = generateCustomItems('listen', ['pear', 'ship', 'dog']).find(
    ({ key }) => key === 'pear',
  );

  expect(listChoiceIds(item)).toEqual(['dog', 'pear']);
});

test.each([
  [1, ['apple', 'bus']],
  [5, ['apple', 'banana']],
])('at level %i offers %j', (level, expectedIds) => {
  const item = generateCustomItems('listen', ['apple', 'banana', 'bus'], {
    level,
    choiceCount: 2,
  }).find(({ key }) => key === 'apple');

  expect(listChoiceIds(item)).toEqual(expectedIds);
});

test('opens the teaching script with the teacher’s text', () => {
  expect(
    createCustomActivity(createRecord('listen', ['apple', 'ball'])).guide
      .script[0],
  ).toBe('천천히 기다려요.');
});

test('gives no activity when fewer than two words are known', () => {
  expect(
    createCustomActivity(createRecord('listen', ['apple', 'unknown_word'])),
  ).toBeUndefined();
});
