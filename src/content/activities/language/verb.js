import { createPictureVisual } from '../../visuals';
import { defineListenActivity } from '../kinds';
import {
  createCaptionedOption,
  createChoices,
  listPairDistractors,
  listPairs,
  shuffleOthers,
} from '../options';

/** Every actor is drawn doing each of these. The first five are the earliest words. */
const COMMON_ACTIONS = [
  { verb: 'eat', predicate: '먹어요', modifier: '밥을' },
  { verb: 'sleep', predicate: '자요', modifier: '잠을' },
  { verb: 'drink', predicate: '마셔요', modifier: '물을' },
  { verb: 'wash', predicate: '씻어요', modifier: '손을' },
  { verb: 'run', predicate: '달려요', modifier: '빨리' },
  { verb: 'read', predicate: '읽어요', modifier: '책을' },
  { verb: 'sit', predicate: '앉아요', modifier: '의자에' },
  { verb: 'draw', predicate: '그려요', modifier: '그림을' },
  { verb: 'cry', predicate: '울어요', modifier: '엉엉' },
  { verb: 'sing', predicate: '노래해요', modifier: '즐겁게' },
];

const ACTORS = [
  { suffix: '', subject: '남자아이가' },
  { suffix: '_girl', subject: '여자아이가' },
  { suffix: '_grandmother', subject: '할머니가' },
];

/** Actions of one actor that use the same part of the body or the same setting. */
const SIMILAR_ACTIONS = [
  {
    run: '달려요',
    sit: '앉아요',
    lie_down: '누워요',
    swim: '수영해요',
    fall: '넘어져요',
    climb: '올라가요',
  },
  {
    eat: '먹어요',
    drink: '마셔요',
    blow: '불어요',
    sing: '노래해요',
    brush_teeth: '양치해요',
    call: '전화해요',
  },
  {
    draw: '그려요',
    read: '읽어요',
    stack: '쌓아요',
    clap: '박수 쳐요',
    wash: '씻어요',
    cook: '요리해요',
  },
];

/** The actions of a group have the same object. */
const OBJECT_ACTIONS = [
  { throw: '공을 던져요', kick: '공을 차요', catch: '공을 잡아요' },
  { open: '문을 열어요', close: '문을 닫아요' },
  { turn_on: '불을 켜요', turn_off: '불을 꺼요' },
  { wear: '옷을 입어요', undress: '옷을 벗어요' },
  { cut: '종이를 잘라요', paste: '종이를 붙여요' },
];

function createActionOption([actor, action]) {
  return createCaptionedOption({
    pictureId: `verb_${action.verb}${actor.suffix}`,
    caption: `${actor.subject} ${action.modifier} ${action.predicate}`,
  });
}

function createVerbLevel(description, actions) {
  return {
    description,
    listTargets: () => actions,
    createQuestion(action, { random }) {
      const withActor = other => [random.pickOne(ACTORS), other];
      const answer = withActor(action);
      return {
        text: `누가 ${action.predicate}?`,
        helpCues: [
          {
            speech: `${action.modifier} ${action.predicate}. 누가 ${action.predicate}?`,
            isSlow: true,
          },
        ],
        answerText: `${answer[0].subject} ${action.predicate}`,
        ...createChoices(
          answer,
          shuffleOthers(actions, action, random).map(withActor),
          createActionOption,
        ),
      };
    },
  };
}

function createSentenceQuestion(choices) {
  return {
    text: `${choices.answer.label}. 어느 그림일까요?`,
    answerText: choices.answer.label,
    ...choices,
  };
}

/** Distractors come from the answer's group first, then from the other groups. */
function createGroupLevel(description, captionGroups) {
  const actions = captionGroups.flatMap(group =>
    Object.entries(group).map(([verb, caption]) => ({
      group,
      caption,
      pictureId: `verb_${verb}`,
    })),
  );
  return {
    description,
    listTargets: () => actions,
    createQuestion(action, { random }) {
      const others = shuffleOthers(actions, action, random);
      const distractors = new Set([
        ...others.filter(other => other.group === action.group),
        ...others,
      ]);
      return createSentenceQuestion(
        createChoices(action, [...distractors], createCaptionedOption),
      );
    },
  };
}

export default defineListenActivity({
  id: 'language-verb',
  area: 'language',
  title: '무엇을 하고 있나요',
  cover: createPictureVisual('verb_run'),
  guide: {
    goal: '움직임을 나타내는 말을 듣고, 누가 무엇을 하는지 알아요.',
    script: [
      '“뭐 하고 있는지 하나씩 보자” 하고 기다려요.',
      '들은 동작을 몸짓으로 보여 주세요.',
    ],
    fading: '동작을 크게 보여 주다가 작은 손짓만 하고, 나중에는 말만 들려줘요.',
    followUp: '“먹어요”, “자요” 하고 말하며 인형으로 그 동작을 해 봐요.',
  },
  levels: [
    createVerbLevel(
      '날마다 하는 동작 다섯 가지를 찾아요.',
      COMMON_ACTIONS.slice(0, 5),
    ),
    createVerbLevel('동작 열 가지를 찾아요.', COMMON_ACTIONS),
    createGroupLevel('같은 사람의 비슷한 동작을 가려요.', SIMILAR_ACTIONS),
    createGroupLevel('같은 물건으로 하는 다른 동작을 가려요.', OBJECT_ACTIONS),
    {
      description: '누가 무엇을 하는지 모두 듣고 찾아요.',
      listTargets: () => listPairs(ACTORS, COMMON_ACTIONS),
      createQuestion([actor, action], { random }) {
        const distractors = listPairDistractors(
          [actor, action],
          shuffleOthers(ACTORS, actor, random),
          shuffleOthers(COMMON_ACTIONS, action, random),
          random,
        );
        return createSentenceQuestion(
          createChoices([actor, action], distractors, createActionOption),
        );
      },
    },
  ],
});
