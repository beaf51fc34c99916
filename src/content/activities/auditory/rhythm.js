import {
  createBandVisual,
  createShapeLayer,
  createVisual,
  embedVisual,
  createPictureLayer,
  PALETTE,
} from '../../visuals';
import { defineListenActivity } from '../kinds';
import { createChoices, createOption, listPairs } from '../options';

const TEXT = '소리와 같은 그림을 찾아요';
const TONE_GAP_MS = 350;

/** A rhythm is a string of these keys. `length` is in bar thicknesses. */
const TONES = {
  S: { duration: 'short', word: '짧게', length: 1 },
  L: { duration: 'long', word: '길게', length: 3 },
};
const BAR_GAP = 0.45;
const PITCH_COLORS = {
  low: PALETTE.blue,
  middle: PALETTE.green,
  high: PALETTE.purple,
};

const ONE_TONE = ['S', 'L'];
const TWO_TONES = ['SS', 'SL', 'LS', 'LL'];
const THREE_TONES = ['SSS', 'SSL', 'SLS', 'SLL', 'LSS', 'LSL', 'LLS', 'LLL'];

const listWords = rhythm => [...rhythm].map(tone => TONES[tone].word);

function measureRhythm(rhythm) {
  return [...rhythm].reduce(
    (sum, tone) => sum + TONES[tone].length + BAR_GAP,
    -BAR_GAP,
  );
}

/** Draws a dot per short tone and a bar per long one. `maxLength` fixes one scale for all choices. */
function createRhythmVisual(rhythm, fill, maxLength) {
  const thickness = 94 / maxLength;
  let left = 50 - (measureRhythm(rhythm) * thickness) / 2;
  return createVisual(
    [...rhythm].map((tone, step) => {
      const width = TONES[tone].length * thickness;
      const x = left + width / 2;
      left += width + BAR_GAP * thickness;
      return createShapeLayer('rectangle', {
        x,
        width,
        height: thickness,
        radius: thickness / 2,
        fill,
        step,
      });
    }),
  );
}

function countDifferences(first, second) {
  return [...first].filter((tone, index) => tone !== second[index]).length;
}

/** Returns the other rhythms of `rhythms`, the most different first. */
function sortByContrast(rhythm, rhythms, random) {
  return random
    .shuffle(rhythms.filter(other => other !== rhythm))
    .sort(
      (first, second) =>
        countDifferences(rhythm, second) - countDifferences(rhythm, first),
    );
}

function createLevel({
  description,
  rhythms,
  fillers = [],
  isShown = false,
  isSubtle = false,
}) {
  return {
    description,
    listTargets: () => listPairs(rhythms, Object.keys(PITCH_COLORS)),
    createQuestion([rhythm, pitch], { choiceCount, random }) {
      const others = sortByContrast(rhythm, rhythms, random);
      const distractors = [
        ...(isSubtle ? others.reverse() : others),
        ...random.shuffle(fillers),
      ].slice(0, choiceCount - 1);
      const maxLength = Math.max(
        ...[rhythm, ...distractors].map(measureRhythm),
      );
      const createBars = value =>
        createBandVisual(
          createRhythmVisual(value, PITCH_COLORS[pitch], maxLength),
          2.5,
        );
      const toneCues = [...rhythm].flatMap((tone, step) => [
        { pauseMs: TONE_GAP_MS },
        { sound: `tone_${pitch}_${TONES[tone].duration}`, step },
      ]);
      return {
        key: `${rhythm}:${pitch}`,
        text: TEXT,
        cues: [{ speech: TEXT }, ...toneCues],
        helpCues: [
          { speech: listWords(rhythm).join(', '), isSlow: true },
          ...toneCues,
        ],
        sample: isShown ? createBars(rhythm) : null,
        answerText: `${listWords(rhythm).join(', ')} 울렸어요`,
        ...createChoices(rhythm, distractors, value =>
          createOption(value, listWords(value).join(', '), createBars(value)),
        ),
      };
    },
  };
}

export default defineListenActivity({
  id: 'auditory-rhythm',
  area: 'auditory',
  title: '길게, 짧게',
  cover: createVisual([
    createPictureLayer('trumpet', { y: 36, size: 68 }),
    ...embedVisual(
      createRhythmVisual('SSL', PALETTE.purple, measureRhythm('SSL')),
      { y: 84, size: 96 },
    ),
  ]),
  isPrintable: false,
  guide: {
    goal: '긴 소리와 짧은 소리를 구별하고, 들은 차례대로 그림과 이어요.',
    script: [
      '“긴 소리일까, 짧은 소리일까?” 하고 함께 들어요.',
      '긴 소리에는 아이 팔을 쭉 쓸어 주고, 짧은 소리에는 톡 짚어 주세요.',
    ],
    fading:
      '팔을 쓸어 주다가 허공에 손짓만 하고, 나중에는 소리만 들려줘요. 닿는 것을 싫어하면 처음부터 손짓으로 해요.',
    followUp:
      '“아” 소리를 길게, 짧게 내면서 크레파스로 긴 선과 점을 그려 봐요.',
  },
  levels: [
    createLevel({
      description: '소리 하나를 막대와 함께 보고 들어요.',
      rhythms: ONE_TONE,
      fillers: TWO_TONES,
      isShown: true,
    }),
    createLevel({
      description: '소리 하나를 듣기만 하고 찾아요.',
      rhythms: ONE_TONE,
      fillers: TWO_TONES,
    }),
    createLevel({
      description: '소리 두 개의 차례를 찾아요.',
      rhythms: TWO_TONES,
      fillers: ONE_TONE,
    }),
    createLevel({
      description: '소리 세 개를 많이 다른 것과 구별해요.',
      rhythms: THREE_TONES,
    }),
    createLevel({
      description: '소리 세 개 중 하나만 다른 것과 구별해요.',
      rhythms: THREE_TONES,
      isSubtle: true,
    }),
  ],
});
