import { getLexeme } from '../../lexicon';
import {
  createPictureSprite,
  createStripSprites,
  createSwarmSprites,
} from '../../play';
import { createPairVisual, createPictureVisual } from '../../visuals';
import { defineExploreActivity } from '../openEndedKinds';
import { createPictureOption, createResponse } from '../playOptions';
import { createPhraseOption } from './phrases';

/** Long enough for a scan to reach the stop tile while the scene still moves. */
const PLAY_PAUSE = { pauseMs: 5000 };
const MIN_SPRITE_COUNT = 5;
const MAX_SPRITE_COUNT = 15;

const THEMES = [
  { pictureId: 'bubbles', backdropId: 'sky', motion: 'rise', soundId: 'pop' },
  {
    pictureId: 'balloon',
    backdropId: 'meadow',
    motion: 'rise',
    soundId: 'whoosh',
  },
  { pictureId: 'fish', backdropId: 'sea', motion: 'travel', soundId: 'boing' },
  {
    pictureId: 'star',
    backdropId: 'night',
    motion: 'spin',
    soundId: 'sparkle',
  },
  {
    pictureId: 'soccer_ball',
    backdropId: 'meadow',
    motion: 'bounce',
    soundId: 'boing',
  },
  {
    pictureId: 'maple_leaf',
    backdropId: 'meadow',
    motion: 'fall',
    soundId: 'whoosh',
  },
];
const COMMANDS = [
  ['verb_jump', '뛰어', 'bounce', 'boing'],
  ['verb_dance', '춤춰', 'sway', 'maracas'],
  ['verb_run', '달려', 'travel', 'whoosh'],
  ['core_again', '돌아', 'spin', 'sparkle'],
  ['verb_swim', '헤엄쳐', 'float', 'pop'],
];
const PLAYER_POSITIONS = { child: 30, mascot: 130 };

/** Each further "more" in a row adds sprites, so that it also shows under reduced motion. */
function getSpriteCount(options) {
  const moreCount =
    options.length - 1 - options.findLastIndex(({ id }) => id !== 'more');
  return Math.min(MIN_SPRITE_COUNT + 2 * moreCount, MAX_SPRITE_COUNT);
}

function createStopResponse(text) {
  return createResponse({ text, scene: { isMoving: false } });
}

/** The scene holds still between messages, which invites the next one. */
function createWaitingScene({ history }, openingScene) {
  return { ...(history.length === 0 && openingScene), isMoving: false };
}

/** With `changesAfterStop`, each stop moves on to a new theme. `usesTwoWords` adds the theme's name to each message. */
function createControlLevel(
  description,
  { changesAfterStop = false, usesTwoWords = false },
) {
  const changeIds = changesAfterStop ? ['different', 'stop'] : ['different'];
  return {
    description,
    isInterruptible: true,
    createTurn(context) {
      const { history, register, shuffleForRun } = context;
      const themes = changesAfterStop ? shuffleForRun(THEMES) : THEMES;
      const getTheme = options =>
        themes[
          options.filter(({ id }) => changeIds.includes(id)).length %
            themes.length
        ];
      const createThemeScene = (
        { pictureId, backdropId, motion },
        options,
        tempo,
      ) => ({
        backdropId,
        sprites: createSwarmSprites(
          pictureId,
          getSpriteCount(options),
          context.random,
          {
            motion,
            tempo,
          },
        ).map((sprite, index) => ({ ...sprite, id: `${pictureId}-${index}` })),
      });
      const theme = getTheme(history);
      const hasNewTheme =
        history.length === 0 || theme !== getTheme(history.slice(0, -1));
      return {
        text: '더 할까요?',
        scene: {
          ...(hasNewTheme && createThemeScene(theme, history)),
          isMoving: false,
        },
        options: [
          createPhraseOption('more', register),
          createPhraseOption('stop', register),
          createPictureOption('adjective_fast', '빨리', { tempo: 2.2 }),
          createPictureOption('adjective_slow', '천천히', { tempo: 0.4 }),
          createPhraseOption('different', register),
        ],
        respond(option) {
          const isNamed = usesTwoWords && option.id !== 'different';
          const text = isNamed
            ? `${getLexeme(theme.pictureId).lemma} ${option.label}`
            : option.label;
          if (option.id === 'stop') {
            return createStopResponse(text);
          }
          const nextTheme = getTheme([...history, option]);
          const strip = isNamed
            ? createStripSprites(
                [createPictureVisual(theme.pictureId), option.visual],
                { y: 82, size: 30 },
              )
            : [];
          return createResponse({
            text,
            cues: [{ speech: text }, { sound: nextTheme.soundId }, PLAY_PAUSE],
            scene: {
              ...createThemeScene(
                nextTheme,
                [...history, option],
                option.tempo,
              ),
              addedSprites: strip,
            },
          });
        },
      };
    },
  };
}

function createBallScene(x, motion) {
  return {
    backdropId: 'meadow',
    sprites: [
      createPictureSprite('person_boy', {
        id: 'child',
        x: PLAYER_POSITIONS.child,
        y: 68,
        size: 54,
      }),
      createPictureSprite('mascot', {
        id: 'mascot',
        x: PLAYER_POSITIONS.mascot,
        y: 72,
        size: 46,
      }),
      createPictureSprite('soccer_ball', {
        id: 'ball',
        x,
        y: 28,
        size: 30,
        motion,
        transitionMs: 900,
      }),
    ],
  };
}

function createBallSegment(text, x) {
  return {
    text,
    cues: [{ speech: text }, { sound: 'boing' }, { pauseMs: 2000 }],
    scene: createBallScene(x, 'bounce'),
  };
}

function createTurnTakingTurn(context) {
  const { child, mascot } = PLAYER_POSITIONS;
  return {
    text: '누구 차례일까요?',
    scene: createWaitingScene(context, createBallScene(80)),
    options: [
      createPictureOption('core_my_turn', '내 차례', { positions: [child] }),
      createPictureOption('core_your_turn', '네 차례', { positions: [mascot] }),
      createPhraseOption('stop', context.register),
      createPictureOption('core_together', '같이', {
        positions: [child, mascot],
      }),
      createPhraseOption('more', context.register, {
        positions: [context.history.at(-1)?.positions?.at(-1) ?? child],
      }),
    ],
    respond: ({ label, positions }) =>
      positions
        ? { segments: positions.map(x => createBallSegment(label, x)) }
        : createStopResponse(label),
  };
}

function createCommandTurn(context) {
  const createMascotScene = motion => ({
    backdropId: motion === 'float' ? 'sea' : 'meadow',
    sprites: [
      createPictureSprite('mascot', {
        id: 'mascot',
        y: 58,
        size: 62,
        motion,
        tempo: 1.5,
      }),
    ],
  });
  const [firstCommand, ...otherCommands] = COMMANDS.map(
    ([pictureId, label, motion, soundId]) =>
      createPictureOption(pictureId, label, { motion, soundId }),
  );
  return {
    text: '콩이에게 시켜 봐요',
    scene: createWaitingScene(context, createMascotScene()),
    options: [
      firstCommand,
      createPhraseOption('stop', context.register),
      ...otherCommands,
    ],
    respond({ label, motion, soundId }) {
      const text = `콩아, ${label}!`;
      return motion
        ? createResponse({
            text,
            cues: [{ speech: text }, { sound: soundId }, PLAY_PAUSE],
            scene: createMascotScene(motion),
          })
        : createStopResponse(text);
    },
  };
}

export default defineExploreActivity({
  id: 'aac-more-stop',
  area: 'aac',
  title: '더! 그만!',
  cover: createPairVisual('core_more', 'bubbles'),
  guide: {
    goal: '“더”와 “그만”으로 놀이를 스스로 조절해요. “그만”은 언제나 받아들여져요.',
    script: [
      '화면이 멈추면 기대하는 표정으로 기다려요.',
      '“멈췄네!” 하고 말한 뒤 다시 기다려요.',
      '두 그림을 차례로 가리키며 “더? 그만?” 하고 물어요.',
      '어른이 “더” 하며 눌러 보여요. “그만”도 똑같이 반겨 주세요.',
    ],
    fading:
      '시범을 보이다가, 가리키기만 하고, 나중에는 멈춘 채 기다리기만 해요.',
    followUp:
      '간지럼이나 그네를 잠깐 멈추고 기다려요. “그만” 하면 정말로 바로 멈춰요.',
  },
  levels: [
    createControlLevel('“더” 하면 비눗방울이 움직이고 “그만” 하면 멈춰요.', {}),
    createControlLevel('“그만” 할 때마다 새로운 놀이가 나와요.', {
      changesAfterStop: true,
    }),
    createControlLevel('“풍선 더”처럼 두 낱말로 들려줘요.', {
      changesAfterStop: true,
      usesTwoWords: true,
    }),
    {
      description: '“내 차례”, “네 차례”로 콩이와 공을 주고받아요.',
      isInterruptible: true,
      createTurn: createTurnTakingTurn,
    },
    {
      description: '콩이에게 움직임을 시키고 멈추게 해요.',
      isInterruptible: true,
      createTurn: createCommandTurn,
    },
  ],
});
