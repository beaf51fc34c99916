import {
  createPairVisual,
  createPictureLayer,
  createShapeLayer,
  createVisual,
  listRange,
  PALETTE,
} from '../../visuals';
import { createCountChoices, listCountingWords } from '../counting';
import { defineCountActivity } from '../kinds';
import { dealVariants } from '../options';

const TEXT = '몇 번 울렸을까요?';
const EVEN_GAPS_MS = [600];
const UNEVEN_GAPS_MS = [150, 1000, 450];
const DOT_SPACING = 56;

const INSTRUMENTS = [
  { pictureId: 'drum', soundId: 'drum_low' },
  { pictureId: 'bell', soundId: 'bell_strike' },
  { pictureId: 'clapping_hands', soundId: 'hand_clap' },
  { pictureId: 'door', soundId: 'door_knock' },
  { pictureId: 'piano', soundId: 'note_3' },
];

/** The instrument, followed by a dot that appears at each beat. Its width does not depend on `dotCount`. */
function createBeatVisual(pictureId, dotCount, maxCount) {
  const dots = listRange(0, dotCount - 1).map(step =>
    createShapeLayer('circle', {
      x: 132 + step * DOT_SPACING,
      size: 40,
      fill: PALETTE.dot,
      step,
      isHiddenUntilStep: true,
    }),
  );
  const aspectRatio =
    dotCount === 0 ? 1 : 1.08 + (maxCount * DOT_SPACING) / 100;
  return createVisual([createPictureLayer(pictureId), ...dots], aspectRatio);
}

function createLevel(
  description,
  maxCount,
  { hasDots = false, gapsMs = EVEN_GAPS_MS } = {},
) {
  return {
    description,
    allowsPhotos: false,
    listTargets: ({ random }) =>
      dealVariants(INSTRUMENTS, listRange(1, maxCount), random),
    createQuestion([{ pictureId, soundId }, count], context) {
      const beats = context.random
        .dealMany(gapsMs, count)
        .flatMap((pauseMs, step) => [{ sound: soundId, step }, { pauseMs }]);
      const countedBeats = listCountingWords(count).flatMap((speech, step) => [
        { sound: soundId, step },
        { speech, step, isSlow: true },
      ]);
      return {
        key: `${soundId}:${count}`,
        text: TEXT,
        cues: [
          { speech: '잘 들어 봐요' },
          { pauseMs: 500 },
          ...beats,
          { speech: TEXT },
        ],
        helpCues: [...countedBeats, { speech: TEXT, isSlow: true }],
        sample: createBeatVisual(pictureId, hasDots ? count : 0, maxCount),
        requiresAudio: true,
        ...createCountChoices(count, '번', [1, maxCount], context),
      };
    },
  };
}

export default defineCountActivity({
  id: 'auditory-beat-count',
  area: 'auditory',
  title: '몇 번 울렸을까요',
  cover: createPairVisual('drum', 'musical_note'),
  isPrintable: false,
  guide: {
    goal: '소리를 끝까지 듣고 몇 번 났는지 세어요.',
    script: [
      '“잘 듣고 세어 보자” 하고 소리가 끝날 때까지 조용히 해요.',
      '소리가 날 때마다 손가락을 하나씩 함께 펴요.',
    ],
    fading:
      '손가락을 함께 펴다가 고개만 끄덕여 주고, 나중에는 아이 혼자 세게 해요.',
    followUp: '어른이 손뼉을 친 만큼 아이가 따라 치고, 차례를 바꿔 봐요.',
  },
  levels: [
    createLevel('소리마다 점이 생겨요. 두 번까지 세어요.', 2, {
      hasDots: true,
    }),
    createLevel('소리마다 점이 생겨요. 세 번까지 세어요.', 3, {
      hasDots: true,
    }),
    createLevel('소리만 듣고 세 번까지 세어요.', 3),
    createLevel('소리만 듣고 다섯 번까지 세어요.', 5),
    createLevel('간격이 고르지 않은 소리를 다섯 번까지 세어요.', 5, {
      gapsMs: UNEVEN_GAPS_MS,
    }),
  ],
});
