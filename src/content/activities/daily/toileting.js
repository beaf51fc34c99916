import { createPairVisual } from '../../visuals';
import { defineSequenceActivity } from '../kinds';
import { createOrderLevel, createRoutineLevel } from './routineLevels';

const taskId = 'toileting';

export default defineSequenceActivity({
  id: 'daily-toileting',
  area: 'daily',
  title: '화장실 순서',
  cover: createPairVisual('toilet', 'toilet_paper'),
  guide: {
    goal: '화장실에 들어가서 손을 씻고 나올 때까지의 순서를 익혀요.',
    script: [
      '담담한 목소리로 그림 띠를 함께 보고 기다려요.',
      '집에서 쓰는 말로 한 칸씩 읽어 주고, 빈칸에서 멈춰요.',
    ],
    fading:
      '모든 칸을 읽어 주다가, 빈칸 바로 앞만 읽고, 나중에는 기다리기만 해요.',
    followUp:
      '그림을 고르는 것과 실제로 하는 것은 달라요. ‘일과’의 ‘순서’에서 화장실 가기를 보며 직접 해 봐요.',
    taskId,
  },
  levels: [
    createRoutineLevel('세 단계의 마지막을 놀이 그림 사이에서 찾아요.', {
      taskId,
      stepCounts: [3],
      isLastBlank: true,
    }),
    createRoutineLevel('세 단계 가운데 빠진 곳을 채워요.', {
      taskId,
      stepCounts: [3],
    }),
    createRoutineLevel('다섯 단계 가운데 빠진 곳을 채워요.', {
      taskId,
      stepCounts: [5],
    }),
    createRoutineLevel('예닐곱 단계를 살펴보고 아직 나오지 않은 것을 찾아요.', {
      taskId,
      stepCounts: [6, 7],
      otherTaskId: 'toothbrushing',
      repeatsShownStep: true,
    }),
    createOrderLevel('화장실 그림끼리 견주어 순서에 맞는 것을 찾아요.', taskId),
  ],
});
