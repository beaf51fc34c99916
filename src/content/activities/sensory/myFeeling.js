import {
  createPictureSprite,
  createSprite,
  createStripSprites,
} from '../../play';
import {
  createPairVisual,
  createPictureLayer,
  createShapeLayer,
  createVisual,
  PALETTE,
} from '../../visuals';
import { defineExploreActivity } from '../openEndedKinds';
import { createOption } from '../options';
import {
  createFollowUp,
  createPictureOption,
  createResponse,
} from '../playOptions';

/** Picture, the child's casual words, and the mascot's acknowledgement. */
const FEELINGS = [
  ['face_boy_happy', '기뻐', '기쁘구나'],
  ['face_boy_sad', '슬퍼', '슬프구나'],
  ['face_boy_angry', '화나', '화가 났구나'],
  ['face_boy_scared', '무서워', '무섭구나'],
  ['face_boy_calm', '편안해', '편안하구나'],
  ['face_boy_surprised', '놀랐어', '놀랐구나'],
];
const BODY_STATES = [
  ['adjective_okay', '괜찮아', '괜찮구나'],
  ['adjective_painful', '아파', '아프구나. 어른에게 보여 주자'],
  ['adjective_hungry', '배고파', '배가 고프구나'],
  ['face_boy_sleepy', '졸려', '졸리구나'],
  ['adjective_thirsty', '목말라', '목이 마르구나'],
  ['adjective_hot_weather', '더워', '덥구나'],
  ['adjective_cold_weather', '추워', '춥구나'],
];
/** The extremes come first, so that two choices already contrast. */
const INTENSITIES = [
  ['조금', 2],
  ['아주 많이', 5],
  ['중간쯤', 3],
  ['많이', 4],
  ['아주 조금', 1],
];
const HAPPY_REASONS = [
  ['verb_play', '놀아서'],
  ['adjective_tasty', '맛있는 걸 먹어서'],
  ['verb_hug', '안아 줘서'],
  ['verb_meet', '친구를 만나서'],
  ['core_finished', '다 해서'],
  ['verb_not_know', '그냥'],
];
const UPSET_REASONS = [
  ['adjective_loud', '시끄러워서'],
  ['adjective_painful', '아파서'],
  ['adjective_difficult', '어려워서'],
  ['verb_snatch', '빼앗겨서'],
  ['core_alone', '혼자 있어서'],
  ['verb_not_know', '그냥'],
];
const COMFORTS = [
  ['verb_hug', '안기고'],
  ['core_rest', '쉬고'],
  ['verb_listen', '노래를 듣고'],
  ['core_alone', '혼자 있고'],
  ['verb_drink', '물을 마시고'],
  ['verb_walk', '걷고'],
];
const CONTENT_PICTURE_IDS = ['face_boy_happy', 'face_boy_calm'];

const LISTENING_SCENE = {
  backdropId: 'room',
  sprites: [
    createPictureSprite('mascot', { x: 46, y: 64, size: 58, motion: 'sway' }),
    createPictureSprite('red_heart', {
      x: 112,
      y: 46,
      size: 62,
      motion: 'pulse',
    }),
  ],
};

function formatSpeech(casualText, register) {
  return register === 'casual' ? casualText : `${casualText}요`;
}

/** Says the child's message, then the mascot accepts it. No feeling is praised over another. */
function createStatement(text, acknowledgement, visuals) {
  const sprites =
    visuals.length > 1
      ? createStripSprites(visuals, { size: 66 })
      : [createSprite(visuals[0], { size: 86, motion: 'pulse', tempo: 0.5 })];
  return createResponse({
    text,
    cues: [
      { speech: text },
      { pauseMs: 600 },
      { speech: `${acknowledgement}. 말해 줘서 고마워.` },
      { pauseMs: 1200 },
    ],
    scene: { sprites },
  });
}

function createStateTurn(text, states, register) {
  return {
    text,
    scene: LISTENING_SCENE,
    options: states.map(([pictureId, casualText, acknowledgement]) =>
      createPictureOption(pictureId, formatSpeech(casualText, register), {
        acknowledgement,
      }),
    ),
    respond: ({ label, acknowledgement, visual }) =>
      createStatement(label, acknowledgement, [visual]),
  };
}

/** Asks for a feeling, then for the detail of `createDetail(feeling, register)`: `{text, options, formatMessage}`. */
function createDetailLevel(description, createDetail) {
  return {
    description,
    createTurn({ selections: [feeling], register }) {
      if (!feeling) {
        return {
          ...createStateTurn('지금 마음이 어때요?', FEELINGS, register),
          respond: option =>
            createFollowUp(option, {
              sprites: createStripSprites([option.visual, null], { size: 66 }),
            }),
        };
      }
      const { text, options, formatMessage } = createDetail(feeling, register);
      return {
        text,
        options,
        respond: ({ label, visual }) =>
          createStatement(formatMessage(label), feeling.acknowledgement, [
            feeling.visual,
            visual,
          ]),
      };
    },
  };
}

/** The face grows with `intensity` (1-5), above a meter with as many filled segments. */
function createIntensityVisual(pictureId, intensity) {
  const meter = [1, 2, 3, 4, 5].map(segment =>
    createShapeLayer('rectangle', {
      x: segment * 18 - 4,
      y: 91,
      width: 15,
      height: 12,
      radius: 3,
      fill: segment <= intensity ? PALETTE.highlight : PALETTE.paper,
      stroke: PALETTE.outline,
    }),
  );
  return createVisual([
    createPictureLayer(pictureId, { y: 42, size: 22 + intensity * 12 }),
    ...meter,
  ]);
}

function createOptions(rows) {
  return rows.map(([pictureId, label]) =>
    createPictureOption(pictureId, label),
  );
}

export default defineExploreActivity({
  id: 'sensory-my-feeling',
  area: 'sensory',
  title: '지금 내 마음',
  cover: createPairVisual('face_boy_happy', 'red_heart'),
  guide: {
    goal: '지금의 마음과 몸 상태를 그림으로 알려요. 어떤 대답도 틀리지 않고, 고른 내용은 저장하지 않아요.',
    script: [
      '아이가 고른 마음을 그대로 받아 주세요. 고쳐 주지 않아요.',
      '어른의 마음을 먼저 말해 줘요. “나는 지금 기뻐.”',
      '그림을 하나씩 가리켜요. 맞는 것이 없으면 ‘다른 그림’을 눌러요.',
      '고르지 않아도 괜찮아요. 아프다고 하면 꼭 살펴봐 주세요.',
    ],
    fading:
      '어른이 먼저 자기 마음을 고르다가, 묻기만 하고, 나중에는 아이가 먼저 알려 주기를 기다려요.',
    followUp: '아침과 잠들기 전에 가족이 돌아가며 마음을 하나씩 골라 봐요.',
  },
  levels: [
    {
      description: '기뻐요, 슬퍼요 같은 기본 감정을 골라요.',
      createTurn: ({ register }) =>
        createStateTurn('지금 마음이 어때요?', FEELINGS, register),
    },
    {
      description: '배고파요, 졸려요 같은 몸 상태를 골라요.',
      createTurn: ({ register }) =>
        createStateTurn('지금 몸이 어때요?', BODY_STATES, register),
    },
    createDetailLevel('감정을 고르고 얼마나 큰지 알려요.', feeling => ({
      text: '얼마나 그래요?',
      options: INTENSITIES.map(([label, intensity]) =>
        createOption(
          label,
          label,
          createIntensityVisual(feeling.pictureId, intensity),
        ),
      ),
      formatMessage: intensity => `${intensity} ${feeling.label}`,
    })),
    createDetailLevel('감정을 고르고 까닭을 알려요.', feeling => ({
      text: '왜 그런 마음이 들어요?',
      options: createOptions(
        CONTENT_PICTURE_IDS.includes(feeling.pictureId)
          ? HAPPY_REASONS
          : UPSET_REASONS,
      ),
      formatMessage: reason => `${reason} ${feeling.label}`,
    })),
    createDetailLevel(
      '감정을 고르고 무엇이 도움이 될지 알려요.',
      (feeling, register) => ({
        text: '무엇을 하고 싶어요?',
        options: createOptions(
          COMFORTS.map(([pictureId, wish]) => [
            pictureId,
            formatSpeech(`${wish} 싶어`, register),
          ]),
        ),
        formatMessage: wish => `${feeling.label}. ${wish}`,
      }),
    ),
  ],
});
