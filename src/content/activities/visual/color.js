import { attachCopula } from '../../../domain/grammar';
import { createGridVisual, createShapeVisual, PALETTE } from '../../visuals';
import {
  COLOR_NAMES,
  createTintedVisual,
  OBJECT_COLORS,
  TINTABLE_OBJECTS,
} from '../colors';
import { defineMatchActivity } from '../kinds';
import {
  createChoices,
  createOption,
  listPairs,
  shuffleOthers,
} from '../options';

const COLORS = Object.keys(COLOR_NAMES);
const SWATCH_SHAPES = ['circle', 'rectangle'];

const SHADE_NAMES = ['연한', '보통', '진한'];
const SHADES = {
  red: ['#FFC4BF', '#EF4A3F', '#8A1410'],
  blue: ['#BFE0FF', '#2F8CF0', '#0D3480'],
  green: ['#C5EFBE', '#3DB556', '#11532A'],
  purple: ['#E6CCF7', '#A45BDB', '#4C1878'],
};

function createSwatch(shape, fill) {
  return createShapeVisual(shape, {
    fill,
    radius: 14,
    stroke: 'none',
    size: 86,
  });
}

function createQuestion(color, otherColors, sample, createColorVisual) {
  return {
    text: '같은 색을 찾아요',
    sample,
    answerText: attachCopula(COLOR_NAMES[color]),
    ...createChoices(color, otherColors, name =>
      createOption(name, COLOR_NAMES[name], createColorVisual(PALETTE[name])),
    ),
  };
}

function createSwatchLevel(description, colors) {
  return {
    description,
    listTargets: () => colors,
    createQuestion(color, { random }) {
      const shape = random.pickOne(SWATCH_SHAPES);
      const createColorVisual = fill => createSwatch(shape, fill);
      return {
        key: `${color}:${shape}`,
        ...createQuestion(
          color,
          shuffleOthers(colors, color, random),
          createColorVisual(PALETTE[color]),
          createColorVisual,
        ),
      };
    },
  };
}

/** `pickChoiceObject(sampleObject, random)` is called once per choice. */
function createObjectLevel(description, pickChoiceObject) {
  return {
    description,
    listTargets: () => OBJECT_COLORS,
    createQuestion(color, { random }) {
      const object = random.pickOne(TINTABLE_OBJECTS);
      return {
        key: `${color}:${object.id}`,
        ...createQuestion(
          color,
          shuffleOthers(OBJECT_COLORS, color, random),
          createTintedVisual(object, PALETTE[color]),
          tint => createTintedVisual(pickChoiceObject(object, random), tint),
        ),
      };
    },
  };
}

function createShadeOption([color, shade]) {
  const label = `${SHADE_NAMES[shade]} ${COLOR_NAMES[color]}`;
  return createOption(
    `${color}:${shade}`,
    label,
    createSwatch('circle', SHADES[color][shade]),
  );
}

function createShadeQuestion([color, shade], { random }) {
  const otherShades = shuffleOthers([0, 1, 2], shade, random);
  const otherColor = shuffleOthers(Object.keys(SHADES), color, random)[0];
  const distractors = listPairs([color], otherShades).concat(
    listPairs([otherColor], [shade, otherShades[0]]),
  );
  return {
    text: '똑같은 색을 찾아요',
    sample: createShadeOption([color, shade]).visual,
    answerText: `똑같은 ${attachCopula(COLOR_NAMES[color])}`,
    ...createChoices([color, shade], distractors, createShadeOption),
  };
}

export default defineMatchActivity({
  id: 'visual-color',
  area: 'visual',
  title: '같은 색 찾기',
  cover: createGridVisual(
    COLORS.slice(0, 4).map(color => createSwatch('circle', PALETTE[color])),
    2,
  ),
  guide: {
    goal: '모양과 상관없이 색이 같은 것을 찾아요. 색 이름을 몰라도 할 수 있어요.',
    script: [
      '“이 색이랑 같은 색은 어디 있지?” 하고 기다려요.',
      '위의 색을 짚고, 아래 색과 하나씩 견주어 보게 해 주세요.',
    ],
    fading:
      '같은 색 물건을 화면 옆에 대 주다가 차츰 치워요. 특정 색만 계속 헷갈리면 보호자와 색각 검사를 의논해요.',
    followUp: '블록이나 크레파스를 같은 색끼리 통에 담아 봐요.',
  },
  levels: [
    createSwatchLevel(
      '뚜렷이 다른 다섯 가지 색에서 찾아요.',
      COLORS.slice(0, 5),
    ),
    createSwatchLevel('아홉 가지 색에서 찾아요.', COLORS),
    createObjectLevel('색만 다른 같은 물건 중에서 찾아요.', object => object),
    createObjectLevel(
      '물건이 달라도 같은 색을 찾아요.',
      (object, random) => shuffleOthers(TINTABLE_OBJECTS, object, random)[0],
    ),
    {
      description: '연한 색과 진한 색을 가려서 찾아요.',
      listTargets: () => listPairs(Object.keys(SHADES), [0, 1, 2]),
      createQuestion: createShadeQuestion,
    },
  ],
});
