import { ACTIVITIES, generateItems } from '../../src/content/activities';
import { createWorksheetPage } from '../../src/printing/pages/worksheet';

const ORDINALS = ['첫째', '둘째', '셋째', '넷째', '다섯째'];
const PRINTABLE_ACTIVITIES = ACTIVITIES.filter(
  activity => activity.isPrintable,
);
const OPTION_SETS = [1, 2, 3, 4, 5].flatMap(level =>
  [2, 5].map(choiceCount => ({
    level,
    choiceCount,
    imageStyle: 'realistic',
    randomSeed: level * choiceCount,
  })),
);

describe.each(PRINTABLE_ACTIVITIES)('$id', activity => {
  it('has an answer key that matches each printed item', () => {
    for (const options of OPTION_SETS) {
      const { body, footnote } = createWorksheetPage(activity, options);
      const itemCount = body.parts.join('').match(/<section/g).length;
      const expectedAnswers = generateItems(activity, options)
        .slice(0, itemCount)
        .map((item, index) => `${index + 1}번 ${ORDINALS[item.correctIndex]}`);
      expect(footnote.match(/\d번 \S+째/g)).toEqual(expectedAnswers);
    }
  });

  it('gives the adult a line to read for every item', () => {
    const items = OPTION_SETS.flatMap(options =>
      generateItems(activity, options),
    );
    expect(
      items.filter(item => !item.instruction.cues.some(cue => cue.speech)),
    ).toEqual([]);
  });
});
