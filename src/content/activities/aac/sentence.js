import { buildSentence } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import {
  createCardVisual,
  createPictureVisual,
  createStripVisual,
  createVisual,
  embedVisual,
} from '../../visuals';
import { defineSequenceActivity } from '../kinds';
import { createLexemeOption } from '../options';

const REQUESTED_IDS = [
  'apple',
  'milk',
  'bread',
  'banana',
  'ball',
  'book',
  'balloon',
  'car',
  'cookie',
  'hat',
  'spoon',
  'pencil',
  'guitar',
  'flower',
];
/** Adults only: a verb's picture shows a boy, who would match a child's picture. */
const ACTOR_IDS = [
  'person_mother',
  'person_father',
  'person_teacher',
  'person_grandmother',
  'person_grandfather',
];
const SOLO_VERB_IDS = [
  'verb_sleep',
  'verb_run',
  'verb_sing',
  'verb_laugh',
  'verb_dance',
  'verb_swim',
];
/** No object here appears in its verb's picture, so the strip does not give the verb away. */
const OBJECT_IDS_BY_VERB = {
  verb_eat: 'banana',
  verb_drink: 'milk',
  verb_read: 'envelope',
  verb_draw: 'rabbit',
  verb_throw: 'balloon',
  verb_open: 'window',
  verb_ride: 'bus',
  verb_cut: 'cake',
  verb_wash: 'carrot',
  verb_buy: 'hat',
  verb_stack: 'box',
};
const VERB_IDS = Object.keys(OBJECT_IDS_BY_VERB);
const OBJECT_IDS = Object.values(OBJECT_IDS_BY_VERB);

/** A slot is `[lexemeId, ids of the words that could fill it]`; only a slot with such ids can be the blank. */
function createSentenceLevel(description, targets, createSlots) {
  return {
    description,
    listTargets: () => targets,
    createQuestion(target, { random, register }) {
      const slots = createSlots(target, random);
      const blankSlot = random.pickOne(
        slots.filter(([, candidateIds]) => candidateIds),
      );
      const [answerId, candidateIds] = blankSlot;
      const sentence = buildSentence(
        slots.map(([id]) => getLexeme(id)),
        { register },
      );
      const createWordChoice = id => createLexemeOption(getLexeme(id));
      return {
        key: `${sentence}:${answerId}`,
        text: '듣고 빈칸을 채워요',
        cues: [
          { speech: sentence },
          { pauseMs: 500 },
          { speech: '빈칸에 들어갈 그림을 찾아요' },
        ],
        requiresAudio: true,
        isSampleContext: true,
        sample: createStripVisual(
          slots.map(slot =>
            slot === blankSlot ? null : createPictureVisual(slot[0]),
          ),
        ),
        answer: createWordChoice(answerId),
        answerText: sentence.replace(/\.$/, ''),
        distractors: random
          .shuffle(candidateIds.filter(id => id !== answerId))
          .map(createWordChoice),
      };
    },
  };
}

function createActionSlots(verbId) {
  return [
    [OBJECT_IDS_BY_VERB[verbId], OBJECT_IDS],
    [verbId, VERB_IDS],
  ];
}

export default defineSequenceActivity({
  id: 'aac-sentence',
  area: 'aac',
  title: '문장을 완성해요',
  cover: createVisual([
    ...embedVisual(createCardVisual(createPictureVisual('apple')), {
      x: 32,
      y: 34,
      size: 60,
    }),
    ...embedVisual(createCardVisual(createPictureVisual('core_give')), {
      x: 68,
      y: 66,
      size: 60,
    }),
  ]),
  guide: {
    goal: '들은 문장을 그림으로 완성하며 낱말을 이어 말하는 법을 익혀요.',
    script: [
      '문장을 끝까지 듣도록 조용히 기다려요.',
      '그림 띠를 왼쪽부터 짚으며 문장을 천천히 다시 말해 주세요.',
    ],
    fading:
      '한 칸씩 짚으며 말하다가, 빈칸만 가리키고, 나중에는 듣기만 하고 고르게 해요.',
    followUp:
      '간식 시간에 ‘말하기’의 ‘문장’에서 “사과 주세요”를 만들어 실제로 받아 봐요.',
  },
  levels: [
    createSentenceLevel('“○○ 주세요”에서 물건을 채워요.', REQUESTED_IDS, id => [
      [id, REQUESTED_IDS],
      ['verb_give'],
    ]),
    createSentenceLevel('물건 뒤에 올 움직임 말을 채워요.', VERB_IDS, id => [
      [OBJECT_IDS_BY_VERB[id]],
      [id, VERB_IDS],
    ]),
    createSentenceLevel('누가 하는지 채워요.', ACTOR_IDS, (id, random) => [
      [id, ACTOR_IDS],
      [random.pickOne(SOLO_VERB_IDS)],
    ]),
    createSentenceLevel(
      '세 칸 문장에서 빠진 한 칸을 채워요.',
      VERB_IDS,
      (id, random) => [
        [random.pickOne(ACTOR_IDS), ACTOR_IDS],
        ...createActionSlots(id),
      ],
    ),
    createSentenceLevel(
      '“나는 ○○을 ○○고 싶어요” 네 칸에서 빠진 한 칸을 채워요.',
      VERB_IDS,
      id => [['core_me'], ...createActionSlots(id), ['core_want']],
    ),
  ],
});
