import {
  formatReadAloudText,
  getWorksheetLayout,
} from '../../src/domain/worksheets';

const getStageSize = itemCount => ({
  width: 694,
  height: 886 / itemCount - 60,
});

function getLayout({ sampleRatio, choiceRatio = 1, choiceCount }) {
  const item = {
    sample: sampleRatio ? { aspectRatio: sampleRatio } : null,
    choices: Array(choiceCount).fill({ visual: { aspectRatio: choiceRatio } }),
  };
  return getWorksheetLayout(Array(5).fill(item), getStageSize);
}

describe('getWorksheetLayout', () => {
  it('keeps five items when a square sample fits beside the choices', () => {
    const layout = getLayout({ sampleRatio: 1, choiceCount: 5 });
    expect(layout.items).toHaveLength(5);
    expect(layout).toMatchObject({ isStacked: false, columnCount: 5 });
  });

  it('puts a wide sample above the choices, on a page of fewer items', () => {
    const layout = getLayout({ sampleRatio: 7, choiceCount: 5 });
    expect(layout.items).toHaveLength(3);
    expect(layout.isStacked).toBe(true);
  });

  it('wraps wide choices onto a second row', () => {
    expect(getLayout({ choiceRatio: 2.5, choiceCount: 5 }).columnCount).toBe(3);
  });

  it('keeps an item whose removal would not enlarge the pictures', () => {
    const layout = getLayout({
      sampleRatio: 2.4,
      choiceRatio: 2.44,
      choiceCount: 5,
    });
    expect(layout.items).toHaveLength(4);
  });

  it('keeps a stacked sample inside the stage', () => {
    const { sampleSize } = getLayout({ sampleRatio: 9, choiceCount: 5 });
    expect(sampleSize.width).toBeLessThan(694);
  });
});

describe('formatReadAloudText', () => {
  it('keeps the word that the screen only speaks', () => {
    const cues = [{ speech: '잘 들어요' }, { pauseMs: 400 }, { speech: '공' }];
    expect(formatReadAloudText(cues)).toBe('잘 들어요. 공.');
  });

  it('joins narrated steps with commas', () => {
    const cues = [
      { speech: '하나', step: 0 },
      { speech: '둘', step: 1 },
      { speech: '모두 몇 개일까요?' },
    ];
    expect(formatReadAloudText(cues)).toBe('하나, 둘. 모두 몇 개일까요?');
  });
});
