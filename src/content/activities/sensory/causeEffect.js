import {
  createInvitationSprites,
  createPictureSprite,
  createSparkleSprites,
  createSwarmSprites,
  getScatterPosition,
} from '../../play';
import { createPairVisual } from '../../visuals';
import { defineExploreActivity } from '../openEndedKinds';
import {
  createFollowUp,
  createPictureOption,
  createResponse,
  createWordOption,
  createWordOptions,
} from '../playOptions';

const EFFECT_PAUSE = { pauseMs: 1500 };

const EFFECTS = {
  bubbles: { backdropId: 'sky', motion: 'rise', soundId: 'pop' },
  star: { backdropId: 'night', motion: 'pulse', soundId: 'sparkle' },
  fish: { backdropId: 'sea', motion: 'travel', soundId: 'boing' },
  butterfly: { backdropId: 'meadow', motion: 'float', soundId: 'xylophone' },
  balloon: { backdropId: 'sky', motion: 'rise', soundId: 'whoosh' },
  maple_leaf: { backdropId: 'meadow', motion: 'fall', soundId: 'maracas' },
  flower: { backdropId: 'meadow', motion: 'spin', soundId: 'triangle' },
};

const VEHICLES = {
  train: { backdropId: 'meadow', soundId: 'train', y: 64 },
  car: { backdropId: 'road', soundId: 'car', y: 66 },
  airplane: { backdropId: 'sky', soundId: 'airplane', y: 46 },
  ship: { backdropId: 'sea', soundId: 'ship', y: 34 },
  bus: { backdropId: 'road', soundId: 'bus', y: 66 },
};

const SPEEDS = [
  ['snail', '아주 천천히', 0.4],
  ['cheetah', '아주 빠르게', 2.6],
  ['turtle', '천천히', 0.7],
  ['rabbit', '빠르게', 1.8],
  ['dog', '보통으로', 1.1],
];

const LANDSCAPES = [
  [
    'waves',
    '바다',
    'sea',
    ['fish', 'whale', 'octopus', 'crab', 'turtle', 'dolphin'],
  ],
  [
    'tree',
    '들판',
    'meadow',
    ['flower', 'butterfly', 'rabbit', 'bee', 'bird', 'tulip'],
  ],
  [
    'moon',
    '밤하늘',
    'night',
    ['star', 'rocket', 'moon', 'earth', 'astronaut', 'owl'],
  ],
  [
    'cloud',
    '하늘',
    'sky',
    ['balloon', 'airplane', 'kite', 'rainbow', 'helicopter', 'bird'],
  ],
  [
    'snowman',
    '눈밭',
    'snow',
    ['snowman', 'penguin', 'polar_bear', 'christmas_tree', 'sled', 'deer'],
  ],
];

/** `createSegment(option, context)` returns the `cues` and `scene` of a tile's effect. */
function createEffectLevel(description, createSegment) {
  return {
    description,
    isInterruptible: true,
    createTurn: context => ({
      text: '눌러 봐요. 무엇이 나올까요?',
      scene:
        context.history.length === 0
          ? {
              backdropId: 'meadow',
              sprites: createInvitationSprites(),
            }
          : {},
      options: context.shuffleForRun(createWordOptions(EFFECTS)),
      respond: option =>
        createResponse({
          text: option.label,
          ...createSegment(option, context),
        }),
    }),
  };
}

function createAddedSprite(pictureId, motion, { history, random }) {
  return createPictureSprite(pictureId, {
    ...getScatterPosition(history.length, random),
    size: random.nextInteger(28, 38),
    motion,
  });
}

function createSpeedTurn({ selections: [vehicle], rotateForItem }) {
  const createVehicleScene = ({ pictureId, backdropId, y }, options) => ({
    backdropId,
    sprites: [createPictureSprite(pictureId, { y, size: 52, ...options })],
  });
  if (!vehicle) {
    return {
      text: '무엇을 움직여 볼까요?',
      scene: {
        backdropId: 'road',
        sprites: [createPictureSprite('traffic_light', { y: 50, size: 56 })],
      },
      options: rotateForItem(createWordOptions(VEHICLES)),
      respond: option => createFollowUp(option, createVehicleScene(option)),
    };
  }
  return {
    text: '누구처럼 달릴까요?',
    options: SPEEDS.map(([pictureId, label, tempo]) =>
      createPictureOption(pictureId, label, { tempo }),
    ),
    respond: ({ label, tempo, pictureId }) => {
      const scene = createVehicleScene(vehicle, { motion: 'travel', tempo });
      return createResponse({
        text: label,
        cues: [
          { speech: label },
          { sound: vehicle.soundId },
          EFFECT_PAUSE,
          EFFECT_PAUSE,
        ],
        scene: {
          sprites: [
            ...scene.sprites,
            createPictureSprite(pictureId, {
              y: 86,
              size: 24,
              motion: 'travel',
              tempo,
            }),
          ],
        },
      });
    },
  };
}

function createLandscapeTurn(context) {
  const [landscape] = context.history;
  if (!landscape) {
    return {
      text: '어디를 꾸며 볼까요?',
      scene: { sprites: [createPictureSprite('framed_picture')] },
      options: context
        .shuffleForRun(LANDSCAPES)
        .map(([pictureId, label, backdropId, lexemeIds]) =>
          createPictureOption(pictureId, label, { backdropId, lexemeIds }),
        ),
      respond: option =>
        createFollowUp(option, { backdropId: option.backdropId, sprites: [] }),
    };
  }
  return {
    text: '무엇을 넣어 볼까요?',
    options: context
      .rotateForItem(landscape.lexemeIds)
      .map(lexemeId => createWordOption(lexemeId)),
    respond: ({ label, pictureId }) =>
      createResponse({
        text: label,
        cues: [{ sound: 'pop' }, { speech: label }],
        scene: {
          addedSprites: [createAddedSprite(pictureId, 'float', context)],
        },
      }),
  };
}

export default defineExploreActivity({
  id: 'sensory-cause-effect',
  area: 'sensory',
  title: '누르면 나타나요',
  cover: createPairVisual('pointing_up', 'bubbles'),
  guide: {
    goal: '내가 누르면 무언가 일어난다는 것을 알고, 스스로 다시 눌러 봐요. 정답은 없어요.',
    script: [
      '말없이 기다리다가, 아이가 누르면 함께 놀라워해요.',
      '“또 나올까?” 하고 화면을 바라보며 기다려요.',
      '그림 가까이를 톡톡 가리켜요.',
      '어른이 한 번 눌러 보여 주고 아이 차례를 기다려요.',
    ],
    fading: '시범을 보이다가, 가리키기만 하고, 나중에는 곁에서 반응만 해 줘요.',
    followUp: '전등 스위치나 소리 나는 장난감을 아이가 직접 눌러 보게 해요.',
  },
  levels: [
    createEffectLevel(
      '누르면 그 그림이 부드러운 소리와 함께 크게 나타나요.',
      ({ pictureId }) => ({
        cues: [{ sound: 'sparkle' }],
        scene: {
          sprites: [
            createPictureSprite(pictureId, { size: 76, motion: 'float' }),
            ...createSparkleSprites(),
          ],
        },
      }),
    ),
    createEffectLevel(
      '그림마다 다른 배경, 움직임, 소리가 나와요.',
      ({ pictureId, backdropId, motion, soundId }, { random }) => ({
        cues: [{ sound: soundId }, EFFECT_PAUSE],
        scene: {
          backdropId,
          sprites: createSwarmSprites(pictureId, 8, random, { motion }),
        },
      }),
    ),
    createEffectLevel(
      '누를 때마다 그림이 하나씩 쌓여요.',
      ({ pictureId }, context) => ({
        cues: [{ sound: `note_${(context.history.length % 8) + 1}` }],
        scene: {
          ...(context.history.length === 0 && { sprites: [] }),
          addedSprites: [createAddedSprite(pictureId, 'float', context)],
        },
      }),
    ),
    {
      description: '탈것을 고르고, 얼마나 빨리 움직일지 정해요.',
      createTurn: createSpeedTurn,
    },
    {
      description: '배경을 고르고 그림을 더해 나만의 장면을 만들어요.',
      createTurn: createLandscapeTurn,
    },
  ],
});
