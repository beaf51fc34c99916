import { attachCopula } from '../../../domain/grammar';
import {
  createPictureVisual,
  createShapeLayer,
  createShapeVisual,
  createVisual,
  PALETTE,
} from '../../visuals';
import { defineMatchActivity } from '../kinds';
import { createOption, shuffleOthers } from '../options';

const SHAPE_NAMES = {
  circle: '동그라미',
  triangle: '세모',
  rectangle: '네모',
  star: '별',
  heart: '하트',
  cross: '십자',
  crescent: '달',
  arrow: '화살표',
  semicircle: '반원',
  hexagon: '육각형',
};
const SHAPES = Object.keys(SHAPE_NAMES);
const BASIC_SHAPES = SHAPES.slice(0, 5);
const COLORS = ['red', 'yellow', 'green', 'blue', 'purple', 'orange'];
const ROTATIONS = [-45, -30, 30, 45, 100, 200];

const OBJECT_SHAPES = {
  soccer_ball: 'circle',
  basketball: 'circle',
  cookie: 'circle',
  wheel: 'circle',
  doughnut: 'circle',
  rice_ball: 'triangle',
  triangular_ruler: 'triangle',
  pizza: 'triangle',
  window: 'rectangle',
  framed_picture: 'rectangle',
  calendar: 'rectangle',
  envelope: 'rectangle',
};

function createShapeChoices(shape, shapes, options, random) {
  const createShapeOption = name =>
    createOption(name, SHAPE_NAMES[name], createShapeVisual(name, options));
  return {
    text: '같은 모양을 찾아요',
    answer: createShapeOption(shape),
    answerText: attachCopula(`${SHAPE_NAMES[shape]} 모양`),
    distractors: shuffleOthers(shapes, shape, random).map(createShapeOption),
  };
}

/** `getSampleOptions(random, otherColor)` returns how the sample differs from the choices. */
function createShapeLevel(description, shapes, getSampleOptions) {
  return {
    description,
    listTargets: () => shapes,
    createQuestion(shape, { random }) {
      const [color, otherColor] = random.pickMany(COLORS, 2);
      const fill = PALETTE[color];
      return {
        key: `${shape}:${color}`,
        sample: createShapeVisual(shape, {
          fill,
          ...getSampleOptions(random, PALETTE[otherColor]),
        }),
        ...createShapeChoices(shape, shapes, { fill }, random),
      };
    },
  };
}

export default defineMatchActivity({
  id: 'visual-shape',
  area: 'visual',
  title: '모양 맞추기',
  cover: createVisual([
    createShapeLayer('triangle', {
      x: 50,
      y: 28,
      size: 46,
      fill: PALETTE.orange,
    }),
    createShapeLayer('circle', { x: 25, y: 74, size: 42, fill: PALETTE.red }),
    createShapeLayer('rectangle', {
      x: 75,
      y: 74,
      size: 40,
      radius: 4,
      fill: PALETTE.blue,
    }),
  ]),
  guide: {
    goal: '색, 크기, 방향이 달라져도 같은 모양임을 알아봐요.',
    script: [
      '“위에 있는 모양을 봐” 하고 말한 뒤 조용히 기다려요.',
      '위 모양의 테두리를 손가락으로 천천히 따라 그려 주세요.',
    ],
    fading:
      '손을 잡고 테두리를 따라 그리다가, 어른만 그리고, 나중에는 위 모양을 가리키기만 해요.',
    followUp:
      '모양 끼우기 장난감을 하거나 집에서 동그란 것과 네모난 것을 함께 찾아봐요.',
  },
  levels: [
    createShapeLevel(
      '기본 모양 다섯 가지에서 똑같은 것을 찾아요.',
      BASIC_SHAPES,
      () => ({}),
    ),
    createShapeLevel(
      '색이 달라도 같은 모양을 찾아요.',
      BASIC_SHAPES,
      (_, fill) => ({ fill }),
    ),
    createShapeLevel(
      '열 가지 모양에서 색과 크기가 달라도 같은 것을 찾아요.',
      SHAPES,
      (_, fill) => ({ fill, size: 42 }),
    ),
    createShapeLevel(
      '돌려 놓은 모양과 같은 것을 찾아요.',
      SHAPES.filter(shape => shape !== 'circle'),
      (random, fill) => ({
        fill,
        size: 66,
        rotation: random.pickOne(ROTATIONS),
      }),
    ),
    {
      description: '물건을 보고 닮은 모양을 찾아요.',
      allowsPhotos: false,
      listTargets: () => Object.keys(OBJECT_SHAPES),
      createQuestion: (pictureId, { random }) => ({
        key: pictureId,
        sample: createPictureVisual(pictureId),
        ...createShapeChoices(
          OBJECT_SHAPES[pictureId],
          BASIC_SHAPES,
          { fill: PALETTE.dot },
          random,
        ),
        text: '닮은 모양을 찾아요',
      }),
    },
  ],
});
