import { attachCopula, attachParticle } from '../../../domain/grammar';
import { createPairVisual } from '../../visuals';
import { parseLexemes, pickFromSameGroup, shuffleConcepts } from '../concepts';
import { defineListenActivity } from '../kinds';
import {
  createChoices,
  createNounChoices,
  createNounGroupOption,
  listPairDistractors,
} from '../options';
import { createSoundPrompt } from './soundQuestion';

const TEXT = '누구 소리일까요?';

const CALLS = {
  dog: { soundId: 'dog', word: '멍멍' },
  cat: { soundId: 'cat', word: '야옹' },
  cow: { soundId: 'cow', word: '음매' },
  sheep: { soundId: 'sheep', word: '매애' },
  horse: { soundId: 'horse', word: '히힝' },
  monkey: { soundId: 'monkey', word: '끽끽' },
  wolf: { soundId: 'wolf', word: '아우우' },
  chicken: { soundId: 'rooster', word: '꼬끼오' },
  duck: { soundId: 'duck', word: '꽥꽥' },
  owl: { soundId: 'owl', word: '부엉부엉' },
  crow: { soundId: 'crow', word: '까악까악' },
  cricket: { soundId: 'cricket', word: '귀뚤귀뚤' },
};

const FAMILIAR_ANIMALS = parseLexemes(
  'dog cat cow sheep horse monkey chicken duck owl crow',
);
const SIMILAR_CALLS = [
  'dog cat cow sheep horse monkey wolf',
  'chicken duck owl crow cricket',
].map(parseLexemes);

/** `formatText(animal)` returns the instruction that is spoken before the recording. */
function createLevel(description, groups, formatText) {
  return {
    description,
    listTargets: () => groups.flat(),
    createQuestion(animal, { random }) {
      const { soundId, word } = CALLS[animal.id];
      return {
        ...createSoundPrompt(formatText(animal), [soundId], `${word}. ${TEXT}`),
        ...createNounChoices(animal, pickFromSameGroup(groups, animal, random)),
      };
    },
  };
}

function createPairQuestion(first, context) {
  const [second, ...others] = shuffleConcepts(FAMILIAR_ANIMALS, first, context);
  const pair = [first, second];
  const calls = pair.map(animal => CALLS[animal.id]);
  return {
    ...createSoundPrompt(
      '누구와 누구 소리일까요?',
      calls.map(call => call.soundId),
      calls.map(call => call.word).join(', '),
    ),
    answerText: `${attachParticle(first.lemma, '와/과')} ${attachCopula(second.lemma)}`,
    ...createChoices(
      pair,
      listPairDistractors(
        pair,
        others.slice(0, 2),
        others.slice(2, 4),
        context.random,
      ),
      createNounGroupOption,
    ),
  };
}

export default defineListenActivity({
  id: 'auditory-animal',
  area: 'auditory',
  title: '누구 소리일까요',
  cover: createPairVisual('dog', 'musical_note'),
  isPrintable: false,
  guide: {
    goal: '소리에 귀 기울이고, 들은 소리를 그 동물과 이어요.',
    script: [
      '귀에 손을 대고 “들어 봐” 한 뒤 조용히 해요.',
      '들은 소리를 입으로 흉내 내 주세요. 이름은 말하지 않아요.',
    ],
    fading:
      '소리와 몸짓을 함께 흉내 내다가 소리만 내고, 나중에는 녹음만 들려줘요. 소리에 예민하면 음량부터 낮춰요.',
    followUp: '산책하다 새나 강아지 소리가 나면 멈춰서 어디서 나는지 찾아봐요.',
  },
  levels: [
    createLevel(
      '동물 이름과 울음소리를 함께 듣고 찾아요.',
      [FAMILIAR_ANIMALS],
      animal => `${animal.lemma} 소리예요. 찾아볼까요?`,
    ),
    createLevel(
      '흉내 말과 울음소리를 함께 듣고 찾아요.',
      [FAMILIAR_ANIMALS],
      animal => `${CALLS[animal.id].word}! ${TEXT}`,
    ),
    createLevel('울음소리만 듣고 찾아요.', [FAMILIAR_ANIMALS], () => TEXT),
    createLevel(
      '열두 동물 가운데 소리가 비슷한 것끼리 가려요.',
      SIMILAR_CALLS,
      () => TEXT,
    ),
    {
      description: '두 소리를 잇달아 듣고 두 동물을 찾아요.',
      listTargets: () => FAMILIAR_ANIMALS,
      createQuestion: createPairQuestion,
    },
  ],
});
