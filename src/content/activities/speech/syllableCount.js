import { getLexeme } from '../../lexicon';
import {
  createPairVisual,
  createPictureLayer,
  createPictureVisual,
  createVisual,
} from '../../visuals';
import { createCountChoices } from '../counting';
import { defineCountActivity } from '../kinds';

const QUESTION = '박수를 몇 번 칠까요?';
const PICTURE_WIDTH = 100;
const CLAP_WIDTH = 62;

/** Words of one to five syllables. */
const WORD_IDS_BY_LENGTH = [
  ['bear', 'ball', 'bread', 'star', 'flower', 'cow', 'horse', 'moon'],
  ['apple', 'rabbit', 'butterfly', 'hat', 'train', 'milk', 'grapes', 'duck'],
  ['banana', 'elephant', 'car', 'airplane', 'dog', 'cat', 'tomato', 'rainbow'],
  [
    'sunflower',
    'pineapple',
    'motorcycle',
    'helicopter',
    'slide',
    'ladybug',
    'broccoli',
    'television',
  ],
  ['ice_cream', 'elevator', 'fried_egg'],
];

/** The word's picture, followed by one pair of hands per syllable, each appearing with its clap. */
function createClapVisual({ lemma, pictureId }) {
  const claps = [...lemma].map((_, step) =>
    createPictureLayer('clapping_hands', {
      x: PICTURE_WIDTH + (step + 0.6) * CLAP_WIDTH,
      size: 54,
      step,
      isHiddenUntilStep: true,
    }),
  );
  return createVisual(
    [createPictureLayer(pictureId), ...claps],
    (PICTURE_WIDTH + (claps.length + 0.2) * CLAP_WIDTH) / 100,
  );
}

function createSyllableCues(word, hasClaps) {
  return [...word].flatMap((speech, step) => [
    { speech, step },
    hasClaps ? { sound: 'hand_clap' } : { pauseMs: 250 },
  ]);
}

/** `modelStyle` is how the word is presented: `claps`, `syllables`, `slow` or `normal`. */
function createLengthLevel(description, maxLength, modelStyle) {
  return {
    description,
    allowsPhotos: false,
    listTargets: () => WORD_IDS_BY_LENGTH.slice(0, maxLength).flat(),
    createQuestion(wordId, context) {
      const word = getLexeme(wordId);
      const { lemma } = word;
      const hasClaps = modelStyle === 'claps';
      const syllableCues =
        hasClaps || modelStyle === 'syllables'
          ? createSyllableCues(lemma, hasClaps)
          : [];
      const createCues = modelCues => [
        { speech: lemma, isSlow: modelStyle === 'slow' },
        { pauseMs: 500 },
        ...modelCues,
        { speech: QUESTION },
      ];
      return {
        key: wordId,
        // The written word would show its syllable count, so it is only spoken.
        text: QUESTION,
        cues: createCues(syllableCues),
        helpCues: createCues(createSyllableCues(lemma, true)),
        requiresAudio: !hasClaps,
        sample: hasClaps
          ? createClapVisual(word)
          : createPictureVisual(word.pictureId),
        ...createCountChoices(lemma.length, '번', [1, maxLength], context),
      };
    },
  };
}

export default defineCountActivity({
  id: 'speech-syllable-count',
  area: 'speech',
  title: '낱말 박수',
  cover: createPairVisual('clapping_hands', 'banana'),
  guide: {
    goal: '낱말이 몇 개의 소리마디로 되어 있는지 박수로 느껴요.',
    script: [
      '낱말을 끝까지 듣고 아이가 스스로 쳐 보게 기다려요.',
      '소리마디마다 함께 박수를 쳐요. 횟수는 말하지 않아요.',
    ],
    fading:
      '함께 박수 치다가, 낱말만 끊어 말해 주고, 나중에는 보통 빠르기로만 말해요.',
    followUp: '가족 이름과 좋아하는 음식 이름을 박수나 발 구르기로 세어 봐요.',
  },
  levels: [
    createLengthLevel('한두 마디 낱말을 박수와 함께 듣고 세어요.', 2, 'claps'),
    createLengthLevel('세 마디까지 박수와 함께 듣고 세어요.', 3, 'claps'),
    createLengthLevel(
      '박수 없이 끊어 말하는 소리를 듣고 세어요.',
      3,
      'syllables',
    ),
    createLengthLevel(
      '네 마디까지 천천히 이어 말하는 소리를 듣고 세어요.',
      4,
      'slow',
    ),
    createLengthLevel('다섯 마디까지 보통 빠르기로 듣고 세어요.', 5, 'normal'),
  ],
});
