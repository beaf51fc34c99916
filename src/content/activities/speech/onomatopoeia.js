import { createPairVisual } from '../../visuals';
import { defineImitateActivity } from '../openEndedKinds';

function createModels(rows) {
  return rows.map(([utterance, pictureId, soundId, motion]) => ({
    utterance,
    pictureId,
    soundId,
    motion,
  }));
}

export default defineImitateActivity({
  id: 'speech-onomatopoeia',
  area: 'speech',
  title: '흉내 말 놀이',
  cover: createPairVisual('cow', 'musical_note'),
  guide: {
    goal: '감탄사와 흉내 말로 소리를 주고받는 즐거움을 느껴요.',
    script: [
      '소리를 함께 듣고, ‘네 차례’에는 기대하는 표정으로 기다려요.',
      '몸짓을 곁들여 한 번 더 재미있게 들려주세요.',
      '앞부분만 말하고 멈춰서 아이가 잇도록 기다려요.',
      '몸짓과 소리를 함께 해요. 어떤 소리든 반갑게 받아 주세요.',
    ],
    fading:
      '몸짓과 소리를 함께 하다가, 몸짓만 보여 주고, 나중에는 그림만 보고 기다려요.',
    followUp: '동물 인형이나 장난감 자동차로 놀면서 같은 흉내 말을 주고받아요.',
  },
  levels: [
    {
      description: '와, 우와 같은 감탄사를 따라 해요.',
      models: createModels([
        ['와', 'party', 'applause'],
        ['우와', 'rainbow', 'sparkle', 'pulse'],
        ['오', 'gift'],
        ['야호', 'mountain', 'sparkle', 'pulse'],
        ['아야', 'bandage', 'pop', 'sway'],
        ['아하', 'light_bulb', 'sparkle', 'pulse'],
      ]),
    },
    {
      description: '음매, 빵빵처럼 입술로 내는 흉내 말을 따라 해요.',
      models: createModels([
        ['음매', 'cow', 'cow'],
        ['빵빵', 'car', 'car', 'travel'],
        ['멍멍', 'dog', 'dog'],
        ['매애', 'sheep', 'sheep'],
        ['삐약삐약', 'chick', 'bird'],
        ['붕붕', 'bee', 'whoosh', 'float'],
        ['부엉부엉', 'owl', 'owl', 'sway'],
        ['뿌우', 'ship', 'ship', 'travel'],
      ]),
    },
    {
      description: '똑똑, 꿀꿀처럼 혀끝과 혀뿌리로 내는 흉내 말을 따라 해요.',
      models: createModels([
        ['똑똑', 'door', 'door', 'pulse'],
        ['꿀꿀', 'pig', 'boing'],
        ['꽥꽥', 'duck', 'duck', 'sway'],
        ['둥둥', 'drum', 'drum'],
        ['땡땡', 'bell', 'bell', 'sway'],
        ['꼬꼬', 'chicken', 'chicken'],
        ['통통', 'basketball', 'boing'],
        ['까악까악', 'crow', 'crow', 'float'],
      ]),
    },
    {
      description: '칙칙폭폭, 짹짹처럼 ㅈ, ㅉ, ㅊ이 든 흉내 말을 따라 해요.',
      models: createModels([
        ['칙칙폭폭', 'train', 'train', 'travel'],
        ['짹짹', 'bird', 'bird', 'float'],
        ['찍찍', 'mouse', 'pop'],
        ['찰칵', 'camera', 'camera', 'pulse'],
        ['치카치카', 'toothbrush', 'maracas', 'sway'],
        ['깡충깡충', 'rabbit', 'boing'],
        ['반짝반짝', 'star', 'sparkle', 'pulse'],
      ]),
    },
    {
      description: '쌩쌩, 데굴데굴처럼 ㅅ, ㄹ이 든 긴 흉내 말을 따라 해요.',
      models: createModels([
        ['쌩쌩', 'wind', 'whoosh', 'travel'],
        ['데굴데굴', 'soccer_ball', 'boing', 'spin'],
        ['따르릉', 'telephone', 'telephone', 'sway'],
        ['부릉부릉', 'motorcycle', 'motorcycle', 'travel'],
        ['싹둑싹둑', 'scissors', 'pop', 'sway'],
        ['팔랑팔랑', 'butterfly', 'sparkle', 'float'],
        ['슝', 'rocket', 'whoosh', 'float'],
      ]),
    },
  ],
});
