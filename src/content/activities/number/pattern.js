import {
  attachCopula,
  formatCount,
  formatNativeNumeral,
} from '../../../domain/grammar';
import {
  createCardVisual,
  createPictureVisual,
  createRowVisual,
  createShapeLayer,
  createStripVisual,
  createVisual,
  embedVisual,
  listRange,
  PALETTE,
} from '../../visuals';
import { OBJECT_COLORS } from '../colors';
import { parseLexemes, shuffleConcepts } from '../concepts';
import { pickNeighborNumbers } from '../counting';
import { defineSequenceActivity } from '../kinds';
import {
  createChoices,
  createNounChoices,
  createOption,
  listPairs,
} from '../options';

const TEXT = '다음에 올 것을 찾아요';

/** Short names and distinct looks, so that a pattern can be both chanted and seen. */
const ELEMENTS = parseLexemes(
  'apple banana grapes star tree rabbit pig chick whale bus ball hat book flower butterfly duck',
);

const BLOCK_SIZE = { width: 52, height: 13.5 };
const TOWER_SPACING = 66;
const MAX_BLOCK_COUNT = 7;
const ANSWER_BLOCK_COUNTS = listRange(4, 6);

/** A pattern stays on one row, since wrapping would hide its rhythm. Only the blank has a frame, which leaves the pictures larger. */
function createPatternStrip(cells) {
  return createRowVisual([...cells, createCardVisual(null)]);
}

function createTowerVisual(blockCount, color) {
  return createVisual(
    listRange(0, blockCount - 1).map(index =>
      createShapeLayer('rectangle', {
        ...BLOCK_SIZE,
        y: 91 - index * BLOCK_SIZE.height,
        radius: 3,
        fill: PALETTE[color],
        stroke: PALETTE.outline,
        strokeWidth: 2,
      }),
    ),
  );
}

/** Each of `patterns` spells a strip in letters. Its last letter is the blank. */
function createLevel(description, patterns) {
  return {
    description,
    listTargets: () => ELEMENTS,
    createQuestion(firstElement, context) {
      const elements = [
        firstElement,
        ...shuffleConcepts(ELEMENTS, firstElement, context),
      ];
      const sequence = [...context.random.pickOne(patterns)].map(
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

/** Towers are narrow, so they stand closer together than the cells of a strip. */
function createStaircaseVisual(towers) {
  const getCenterX = index => (index + 0.5) * TOWER_SPACING;
  return createVisual(
    [
      ...towers.flatMap((tower, step) =>
        embedVisual(tower, { x: getCenterX(step), size: 100, step }),
      ),
      ...embedVisual(createCardVisual(null), {
        x: getCenterX(towers.length),
        y: 67,
        size: 62,
      }),
    ],
    ((towers.length + 1) * TOWER_SPACING) / 100,
  );
}

function createRisingQuestion([color, count], context) {
  const shownCounts = listRange(count - 3, count - 1);
  return {
    key: `${color}:${count}`,
    text: `하나씩 많아져요. ${TEXT}`,
    narration: shownCounts.map(formatNativeNumeral),
    sample: createStaircaseVisual(
      shownCounts.map(value => createTowerVisual(value, color)),
    ),
    answerText: attachCopula(formatCount(count, '개')),
    ...createChoices(
      count,
      pickNeighborNumbers(count, [1, MAX_BLOCK_COUNT], context),
      value =>
        createOption(
          String(value),
          formatCount(value, '개'),
          createTowerVisual(value, color),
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
      description: '블록이 하나씩 늘어나요.',
      listTargets: () => listPairs(OBJECT_COLORS, ANSWER_BLOCK_COUNTS),
      createQuestion: createRisingQuestion,
    },
  ],
});
