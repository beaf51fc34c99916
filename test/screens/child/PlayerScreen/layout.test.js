import {
  getCardLayout,
  getChoiceLayout,
  getStageLayout,
} from '../../../../src/screens/child/PlayerScreen/layout';

const GRID_SIZES = [
  { width: 328, height: 190 },
  { width: 358, height: 420 },
  { width: 490, height: 200 },
  { width: 1148, height: 400 },
];

describe('getChoiceLayout', () => {
  it.each(
    GRID_SIZES.flatMap(size =>
      [2, 3, 4, 5].flatMap(count =>
        [1, 3].map(aspectRatio => ({ ...size, count, aspectRatio })),
      ),
    ),
  )(
    'fits $count targets of ratio $aspectRatio and at least 56 dp in $width x $height',
    request => {
      const { columnCount, gap, tileWidth, tileHeight } =
        getChoiceLayout(request);
      const rowCount = Math.ceil(request.count / columnCount);

      expect(columnCount * (tileWidth + gap) - gap).toBeLessThanOrEqual(
        request.width,
      );
      expect(rowCount * (tileHeight + gap) - gap).toBeLessThanOrEqual(
        request.height,
      );
      expect(Math.min(tileWidth, tileHeight)).toBeGreaterThanOrEqual(56);
    },
  );

  it.each([
    [2, 2],
    [3, 2],
    [4, 2],
  ])('arranges %i choices in %i columns on a phone', (count, expected) => {
    expect(
      getChoiceLayout({ count, aspectRatio: 1, width: 358, height: 420 })
        .columnCount,
    ).toBe(expected);
  });
});

describe('getStageLayout', () => {
  it.each([
    [812, 260, true],
    [358, 640, false],
    [1148, 640, false],
  ])('on a %i x %i stage, isSideBySide is %s', (width, height, expected) => {
    expect(
      getStageLayout({ width, height, hasSample: true }).isSideBySide,
    ).toBe(expected);
  });
});

describe('getCardLayout', () => {
  it('gives a picture strip the full width of the card', () => {
    const layout = getCardLayout({
      width: 358,
      height: 240,
      aspectRatio: 4,
      textScale: 1,
    });

    expect(layout.pictureSize.width).toBe(334);
  });

  it('puts a square sample beside the text on a low card', () => {
    expect(
      getCardLayout({ width: 328, height: 140, aspectRatio: 1, textScale: 2 })
        .isStacked,
    ).toBe(false);
  });
});
