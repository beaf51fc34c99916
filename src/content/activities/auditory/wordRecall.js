import { attachCopula } from '../../../domain/grammar';
import { createPairVisual } from '../../visuals';
import { FAMILIAR_CONCEPTS, shuffleConcepts } from '../concepts';
import { defineRecallActivity } from '../kinds';
import {
  createChoices,
  createNounGroupOption,
  listPairDistractors,
} from '../options';

const WORD_GAP_MS = 500;

/** `createSets(words, others, random)` returns the distractors, each a list of nouns like `words`. */
function createLevel({
  description,
  wordCount,
  recallDelayMs,
  createSets,
  request = '잘 듣고 기억해요',
}) {
  return {
    description,
    listTargets: () => FAMILIAR_CONCEPTS,
    createQuestion(first, context) {
      const pool = [
        first,
        ...shuffleConcepts(FAMILIAR_CONCEPTS, first, context),
      ];
      const words = pool.slice(0, wordCount);
      const lemmas = words.map(word => word.lemma);
      return {
        text: `${request}. ${lemmas.join(', ')}`,
        cues: [
          { speech: request },
          ...lemmas.flatMap(speech => [{ pauseMs: WORD_GAP_MS }, { speech }]),
        ],
        recallDelayMs,
        requiresAudio: true,
        answerText: attachCopula(lemmas.join(', ')),
        ...createChoices(
          words,
          createSets(words, pool.slice(wordCount), context.random),
          createNounGroupOption,
        ),
      };
    },
  };
}

const createSingleSets = (words, others) => others.map(other => [other]);

const createPairSets = (words, others, random) =>
  listPairDistractors(words, others.slice(0, 2), others.slice(2, 4), random);

/** Every pair comes with its reverse, so the choices alone do not show which words were spoken. */
function createOrderedSets([first, second], [other]) {
  return [
    [second, first],
    [first, other],
    [other, first],
    [other, second],
  ];
}

/** The word that all choices share is at a random index. */
function createTripleSets(words, others, random) {
  const sharedIndex = random.nextInteger(0, 2);
  const pair = words.filter((_, index) => index !== sharedIndex);
  return createPairSets(pair, others, random).map(set => [
    ...set.slice(0, sharedIndex),
    words[sharedIndex],
    ...set.slice(sharedIndex),
  ]);
}

export default defineRecallActivity({
  id: 'auditory-word-recall',
  area: 'auditory',
  title: '듣고 기억하기',
  cover: createPairVisual('ear', 'hourglass'),
  guide: {
    goal: '들은 낱말을 잠깐 기억했다가 찾아요. 심부름이나 지시를 따르는 데 바탕이 돼요.',
    script: [
      '낱말이 나올 때부터 그림이 뒤집힐 때까지 말을 걸지 않아요.',
      '낱말마다 손가락을 하나씩 펴며 함께 들어요.',
    ],
    fading:
      '기다리는 동안 낱말을 함께 되뇌다가 입 모양만 보여 주고, 나중에는 조용히 기다려요.',
    followUp: '“양말이랑 모자 가져와”처럼 작은 심부름을 부탁해 봐요.',
  },
  levels: [
    createLevel({
      description: '낱말 하나를 듣고 바로 찾아요.',
      wordCount: 1,
      recallDelayMs: 0,
      createSets: createSingleSets,
    }),
    createLevel({
      description: '낱말 하나를 3초 동안 기억해요.',
      wordCount: 1,
      recallDelayMs: 3000,
      createSets: createSingleSets,
    }),
    createLevel({
      description: '낱말 두 개를 기억해요.',
      wordCount: 2,
      recallDelayMs: 1000,
      createSets: createPairSets,
    }),
    createLevel({
      description: '낱말 두 개를 들은 차례대로 기억해요. 왼쪽이 먼저예요.',
      wordCount: 2,
      recallDelayMs: 1000,
      createSets: createOrderedSets,
      request: '차례대로 기억해요',
    }),
    createLevel({
      description: '낱말 세 개를 기억해요.',
      wordCount: 3,
      recallDelayMs: 1000,
      createSets: createTripleSets,
    }),
  ],
});
