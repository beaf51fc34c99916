const { COLORS } = require('./colors');
const { drawDrop } = require('./marks');
const { PEOPLE } = require('./people');
const {
  drawCircle,
  drawDot,
  drawEllipse,
  drawLine,
  drawPath,
  removeOutline,
  transformLayers,
} = require('./shapes');

const drawThin = (...layers) => `<g stroke-width="1.1">${layers.join('')}</g>`;
const drawSymmetric = layer =>
  `${layer}<g transform="scale(-1 1)">${layer}</g>`;

// Eyes and brows describe the right half of the face.
const EYES = {
  open:
    removeOutline(drawEllipse(5.2, 1, 1.6, 2, COLORS.ink)) +
    drawDot(5.2, 0.2, 0.55, COLORS.white),
  closed: drawLine('M3 1Q5.3 3.4 7.6 1'),
  smiling: drawLine('M3 1.8Q5.3 -1.6 7.6 1.8'),
  squeezed: drawLine('M7.6 -0.8L3.4 1.2L7.6 2.6'),
  wide:
    drawThin(drawCircle(5.2, 0.6, 2.8, COLORS.white)) + drawDot(5.2, 0.6, 1.3),
  drooping:
    drawLine('M2.8 0.8H7.8') +
    removeOutline(drawPath('M3.6 1a1.7 1.8 0 0 0 3.4 0Z', COLORS.ink)),
  spiral: drawLine(
    'M5.2 1a0.7 0.7 0 0 1 1.3 0a1.5 1.5 0 0 1 -3 0a2.3 2.3 0 0 1 4.6 0',
    COLORS.ink,
    0.9,
  ),
};
const BROWS = {
  worried: drawLine('M2.8 -4Q5 -2.4 8 -2.2', COLORS.ink, 1.2),
  angry: drawLine('M2.2 -1.2L8 -3.8', COLORS.ink, 1.7),
};
const MOUTHS = {
  smile: drawLine('M-3.2 6.2Q0 9.4 3.2 6.2'),
  grin:
    drawThin(drawPath('M-4.4 5.4H4.4C4 11.8 -4 11.8 -4.4 5.4Z', COLORS.mouth)) +
    removeOutline(drawEllipse(0, 8.8, 2, 0.9, COLORS.blush)),
  open: drawThin(drawEllipse(0, 7.6, 2.7, 2.9, COLORS.mouth)),
  round: drawThin(drawCircle(0, 7.5, 1.5, COLORS.mouth)),
  flat: drawLine('M-2.4 7.4H2.4'),
  frown: drawLine('M-3.4 8.6Q0 5 3.4 8.6'),
  wavy: drawLine('M-4 7.8l2 -1.4l2 1.4l2 -1.4l2 1.4'),
  wail: drawThin(
    drawPath('M-4 9.8C-4 3.6 4 3.6 4 9.8Q0 8.8 -4 9.8Z', COLORS.mouth),
  ),
  teeth:
    drawThin(drawPath('M-5.6 5H5.6C5.6 12.4 -5.6 12.4 -5.6 5Z', COLORS.white)) +
    drawLine('M-4.8 7.6H4.8M-2 5V10M2 5V10', COLORS.ink, 0.6),
  clenched:
    drawThin(drawPath('M-4.6 9.4Q-5 5.6 0 5.6Q5 5.6 4.6 9.4Z', COLORS.white)) +
    drawLine('M-1.6 5.8V9.2M1.6 5.8V9.2', COLORS.ink, 0.6),
  tongue:
    drawThin(drawPath('M-2.4 6.6V10a2.4 2.4 0 0 0 4.8 0V6.6Z', COLORS.red)) +
    drawLine('M-4 6.6H4'),
  licking:
    drawThin(drawPath('M0.6 7.8Q4 12.6 5.4 8.6L3.8 6.2Z', COLORS.red)) +
    drawLine('M-4 6Q0 9.6 4 6'),
};
const TEARS = drawSymmetric(drawLine('M6 3.4Q8 6 7.6 11', COLORS.blue, 2.6));
const TEARDROP = drawDrop(7.5, 6.4, 0.5);
const DEEP_BLUSH = drawSymmetric(
  drawDot(8, 5.6, 3, COLORS.blush) +
    drawLine('M7.2 4.4l-0.8 2.4M9.4 4.4l-0.8 2.4', COLORS.red, 0.8),
);
const PUFFED_CHEEKS = drawSymmetric(
  drawPath('M12.5 2.5C17 6 14 13 6.5 11.2', COLORS.skin) +
    drawDot(9.2, 6.2, 3.4, COLORS.blush) +
    drawLine('M3.8 5.6Q2.6 7.4 3.8 9.2', COLORS.ink, 1),
);

const EXPRESSIONS = {
  smile: [EYES.open, MOUTHS.smile],
  happy: [EYES.smiling, MOUTHS.grin],
  eager: [EYES.open, MOUTHS.grin],
  content: [EYES.smiling, MOUTHS.smile],
  calm: [EYES.closed, MOUTHS.smile],
  neutral: [EYES.open, MOUTHS.flat],

  openMouth: [EYES.open, MOUTHS.open],
  singing: [EYES.smiling, MOUTHS.open],
  blowing: [EYES.closed, MOUTHS.round],
  curious: [EYES.open, MOUTHS.round],
  puffed: [EYES.open, MOUTHS.flat + PUFFED_CHEEKS],
  teeth: [EYES.open, MOUTHS.teeth],
  tasty: [EYES.smiling, MOUTHS.licking],
  teasing: [EYES.squeezed, MOUTHS.tongue],
  disgusted: [EYES.squeezed + BROWS.worried, MOUTHS.tongue],
  sour: [EYES.squeezed, MOUTHS.wavy],
  worried: [EYES.open + BROWS.worried, MOUTHS.frown],
  sad: [EYES.open + BROWS.worried, MOUTHS.frown + TEARDROP],
  crying: [EYES.closed + BROWS.worried, MOUTHS.wail + TEARS],
  pain: [EYES.squeezed + BROWS.worried, MOUTHS.wail],
  straining: [EYES.squeezed, MOUTHS.clenched],
  angry: [EYES.open + BROWS.angry, MOUTHS.frown],
  shouting: [EYES.open + BROWS.angry, MOUTHS.wail],
  scared: [EYES.wide + BROWS.worried, MOUTHS.clenched],
  surprised: [EYES.wide, MOUTHS.open],
  sleepy: [EYES.closed, MOUTHS.open],
  tired: [EYES.drooping + BROWS.worried, MOUTHS.wail],
  bored: [EYES.drooping, MOUTHS.flat],
  shy: [EYES.closed + BROWS.worried, MOUTHS.smile + DEEP_BLUSH],
  dizzy: [EYES.spiral, MOUTHS.wavy],
};

const GLASSES = drawLine(
  'M-1.2 0.4H1.2M1.2 0.8a4 3.8 0 1 0 8 0a4 3.8 0 1 0 -8 0M-1.2 0.8a4 3.8 0 1 0 -8 0a4 3.8 0 1 0 8 0',
  COLORS.ink,
  0.8,
);
const WRINKLES = drawSymmetric(
  drawLine('M4.8 5.6Q6.6 7 6.2 9.2M10 1.4L11.4 2.2', COLORS.brown, 0.7),
);

/**
 * Draws a head 26 units wide at `scale` 1, centred on `x`, `y`.
 * `person` is a key of PEOPLE, `face` a key of EXPRESSIONS; `turn` runs from -1 (left) to 1 (right).
 */
function drawHead({
  person = 'boy',
  face = 'smile',
  turn = 0,
  skin = COLORS.skin,
  ...transform
}) {
  const { hair, backHair, hairColor, hasGlasses, hasWrinkles } = PEOPLE[person];
  const [eye, mouth] = EXPRESSIONS[face];
  const features = [
    drawSymmetric(drawDot(8 - Math.abs(turn) * 1.4, 5, 1.9, COLORS.blush)),
    hasWrinkles ? WRINKLES : '',
    drawSymmetric(eye),
    drawLine('M-0.7 3.6Q0 4.3 0.7 3.6', COLORS.brown, 0.9),
    hasGlasses ? GLASSES : '',
    mouth,
  ];
  return transformLayers(
    transform,
    backHair && drawPath(backHair, hairColor),
    turn < 0.9 && drawCircle(13, 2, 2.7, skin),
    turn > -0.9 && drawCircle(-13, 2, 2.7, skin),
    drawEllipse(0, 0, 13, 12.5, skin),
    drawPath(hair, hairColor),
    `<g transform="translate(${turn * 3} 0)">${features.join('')}</g>`,
  );
}

module.exports = { drawHead };
