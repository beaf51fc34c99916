import { buildSentence } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import {
  createPictureSprite,
  createSparkleSprites,
  createStripSprites,
  createSwarmSprites,
} from '../../play';
import { createPairVisual, createPictureVisual } from '../../visuals';
import { defineExploreActivity } from '../openEndedKinds';
import {
  createFollowUp,
  createPictureOption,
  createWordOption,
  createWordOptions,
} from '../playOptions';
import { createPhraseOption } from './phrases';
import {
  ACTIONS,
  ATTRIBUTES,
  GIVER_IDS,
  ITEMS,
  REPLIES,
  VEHICLE_IDS,
} from './requestVocabulary';

const ENJOY_PAUSE = { pauseMs: 1200 };

const SHOP_SCENE = {
  backdropId: 'room',
  sprites: [
    createPictureSprite('mascot', {
      id: 'mascot',
      x: 56,
      y: 60,
      size: 58,
      motion: 'sway',
    }),
    createPictureSprite('gift', { id: 'gift', x: 110, y: 66, size: 46 }),
  ],
};

function formatSentence(lexemeIds, register) {
  return buildSentence(lexemeIds.map(getLexeme), { register });
}

function createStripScene(pictureIds) {
  return {
    sprites: createStripSprites(
      pictureIds.map(id => id && createPictureVisual(id)),
    ),
  };
}

function createItemSprites({ pictureId, motion }, options) {
  return [
    createPictureSprite(pictureId, { y: 56, size: 66, motion, ...options }),
    ...createSparkleSprites(),
  ];
}

/** The message is shown and spoken, and then granted at once. */
function createGrantedRequest({
  text,
  pictureIds,
  reply = REPLIES.give,
  soundId,
  ...scene
}) {
  return {
    segments: [
      { text, scene: createStripScene(pictureIds) },
      {
        text: reply,
        cues: [{ speech: reply }, { sound: soundId }, ENJOY_PAUSE],
        scene,
      },
    ],
  };
}

function createItemTurn({ rotateForItem }, respond) {
  return {
    text: '무엇을 줄까요?',
    options: rotateForItem(createWordOptions(ITEMS)),
    respond,
  };
}

function createSingleWordTurn(context) {
  const respond = item =>
    createGrantedRequest({
      text: item.label,
      pictureIds: [item.pictureId],
      soundId: item.soundId,
      sprites: createItemSprites(item),
    });
  return { ...createItemTurn(context, respond), scene: SHOP_SCENE };
}

function createTwoWordTurn(context) {
  const { register, selections } = context;
  const [item] = selections;
  if (!item) {
    return {
      ...createItemTurn(context, option =>
        createFollowUp(option, createStripScene([option.pictureId, null])),
      ),
      scene: SHOP_SCENE,
    };
  }
  return {
    text: '뭐라고 말할까요?',
    options: Object.keys(REPLIES).map(phraseId =>
      createPhraseOption(phraseId, register),
    ),
    respond: ({ id, label, pictureId }) =>
      createGrantedRequest({
        text: `${item.label}${id === 'give' ? '' : ','} ${label}`,
        pictureIds: [item.pictureId, pictureId],
        reply: REPLIES[id],
        soundId: id === 'give' ? item.soundId : 'pop',
        sprites: id === 'give' ? createItemSprites(item) : SHOP_SCENE.sprites,
      }),
  };
}

function createActionTurn({ register, rotateForItem }) {
  return {
    text: '무엇을 하고 싶어요?',
    scene: { backdropId: 'meadow', ...createStripScene([null, 'core_want']) },
    options: rotateForItem(Object.entries(ACTIONS)).map(([id, action]) =>
      createPictureOption(
        id,
        formatSentence([id, 'core_want'], register),
        action,
      ),
    ),
    respond: action =>
      createGrantedRequest({
        text: action.label,
        pictureIds: [action.pictureId, 'core_want'],
        reply: '좋아, 같이 하자',
        soundId: action.soundId,
        backdropId: action.backdropId,
        sprites: [
          createPictureSprite(action.pictureId, {
            x: 58,
            y: 54,
            size: 80,
            motion: action.motion,
          }),
          createPictureSprite('mascot', {
            x: 124,
            y: 70,
            size: 44,
            motion: action.motion,
          }),
        ],
      }),
  };
}

function createAttributeTurn({
  selections: [attribute],
  register,
  random,
  rotateForItem,
}) {
  if (!attribute) {
    return {
      text: '어떤 것을 줄까요?',
      scene: {
        backdropId: 'meadow',
        ...createStripScene([null, null, 'core_give']),
      },
      options: ATTRIBUTES.map(([pictureId, label, look]) =>
        createPictureOption(pictureId, label, { look }),
      ),
      respond: option =>
        createFollowUp(
          option,
          createStripScene([option.pictureId, null, 'core_give']),
        ),
    };
  }
  const { count, ...look } = attribute.look;
  return {
    text: '무엇을 줄까요?',
    options: rotateForItem(VEHICLE_IDS).map(id => createWordOption(id)),
    respond: ({ label, pictureId }) =>
      createGrantedRequest({
        text: `${count ? `${label} 많이` : `${attribute.label} ${label}`} ${createPhraseOption('give', register).label}`,
        pictureIds: [attribute.pictureId, pictureId, 'core_give'],
        soundId: pictureId,
        sprites: count
          ? createSwarmSprites(pictureId, count, random, { motion: 'travel' })
          : createItemSprites({ pictureId, motion: 'sway' }, look),
      }),
  };
}

function createGiverTurn(context) {
  const { register, selections, shuffleForRun } = context;
  const [giver] = selections;
  if (!giver) {
    return {
      text: '누구에게 말할까요?',
      scene: {
        backdropId: 'room',
        ...createStripScene([null, null, 'core_give']),
      },
      options: shuffleForRun(GIVER_IDS).map(id => createWordOption(id)),
      respond: option =>
        createFollowUp(
          option,
          createStripScene([option.pictureId, null, 'core_give']),
        ),
    };
  }
  return createItemTurn(context, item =>
    createGrantedRequest({
      text: formatSentence([giver.id, item.id, 'verb_give'], register),
      pictureIds: [giver.pictureId, item.pictureId, 'core_give'],
      reply: '그래, 여기 있어',
      soundId: item.soundId,
      sprites: [
        createPictureSprite(giver.pictureId, { x: 40, y: 62, size: 76 }),
        createPictureSprite(item.pictureId, {
          x: 112,
          y: 58,
          size: 56,
          motion: item.motion,
        }),
      ],
    }),
  );
}

export default defineExploreActivity({
  id: 'aac-request',
  area: 'aac',
  title: '내가 골라요',
  cover: createPairVisual('core_give', 'apple'),
  guide: {
    goal: '원하는 것을 그림으로 말하면 이루어진다는 것을 경험해요. 무엇을 골라도 맞아요.',
    script: [
      '아이가 고를 때까지 기다리고, 고른 것을 그대로 존중해요.',
      '그림을 하나씩 가리키며 이름만 말해 주세요.',
      '어른이 자기 것을 골라 말하는 모습을 보여 줘요.',
      '아이가 바라보는 그림을 읽어 줘요. 손을 끌어 누르지 마세요.',
    ],
    fading:
      '시범을 보이다가, 이름만 말해 주고, 나중에는 기대하는 표정으로 기다려요.',
    followUp:
      '간식이나 장난감 두 가지를 보여 주고, 아이가 고른 것을 바로 건네요.',
  },
  levels: [
    {
      description: '갖고 싶은 것 하나를 골라요.',
      allowsPhotos: true,
      createTurn: createSingleWordTurn,
    },
    {
      description: '물건을 고르고 “주세요”나 “싫어요”를 이어 말해요.',
      createTurn: createTwoWordTurn,
    },
    {
      description: '하고 싶은 놀이를 골라 “싶어요”로 말해요.',
      createTurn: createActionTurn,
    },
    {
      description: '큰 것, 빠른 것처럼 꾸미는 말을 붙여 요구해요.',
      createTurn: createAttributeTurn,
    },
    {
      description: '사람을 부른 다음 원하는 것을 요구해요.',
      createTurn: createGiverTurn,
    },
  ],
});
