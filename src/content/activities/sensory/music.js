import { createInvitationSprites, createPictureSprite } from '../../play';
import { createPairVisual } from '../../visuals';
import { defineExploreActivity } from '../openEndedKinds';
import {
  createPictureOption,
  createResponse,
  createWordOption,
} from '../playOptions';
import { SONGS } from './songs';
import {
  createMelodySprites,
  createNoteCues,
  createNoteOptions,
} from './xylophone';

const BEAT_MS = 420;
const MAX_TUNE_LENGTH = 8;
const CALLS = [
  [1, 3, 5],
  [5, 3, 2],
  [3, 5, 6],
  [6, 5, 3],
  [1, 2, 3],
  [5, 6, 5],
];

function createPercussionOptions() {
  return [
    createWordOption('drum', { soundIds: ['drum_low', 'drum_low'] }),
    createWordOption('maracas', { soundIds: ['maracas'] }),
    createWordOption('bell', { soundIds: ['bell'] }),
    createPictureOption('long_drum', '둥근 북', {
      soundIds: ['drum_high', 'drum_high', 'drum_low'],
    }),
    createPictureOption('clapping_hands', '손뼉', {
      soundIds: ['hand_clap', 'hand_clap', 'hand_clap'],
    }),
  ];
}

function createOpeningScene({ history }) {
  return history.length === 0
    ? { backdropId: 'sky', sprites: createInvitationSprites() }
    : {};
}

function createPercussionTurn(context) {
  return {
    text: '눌러서 소리를 내 봐요',
    scene: createOpeningScene(context),
    options: createPercussionOptions(),
    respond: ({ label, pictureId, soundIds }) =>
      createResponse({
        text: label,
        cues: soundIds.map(sound => ({ sound })),
        scene: {
          sprites: [
            createPictureSprite(pictureId, {
              y: 58,
              size: 66,
              motion: 'bounce',
              tempo: 1.4,
            }),
            ...[24, 136].map(x =>
              createPictureSprite('musical_note', {
                x,
                size: 28,
                motion: 'rise',
              }),
            ),
          ],
        },
      }),
  };
}

/** With `replaysTune`, every fourth note is followed by the whole tune so far. */
function createNoteTurn(context, replaysTune) {
  return {
    text: replaysTune ? '내 노래를 만들어요' : '실로폰을 쳐 봐요',
    scene: createOpeningScene(context),
    options: createNoteOptions(),
    respond(option) {
      const notes = [...context.history, option];
      const degrees = notes.slice(-MAX_TUNE_LENGTH).map(note => note.degree);
      const segments = [
        {
          text: option.label,
          cues: createNoteCues(degrees).slice(-1),
          scene: {
            sprites: createMelodySprites(
              degrees,
              notes.length - degrees.length,
            ),
          },
        },
      ];
      if (replaysTune && notes.length % 4 === 0) {
        segments.push({
          text: '내가 만든 노래예요',
          cues: [
            { speech: '내가 만든 노래예요' },
            ...createNoteCues(degrees),
            { sound: 'sparkle' },
          ],
        });
      }
      return { segments };
    },
  };
}

function createSongTurn(context) {
  return {
    text: '누르면 노래가 이어져요',
    scene: createOpeningScene(context),
    options: context
      .shuffleForRun(SONGS)
      .map(song => createPictureOption(song.pictureId, song.title, song)),
    respond({ id, label, pictureId, backdropId, phrases }) {
      const playedCount = context.history.filter(
        option => option.id === id,
      ).length;
      const symbols = [...phrases[playedCount % phrases.length]];
      const noteSprites = symbols.flatMap((symbol, step) =>
        symbol === '-'
          ? []
          : createPictureSprite(pictureId, {
              x: 15 + step * 18.5,
              y: 90 - symbol * 11,
              size: 22,
              step,
              motion: 'float',
            }),
      );
      return createResponse({
        text: label,
        cues: symbols.map((symbol, step) =>
          symbol === '-'
            ? { pauseMs: BEAT_MS }
            : { sound: `note_${symbol}`, step },
        ),
        scene: { backdropId, sprites: noteSprites },
      });
    },
  };
}

function createAnswerTurn({ pickForItem }) {
  const call = pickForItem(CALLS);
  const mascot = createPictureSprite('mascot', {
    id: 'mascot',
    x: 20,
    y: 72,
    size: 38,
    motion: 'bounce',
  });
  const createScene = degrees => ({
    backdropId: 'meadow',
    sprites: [mascot, ...createMelodySprites(degrees)],
  });
  return {
    text: '콩이 다음은 내 차례!',
    cues: [
      { speech: '콩이 차례' },
      ...createNoteCues(call),
      { speech: '네 차례' },
    ],
    scene: createScene(call),
    options: createNoteOptions(),
    respond({ label, degree }) {
      const tune = [...call, degree];
      return {
        segments: [
          {
            text: label,
            cues: createNoteCues(tune).slice(-1),
            scene: createScene(tune),
          },
          {
            text: '같이 만든 노래예요',
            cues: [
              { speech: '같이!' },
              ...createNoteCues(tune),
              { pauseMs: BEAT_MS },
            ],
          },
        ],
      };
    },
  };
}

export default defineExploreActivity({
  id: 'sensory-music',
  area: 'sensory',
  title: '소리 연주',
  cover: createPairVisual('xylophone', 'musical_note'),
  guide: {
    goal: '소리를 직접 내고 이어 보며 자기만의 음악을 즐겨요. 어떤 순서로 눌러도 어울려요.',
    script: [
      '소리 크기를 먼저 맞추고, 아이의 연주를 들어 주세요.',
      '아이가 낸 소리를 입으로 따라 하고 기다려요.',
      '악기 그림을 가리키며 “이건 어떤 소리일까?” 해요.',
      '어른이 한 번 연주하고 “네 차례” 하며 기다려요.',
    ],
    fading:
      '번갈아 연주하다가 어른 차례를 줄이고, 나중에는 손뼉으로 장단만 맞춰요.',
    followUp: '냄비나 상자를 두드리며 서로의 소리를 따라 해 봐요.',
  },
  levels: [
    {
      description: '북과 타악기를 눌러 소리를 내요.',
      isInterruptible: true,
      createTurn: createPercussionTurn,
    },
    {
      description: '다섯 음 실로폰을 자유롭게 쳐요.',
      isInterruptible: true,
      createTurn: context => createNoteTurn(context, false),
    },
    {
      description: '누를 때마다 익숙한 노래가 한 소절씩 이어져요.',
      isInterruptible: true,
      createTurn: createSongTurn,
    },
    {
      description: '콩이의 연주를 듣고 한 음으로 대답해요.',
      createTurn: createAnswerTurn,
    },
    {
      description: '네 음을 칠 때마다 내가 만든 노래를 다시 들어요.',
      isInterruptible: true,
      createTurn: context => createNoteTurn(context, true),
    },
  ],
});
