import { generateItems, getActivity } from '../../../src/content/activities';
import { listPictureIds, listRange } from '../../../src/content/visuals';

function generateMany(activityId, settings) {
  return listRange(1, 40).flatMap(randomSeed =>
    generateItems(getActivity(activityId), {
      level: 1,
      choiceCount: 3,
      imageStyle: 'realistic',
      randomSeed,
      ...settings,
    }),
  );
}

const findItem = (activityId, key, settings) =>
  generateMany(activityId, settings).find(item => item.key === key);
const getAnswer = item => item.choices[item.correctIndex];
const countPictures = ({ visual }) => listPictureIds(visual).length;
const listSpeeches = cues =>
  cues.filter(cue => cue.speech).map(cue => cue.speech);

describe('image style', () => {
  test('uses photos throughout a level that has enough photographed concepts', () => {
    const items = generateMany('visual-same-picture', { imageStyle: 'photo' });

    expect(new Set(items.map(item => item.imageStyle))).toEqual(
      new Set(['photo']),
    );
  });

  test('counts with cut-out pictures even when photos are preferred', () => {
    const items = generateMany('number-count', { imageStyle: 'photo' });

    expect(new Set(items.map(item => item.imageStyle))).toEqual(
      new Set(['realistic']),
    );
  });
});

describe('counting', () => {
  test('counts animals aloud with native numerals and their counter', () => {
    const item = findItem('number-count', 'rabbit:2');

    expect([...listSpeeches(item.instruction.cues), item.answerText]).toEqual([
      '하나',
      '둘',
      '모두 몇 마리일까요?',
      '두 마리예요',
    ]);
  });

  test('counts aloud only as help from level 3', () => {
    const item = findItem('number-count', 'apple:2', { level: 3 });

    expect(listSpeeches(item.instruction.cues)).toEqual(['모두 몇 개일까요?']);
    expect(listSpeeches(item.helpCues)).toEqual([
      '하나',
      '둘',
      '모두 몇 개일까요?',
    ]);
  });

  test.each(listRange(1, 5))(
    'answers with the number of objects shown at level %i',
    level => {
      const items = generateMany('number-count', { level });

      expect(items.map(item => Number(getAnswer(item).id))).toEqual(
        items.map(item => listPictureIds(item.sample).length),
      );
    },
  );

  test.each(listRange(1, 5))(
    'answers with the number of beats played at level %i',
    level => {
      const items = generateMany('auditory-beat-count', { level });

      expect(items.map(item => Number(getAnswer(item).id))).toEqual(
        items.map(
          item => item.instruction.cues.filter(cue => cue.sound).length,
        ),
      );
    },
  );

  test('makes the answer the lowest, the middle or the highest number offered', () => {
    const ranks = generateMany('number-count', { level: 5 }).map(
      item =>
        item.choices.filter(
          choice => Number(choice.id) < Number(getAnswer(item).id),
        ).length,
    );

    expect(new Set(ranks)).toEqual(new Set([0, 1, 2]));
  });
});

test.each([
  ['많은', Math.max],
  ['적은', Math.min],
])(
  'answers a request for the %s group with the extreme count',
  (word, getExtreme) => {
    const items = generateMany('number-compare', {
      level: 5,
      choiceCount: 5,
    }).filter(item => item.instruction.text.includes(word));

    expect(items.map(item => countPictures(getAnswer(item)))).toEqual(
      items.map(item => getExtreme(...item.choices.map(countPictures))),
    );
  },
);

test('continues an alternating pattern with its last but one picture', () => {
  const items = generateMany('number-pattern', { level: 2 });

  expect(items.map(item => getAnswer(item).id)).toEqual(
    items.map(item => listPictureIds(item.sample).at(-2)),
  );
});

test('never offers the elevator as the way out of a fire', () => {
  const fireItems = generateMany('daily-sign', {
    level: 3,
    choiceCount: 5,
  }).filter(item => getAnswer(item).id === 'exit');

  expect(fireItems).not.toEqual([]);
  expect(
    fireItems.flatMap(item => item.choices.map(({ id }) => id)),
  ).not.toContain('elevator');
});

test('gives help for a target word without the background sound', () => {
  const [item] = generateMany('auditory-target-word', { level: 4 });

  expect(item.instruction.cues[0].backgroundSound).toBeDefined();
  expect(item.helpCues).toEqual([
    { speech: item.instruction.text, isSlow: true },
  ]);
});
