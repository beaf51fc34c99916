import { createPairVisual } from '../../visuals';
import { defineImitateActivity } from '../openEndedKinds';

export default defineImitateActivity({
  id: 'speech-word',
  area: 'speech',
  title: '낱말 따라 해요',
  cover: createPairVisual('mouth_e', 'butterfly'),
  guide: {
    goal: '익숙한 낱말을 듣고 따라 말해 봐요. 비슷한 소리도, 듣기만 하는 것도 모두 참여예요.',
    script: [
      '아이가 고른 낱말을 함께 듣고, ‘네 차례’에는 기다려요.',
      '낱말을 천천히, 끊지 말고 한 번 더 들려주세요.',
      '첫소리만 말해 주고 아이가 잇도록 기다려요.',
      '함께 말해요. 다시 해 보라고 하지 말고 바른 소리만 들려줘요.',
    ],
    fading:
      '낱말 전체를 함께 말하다가, 첫소리만, 나중에는 입 모양만 보여 줘요.',
    followUp: '그 물건을 실제로 만났을 때 이름을 말해 주고 잠깐 기다려요.',
  },
  levels: [
    {
      description: '엄마, 아빠, 뽀뽀처럼 입술소리가 든 낱말을 따라 해요.',
      models: [
        'person_mother',
        'person_father',
        { utterance: '뽀뽀', pictureId: 'kissing_face' },
        { utterance: '맘마', pictureId: 'baby_bottle' },
        'bread',
        'rice',
        'rain',
        'snake',
      ],
    },
    {
      description: '나비, 바다, 하마처럼 ㄴ, ㄷ, ㅎ이 든 낱말을 따라 해요.',
      models: [
        'butterfly',
        'sea',
        'hippopotamus',
        'tree',
        'grapes',
        'banana',
        'waves',
        'dumpling',
        'tomato',
        'sun',
      ],
    },
    {
      description: '고기, 토끼처럼 ㄱ, ㄲ, ㅋ이 든 낱말을 따라 해요.',
      models: [
        'meat',
        'rabbit',
        'bag',
        'ant',
        'cookie',
        'guitar',
        'bear',
        'ball',
        'crab',
        'kiwi',
        'flower',
      ],
    },
    {
      description: '모자, 기차처럼 ㅈ, ㅉ, ㅊ이 든 낱말을 따라 해요.',
      models: [
        'hat',
        'train',
        'pants',
        'cheese',
        'pizza',
        'chair',
        'pig',
        'car',
        'book',
        'potato',
      ],
    },
    {
      description: '사과, 라면처럼 ㅅ, ㅆ, ㄹ이 든 낱말을 따라 해요.',
      models: [
        'apple',
        'ramen',
        'lion',
        'watermelon',
        'bus',
        'duck',
        'giraffe',
        'elephant',
        'robot',
        'cow',
        'sled',
      ],
    },
  ],
});
