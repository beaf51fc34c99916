import {
  createPictureVisual,
  createDiagonalVisual,
  PALETTE,
} from '../../visuals';
import { parseLexemes, pickFromSameGroup } from '../concepts';
import { defineMatchActivity } from '../kinds';
import { createNounChoices } from '../options';

const SHADOW = { tint: PALETTE.shadow };
const ROTATIONS = [-90, 90, 180];

const DISTINCT_OUTLINES = [
  'star umbrella teddy_bear butterfly bicycle tree pants scissors giraffe crab guitar moon fish crown airplane chair',
].map(parseLexemes);

const CATEGORY_OUTLINES = [
  'elephant giraffe rabbit snake kangaroo turtle dinosaur',
  'apple banana cherry pineapple carrot broccoli',
  'car bicycle airplane helicopter sailboat rocket kick_scooter',
  't_shirt pants socks dress glasses',
  'chair key broom hammer kettle ladder',
].map(parseLexemes);

const SIMILAR_OUTLINES = [
  'cat pig horse sheep deer camel rhinoceros',
  'chicken duck parrot swan penguin crow',
  'spoon toothbrush key hammer carrot guitar',
  'apple peach strawberry lemon onion eggplant',
  'car truck tractor train motorcycle',
].map(parseLexemes);

function createLevel(description, groups, createQuestion) {
  return {
    description,
    allowsPhotos: false,
    listTargets: () => groups.flat(),
    createQuestion: (concept, { random }) =>
      createQuestion(
        concept,
        pickFromSameGroup(groups, concept, random),
        random,
      ),
  };
}

function createFindShadowQuestion(concept, distractors) {
  return {
    text: '그림자를 찾아요',
    sample: createPictureVisual(concept.pictureId),
    ...createNounChoices(concept, distractors, SHADOW),
    answerText: `${concept.lemma} 그림자예요`,
  };
}

function createFindOwnerQuestion(concept, distractors, rotation) {
  return {
    text: '무엇의 그림자일까요?',
    sample: createPictureVisual(concept.pictureId, { ...SHADOW, rotation }),
    ...createNounChoices(concept, distractors),
  };
}

export default defineMatchActivity({
  id: 'visual-shadow',
  area: 'visual',
  title: '그림자 짝 찾기',
  cover: createDiagonalVisual(
    createPictureVisual('teddy_bear'),
    createPictureVisual('teddy_bear', SHADOW),
  ),
  guide: {
    goal: '색과 무늬 없이 윤곽만 보고 사물을 알아봐요.',
    script: [
      '“모양을 잘 봐. 짝이 어디 있을까?” 하고 기다려요.',
      '위 그림의 테두리를 손가락으로 따라 그려 주세요.',
    ],
    fading:
      '귀나 바퀴처럼 눈에 띄는 부분을 짚어 주다가, 아이가 스스로 살펴보게 기다려요.',
    followUp: '손전등으로 장난감 그림자를 벽에 비추고 무엇인지 찾아봐요.',
  },
  levels: [
    createLevel(
      '윤곽이 전혀 다른 그림자 중에서 찾아요.',
      DISTINCT_OUTLINES,
      createFindShadowQuestion,
    ),
    createLevel(
      '종류가 같은 것의 그림자 중에서 찾아요.',
      CATEGORY_OUTLINES,
      createFindShadowQuestion,
    ),
    createLevel(
      '윤곽이 비슷한 그림자 중에서 찾아요.',
      SIMILAR_OUTLINES,
      createFindShadowQuestion,
    ),
    createLevel(
      '그림자를 보고 원래 그림을 찾아요.',
      SIMILAR_OUTLINES,
      (concept, distractors) =>
        createFindOwnerQuestion(concept, distractors, 0),
    ),
    createLevel(
      '돌려 놓은 그림자를 보고 원래 그림을 찾아요.',
      SIMILAR_OUTLINES,
      (concept, distractors, random) =>
        createFindOwnerQuestion(
          concept,
          distractors,
          random.pickOne(ROTATIONS),
        ),
    ),
  ],
});
