/** Objects that can be drawn at any length with the same thickness. Each takes a length of 26-96 units. */
import { createShapeLayer, createVisual } from './layers';
import { createBandVisual } from './layouts';
import { PALETTE } from './palette';

function createPart(shape, options) {
  return createShapeLayer(shape, {
    stroke: PALETTE.outline,
    strokeWidth: 1.5,
    ...options,
  });
}

/** Returns evenly spaced centres of segments about `segmentLength` long that fill `length`. */
function listSegmentCenters(length, segmentLength) {
  const count = Math.round(length / segmentLength);
  return Array.from(
    { length: count },
    (_, index) => 50 - length / 2 + ((index + 0.5) * length) / count,
  );
}

function createPencil(length, fill) {
  const right = 50 + length / 2;
  return [
    createPart('triangle', {
      x: right - 7,
      width: 14,
      height: 16,
      rotation: 90,
      fill: PALETTE.floor,
    }),
    createPart('triangle', { x: right - 2, size: 5, rotation: 90, fill }),
    createPart('rectangle', {
      x: 43,
      width: length - 14,
      height: 14,
      radius: 1,
      fill,
    }),
  ];
}

function createScarf(length, fill) {
  return [
    ...[44, 48, 52, 56].map(y =>
      createPart('rectangle', { y, width: length, height: 0.1 }),
    ),
    createPart('rectangle', {
      width: length - 10,
      height: 19,
      radius: 3,
      fill,
    }),
    ...listSegmentCenters(length - 10, 14).map(x =>
      createPart('rectangle', {
        x,
        width: 4,
        height: 17.5,
        fill: PALETTE.paper,
        stroke: 'none',
      }),
    ),
  ];
}

function createRuler(length, fill) {
  return [
    createPart('rectangle', { width: length, height: 18, radius: 2, fill }),
    ...listSegmentCenters(length, 7).map(x =>
      createPart('rectangle', { x, y: 44.5, width: 0.1, height: 7 }),
    ),
  ];
}

function createTrain(length, fill) {
  const centers = listSegmentCenters(length, 19);
  const width = length / centers.length - 2;
  return [
    createPart('rectangle', {
      x: centers[0] - 3,
      y: 37,
      width: 5,
      height: 8,
      fill: PALETTE.outline,
    }),
    createPart('rectangle', { y: 55, width: length - 6, height: 1 }),
    ...centers.flatMap(x => [
      createPart('rectangle', { x, y: 49, width, height: 18, radius: 3, fill }),
      createPart('rectangle', {
        x,
        y: 46.5,
        width: width - 7,
        height: 6,
        radius: 1,
        fill: PALETTE.paper,
      }),
      ...[-4.5, 4.5].map(offset =>
        createPart('circle', {
          x: x + offset,
          y: 59,
          size: 5,
          fill: PALETTE.outline,
        }),
      ),
    ]),
  ];
}

function createCaterpillar(length, fill) {
  const centers = listSegmentCenters(length - 4, 11);
  const headX = centers[0];
  return [
    ...[...centers]
      .reverse()
      .map((x, index) =>
        createPart('circle', { x, y: 50 + (index % 2) * 2, size: 15, fill }),
      ),
    ...[-3, 3].flatMap(offset => [
      createPart('rectangle', {
        x: headX + offset,
        y: 41,
        width: 0.1,
        height: 6,
        rotation: offset * 6,
      }),
      createPart('circle', {
        x: headX + offset,
        y: 49,
        size: 1.5,
        fill: PALETTE.outline,
      }),
    ]),
  ];
}

const BUILDERS = {
  pencil: createPencil,
  scarf: createScarf,
  ruler: createRuler,
  train: createTrain,
  caterpillar: createCaterpillar,
};

export const LONG_OBJECT_IDS = Object.keys(BUILDERS);

export function createLongObjectVisual(objectId, length, fill) {
  return createBandVisual(createVisual(BUILDERS[objectId](length, fill)), 2.5);
}
