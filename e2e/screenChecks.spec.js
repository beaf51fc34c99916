import { expect, test } from '@playwright/test';
import { findScreenProblems } from './support/screenChecks';

const BUTTON_STYLE = 'width: 60px; height: 60px';

const CASES = [
  [
    'accepts a labelled button with legible text',
    `<button style="${BUTTON_STYLE}">Go</button>`,
    [],
  ],
  [
    'finds a small target',
    '<button style="width: 60px; height: 30px">Go</button>',
    ['target is 60x30, under 44: Go'],
  ],
  [
    'finds a control with no label',
    `<button style="${BUTTON_STYLE}"></button>`,
    [expect.stringContaining('no label')],
  ],
  [
    'finds faint text on a gradient',
    '<p style="color: #fff; background: linear-gradient(#999, #999)">Faint</p>',
    ['contrast is 2.85, under 4.5: Faint'],
  ],
  [
    'finds clipped text',
    '<p style="width: 20px; overflow: hidden">Clipped</p>',
    ['text clipped or overflowing: Clipped'],
  ],
  [
    'finds a Korean word that breaks across lines',
    '<p style="width: 1px; word-break: break-all">하루콩</p>',
    ['word broken across lines: 하루콩'],
  ],
  [
    'finds overlapping texts',
    '<div style="height: 0">First</div><div>Second</div>',
    ['texts overlap: First / Second'],
  ],
  [
    'ignores what a dialog covers',
    '<button>Go</button><div style="position: fixed; inset: 0; background: #0008"></div>',
    [],
  ],
];

for (const [title, html, expected] of CASES) {
  test(title, async ({ page }) => {
    await page.setContent(html);

    expect(await findScreenProblems(page)).toEqual(expected);
  });
}
