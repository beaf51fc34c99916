import {
  attachCopula,
  attachParticle,
  formatCount,
  formatSinoNumeral,
} from '../../../domain/grammar';
import {
  createPairVisual,
  createPictureLayer,
  createPictureVisual,
  createShapeLayer,
  createTextLayer,
  createVisual,
  embedVisual,
  listRange,
  PALETTE,
} from '../../visuals';
import { parseLexemes } from '../concepts';
import { listCountingWords, pickNeighborNumbers } from '../counting';
import { defineMatchActivity } from '../kinds';
import {
  createChoices,
  createOption,
  listPairs,
  shuffleOthers,
} from '../options';

const COINS = [10, 50, 100, 500];
const NOTES = [1000, 5000, 10000, 50000];
const FACES = ['number', 'picture'];
const NOTE_VALUE = 1000;
const GOODS = parseLexemes(
  'milk juice bread ice_cream cookie chocolate doughnut notebook socks balloon',
);

const formatWon = value => `${formatSinoNumeral(value)} 원`;

function createMoneyOption([value, face]) {
  return createOption(
    `${value}:${face}`,
    formatWon(value),
    createPictureVisual(`won_${value}_${face}`),
  );
}

/** Distractors are of the same form as `value`, and the other form fills the fifth choice. */
function createMoneyChoices(value, face, random) {
  const [sameForm, otherForm] = COINS.includes(value)
    ? [COINS, NOTES]
    : [NOTES, COINS];
  const otherValues = [
    ...shuffleOthers(sameForm, value, random),
    random.pickOne(otherForm),
  ];
  return {
    answerText: attachCopula(formatWon(value)),
    ...createChoices(
      [value, face],
      listPairs(otherValues, [face]),
      createMoneyOption,
    ),
  };
}

function createIdenticalLevel(description, values) {
  return {
    description,
    listTargets: () => listPairs(values, FACES),
    createQuestion: ([value, face], { random }) => ({
      text: `${attachCopula(formatWon(value))}. 같은 돈을 찾아요`,
      sample: createMoneyOption([value, face]).visual,
      ...createMoneyChoices(value, face, random),
    }),
  };
}

function createOtherFaceQuestion([value, face], { random }) {
  return {
    text: `${attachCopula(formatWon(value))}. 뒤집은 모습을 찾아요`,
    sample: createMoneyOption([value, FACES.find(other => other !== face)])
      .visual,
    ...createMoneyChoices(value, face, random),
  };
}

/** Up to five notes: one column for three or fewer, otherwise two. All notes have the same size. */
function createNotesVisual(count) {
  const columnCount = count > 3 ? 2 : 1;
  const rowCount = Math.ceil(count / columnCount);
  return createVisual(
    listRange(0, count - 1).map(step =>
      createPictureLayer(`won_${NOTE_VALUE}_number`, {
        x: 50 + ((step % columnCount) - (columnCount - 1) / 2) * 50,
        y: 50 + (Math.floor(step / columnCount) - (rowCount - 1) / 2) * 30,
        width: 49,
        height: 26.5,
        crop: { left: 0, top: 0.23, width: 1, height: 0.54 },
        step,
      }),
    ),
  );
}

function createPriceTag(count) {
  return createVisual([
    createShapeLayer('rectangle', {
      width: 112,
      height: 44,
      radius: 10,
      fill: PALETTE.blank,
      stroke: PALETTE.ink,
    }),
    createTextLayer(`${count},000원`, { size: 26 }),
  ]);
}

function createPaymentLevel(description, maxCount, createQuestion) {
  return {
    description,
    listTargets: () => GOODS,
    createQuestion(good, context) {
      const count = context.random.nextInteger(1, maxCount);
      const { priceVisual, ...question } = createQuestion(
        `${attachParticle(good.lemma, '은/는')} ${attachCopula(formatWon(count * NOTE_VALUE))}`,
        count,
      );
      return {
        key: `${good.id}:${count}`,
        sample: createVisual(
          [
            createPictureLayer(good.pictureId, { size: 84 }),
            ...embedVisual(priceVisual, { x: 158, size: 100 }),
          ],
          2.2,
        ),
        answerText: `천 원짜리 ${attachCopula(formatCount(count, '장'))}`,
        ...question,
        ...createChoices(
          count,
          pickNeighborNumbers(count, [1, maxCount], context),
          value =>
            createOption(
              String(value),
              `천 원짜리 ${formatCount(value, '장')}`,
              createNotesVisual(value),
            ),
        ),
      };
    },
  };
}

export default defineMatchActivity({
  id: 'number-money',
  area: 'number',
  title: '돈을 찾아요',
  cover: createPairVisual('won_1000_number', 'won_500_number'),
  guide: {
    goal: '동전과 지폐를 구별하고, 값에 맞게 천 원짜리를 내요.',
    script: [
      '“어떤 돈일까?” 하고 아이가 살펴볼 때까지 기다려요.',
      '돈의 색과 크기, 숫자를 차례로 짚어 주세요.',
    ],
    fading:
      '진짜 돈을 화면 옆에 놓고 견주다가 차츰 치워요. 화면의 돈은 단순하게 그린 것이니 실물도 꼭 만져 봐요.',
    followUp: '가게에서 천 원짜리를 세어 내고 간식을 직접 사 봐요.',
  },
  levels: [
    createIdenticalLevel('똑같은 동전을 찾아요.', COINS),
    createIdenticalLevel('똑같은 지폐를 찾아요.', NOTES),
    {
      description: '동전과 지폐의 반대쪽 면을 찾아요.',
      listTargets: () => listPairs([...COINS, ...NOTES], FACES),
      createQuestion: createOtherFaceQuestion,
    },
    createPaymentLevel(
      '그림을 보고 천 원짜리를 세 장까지 똑같이 내요.',
      3,
      (price, count) => ({
        text: `${price}. 그림과 똑같이 돈을 내요`,
        narration: listCountingWords(count),
        priceVisual: createNotesVisual(count),
      }),
    ),
    createPaymentLevel(
      '값을 듣고 천 원짜리를 다섯 장까지 내요.',
      5,
      (price, count) => ({
        text: `${price}. 알맞은 돈을 내요`,
        helpCues: [
          {
            speech: `${price}. 천 원짜리 ${formatCount(count, '장')}을 내요`,
            isSlow: true,
          },
        ],
        priceVisual: createPriceTag(count),
      }),
    ),
  ],
});
