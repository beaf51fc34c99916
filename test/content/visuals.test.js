import {
  createPictureLayer,
  createPictureVisual,
  createRowVisual,
  createShapeLayer,
  createStripVisual,
  embedVisual,
  getShapePath,
  getUncroppedFrame,
  listPictureIds,
  listVisibleLayers,
} from '../../src/content/visuals';

const createFruitRow = options =>
  createRowVisual(
    ['apple', 'banana', 'grapes'].map(id => createPictureVisual(id)),
    options,
  );

test('scales and centres an embedded visual', () => {
  const [layer] = embedVisual(createPictureVisual('apple', { size: 80 }), {
    x: 20,
    y: 30,
    size: 50,
  });

  expect(layer).toMatchObject({ x: 20, y: 30, width: 40, height: 40 });
});

test('wraps a strip of six cells into two rows of three', () => {
  expect(createStripVisual(Array(6).fill(null)).aspectRatio).toBe(1.5);
});

test('maps a shape outline into the frame of its layer', () => {
  const layer = createShapeLayer('triangle', { x: 25, y: 25, size: 50 });

  expect(getShapePath(layer)).toBe('M25,2 L50,46 L0,46 Z');
});

test('offsets a cropped picture so that its frame shows the cropped region', () => {
  const crop = { left: 0.5, top: 0.5, width: 0.5, height: 0.5 };

  expect(
    getUncroppedFrame(createPictureLayer('apple', { size: 40, crop })),
  ).toEqual({ left: -40, top: -40, width: 80, height: 80 });
});

test('rings the layers of the active step', () => {
  const layers = listVisibleLayers(createFruitRow(), 1);

  expect(layers.at(-1)).toMatchObject({ type: 'shape', x: 150, y: 50 });
});

test('hides layers until their step is active', () => {
  const layers = listVisibleLayers(
    createFruitRow({ isHiddenUntilStep: true }),
    1,
  );

  expect(listPictureIds({ layers })).toEqual(['apple', 'banana']);
});

test('draws every layer when no step is active', () => {
  const layers = listVisibleLayers(
    createFruitRow({ isHiddenUntilStep: true }),
    null,
  );

  expect(layers.map(layer => layer.pictureId)).toEqual([
    'apple',
    'banana',
    'grapes',
  ]);
});
