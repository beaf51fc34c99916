import {
  createPictureLayer,
  createShapeLayer,
  createTextLayer,
  createVisual,
  PALETTE,
} from '../../visuals';
import { parseLexemes, pickFromSameGroup } from '../concepts';
import { defineMatchActivity } from '../kinds';
import { createChoices, createOption, shuffleOthers } from '../options';

const PICTURE_SIZE = 94;
const HALVES = [
  { name: '왼쪽', left: 0, top: 0, width: 0.5, height: 1 },
  { name: '오른쪽', left: 0.5, top: 0, width: 0.5, height: 1 },
];
const QUARTERS = [
  { name: '왼쪽 위', left: 0, top: 0, width: 0.5, height: 0.5 },
  { name: '오른쪽 위', left: 0.5, top: 0, width: 0.5, height: 0.5 },
  { name: '왼쪽 아래', left: 0, top: 0.5, width: 0.5, height: 0.5 },
  { name: '오른쪽 아래', left: 0.5, top: 0.5, width: 0.5, height: 0.5 },
];

// Every picture below has recognisable content in all four quarters.
const UNRELATED_GROUPS = [
  'apple butterfly house robot basketball panda earth fish hamburger grapes frog pig ball sunflower owl gift cat',
].map(parseLexemes);
const CATEGORY_GROUPS = [
  'lion panda frog koala pig cow elephant monkey owl',
  'apple tangerine grapes kiwi pineapple lemon',
  'bus train fire_engine tractor ship bicycle helicopter',
].map(parseLexemes);
const COLOR_GROUPS = [
  'apple strawberry crab ribbon telephone ladybug',
  'lemon cheese chick star bell crown',
  'broccoli frog cactus kiwi dinosaur',
  'cookie bear basket teddy_bear monkey',
].map(parseLexemes);
const DETAILED_PICTURES = parseLexemes(
  'lion panda frog fox owl penguin teddy_bear house robot chicken cow elephant monkey snowman cat dog koala sheep',
);

function createPuzzle(pictureId, crop) {
  const hole = {
    x: 50 + (crop.left + crop.width / 2 - 0.5) * PICTURE_SIZE,
    y: 50 + (crop.top + crop.height / 2 - 0.5) * PICTURE_SIZE,
    width: crop.width * PICTURE_SIZE,
    height: crop.height * PICTURE_SIZE,
  };
  return createVisual([
    createPictureLayer(pictureId, { size: PICTURE_SIZE }),
    createShapeLayer('rectangle', {
      size: PICTURE_SIZE,
      stroke: PALETTE.border,
      strokeWidth: 1.5,
    }),
    createShapeLayer('rectangle', {
      ...hole,
      fill: PALETTE.blank,
      stroke: PALETTE.ink,
      isDashed: true,
    }),
    createTextLayer('?', { x: hole.x, y: hole.y, size: 28 }),
  ]);
}

function createPieceOption([concept, { name, ...crop }]) {
  const height = crop.height === 1 ? PICTURE_SIZE : 76;
  const frame = { width: (height * crop.width) / crop.height, height };
  return createOption(
    `${concept.id}:${crop.left}:${crop.top}`,
    `${concept.lemma} ${name} 조각`,
    createVisual([
      createPictureLayer(concept.pictureId, { ...frame, crop }),
      createShapeLayer('rectangle', { ...frame, stroke: PALETTE.border }),
    ]),
  );
}

function createQuestion(concept, crop, distractors) {
  return {
    text: '빠진 조각을 찾아요',
    sample: createPuzzle(concept.pictureId, crop),
    answerText: '이 조각이 꼭 맞아요',
    ...createChoices([concept, crop], distractors, createPieceOption),
  };
}

function createLevel(description, groups, crops) {
  return {
    description,
    allowsPhotos: groups !== COLOR_GROUPS,
    listTargets: () => groups.flat(),
    createQuestion(concept, { random }) {
      const crop = random.pickOne(crops);
      return createQuestion(
        concept,
        crop,
        pickFromSameGroup(groups, concept, random).map(other => [other, crop]),
      );
    },
  };
}

export default defineMatchActivity({
  id: 'visual-missing-part',
  area: 'visual',
  title: '빠진 조각 찾기',
  cover: createPuzzle('lion', QUARTERS[3]),
  guide: {
    goal: '부분을 보고 전체 모습을 떠올려요.',
    script: [
      '“여기가 비었네. 어떤 조각이 맞을까?” 하고 기다려요.',
      '빈칸 바로 옆의 색과 선을 짚어 주세요.',
    ],
    fading: '빈칸 옆을 짚어 주다가 빈칸만 가리키고, 나중에는 기다리기만 해요.',
    followUp: '좋아하는 과자 상자 그림을 두 조각, 네 조각으로 잘라 맞춰 봐요.',
  },
  levels: [
    createLevel(
      '전혀 다른 그림의 반쪽 중에서 찾아요.',
      UNRELATED_GROUPS,
      HALVES,
    ),
    createLevel(
      '종류가 같은 그림의 반쪽 중에서 찾아요.',
      CATEGORY_GROUPS,
      HALVES,
    ),
    createLevel(
      '네 조각 중 빠진 한 조각을 찾아요.',
      UNRELATED_GROUPS,
      QUARTERS,
    ),
    createLevel('색이 비슷한 조각 중에서 찾아요.', COLOR_GROUPS, QUARTERS),
    {
      description: '한 그림의 여러 조각 중에서 자리에 맞는 것을 찾아요.',
      listTargets: () => DETAILED_PICTURES,
      createQuestion(concept, { random }) {
        const [crop, ...otherCrops] = random.shuffle(QUARTERS);
        return createQuestion(concept, crop, [
          ...otherCrops.map(otherCrop => [concept, otherCrop]),
          ...shuffleOthers(DETAILED_PICTURES, concept, random).map(other => [
            other,
            crop,
          ]),
        ]);
      },
    },
  ],
});
