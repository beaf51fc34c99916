import { attachCopula, formatCount } from '../../../domain/grammar';
import {
  createBandVisual,
  createClusterVisual,
  createDiagonalVisual,
  createDiceVisual,
  createPictureVisual,
  createRowVisual,
  createTenFrameVisual,
  DOT_VISUAL,
  listRange,
} from '../../visuals';
import {
  COUNTABLE_OBJECTS,
  dealCountedObjects,
  listCountingWords,
  pickNeighborNumbers,
} from '../counting';
import { defineMatchActivity } from '../kinds';
import { createChoices, createOption } from '../options';

const DISTANT_COUNTS = listRange(6, 9);

function createEnlargedCluster(unit, count) {
  return createBandVisual(createClusterVisual(unit, count), 2);
}

function createLevel({
  description,
  range,
  createLayout,
  createSampleLayout = createLayout,
  isObjectChanged = false,
  pickOtherCounts = pickNeighborNumbers,
}) {
  return {
    description,
    allowsPhotos: false,
    listTargets: ({ random }) => dealCountedObjects(range, random),
    createQuestion([object, count], context) {
      const sampleObject = isObjectChanged
        ? context.random.pickOne(
            COUNTABLE_OBJECTS.filter(other => other !== object),
          )
        : object;
      const unit = createPictureVisual(object.pictureId);
      return {
        key: `${object.id}:${count}`,
        text: '개수가 같은 것을 찾아요',
        narration: listCountingWords(count),
        sample: createSampleLayout(
          createPictureVisual(sampleObject.pictureId),
          count,
        ),
        answerText: `똑같이 ${attachCopula(formatCount(count, object.counter))}`,
        ...createChoices(count, pickOtherCounts(count, range, context), value =>
          createOption(
            String(value),
            formatCount(value, object.counter),
            createLayout(unit, value),
          ),
        ),
      };
    },
  };
}

export default defineMatchActivity({
  id: 'number-same-quantity',
  area: 'number',
  title: '같은 개수 찾기',
  cover: createDiagonalVisual(
    createDiceVisual(createPictureVisual('strawberry'), 3),
    createDiceVisual(DOT_VISUAL, 3),
  ),
  guide: {
    goal: '숫자를 몰라도 두 묶음의 개수가 같은지 알아봐요.',
    script: [
      '“위에 있는 만큼 있는 건 어디지?” 하고 기다려요.',
      '위 그림을 소리에 맞춰 하나씩 함께 짚어요.',
    ],
    fading:
      '함께 짚으며 세다가 어른은 소리만 내고, 나중에는 아이 혼자 살펴보게 해요.',
    followUp: '식탁에 앉은 사람 수만큼 숟가락을 놓아 봐요.',
  },
  levels: [
    createLevel({
      description: '하나나 둘을 훨씬 많은 묶음과 구별해요.',
      range: [1, 2],
      createLayout: createClusterVisual,
      createSampleLayout: createEnlargedCluster,
      pickOtherCounts: (count, range, { random }) =>
        random.shuffle(DISTANT_COUNTS),
    }),
    createLevel({
      description: '셋까지의 개수를 가까운 개수와 구별해요.',
      range: [1, 3],
      createLayout: createClusterVisual,
      createSampleLayout: createEnlargedCluster,
    }),
    createLevel({
      description: '주사위 모양으로 놓인 다섯까지의 개수를 맞춰요.',
      range: [1, 5],
      createLayout: createDiceVisual,
    }),
    createLevel({
      description: '물건과 놓인 모양이 달라도 같은 개수를 찾아요.',
      range: [1, 5],
      createLayout: createDiceVisual,
      createSampleLayout: (unit, count) =>
        createRowVisual(Array(count).fill(unit)),
      isObjectChanged: true,
    }),
    createLevel({
      description: '열 칸 틀에서 여섯부터 열까지의 개수를 맞춰요.',
      range: [6, 10],
      createLayout: (unit, count) => createTenFrameVisual(DOT_VISUAL, count),
      createSampleLayout: createTenFrameVisual,
    }),
  ],
});
