import { formatCount } from '../../../domain/grammar';
import {
  createCardVisual,
  createClusterVisual,
  createDiagonalVisual,
  createPictureVisual,
  listRange,
} from '../../visuals';
import { COUNTABLE_OBJECTS } from '../counting';
import { defineListenActivity } from '../kinds';
import { createChoices, createOption, dealVariants } from '../options';

const MAX_COUNT = 9;
const MIXED_SIZES = [24, 28, 32];
const MOST = { attributive: '많은', predicate: '많아요', direction: -1 };
const FEWEST = { attributive: '적은', predicate: '적어요', direction: 1 };

/** Returns the answer's count, then the others: consecutive, and starting `gap` away from it. */
function pickCounts({ direction }, gap, { choiceCount, random }) {
  const span = gap + choiceCount - 2;
  const lowest = random.nextInteger(1, Math.min(3, MAX_COUNT - span));
  const count = direction > 0 ? lowest : lowest + span;
  return [
    count,
    ...listRange(gap, span).map(distance => count + direction * distance),
  ];
}

function createLevel(
  description,
  comparisons,
  gap,
  { hasMixedSizes = false } = {},
) {
  return {
    description,
    allowsPhotos: false,
    listTargets: ({ random }) =>
      dealVariants(COUNTABLE_OBJECTS, comparisons, random),
    createQuestion([object, comparison], context) {
      const [count, ...otherCounts] = pickCounts(comparison, gap, context);
      const degree = context.choiceCount === 2 ? '더' : '제일';
      const unit = createPictureVisual(object.pictureId);
      return {
        key: `${object.id}:${comparison.attributive}`,
        text: `${degree} ${comparison.attributive} 것을 찾아요`,
        answerText: `이쪽이 ${degree} ${comparison.predicate}`,
        ...createChoices(count, otherCounts, value =>
          createOption(
            String(value),
            `${object.lemma} ${formatCount(value, object.counter)}`,
            createClusterVisual(
              unit,
              value,
              hasMixedSizes ? context.random.pickOne(MIXED_SIZES) : undefined,
            ),
          ),
        ),
      };
    },
  };
}

export default defineListenActivity({
  id: 'number-compare',
  area: 'number',
  title: '많아요, 적어요',
  cover: createDiagonalVisual(
    ...[9, 2].map(count =>
      createCardVisual(
        createClusterVisual(createPictureVisual('cookie'), count),
      ),
    ),
  ),
  guide: {
    goal: '묶음을 견주어 보고 ‘많다’와 ‘적다’의 뜻을 알아요.',
    script: [
      '“하나씩 다 보자” 하고 모든 묶음을 볼 때까지 기다려요.',
      '‘많은’은 팔을 벌려, ‘적은’은 손을 모아 몸짓과 함께 말해 주세요.',
    ],
    fading: '몸짓을 점점 작게 하다가 말만 들려줘요.',
    followUp: '간식을 두 접시에 다르게 담고 어느 쪽이 많은지 골라 봐요.',
  },
  levels: [
    createLevel('차이가 큰 묶음에서 많은 것을 찾아요.', [MOST], 5),
    createLevel('두 개 차이가 나는 묶음에서 많은 것을 찾아요.', [MOST], 2),
    createLevel('적은 것을 찾아요.', [FEWEST], 3),
    createLevel('많은 것인지 적은 것인지 듣고 찾아요.', [MOST, FEWEST], 2),
    createLevel('크기가 달라도 한 개 차이를 가려요.', [MOST, FEWEST], 1, {
      hasMixedSizes: true,
    }),
  ],
});
