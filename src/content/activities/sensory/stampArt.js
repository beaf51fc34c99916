import {
  createPictureSprite,
  createSprite,
  getScatterPosition,
  STAGE_HEIGHT,
  STAGE_WIDTH,
} from '../../play';
import {
  createPairVisual,
  createPictureLayer,
  createPictureVisual,
  createShapeLayer,
  createShapeVisual,
  createVisual,
  PALETTE,
} from '../../visuals';
import { COLOR_NAMES, OBJECT_COLORS } from '../colors';
import { defineExploreActivity } from '../openEndedKinds';
import { createOption } from '../options';
import {
  createFollowUp,
  createPictureOption,
  createResponse,
  createWordOption,
} from '../playOptions';

/** These keep a clear outline when they are printed in one colour. */
const STAMP_IDS = [
  'star',
  'butterfly',
  'dolphin',
  'rabbit',
  'maple_leaf',
  'dinosaur',
  'tulip',
  'airplane',
];
const BACKGROUNDS = [
  ['tree', '들판', 'meadow'],
  ['waves', '바다', 'sea'],
  ['moon', '밤하늘', 'night'],
  ['cloud', '하늘', 'sky'],
  ['snowman', '눈밭', 'snow'],
];
/** Label and position, as fractions of the paper. */
const REGIONS = [
  ['왼쪽 위', 0.2, 0.27],
  ['오른쪽 아래', 0.8, 0.73],
  ['가운데', 0.5, 0.5],
  ['오른쪽 위', 0.8, 0.27],
  ['왼쪽 아래', 0.2, 0.73],
];
const REGION_JITTER = 11;

function createColorOptions(colors) {
  return colors.map(color => ({
    ...createOption(
      color,
      COLOR_NAMES[color],
      createShapeVisual('circle', { fill: PALETTE[color] }),
    ),
    color: PALETTE[color],
  }));
}

function createStampOptions(stampIds, tint) {
  return stampIds.map(stampId =>
    createWordOption(stampId, {
      visual: createPictureVisual(stampId, { tint }),
    }),
  );
}

/** Shows a palette on the empty paper. The first mark replaces it. */
function createOpeningScene({ history }) {
  return history.length === 0
    ? { sprites: [createPictureSprite('palette', { size: 56 })] }
    : {};
}

function createMarkResponse(
  { history, selections },
  label,
  sprite,
  soundId = 'stamp',
) {
  const isFirstMark = history.length === selections.length;
  return createResponse({
    text: label,
    cues: [{ sound: soundId }, { speech: label }],
    scene: { ...(isFirstMark && { sprites: [] }), addedSprites: [sprite] },
  });
}

function createScatteredSprite(visual, { itemIndex, random }, options) {
  return createSprite(visual, {
    ...getScatterPosition(itemIndex, random),
    size: 34,
    ...options,
  });
}

function createWashTurn(context) {
  return {
    text: '무슨 색을 칠할까요?',
    scene: createOpeningScene(context),
    options: createColorOptions(context.shuffleForRun(OBJECT_COLORS)),
    respond({ label, color }) {
      const blot = createShapeVisual('circle', {
        size: 100,
        fill: color,
        stroke: undefined,
      });
      const sprite = createScatteredSprite(blot, context, {
        size: context.random.nextInteger(56, 84),
        opacity: 0.55,
        motion: 'pulse',
        tempo: 0.4,
      });
      return createMarkResponse(context, label, sprite, 'whoosh');
    },
  };
}

function createStampTurn(context, tint) {
  return {
    text: '어떤 도장을 찍을까요?',
    scene: createOpeningScene(context),
    options: createStampOptions(context.shuffleForRun(STAMP_IDS), tint),
    respond: ({ label, visual }) =>
      createMarkResponse(
        context,
        label,
        createScatteredSprite(visual, context, { motion: 'sway', tempo: 0.5 }),
      ),
  };
}

function createColoredStampTurn(context) {
  const [ink] = context.selections;
  return ink
    ? createStampTurn(context, ink.color)
    : {
        ...createWashTurn(context),
        text: '무슨 색으로 찍을까요?',
        respond: createFollowUp,
      };
}

function createRegionOption([label, x, y], stamp) {
  const visual = createVisual([
    createShapeLayer('rectangle', {
      width: 96,
      height: 76,
      radius: 8,
      fill: PALETTE.blank,
      stroke: PALETTE.outline,
    }),
    createPictureLayer(stamp.pictureId, {
      x: 2 + x * 96,
      y: 12 + y * 76,
      size: 32,
    }),
  ]);
  return { ...createOption(label, label, visual), x, y };
}

function createRegionTurn(context) {
  const stamp = context.selections.find(option =>
    STAMP_IDS.includes(option.id),
  );
  if (!stamp) {
    return { ...createStampTurn(context), respond: createFollowUp };
  }
  const getJitter = () =>
    context.random.nextInteger(-REGION_JITTER, REGION_JITTER);
  return {
    text: '어디에 찍을까요?',
    options: context
      .rotateForItem(REGIONS)
      .map(region => createRegionOption(region, stamp)),
    respond: ({ label, x, y }) =>
      createMarkResponse(
        context,
        label,
        createSprite(stamp.visual, {
          x: x * STAGE_WIDTH + getJitter(),
          y: y * STAGE_HEIGHT + getJitter(),
          size: 32,
          motion: 'sway',
          tempo: 0.5,
        }),
      ),
  };
}

function createBackgroundTurn(context) {
  if (context.history.length > 0) {
    return createRegionTurn(context);
  }
  return {
    text: '어떤 배경에 그릴까요?',
    scene: createOpeningScene(context),
    options: context
      .shuffleForRun(BACKGROUNDS)
      .map(([pictureId, label, backdropId]) =>
        createPictureOption(pictureId, label, { backdropId }),
      ),
    respond: option =>
      createFollowUp(option, { backdropId: option.backdropId, sprites: [] }),
  };
}

export default defineExploreActivity({
  id: 'sensory-stamp-art',
  area: 'sensory',
  title: '도장 그림',
  cover: createPairVisual('palette', 'star'),
  guide: {
    goal: '색과 도장을 골라 자기만의 그림을 만들어요. 손을 섬세하게 쓰지 않아도 돼요.',
    script: [
      '아이가 고르는 대로 두고, 생긴 것을 말로 읽어 주세요.',
      '“다음엔 뭘 찍을까?” 하고 기다려요.',
      '두 가지를 차례로 가리키며 이름을 말해 줘요.',
      '어른이 하나 찍어 보이고 아이 차례를 기다려요.',
    ],
    fading:
      '번갈아 찍다가, 아이가 찍은 것만 말해 주고, 나중에는 완성한 그림을 함께 감상해요.',
    followUp: '스펀지나 채소 조각에 물감을 묻혀 종이에 찍어 봐요.',
  },
  levels: [
    {
      description: '색을 고르면 물감이 번지고 겹쳐요.',
      isInterruptible: true,
      createTurn: createWashTurn,
    },
    {
      description: '도장을 고르면 빈자리에 찍혀요.',
      isInterruptible: true,
      createTurn: context => createStampTurn(context),
    },
    {
      description: '색을 고른 다음 도장을 골라요.',
      createTurn: createColoredStampTurn,
    },
    {
      description: '도장을 고른 다음 찍을 자리를 골라요.',
      createTurn: createRegionTurn,
    },
    {
      description: '배경, 도장, 자리를 모두 골라 그림을 완성해요.',
      createTurn: createBackgroundTurn,
    },
  ],
});
