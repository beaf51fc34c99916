import { getLexeme } from '../../lexicon';
import { createPairVisual } from '../../visuals';
import { COLOR_NAMES } from '../colors';
import { CONCEPTS, FAMILIAR_CONCEPTS, pickSameCategory } from '../concepts';
import { defineListenActivity } from '../kinds';
import {
  createNounChoices,
  formatFindInstruction,
  pickFromOtherSettings,
  shuffleOthers,
} from '../options';

/** A feature may also fit another noun of its setting, so those are never its distractors. */
const FEATURES = [
  { setting: 'trunk', lexemeId: 'elephant', phrase: '코가 긴 동물' },
  { setting: 'neck', lexemeId: 'giraffe', phrase: '목이 긴 동물' },
  {
    setting: 'ears',
    lexemeId: 'rabbit',
    phrase: '귀가 길고 깡충깡충 뛰는 동물',
  },
  { setting: 'water', lexemeId: 'fish', phrase: '물속에서 헤엄치는 것' },
  { setting: 'sky', lexemeId: 'airplane', phrase: '하늘을 나는 것' },
  { setting: 'rain', lexemeId: 'umbrella', phrase: '비 올 때 쓰는 것' },
  { setting: 'rain', lexemeId: 'hat', phrase: '머리에 쓰는 것' },
  { setting: 'feet', lexemeId: 'shoes', phrase: '발에 신는 것' },
  { setting: 'desk', lexemeId: 'scissors', phrase: '종이를 자르는 것' },
  { setting: 'desk', lexemeId: 'pencil', phrase: '글씨를 쓰는 것' },
  { setting: 'meal', lexemeId: 'spoon', phrase: '밥을 떠먹는 것' },
  { setting: 'meal', lexemeId: 'milk', phrase: '꿀꺽꿀꺽 마시는 것' },
  { setting: 'teeth', lexemeId: 'toothbrush', phrase: '이를 닦는 것' },
  { setting: 'furniture', lexemeId: 'bed', phrase: '누워서 자는 곳' },
  { setting: 'time', lexemeId: 'clock', phrase: '시간을 알려 주는 것' },
  { setting: 'music', lexemeId: 'guitar', phrase: '줄을 튕겨 소리 내는 것' },
];

/** Category -> colour -> a noun that has this colour in both `realistic` and `drawing`. */
const CLUES = {
  과일: { red: 'strawberry', yellow: 'banana', green: 'kiwi' },
  동물: { red: 'parrot', yellow: 'chick', green: 'frog', blue: 'whale' },
  탈것: { red: 'fire_engine', yellow: 'taxi', green: 'tractor' },
  옷: { blue: 'pants' },
};
const CLUE_TARGETS = Object.entries(CLUES).flatMap(([category, lexemeIds]) =>
  Object.entries(lexemeIds).map(([color, lexemeId]) => ({
    category,
    color,
    lexemeId,
  })),
);

/** These names can also cover a neighbour in their category: a truck is a 자동차. */
const BROAD_NAME_IDS = ['car', 'bread', 'fish', 'rice'];

function createNameLevel(description, concepts, pickDistractors) {
  return {
    description,
    listTargets: () => concepts,
    createQuestion: (concept, context) => ({
      text: formatFindInstruction(concept.lemma),
      ...createNounChoices(concept, pickDistractors(concept, context)),
    }),
  };
}

function createFamiliarLevel(description, concepts) {
  return createNameLevel(description, concepts, (concept, { random }) =>
    shuffleOthers(concepts, concept, random),
  );
}

function createDescribedQuestion(phrase, answer, distractors) {
  return {
    text: formatFindInstruction(phrase),
    ...createNounChoices(
      getLexeme(answer.lexemeId),
      distractors.map(other => getLexeme(other.lexemeId)),
    ),
  };
}

function createTwoClueQuestion(target, { random }) {
  const others = shuffleOthers(CLUE_TARGETS, target, random);
  const leading = random
    .shuffle([
      others.find(other => other.color === target.color),
      others.find(other => other.category === target.category),
    ])
    .filter(Boolean);
  return createDescribedQuestion(
    `${COLOR_NAMES[target.color]} ${target.category}`,
    target,
    [...new Set([...leading, ...others])],
  );
}

export default defineListenActivity({
  id: 'language-noun',
  area: 'language',
  title: '이름 듣고 찾기',
  cover: createPairVisual('bus', 'speaker'),
  guide: {
    goal: '사물의 이름과 특징을 듣고 무엇인지 알아요.',
    script: [
      '안내를 함께 듣고, 정답 쪽을 쳐다보지 않은 채 기다려요.',
      '중요한 낱말만 또렷하게 한 번 더 말해 주세요.',
    ],
    fading:
      '낱말에 몸짓을 곁들이다가 말만 들려주고, 기다리는 시간을 조금씩 늘려요.',
    followUp: '집에서 “숟가락 어디 있지?” 하고 물어 진짜 물건을 찾아봐요.',
  },
  levels: [
    createFamiliarLevel(
      '가장 익숙한 낱말 열 개를 듣고 찾아요.',
      FAMILIAR_CONCEPTS.slice(0, 10),
    ),
    createFamiliarLevel(
      '익숙한 낱말 스물두 개를 듣고 찾아요.',
      FAMILIAR_CONCEPTS,
    ),
    createNameLevel(
      '종류가 같은 것들 사이에서 찾아요.',
      CONCEPTS.filter(concept => !BROAD_NAME_IDS.includes(concept.id)),
      pickSameCategory,
    ),
    {
      description: '생김새나 쓰임을 듣고 찾아요.',
      listTargets: () => FEATURES,
      createQuestion: (feature, { random }) =>
        createDescribedQuestion(
          feature.phrase,
          feature,
          pickFromOtherSettings(FEATURES, feature, random),
        ),
    },
    {
      description: '색과 종류, 두 가지 단서를 듣고 찾아요.',
      allowsPhotos: false,
      listTargets: () => CLUE_TARGETS,
      createQuestion: createTwoClueQuestion,
    },
  ],
});
