import {
  getPhotoSize,
  separateMarkers,
  toDisplayPosition,
  toPhotoPoint,
} from '../../src/domain/sceneLayout';
import {
  addHotspot,
  EMPTY_SCENE,
  findSceneError,
  getSceneTitle,
  MAX_HOTSPOT_COUNT,
  replacePhoto,
} from '../../src/domain/scenes';

const BOX = { width: 300, height: 300 };
const MARKER_SIZE = 56;

const createScene = (...words) => ({
  ...EMPTY_SCENE,
  hotspots: words.map((word, index) => ({
    id: String(index),
    word,
    x: 0.25,
    y: 0,
  })),
});

describe('scene layout', () => {
  it('swaps the sides of a photo that is rotated by 90 degrees', () => {
    expect(getPhotoSize({ aspectRatio: 2, rotation: 90 }, BOX)).toEqual({
      width: 150,
      height: 300,
    });
  });

  it('moves the top left corner to the top right in a clockwise rotation', () => {
    expect(toDisplayPosition({ x: 0, y: 0 }, BOX, 90)).toEqual({
      x: 300,
      y: 0,
    });
  });

  it.each([0, 90, 180, 270])(
    'shows a hotspot where it was tapped at %i degrees',
    rotation => {
      const position = { x: 75, y: 150 };
      expect(
        toDisplayPosition(toPhotoPoint(position, BOX, rotation), BOX, rotation),
      ).toEqual(position);
    },
  );

  it('keeps a hotspot that is dragged off the photo on its edge', () => {
    expect(toPhotoPoint({ x: -40, y: 900 }, BOX, 0)).toEqual({ x: 0, y: 1 });
  });

  it('does not move markers that are apart', () => {
    const positions = [
      { x: 50, y: 50 },
      { x: 200, y: 60 },
    ];
    expect(separateMarkers(positions, BOX, MARKER_SIZE)).toEqual(positions);
  });

  it('separates markers that share a corner, inside the box', () => {
    const centers = separateMarkers(
      Array(MAX_HOTSPOT_COUNT).fill({ x: 0, y: 0 }),
      BOX,
      MARKER_SIZE,
    );
    const distances = centers.flatMap((first, index) =>
      centers
        .slice(index + 1)
        .map(second =>
          Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)),
        ),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SIZE);
    expect(Math.min(...centers.flatMap(({ x, y }) => [x, y]))).toBe(
      MARKER_SIZE / 2,
    );
  });
});

describe('scene draft', () => {
  it('adds no hotspot past the limit', () => {
    const scene = createScene(...Array(MAX_HOTSPOT_COUNT).fill('공'));
    expect(addHotspot(scene, { id: 'extra', x: 0, y: 0 })).toBe(scene);
  });

  it('keeps hotspots at their screen position when the photo is replaced', () => {
    const scene = replacePhoto(
      { ...createScene('공'), rotation: 90 },
      { mediaRef: 'media:new', aspectRatio: 1 },
    );
    expect(scene).toMatchObject({
      rotation: 0,
      hotspots: [{ word: '공', x: 1, y: 0.25 }],
    });
  });

  it.each([
    [[], 'noHotspot'],
    [['공', '  '], 'noWord'],
    [['공'], null],
  ])('validates the words %j as %s', (words, expectedError) => {
    expect(findSceneError(createScene(...words))).toBe(expectedError);
  });

  it('uses the first word for a blank title', () => {
    expect(getSceneTitle({ ...createScene(' 큰  공 '), title: ' ' })).toBe(
      '큰 공',
    );
  });
});
