import { createPairVisual, createPictureVisual } from '../../visuals';
import { CONCEPTS, pickSameCategory, pickUnrelated } from '../concepts';
import { defineRecallActivity } from '../kinds';
import { createNounChoices } from '../options';

const VIEWING_MS = 1500;
const TEXT = '잘 보고 기억해요. 같은 그림을 찾을 거예요';

function createLevel(description, recallDelayMs, pickDistractors) {
  return {
    description,
    listTargets: () => CONCEPTS,
    createQuestion: (concept, context) => ({
      text: TEXT,
      cues: [{ speech: TEXT }, { pauseMs: VIEWING_MS }],
      sample: createPictureVisual(concept.pictureId),
      recallDelayMs,
      ...createNounChoices(concept, pickDistractors(concept, context)),
    }),
  };
}

export default defineRecallActivity({
  id: 'visual-recall',
  area: 'visual',
  title: '방금 본 그림 찾기',
  cover: createPairVisual('eyes', 'strawberry'),
  guide: {
    goal: '방금 본 그림을 잠깐 기억했다가 다시 찾아요.',
    script: [
      '그림이 보일 때 “잘 봐” 하고, 사라진 뒤에는 말을 걸지 않아요.',
      '그림이 다시 나오면 아이가 보고 있는지 살펴 주세요.',
    ],
    fading:
      '그림이 보이는 동안 이름을 함께 말하다가, 아이 혼자 보고 기억하게 해요.',
    followUp:
      '장난감 하나를 보여 주고 수건으로 덮은 뒤, 같은 장난감을 골라 보게 해요.',
  },
  levels: [
    createLevel('그림이 사라지자마자 찾아요.', 0, pickUnrelated),
    createLevel('1초 동안 기억했다가 찾아요.', 1000, pickUnrelated),
    createLevel('3초 동안 기억했다가 찾아요.', 3000, pickUnrelated),
    createLevel(
      '3초 뒤에 종류가 같은 그림 중에서 찾아요.',
      3000,
      pickSameCategory,
    ),
    createLevel(
      '5초 뒤에 종류가 같은 그림 중에서 찾아요.',
      5000,
      pickSameCategory,
    ),
  ],
});
