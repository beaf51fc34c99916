import { createPictureVisual } from '../../visuals';
import { defineSequenceActivity } from '../kinds';
import { createOrderLevel, createRoutineLevel } from './routineLevels';

const taskId = 'handwashing';

export default defineSequenceActivity({
  id: 'daily-handwashing',
  area: 'daily',
  title: '손 씻기 순서',
  cover: createPictureVisual('step_handwashing_rub'),
  guide: {
    goal: '손 씻기의 단계를 알아보고 순서를 익혀요.',
    script: [
      '그림 띠를 함께 보고 아이가 고를 때까지 기다려요.',
      '그림을 왼쪽부터 짚으며 손동작을 흉내 내고, 빈칸에서 멈춰요.',
    ],
    fading: '손동작을 함께 하다가, 그림만 짚어 주고, 나중에는 빈칸만 가리켜요.',
    followUp:
      '그림을 고르는 것과 실제로 하는 것은 달라요. ‘일과’의 ‘순서’에서 손 씻기를 보며 세면대에서 직접 씻어 봐요.',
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
    createRoutineLevel('네 단계에서 빠진 곳을 옷 입기 그림 사이에서 찾아요.', {
      taskId,
      stepCounts: [4],
      otherTaskId: 'dressing',
    }),
    createRoutineLevel('대여섯 단계를 살펴보고 아직 나오지 않은 것을 찾아요.', {
      taskId,
      repeatsShownStep: true,
      stepCounts: [5, 6],
      otherTaskId: 'dressing',
    }),
    createOrderLevel(
      '손 씻기 그림끼리 견주어 순서에 맞는 것을 찾아요.',
      taskId,
    ),
  ],
});
