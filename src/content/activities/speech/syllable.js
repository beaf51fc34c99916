import { createPairVisual } from '../../visuals';
import { defineImitateActivity } from '../openEndedKinds';

/** Each syllable is the first of a pictured word, without its final consonant. */
function createModels(picturesBySyllable) {
  return Object.entries(picturesBySyllable).map(([utterance, pictureId]) => ({
    utterance,
    pictureId,
  }));
}

export default defineImitateActivity({
  id: 'speech-syllable',
  area: 'speech',
  title: '한 소리씩 따라 해요',
  cover: createPairVisual('mouth_o', 'hat'),
  guide: {
    goal: '자음과 모음이 만난 한 글자 소리를 입 모양을 보며 따라 해요. 단계는 아이에게 맞게 골라 주세요.',
    script: [
      '입 모양 그림을 함께 보고, ‘네 차례’에는 조용히 기다려요.',
      '기기 소리가 어색하면 ‘직접 들려주기’를 켜고 말해 주세요.',
      '내 입을 가리키며 천천히 한 번 더 보여 주세요.',
      '함께 소리 내요. 틀렸다고 하지 말고 바른 소리만 다시 들려줘요.',
    ],
    fading: '함께 말하다가, 첫 입 모양만 보여 주고, 나중에는 기다리기만 해요.',
    followUp:
      '그 소리로 시작하는 물건을 만나면 “모, 모자”처럼 첫소리를 들려줘요.',
  },
  levels: [
    {
      description: '입술소리 ㅁ, ㅂ, ㅃ, ㅍ을 따라 해요.',
      models: createModels({
        마: 'horse',
        모: 'hat',
        무: 'rainbow',
        바: 'banana',
        비: 'airplane',
        빠: 'bread',
        포: 'grapes',
        피: 'pizza',
      }),
    },
    {
      description: 'ㄴ, ㄷ, ㄸ, ㅌ, ㅎ 소리를 따라 해요.',
      models: createModels({
        나: 'butterfly',
        누: 'snowman',
        다: 'squirrel',
        도: 'doughnut',
        따: 'strawberry',
        토: 'rabbit',
        하: 'hippopotamus',
        호: 'tiger',
      }),
    },
    {
      description: '혀뿌리소리 ㄱ, ㄲ, ㅋ을 따라 해요.',
      models: createModels({
        가: 'bag',
        고: 'cat',
        기: 'giraffe',
        구: 'cloud',
        꼬: 'flower',
        까: 'crow',
        코: 'elephant',
        쿠: 'cookie',
      }),
    },
    {
      description: 'ㅈ, ㅉ, ㅊ 소리를 따라 해요.',
      models: createModels({
        자: 'car',
        주: 'juice',
        지: 'earth',
        찌: 'stew',
        치: 'cheese',
        초: 'chocolate',
        체: 'cherry',
      }),
    },
    {
      description: 'ㅅ, ㅆ, ㄹ 소리를 따라 해요.',
      models: createModels({
        사: 'apple',
        소: 'cow',
        수: 'watermelon',
        시: 'clock',
        써: 'sled',
        라: 'ramen',
        로: 'robot',
        리: 'ribbon',
      }),
    },
  ],
});
