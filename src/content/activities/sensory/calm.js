import {
  createPictureSprite,
  createStripSprites,
  createSwarmSprites,
} from '../../play';
import { createPairVisual } from '../../visuals';
import { defineExploreActivity } from '../openEndedKinds';
import {
  createFollowUp,
  createPictureOption,
  createResponse,
  createWordOptions,
} from '../playOptions';

const BREATH_MS = 3500;
const HOLD_MS = 3000;
const SCENE_MS = 30000;

const SLOW_SCENES = {
  fish: { backdropId: 'sea', motion: 'travel', soundId: 'waves' },
  leaf: { backdropId: 'meadow', motion: 'fall', soundId: 'forest_birds' },
  water: {
    backdropId: 'sky',
    motion: 'fall',
    soundId: 'rain',
    label: '빗방울',
  },
  bubbles: { backdropId: 'sea', motion: 'rise', soundId: 'stream' },
  cloud: { backdropId: 'night', motion: 'travel', soundId: 'wind' },
};

const BREATHING_SHAPES = {
  balloon: { backdropId: 'sky' },
  flower: { backdropId: 'meadow' },
  whale: { backdropId: 'sea' },
  moon: { backdropId: 'night' },
  sun: { backdropId: 'sky' },
};

/** Each movement is a label and its poses, as `[pictureId, spoken line]`. */
const MOVEMENTS = [
  ['기지개', [['break_stretch_up', '두 팔을 위로 쭉 뻗어요']]],
  ['꼭 안기', [['break_hug_self', '내 몸을 꼭 안아요']]],
  [
    '주먹 쥐었다 펴기',
    [
      ['break_squeeze', '주먹을 꼭 쥐어요'],
      ['break_release', '스르르 펴요'],
    ],
  ],
  [
    '숨쉬기',
    [
      ['break_breathe_in', '코로 숨을 들이쉬어요'],
      ['break_breathe_out', '입으로 후 내쉬어요'],
    ],
  ],
  ['옆으로 기울이기', [['break_stretch_side', '옆으로 천천히 기울여요']]],
  ['어깨 으쓱', [['break_shoulders', '어깨를 올렸다가 내려요']]],
];

const RESTING_SCENE = {
  backdropId: 'meadow',
  sprites: [
    createPictureSprite('mascot', {
      id: 'mascot',
      y: 58,
      size: 60,
      motion: 'pulse',
      tempo: 0.4,
    }),
  ],
};

function createSlowSceneTurn({ history, random, shuffleForRun }) {
  return {
    text: '무엇을 보며 쉴까요?',
    scene: history.length === 0 ? RESTING_SCENE : {},
    options: shuffleForRun(createWordOptions(SLOW_SCENES)),
    respond: ({ label, pictureId, backdropId, motion, soundId }) =>
      createResponse({
        text: label,
        cues: [],
        ambientSoundId: soundId,
        minDurationMs: SCENE_MS,
        scene: {
          backdropId,
          sprites: createSwarmSprites(pictureId, 6, random, {
            motion,
            tempo: 0.4,
          }),
        },
      }),
  };
}

function createBreathTurn({ shuffleForRun }) {
  return {
    text: '누구와 숨을 쉴까요?',
    scene: RESTING_SCENE,
    options: shuffleForRun(createWordOptions(BREATHING_SHAPES)),
    respond({ label, pictureId, backdropId }) {
      const createScene = (size, posePictureId) => ({
        backdropId,
        sprites: [
          createPictureSprite(pictureId, {
            id: 'breath',
            x: 104,
            size,
            transitionMs: BREATH_MS,
          }),
          createPictureSprite(posePictureId, {
            id: 'pose',
            x: 32,
            y: 66,
            size: 60,
          }),
        ],
      });
      const createPhase = (text, sound, scene) => ({
        text,
        cues: [{ speech: text }, { sound }],
        minDurationMs: BREATH_MS,
        scene,
      });
      const breath = [
        createPhase(
          '들이쉬어요',
          'breath_in',
          createScene(88, 'break_breathe_in'),
        ),
        createPhase(
          '내쉬어요',
          'breath_out',
          createScene(36, 'break_breathe_out'),
        ),
      ];
      return {
        segments: [
          { text: label, scene: createScene(36, 'break_breathe_out') },
          ...breath,
          ...breath,
        ],
      };
    },
  };
}

function createPoseSegments({ poses }) {
  return poses.map(([pictureId, text]) => ({
    text,
    cues: [{ speech: text, isSlow: true }, { pauseMs: HOLD_MS }],
    scene: {
      sprites: [
        createPictureSprite(pictureId, {
          id: 'pose',
          size: 90,
          motion: 'pulse',
          tempo: 0.4,
        }),
      ],
    },
  }));
}

/** The child lines up `movementCount` movements, which then play in order. */
function createRoutineLevel(description, movementCount) {
  const createStripScene = movements => ({
    backdropId: 'meadow',
    sprites: createStripSprites(
      Array.from(
        { length: movementCount },
        (_, index) => movements[index]?.visual ?? null,
      ),
    ),
  });
  return {
    description,
    createTurn: ({ selections, rotateForItem }) => ({
      text: selections.length === 0 ? '어떻게 쉬어 볼까요?' : '그다음에는요?',
      scene: movementCount === 1 ? RESTING_SCENE : createStripScene(selections),
      options: rotateForItem(MOVEMENTS).map(([label, poses]) =>
        createPictureOption(poses[0][0], label, { poses }),
      ),
      respond(option) {
        const movements = [...selections, option];
        if (movements.length < movementCount) {
          return createFollowUp(option, createStripScene(movements));
        }
        const preview =
          movementCount > 1
            ? [{ text: '차례대로 해 봐요', scene: createStripScene(movements) }]
            : [];
        return {
          segments: [...preview, ...movements.flatMap(createPoseSegments)],
        };
      },
    }),
  };
}

export default defineExploreActivity({
  id: 'sensory-calm',
  area: 'sensory',
  title: '천천히 쉬어요',
  cover: createPairVisual('cloud', 'moon'),
  guide: {
    goal: '몸과 마음이 편안해지는 방법을 골라 보고, 나에게 맞는 것을 찾아요.',
    script: [
      '말을 줄이고 곁에서 함께 천천히 쉬어요.',
      '어른이 먼저 크게 숨을 쉬거나 동작을 보여 줘요.',
      '그림을 가리키며 낮은 목소리로 이름만 말해요.',
      '따라 하지 않아도 괜찮아요. 몸을 잡아 움직이지 마세요.',
    ],
    fading:
      '마주 보고 함께 하다가, 옆에서 하고, 나중에는 아이가 고른 것을 지켜봐요.',
    followUp:
      '편안할 때 연습해 두고, 힘들어지기 전에 ‘쉴래요’로 같은 방법을 써 봐요.',
  },
  levels: [
    {
      description: '자연의 소리와 함께 느린 장면을 바라봐요.',
      isInterruptible: true,
      createTurn: createSlowSceneTurn,
    },
    {
      description: '커졌다 작아지는 그림을 따라 숨을 쉬어요.',
      createTurn: createBreathTurn,
    },
    createRoutineLevel('편안해지는 동작을 하나 골라 따라 해요.', 1),
    createRoutineLevel('동작 두 가지를 골라 차례로 해요.', 2),
    createRoutineLevel('동작 세 가지로 나만의 쉬는 순서를 만들어요.', 3),
  ],
});
