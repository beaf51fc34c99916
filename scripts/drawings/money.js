/** Simplified Korean coins and notes. Colour, relative size and motif follow the real ones. */
const { createSvg } = require('./parts');

const DIGIT_PATHS = {
  0: 'M3 0C-.6 0-.6 11 3 11S6.6 0 3 0Z',
  1: 'M1.2 2L3.6 0V11',
  5: 'M5.3 0H1.3L.8 4.7C7 2.5 7.2 13 .5 10.3',
};
const DIGIT_ADVANCE = 8;
const DIGIT_HEIGHT = 11;

const COINS = [
  {
    value: 10,
    radius: 23,
    fill: '#E3A06C',
    motif:
      '<path d="M36 19v6M31 29l2-4h6l2 4zM32 29v6h8v-6M25 39l4-4h14l4 4zM29 39v7m7-7v7m7-7v7M25 50v-4h22v4z"/>',
  },
  {
    value: 50,
    radius: 26,
    fill: '#E6E3D6',
    motif:
      '<path d="M30 53Q27 24 38 22q8 0 10 14M30 53q-2-12-9-17m9 17q4-10 12-11" fill="none"/>' +
      [
        [34, 21],
        [40, 20],
        [45, 24],
        [41, 27],
        [49, 30],
        [44, 33],
        [48, 38],
      ]
        .map(([x, y]) => `<ellipse cx="${x}" cy="${y}" rx="1.8" ry="2.8"/>`)
        .join(''),
  },
  {
    value: 100,
    radius: 30,
    fill: '#D3D8DE',
    motif:
      '<path d="M20 54q2-10 16-10t16 10q-16 9-32 0z"/><circle cx="36" cy="34" r="9"/>' +
      '<path d="M27 30v-6h3q0-8 6-8t6 8h3v6zM27 27h-7m25 0h7M33 41l3 8 3-8M32.5 34v.5m7-.5v.5"/>',
  },
  {
    value: 500,
    radius: 34,
    fill: '#D3D8DE',
    motif:
      '<path d="M33 38Q30 22 45 14q4 12-1 24M32 42q-2 10 6 16 7-7 5-16"/>' +
      '<path d="M12 33l7-2q4 0 5 4 3 3 12 1t16 6q-20 6-29-3l-4-5z"/><path d="M50 42l12 3m-13-2l10 6"/>',
  },
];

const NOTES = [
  {
    value: 1000,
    fill: '#A9CDF2',
    motif: '<path d="M10 45V36h16v9M6 36l6-7h12l6 7zM18 45v-6"/>',
  },
  {
    value: 5000,
    fill: '#F7B892',
    motif:
      '<circle cx="17" cy="38" r="8"/><path d="M17 30q-6 8 0 16 6-8 0-16q0-4 5-4"/>',
  },
  {
    value: 10000,
    fill: '#A9DDA5',
    motif:
      '<circle cx="17" cy="34" r="8"/><path d="M9 34h16M17 26q-7 8 0 16 7-8 0-16M17 42v4m-5 0h10"/>',
  },
  {
    value: 50000,
    fill: '#F8DF7C',
    motif:
      '<path d="M10 46q4-12 15-19" /><circle cx="13" cy="33" r="3.5"/><circle cx="22" cy="38" r="3.5"/><circle cx="22" cy="28" r="3"/>',
  },
];

const PORTRAIT =
  '<path d="M46 48q1-8 9-8t9 8z"/><circle cx="55" cy="35" r="6"/><path d="M49 32q0-8 6-8t6 8z" fill="#555"/>';

function drawNumber(value, x, y, scale) {
  const digits = [...String(value)];
  const left = x - ((digits.length * DIGIT_ADVANCE - 2) * scale) / 2;
  const paths = digits.map(
    (digit, index) =>
      `<path transform="translate(${index * DIGIT_ADVANCE})" d="${DIGIT_PATHS[digit]}"/>`,
  );
  return `<g fill="none" stroke-width="1.7" transform="translate(${left} ${y - (DIGIT_HEIGHT * scale) / 2}) scale(${scale})">${paths.join('')}</g>`;
}

function drawWhiteFilled(body) {
  return createSvg(`<g fill="#fff" stroke-width="1.5">${body}</g>`);
}

function drawCoin({ radius, fill }, face) {
  return drawWhiteFilled(
    `<circle cx="36" cy="36" r="${radius}" fill="${fill}" stroke-width="2"/>` +
      `<circle cx="36" cy="36" r="${radius - 3.5}" fill="none" stroke-opacity=".3"/>${face}`,
  );
}

function drawNote({ value, fill }, motif, numberX) {
  return drawWhiteFilled(
    `<rect x="1.5" y="19" width="69" height="34" rx="3" fill="${fill}" stroke-width="2"/>${motif}` +
      drawNumber(value, numberX, 36, value >= 10000 ? 0.95 : 1.15),
  );
}

module.exports = Object.fromEntries([
  ...COINS.flatMap(coin => [
    [
      `won_${coin.value}_number`,
      drawCoin(coin, drawNumber(coin.value, 36, 36, 1.75)),
    ],
    [`won_${coin.value}_picture`, drawCoin(coin, coin.motif)],
  ]),
  ...NOTES.flatMap(note => [
    [`won_${note.value}_number`, drawNote(note, PORTRAIT, 25)],
    [`won_${note.value}_picture`, drawNote(note, note.motif, 49)],
  ]),
]);
