import { getLexeme } from '../../lexicon';
import {
  createPairVisual,
  createPictureVisual,
  createStripVisual,
} from '../../visuals';
import { defineSequenceActivity } from '../kinds';
import { createNounChoices } from '../options';
import { createRoutineLevel } from './routineLevels';

const taskId = 'dressing';

const OUTFITS = [
  {
    weather: '눈이 오고 추워요',
    pictureId: 'snow',
    itemIds: ['coat', 'scarf', 'gloves'],
    unsuitableIds: ['shorts', 'sandals', 'swimsuit', 'crown', 'ring'],
  },
  {
    weather: '해가 쨍쨍 더워요',
    pictureId: 'sun',
    itemIds: ['t_shirt', 'shorts', 'sandals', 'sunglasses'],
    unsuitableIds: ['coat', 'scarf', 'gloves', 'boots', 'skates'],
  },
  {
    weather: '비가 와요',
    pictureId: 'rain',
    itemIds: ['coat', 'boots', 'umbrella'],
    unsuitableIds: ['sunglasses', 'swimsuit', 'crown', 'skates', 'ribbon'],
  },
];

const outfitLevel = {
  description: '날씨에 맞는 옷차림에서 빠진 것을 찾아요.',
  allowsPhotos: false,
  listTargets: () =>
    OUTFITS.flatMap(outfit =>
      outfit.itemIds.map(answerId => ({ ...outfit, answerId })),
    ),
  createQuestion(
    { weather, pictureId, itemIds, unsuitableIds, answerId },
    { random },
  ) {
    const wornIds = itemIds.filter(id => id !== answerId).slice(0, 2);
    return {
      key: `${pictureId}:${answerId}`,
      text: `${weather}. 무엇이 더 필요할까요?`,
      sample: createStripVisual([
        ...[pictureId, ...wornIds].map(id => createPictureVisual(id)),
        null,
      ]),
      narration: [
        weather,
        ...wornIds.map(id => getLexeme(id).lemma),
        '여기는?',
      ],
      ...createNounChoices(
        getLexeme(answerId),
        random.shuffle(unsuitableIds).map(getLexeme),
      ),
    };
  },
};

export default defineSequenceActivity({
  id: 'daily-dressing',
  area: 'daily',
  title: '옷 입기 순서',
  cover: createPairVisual('t_shirt', 'socks'),
  guide: {
    goal: '옷을 입는 순서를 익히고 날씨에 맞는 옷을 골라요.',
    script: [
      '그림 띠를 함께 보고 아이가 고를 때까지 기다려요.',
      '입는 시늉을 하며 한 칸씩 읽어 주고, 빈칸에서 멈춰요.',
    ],
    fading:
      '입는 시늉을 함께 하다가, 그림만 짚어 주고, 나중에는 기다리기만 해요.',
    followUp:
      '그림을 고르는 것과 실제로 하는 것은 달라요. 옷을 순서대로 놓고 ‘일과’의 ‘순서’에서 옷 입기를 보며 입어 봐요.',
    taskId,
  },
  levels: [
    createRoutineLevel('바지 다음 양말처럼 두 단계를 이어요.', {
      taskId,
      stepCounts: [2],
      isLastBlank: true,
    }),
    createRoutineLevel('세 단계의 마지막을 찾아요.', {
      taskId,
      stepCounts: [3],
      isLastBlank: true,
    }),
    createRoutineLevel('세 단계에서 빠진 곳을 이 닦기 그림 사이에서 찾아요.', {
      taskId,
      stepCounts: [3],
      otherTaskId: 'toothbrushing',
    }),
    createRoutineLevel('다섯 단계를 살펴보고 아직 나오지 않은 것을 찾아요.', {
      taskId,
      repeatsShownStep: true,
      stepCounts: [5],
      otherTaskId: 'toothbrushing',
    }),
    outfitLevel,
  ],
});
