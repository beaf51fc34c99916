import {
  createCountingRowsVisual,
  createGridVisual,
  createNumeralVisual,
  createPictureVisual,
  createScatterVisual,
} from '../../visuals';
import {
  createCountChoices,
  dealCountedObjects,
  listCountingWords,
} from '../counting';
import { defineCountActivity } from '../kinds';

function createLevel(
  description,
  range,
  { isNarrated = false, isScattered = false } = {},
) {
  return {
    description,
    allowsPhotos: false,
    listTargets: ({ random }) => dealCountedObjects(range, random),
    createQuestion([object, count], context) {
      const unit = createPictureVisual(object.pictureId);
      return {
        key: `${object.id}:${count}`,
        text: `모두 몇 ${object.counter}일까요?`,
        narration: listCountingWords(count),
        isNarrated,
        sample: isScattered
          ? createScatterVisual(unit, count, context.random)
          : createCountingRowsVisual(unit, count),
        ...createCountChoices(count, object.counter, range, context),
      };
    },
  };
}

export default defineCountActivity({
  id: 'number-count',
  area: 'number',
  title: '모두 몇 개일까요',
  cover: createGridVisual(
    [...Array(3).fill(createPictureVisual('apple')), createNumeralVisual(3)],
    2,
  ),
  guide: {
    goal: '하나씩 짚어 세고, 마지막에 센 수가 전체 개수임을 알아요.',
    script: [
      '“하나씩 세어 보자” 하고 아이가 짚는 것을 지켜봐요.',
      '소리에 맞춰 그림을 하나씩 함께 짚어요.',
    ],
    fading:
      '손을 잡고 세다가 첫 번째만 함께 짚고, 나중에는 아이 혼자 세게 해요.',
    followUp: '간식을 접시에 하나씩 놓으며 세고 “모두 몇 개야?” 하고 물어봐요.',
  },
  levels: [
    createLevel('셋까지 함께 세는 소리를 듣고 골라요.', [1, 3], {
      isNarrated: true,
    }),
    createLevel('다섯까지 함께 세는 소리를 듣고 골라요.', [1, 5], {
      isNarrated: true,
    }),
    createLevel('다섯까지 혼자 세어요.', [1, 5]),
    createLevel('줄지어 놓인 것을 여섯부터 열까지 세어요.', [6, 10]),
    createLevel('흩어져 있는 것을 열까지 세어요.', [3, 10], {
      isScattered: true,
    }),
  ],
});
