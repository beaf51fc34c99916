import {
  attachCopula,
  formatCount,
  formatNativeNumeral,
} from '../../../domain/grammar';
import {
  createClusterVisual,
  createPictureVisual,
  createStripVisual,
  listRange,
} from '../../visuals';
import { parseLexemes } from '../concepts';
import { dealCountedObjects, pickNeighborNumbers } from '../counting';
import { defineSequenceActivity } from '../kinds';
import {
  createChoices,
  createNounChoices,
  createOption,
  shuffleOthers,
} from '../options';

const TEXT = '다음에 올 것을 찾아요';

/** Short names and distinct looks, so that a pattern can be both chanted and seen. */
const ELEMENTS = parseLexemes(
  'apple banana grapes star tree rabbit pig chick whale bus ball hat umbrella flower butterfly duck',
);

/** A pattern stays on one row: wrapping would hide its rhythm. */
function createPatternStrip(cells) {
  return createStripVisual([...cells, null], cells.length + 1);
}

/** Each of `patterns` spells a strip in letters. Its last letter is the blank. */
function createLevel(description, patterns) {
  return {
    description,
    allowsPhotos: false,
    listTargets: () => ELEMENTS,
    createQuestion(firstElement, { random }) {
      const elements = [
        firstElement,
        ...shuffleOthers(ELEMENTS, firstElement, random),
      ];
      const sequence = [...random.pickOne(patterns)].map(
        letter => elements['ABC'.indexOf(letter)],
      );
      const answer = sequence.pop();
      return {
        key: sequence.map(element => element.id).join(),
        text: TEXT,
        narration: sequence.map(element => element.lemma),
        isNarrated: true,
        sample: createPatternStrip(
          sequence.map(element => createPictureVisual(element.pictureId)),
        ),
        ...createNounChoices(
          answer,
          elements.filter(element => element !== answer).slice(0, 4),
        ),
      };
    },
  };
}

function createRisingQuestion([object, count], context) {
  const createCountVisual = value =>
    createClusterVisual(createPictureVisual(object.pictureId), value);
  const shownCounts = listRange(count - 3, count - 1);
  return {
    key: `${object.id}:${count}`,
    text: `하나씩 많아져요. ${TEXT}`,
    narration: shownCounts.map(formatNativeNumeral),
    sample: createPatternStrip(shownCounts.map(createCountVisual)),
    answerText: attachCopula(formatCount(count, object.counter)),
    ...createChoices(
      count,
      pickNeighborNumbers(count, [1, 9], context),
      value =>
        createOption(
          String(value),
          formatCount(value, object.counter),
          createCountVisual(value),
        ),
    ),
  };
}

export default defineSequenceActivity({
  id: 'number-pattern',
  area: 'number',
  title: '다음은 뭘까요',
  cover: createStripVisual(
    [...['apple', 'banana', 'apple'].map(id => createPictureVisual(id)), null],
    2,
  ),
  guide: {
    goal: '되풀이되는 규칙을 알아차리고 다음에 올 것을 짐작해요.',
    script: [
      '왼쪽부터 함께 보고, 빈칸에서 “다음은?” 하고 기다려요.',
      '노래하듯 박자를 넣어 말하다가 빈칸에서 멈춰 주세요.',
    ],
    fading:
      '처음부터 함께 말하다가 마지막 두 칸만 말하고, 나중에는 빈칸만 가리켜요.',
    followUp:
      '두 가지 색 블록을 번갈아 놓거나 ‘손뼉, 무릎’을 되풀이하며 놀아요.',
  },
  levels: [
    createLevel('같은 그림이 이어져요.', ['AAAA']),
    createLevel('두 그림이 번갈아 나와요.', ['ABABA', 'ABABAB']),
    createLevel('두 그림이 두 번씩 나와요.', ['AABBAAB', 'AABBAA']),
    createLevel('세 그림이 차례로 나와요.', ['ABCABC', 'ABCABCA']),
    {
      description: '개수가 하나씩 늘어나요.',
      allowsPhotos: false,
      listTargets: ({ random }) => dealCountedObjects([4, 7], random),
      createQuestion: createRisingQuestion,
    },
  ],
});
