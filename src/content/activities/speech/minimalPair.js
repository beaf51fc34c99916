import { attachCopula } from '../../../domain/grammar';
import { createPairVisual } from '../../visuals';
import { defineListenActivity } from '../kinds';
import { shuffleOthers } from '../options';
import { createPictureOption } from '../playOptions';

/** Each set maps words that sound alike to their pictures. A word's own set supplies its first distractors. */
function createContrastLevel(description, sets) {
  const listWords = set =>
    Object.entries(set).map(([word, pictureId]) => ({ word, pictureId, set }));
  return {
    description,
    listTargets: () => sets.flatMap(listWords),
    allowsPhotos: false,
    createQuestion({ word, pictureId, set }, { random }) {
      const similarWords = random.shuffle(
        listWords(set).filter(other => other.word !== word),
      );
      const otherWords = shuffleOthers(sets, set, random).map(otherSet =>
        random.pickOne(listWords(otherSet)),
      );
      return {
        text: '잘 듣고 찾아요',
        cues: [
          { speech: '잘 듣고 찾아요' },
          { pauseMs: 400 },
          { speech: word },
          { pauseMs: 600 },
          { speech: word },
        ],
        answer: createPictureOption(pictureId, word),
        answerText: attachCopula(word),
        distractors: [...similarWords, ...otherWords].map(other =>
          createPictureOption(other.pictureId, other.word),
        ),
      };
    },
  };
}

export default defineListenActivity({
  id: 'speech-minimal-pair',
  area: 'speech',
  title: '닮은 말 찾기',
  cover: createPairVisual('bear', 'soccer_ball'),
  guide: {
    goal: '소리 하나만 다른 낱말을 귀로 구별해요. 그림의 이름을 아는지 먼저 확인해 주세요.',
    script: [
      '주변을 조용히 하고 끝까지 듣도록 기다려요.',
      '기기 소리가 흐리면 입 모양을 보여 주며 직접 말해 주세요.',
    ],
    fading:
      '입 모양을 보여 주며 말하다가, 입을 가리고 말하고, 나중에는 앱의 소리만 듣게 해요.',
    followUp: '곰 인형과 공을 놓고 “곰 주세요”, “공 주세요” 놀이를 해요.',
  },
  levels: [
    createContrastLevel('코와 코끼리처럼 길이가 다른 말을 구별해요.', [
      { 코: 'body_nose', 코끼리: 'elephant' },
      { 소: 'cow', 소방차: 'fire_engine' },
      { 해: 'sun', 해바라기: 'sunflower' },
      { 비: 'rain', 비행기: 'airplane' },
      { 달: 'moon', 달팽이: 'snail' },
      { 공: 'ball', 공룡: 'dinosaur' },
      { 양: 'sheep', 양말: 'socks' },
      { 새: 'bird', 새우: 'shrimp' },
    ]),
    createContrastLevel('발과 불처럼 모음이 다른 말을 구별해요.', [
      { 발: 'body_foot', 불: 'fire', 별: 'star', 벌: 'bee' },
      { 말: 'horse', 물: 'water' },
      { 달: 'moon', 돌: 'rock' },
      { 소: 'cow', 새: 'bird' },
      { 곰: 'bear', 감: 'persimmon', 김: 'dried_seaweed' },
      { 손: 'body_hand', 산: 'mountain' },
    ]),
    createContrastLevel('말과 발처럼 첫소리가 다른 말을 구별해요.', [
      { 말: 'horse', 발: 'body_foot', 달: 'moon' },
      { 물: 'water', 불: 'fire' },
      { 공: 'ball', 종: 'bell' },
      { 새: 'bird', 해: 'sun', 배: 'pear' },
      { 눈: 'body_eye', 문: 'door' },
      { 소: 'cow', 초: 'candle' },
    ]),
    createContrastLevel('곰과 공처럼 받침이 다른 말을 구별해요.', [
      { 곰: 'bear', 공: 'ball' },
      { 발: 'body_foot', 밥: 'rice' },
      { 문: 'door', 물: 'water' },
      { 달: 'moon', 닭: 'chicken' },
      { 돌: 'rock', 돈: 'money' },
      { 코: 'body_nose', 콩: 'beans' },
      { 소: 'cow', 손: 'body_hand' },
    ]),
    createContrastLevel('불, 뿔, 풀처럼 소리의 세기가 다른 말을 구별해요.', [
      { 불: 'fire', 뿔: 'horn', 풀: 'glue' },
      { 발: 'body_foot', 팔: 'body_arm' },
      { 공: 'ball', 콩: 'beans' },
      { 방: 'bedroom', 빵: 'bread' },
      { 자: 'ruler', 차: 'car' },
    ]),
  ],
});
