import { createPairVisual } from '../../visuals';
import { defineImitateActivity } from '../openEndedKinds';

/** Each vowel with the picture of a word that starts with it. */
const VOWEL_PICTURES = {
  아: 'baby',
  오: 'duck',
  우: 'umbrella',
  이: 'body_tooth',
  어: 'person_mother',
  에: 'elevator',
};

function createVowelModels(formatUtterance, details) {
  return Object.entries(VOWEL_PICTURES).map(([vowel, pictureId]) => ({
    utterance: formatUtterance(vowel),
    pictureId,
    showsMouth: true,
    ...details,
  }));
}

export default defineImitateActivity({
  id: 'speech-vowel',
  area: 'speech',
  title: '아에이오우',
  cover: createPairVisual('mouth_a', 'musical_note'),
  guide: {
    goal: '입 모양을 보고 모음을 즐겁게 따라 내 봐요. 앱은 소리를 듣거나 판단하지 않아요.',
    script: [
      '아이가 고른 소리를 함께 듣고, ‘네 차례’에는 웃으며 기다려요.',
      '얼굴을 마주 보고 입 모양을 크게 한 번 더 보여 주세요.',
      '거울을 함께 보며 같은 입 모양을 지어 봐요.',
      '동시에 함께 소리 내요. 듣기만 해도 괜찮아요.',
    ],
    fading:
      '함께 소리 내다가, 입 모양만 보여 주고, 나중에는 기대하는 표정으로 기다리기만 해요.',
    followUp: '밥을 먹을 때 “아”, 이를 닦을 때 “이” 하고 주고받아 봐요.',
  },
  levels: [
    {
      description: '모음 하나를 따라 해요.',
      models: createVowelModels(vowel => vowel),
    },
    {
      description: '모음을 길게 이어서 내요.',
      models: createVowelModels(vowel => vowel.repeat(3), {
        isSustained: true,
        motion: 'travel',
      }),
    },
    {
      description: '같은 모음을 세 번 끊어서 내요.',
      models: createVowelModels(vowel => [vowel, vowel, vowel].join(', '), {
        soundId: 'boing',
      }),
    },
    {
      description: '입 모양을 바꾸며 모음 두 개를 이어요.',
      models: ['아, 우', '오, 아', '우, 이', '이, 오', '어, 우', '에, 오'].map(
        utterance => ({
          utterance,
          pictureId: VOWEL_PICTURES[utterance[0]],
          showsMouth: true,
        }),
      ),
    },
    {
      description: '아이, 오이, 우유처럼 모음으로 된 낱말을 따라 해요.',
      models: [
        { utterance: '아이', pictureId: 'face' },
        'cucumber',
        'milk',
        'fox',
        'yo_yo',
        { utterance: '아야', pictureId: 'bandage' },
      ],
    },
  ],
});
