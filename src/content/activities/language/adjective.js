import { attachCopula } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import {
  createLongObjectVisual,
  createPictureLayer,
  createPictureVisual,
  createVisual,
  LONG_OBJECT_IDS,
  PALETTE,
} from '../../visuals';
import {
  COLOR_NAMES,
  createTintedVisual,
  OBJECT_COLORS,
  TINTABLE_OBJECTS,
} from '../colors';
import { parseLexemes } from '../concepts';
import { defineListenActivity } from '../kinds';
import {
  createChoices,
  createOption,
  formatFindInstruction,
  listPairDistractors,
  listPairs,
  shuffleOthers,
} from '../options';

/** The answer's size, then the distractors' from the opposite extreme. Graded sizes leave no odd one out. */
const DESCENDING_SIZES = [96, 28, 56, 42, 68];
const ASCENDING_SIZES = [28, 96, 64, 80, 48];

/** Where these have a photo, it is a cut-out of one object. */
const SIZED_OBJECTS = parseLexemes(
  'elephant pig car bus basketball flower airplane bicycle guitar truck apple teddy_bear house gift',
);

const BIG = { attributive: '큰', opposite: '작은', sizes: DESCENDING_SIZES };
const SMALL = { attributive: '작은', opposite: '큰', sizes: ASCENDING_SIZES };
const LONG = { attributive: '긴', opposite: '짧은', sizes: DESCENDING_SIZES };
const SHORT = { attributive: '짧은', opposite: '긴', sizes: ASCENDING_SIZES };

function createPhraseQuestion(phrase, choices) {
  return {
    key: phrase,
    text: formatFindInstruction(phrase),
    answerText: attachCopula(phrase),
    ...choices,
  };
}

/** `createSizedVisual(object, size, color)` draws one choice. All choices of an item get the same colour. */
function createComparisonLevel(
  description,
  objects,
  adjectives,
  createSizedVisual,
) {
  return {
    description,
    listTargets: () => listPairs(objects, adjectives),
    createQuestion(
      [object, { attributive, opposite, sizes }],
      { choiceCount, random },
    ) {
      const color = random.pickOne(OBJECT_COLORS);
      const adjectivesByIndex = [attributive, opposite];
      const [answer, ...distractors] = sizes.map((size, index) =>
        createOption(
          String(size),
          `${adjectivesByIndex[index] ?? '중간'} ${object.lemma}`,
          createSizedVisual(object, size, color),
        ),
      );
      return createPhraseQuestion(
        `${choiceCount > 2 ? '제일 ' : ''}${attributive} ${object.lemma}`,
        { answer, distractors },
      );
    },
  };
}

const createResizedPicture = (object, size) =>
  createPictureVisual(object.pictureId, { size });

function createColoredOption(object, color, adjective) {
  const label = [adjective?.attributive, COLOR_NAMES[color], object.lemma]
    .filter(Boolean)
    .join(' ');
  return createOption(
    label,
    label,
    createTintedVisual(object, PALETTE[color], adjective === SMALL ? 42 : 94),
  );
}

function createColorQuestion([object, color], { random }) {
  const distractors = listPairDistractors(
    [object, color],
    shuffleOthers(TINTABLE_OBJECTS, object, random),
    shuffleOthers(OBJECT_COLORS, color, random),
    random,
  );
  const choices = createChoices([object, color], distractors, features =>
    createColoredOption(...features),
  );
  return createPhraseQuestion(choices.answer.label, choices);
}

/** The first distractor differs in size only, so that both sizes are always there to compare. */
function createTwoAttributeQuestion([object, color], { random }) {
  const [size, otherSize] = random.shuffle([BIG, SMALL]);
  const [otherColor] = shuffleOthers(OBJECT_COLORS, color, random);
  const [otherObject] = shuffleOthers(TINTABLE_OBJECTS, object, random);
  const distractors = [
    [object, color, otherSize],
    ...random.shuffle([
      [object, otherColor, size],
      [object, otherColor, otherSize],
      [otherObject, color, size],
    ]),
  ];
  const choices = createChoices([object, color, size], distractors, features =>
    createColoredOption(...features),
  );
  return createPhraseQuestion(choices.answer.label, choices);
}

export default defineListenActivity({
  id: 'language-adjective',
  area: 'language',
  title: '어떤 것일까요',
  cover: createVisual([
    createPictureLayer('elephant', { x: 36, size: 72 }),
    createPictureLayer('elephant', { x: 85, y: 71, size: 30 }),
  ]),
  guide: {
    goal: '크기, 길이, 색을 나타내는 말을 듣고 알맞은 것을 골라요.',
    script: [
      '“서로 뭐가 다른지 보자” 하고 모든 그림을 보게 해요.',
      '꾸미는 말에 힘을 주고, 크기와 길이는 몸짓으로 보여 주세요.',
    ],
    fading: '목소리와 몸짓을 과장하다가 차츰 평소 말투로 돌아가요.',
    followUp: '“큰 컵 줄까, 작은 컵 줄까?” 하고 생활 속에서 고르게 해요.',
  },
  levels: [
    createComparisonLevel(
      '큰 것을 찾아요.',
      SIZED_OBJECTS,
      [BIG],
      createResizedPicture,
    ),
    createComparisonLevel(
      '큰 것인지 작은 것인지 듣고 찾아요.',
      SIZED_OBJECTS,
      [BIG, SMALL],
      createResizedPicture,
    ),
    createComparisonLevel(
      '긴 것인지 짧은 것인지 듣고 찾아요.',
      LONG_OBJECT_IDS.map(getLexeme),
      [LONG, SHORT],
      (object, length, color) =>
        createLongObjectVisual(object.id, length, PALETTE[color]),
    ),
    {
      description: '색과 이름을 함께 듣고 찾아요.',
      listTargets: () => listPairs(TINTABLE_OBJECTS, OBJECT_COLORS),
      createQuestion: createColorQuestion,
    },
    {
      description: '크기, 색, 이름을 모두 듣고 찾아요.',
      listTargets: () => listPairs(TINTABLE_OBJECTS, OBJECT_COLORS),
      createQuestion: createTwoAttributeQuestion,
    },
  ],
});
