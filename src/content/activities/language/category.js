import { attachCopula, attachParticle } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import {
  createGridVisual,
  createPictureVisual,
  createStripVisual,
} from '../../visuals';
import {
  parseLexemes,
  pickFromSameGroup,
  pickUnrelated,
  shuffleConcepts,
} from '../concepts';
import { defineMatchActivity } from '../kinds';
import { createNounChoices, pickFromOtherSettings } from '../options';

/** Lexeme id -> the picture of another example of it. */
const OTHER_EXAMPLES = {
  dog: 'poodle',
  cat: 'cat_face',
  tree: 'evergreen_tree',
  hat: 'sun_hat',
  shoes: 'leather_shoe',
  car: 'jeep',
  clock: 'mantel_clock',
  apple: 'green_apple',
  fish: 'tropical_fish',
  bag: 'handbag',
  train: 'express_train',
  ball: 'soccer_ball',
  flower: 'tulip',
  book: 'open_book',
};

const defineGroup = (name, idList) => ({ name, members: parseLexemes(idList) });

const FOOD = defineGroup(
  '먹는 것',
  'apple banana bread pizza rice cake hamburger strawberry carrot cookie',
);
const ANIMALS = defineGroup(
  '동물',
  'dog cat elephant giraffe monkey lion rabbit panda squirrel',
);
const CLOTHES = defineGroup('입는 것', 't_shirt pants coat dress shorts');
const VEHICLES = defineGroup(
  '타는 것',
  'car bus train airplane ship bicycle truck fire_engine',
);
const OBJECTS = defineGroup(
  '물건',
  'chair book pencil scissors hammer clock guitar key light_bulb',
);
const BROAD_GROUPS = [FOOD, ANIMALS, CLOTHES, VEHICLES, OBJECTS];
const NEAR_GROUPS = [
  [
    defineGroup('과일', 'apple banana grapes tangerine peach pineapple cherry'),
    defineGroup('채소', 'carrot cucumber broccoli cabbage onion eggplant'),
    defineGroup('마시는 것', 'milk juice cola cocoa'),
  ],
  [
    defineGroup('새', 'chicken owl pigeon parrot crow eagle'),
    defineGroup('바다 동물', 'fish whale octopus crab shark dolphin'),
    defineGroup('곤충', 'butterfly ant bee ladybug cricket'),
  ],
];

/** Things of the same setting could also go together, so they are never each other's distractors. */
const PARTNERS = [
  { setting: 'outdoors', sampleId: 'socks', lexemeId: 'shoes' },
  { setting: 'meal', sampleId: 'spoon', lexemeId: 'chopsticks' },
  { setting: 'desk', sampleId: 'notebook', lexemeId: 'pencil' },
  { setting: 'desk', sampleId: 'palette', lexemeId: 'paintbrush' },
  { setting: 'outdoors', sampleId: 'door', lexemeId: 'key' },
  { setting: 'outdoors', sampleId: 'rain', lexemeId: 'umbrella' },
  { setting: 'outdoors', sampleId: 'soccer', lexemeId: 'soccer_ball' },
  { setting: 'bathroom', sampleId: 'toilet', lexemeId: 'toilet_paper' },
  { setting: 'bathroom', sampleId: 'faucet', lexemeId: 'soap' },
  { setting: 'meal', sampleId: 'birthday', lexemeId: 'candle' },
];

function createExampleStrip(pictureIds) {
  return createStripVisual([
    ...pictureIds.map(pictureId => createPictureVisual(pictureId)),
    null,
  ]);
}

/** Takes from each of `groups` in turn, so that the answer is not the odd one out among the choices. */
function pickOutsiders(groups, member, context) {
  const memberLists = groups.map(group =>
    shuffleConcepts(group.members, member, context),
  );
  return [0, 1].flatMap(index => memberLists.map(members => members[index]));
}

/** `families` lists sets of mutually exclusive groups. Distractors come from the answer's set. */
function createGroupLevel(description, groups, families) {
  return {
    description,
    listTargets: () =>
      groups.flatMap(group => group.members.map(member => [group, member])),
    createQuestion([group, member], context) {
      const examples = shuffleConcepts(group.members, member, context).slice(
        0,
        2,
      );
      return {
        text: `${attachParticle(group.name, '을/를')} 모아요`,
        narration: examples.map(example => example.lemma),
        sample: createExampleStrip(examples.map(example => example.pictureId)),
        ...createNounChoices(
          member,
          pickOutsiders(
            pickFromSameGroup(families, group, context.random),
            member,
            context,
          ),
        ),
        answerText: `${member.lemma}도 ${attachCopula(group.name)}`,
      };
    },
  };
}

function createExampleQuestion([lexemeId, samplePictureId], context) {
  const lexeme = getLexeme(lexemeId);
  return {
    text: '이름이 같은 것끼리 모아요',
    narration: [lexeme.lemma],
    sample: createExampleStrip([samplePictureId]),
    ...createNounChoices(lexeme, pickUnrelated(lexeme, context)),
  };
}

function createPartnerQuestion(partner, { random }) {
  const distractors = pickFromOtherSettings(PARTNERS, partner, random).map(
    other => getLexeme(other.lexemeId),
  );
  return {
    text: '함께 쓰는 짝을 찾아요',
    sample: createExampleStrip([partner.sampleId]),
    ...createNounChoices(getLexeme(partner.lexemeId), distractors),
  };
}

export default defineMatchActivity({
  id: 'language-category',
  area: 'language',
  title: '끼리끼리 모아요',
  cover: createGridVisual(
    ['apple', 'banana', 'grapes', 'basket'].map(id => createPictureVisual(id)),
    2,
  ),
  guide: {
    goal: '생김새가 달라도 같은 무리에 드는 것을 알아봐요.',
    script: [
      '위 그림을 함께 보고 “누가 친구일까?” 하고 기다려요.',
      '위 그림의 이름과 쓰임을 짧게 말해 주세요.',
    ],
    fading:
      '“이건 먹는 거야” 하고 까닭을 말해 주다가, 위 그림만 가리키고 기다려요.',
    followUp: '장 본 것이나 장난감을 종류별로 나눠 정리해 봐요.',
  },
  levels: [
    {
      description: '생김새는 달라도 이름이 같은 것을 찾아요.',
      allowsPhotos: false,
      listTargets: () => Object.entries(OTHER_EXAMPLES),
      createQuestion: createExampleQuestion,
    },
    createGroupLevel(
      '먹는 것과 동물을 모아요.',
      [FOOD, ANIMALS],
      [BROAD_GROUPS],
    ),
    createGroupLevel(
      '입는 것과 타는 것을 모아요.',
      [CLOTHES, VEHICLES],
      [BROAD_GROUPS],
    ),
    {
      description: '함께 쓰는 물건끼리 짝지어요.',
      allowsPhotos: false,
      listTargets: () => PARTNERS,
      createQuestion: createPartnerQuestion,
    },
    createGroupLevel(
      '과일과 채소, 새와 곤충처럼 가까운 무리를 가려요.',
      NEAR_GROUPS.flat(),
      NEAR_GROUPS,
    ),
  ],
});
