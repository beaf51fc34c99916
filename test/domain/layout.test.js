import { getGridLayout } from '../../src/domain/gridLayout';
import { getFittedFontSize } from '../../src/domain/textFit';

describe('getGridLayout', () => {
  const PHONE = {
    width: 350,
    height: 500,
    gap: 10,
    pagerHeight: 56,
    minCellWidth: 150,
    minCellHeight: 150,
  };

  it('fills one page when every item fits', () => {
    expect(getGridLayout({ ...PHONE, itemCount: 4 })).toEqual({
      columnCount: 2,
      cellWidth: 170,
      cellHeight: 245,
      pageSize: 4,
      pageCount: 1,
    });
  });

  it('keeps room for the page buttons when the items overflow', () => {
    expect(getGridLayout({ ...PHONE, itemCount: 7 })).toEqual({
      columnCount: 2,
      cellWidth: 170,
      cellHeight: 212,
      pageSize: 4,
      pageCount: 2,
    });
  });

  it('shows one item a page in a box smaller than a cell', () => {
    expect(
      getGridLayout({ ...PHONE, width: 100, height: 140, itemCount: 3 })
        .pageCount,
    ).toBe(3);
  });
});

describe('getFittedFontSize', () => {
  const STYLE = { fontSize: 40, lineSpacing: 1.25 };

  it('keeps the size of text that fits', () => {
    expect(getFittedFontSize('물', { ...STYLE, width: 100 })).toBe(40);
  });

  it('shrinks until the longest word fits one line', () => {
    expect(getFittedFontSize('물 안녕하세요', { ...STYLE, width: 92 })).toBe(
      20,
    );
  });

  it('shrinks until the lines fit the height', () => {
    expect(
      getFittedFontSize('사과 사과', { ...STYLE, width: 80, height: 75 }),
    ).toBe(30);
  });
});
