import { createPictureVisual, createDiagonalVisual } from '../../visuals';
import {
  COLOR_GROUPS,
  CONCEPTS,
  parseLexemes,
  pickFromSameGroup,
  pickSameCategory,
  pickUnrelated,
} from '../concepts';
import { defineMatchActivity } from '../kinds';
import { createNounChoices } from '../options';

/** Objects that do not look the same after a turn or a reflection. */
const ASYMMETRIC_GROUPS = [
  'cat pig cow horse sheep elephant giraffe camel kangaroo squirrel',
  'chicken duck parrot swan crow pigeon',
  'car bus train bicycle ship fire_engine truck helicopter',
  'hammer scissors toothbrush key broom kettle',
].map(parseLexemes);
const TRANSFORMS = [
  { rotation: 90 },
  { rotation: -90 },
  { rotation: 180 },
  { isMirrored: true },
];

function createQuestion(concept, distractors, sampleOptions) {
  return {
    text: '같은 그림을 찾아요',
    sample: createPictureVisual(concept.pictureId, sampleOptions),
    ...createNounChoices(concept, distractors),
  };
}

export default defineMatchActivity({
  id: 'visual-same-picture',
  area: 'visual',
  title: '같은 그림 찾기',
  cover: createDiagonalVisual(
    createPictureVisual('ladybug'),
    createPictureVisual('ladybug'),
  ),
  guide: {
    goal: '보기 그림을 살펴보고 똑같은 그림을 찾아요. 그림으로 의사소통하는 데 바탕이 돼요.',
    script: [
      '“위 그림을 봐. 같은 게 어디 있지?” 하고 기다려요.',
      '위 그림을 톡톡 짚고, 아래 그림을 하나씩 보게 해 주세요.',
    ],
    fading:
      '위 그림을 짚어 주다가 눈짓만 하고, 익숙해지면 아무 신호 없이 기다려요.',
    followUp: '빨래를 개면서 같은 양말끼리 짝을 맞춰 봐요.',
  },
  levels: [
    {
      description: '전혀 다른 그림들 사이에서 찾아요.',
      listTargets: () => CONCEPTS,
      createQuestion: (concept, context) =>
        createQuestion(concept, pickUnrelated(concept, context)),
    },
    {
      description: '색이 같은 그림들 사이에서 찾아요.',
      allowsPhotos: false,
      listTargets: () => COLOR_GROUPS.flat(),
      createQuestion: (concept, { random }) =>
        createQuestion(
          concept,
          pickFromSameGroup(COLOR_GROUPS, concept, random),
        ),
    },
    {
      description: '종류가 같은 그림들 사이에서 찾아요.',
      listTargets: () => CONCEPTS,
      createQuestion: (concept, context) =>
        createQuestion(concept, pickSameCategory(concept, context)),
    },
    {
      description: '작게 줄인 그림과 같은 것을 찾아요.',
      listTargets: () => CONCEPTS,
      createQuestion: (concept, context) =>
        createQuestion(concept, pickSameCategory(concept, context), {
          size: 48,
        }),
    },
    {
      description: '돌리거나 뒤집은 그림과 같은 것을 찾아요.',
      listTargets: () => ASYMMETRIC_GROUPS.flat(),
      createQuestion: (concept, { random }) =>
        createQuestion(
          concept,
          pickFromSameGroup(ASYMMETRIC_GROUPS, concept, random),
          random.pickOne(TRANSFORMS),
        ),
    },
  ],
});
