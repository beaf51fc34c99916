const {
  COLORS,
  POSES,
  createSvg,
  drawArrow,
  drawBust,
  drawCircle,
  drawEmoji,
  drawFigure,
  drawLine,
  drawPath,
  drawRect,
  drawSpeechBubble,
  drawTube,
  drawWithReflection,
  fadeLayers,
  mirrorLayers,
  removeOutline,
  scaleFigure,
  transformLayers,
} = require('./parts');

const LAMP_FIGURES = {
  standing: 'M0 -3V3M-1.4 3V9M1.4 3V9M-3 -3V2.5M3 -3V2.5',
  walking: 'M0 -3V2L-4 9M0 2L3 5L4 9M0 -3L-4.5 2M0 -3L5 1',
};

function drawLamp(y, figure, color) {
  return transformLayers(
    { x: 36, y },
    drawRect(-13, -14, 26, 28, color ?? COLORS.hair, 4),
    color && [
      removeOutline(drawCircle(0, -8, 2.8, COLORS.white)),
      drawLine(LAMP_FIGURES[figure], COLORS.white, 2.8),
    ],
  );
}

/** A pedestrian signal with its red or its green lamp lit. */
function drawSignal(isGreen) {
  return [
    drawRect(19, 3, 34, 66, COLORS.darkGray, 6),
    drawLamp(20.5, 'standing', isGreen ? undefined : COLORS.darkRed),
    drawLamp(51.5, 'walking', isGreen ? COLORS.green : undefined),
  ];
}

function drawCrosswalk(left) {
  const stripes = [4, 18, 32, 46, 60]
    .filter(x => x >= left)
    .map(x => drawRect(x + 1, 60, 7, 8, COLORS.white, 0));
  return [
    drawRect(left, 58, 70 - left, 12, COLORS.darkGray),
    removeOutline(stripes),
  ];
}

const SCENES = {
  signal_red: drawSignal(false),
  signal_green: drawSignal(true),
  scene_wait_at_curb: [
    drawCrosswalk(32),
    drawRect(2, 62, 30, 8, COLORS.paleGray),
    transformLayers(
      { y: -4 },
      scaleFigure(18, 0.9, drawFigure({ face: 'neutral' })),
    ),
    drawCircle(52, 28, 16, COLORS.darkRed),
    drawEmoji('✋🏻', 52, 28, 30),
  ],
  scene_raise_hand: [
    drawCrosswalk(2),
    transformLayers(
      { y: -2 },
      scaleFigure(
        30,
        0.92,
        drawFigure({
          ...POSES.getWalking(36),
          rightArm: '52,26 54,9 open -90',
        }),
      ),
    ),
  ],
  scene_look_both_ways: [
    scaleFigure(36, 0.86, drawBust({ face: 'curious', turn: 1 })),
    drawEmoji('🚗', 61, 45, 24),
    mirrorLayers(drawEmoji('🚙', 61, 45, 24)),
    drawCrosswalk(2),
    drawArrow('18,24 3,24'),
    drawArrow('54,24 69,24'),
  ],
  scene_hold_hands: [
    drawFigure({ x: 22, person: 'mother', rightArm: '33,39 39,46' }),
    scaleFigure(
      53,
      0.74,
      drawFigure({ face: 'happy', leftArm: '26,40 18,38' }),
    ),
  ],
  scene_seat_belt: [
    drawRect(22, 3, 28, 24, COLORS.darkGray, 7),
    drawRect(10, 26, 52, 43, COLORS.darkGray, 8),
    drawBust({ face: 'content' }),
    drawTube('M55 31L24 64H49', COLORS.night, 5, 'butt'),
    drawRect(19, 59, 10, 9, COLORS.red),
  ],
  scene_helmet: transformLayers(
    { y: 3 },
    drawBust({ leftArm: '12,46 19,33 point -50', rightArm: '52,55 54,62' }),
    drawLine('M21 22Q24 40 36 40T51 22', COLORS.night, 1.8),
    drawPath('M17 21C14 -7 58 -7 55 21Q36 13 17 21Z', COLORS.yellow),
    drawLine('M28 5L26 12M36 3V11M44 5L46 12', COLORS.ink, 2),
  ),
  scene_life_vest: [
    drawBust({ leftArm: '14,52 9,60', rightArm: '58,52 63,60' }),
    drawPath(
      'M21 68V46Q21 39 30 39L36 49L42 39Q51 39 51 46V68Z',
      COLORS.orange,
    ),
    drawLine('M36 49V68'),
    drawLine('M22 56H50M22 63H50', COLORS.night, 2.6, 'butt'),
    drawLine('M26 44V50M46 44V50', COLORS.white, 3),
  ],
  scene_handrail: [
    drawRect(3, 9, 45, 30, COLORS.paleBlue, 4),
    drawTube('M2 3H70', COLORS.gray, 2.6, 'butt'),
    drawTube('M57 4V70', COLORS.yellow, 4, 'butt'),
    drawBust({
      x: 26,
      turn: 1,
      rightArm: '46,54 56,42 fist 0',
      leftArm: '10,56 10,64',
    }),
  ],
  scene_cover_nose: [
    fadeLayers(drawEmoji('☁️', 12, 10, 28), drawEmoji('☁️', 61, 13, 28)),
    drawBust({
      face: 'worried',
      rightArm: '56,54 43,37 flat -150',
      held: drawRect(25, 28.5, 22, 13, COLORS.white, 4),
    }),
  ],
  scene_shout_fire: [
    drawBust({
      x: 24,
      face: 'shouting',
      leftArm: '5,54 14,36 flat -70',
      rightArm: '43,54 34,36 flat -110',
    }),
    drawCircle(56, 18, 15, COLORS.white),
    drawPath('M46 29L42 36L52 32.5', COLORS.white),
    drawEmoji('🔥', 56, 18, 28),
  ],
  scene_burning_pot: [
    drawEmoji('☁️', 14, 12, 28),
    drawEmoji('☁️', 59, 14, 28),
    drawEmoji('🔥', 36, 25, 50),
    drawTube('M12 42H60', COLORS.night, 2.6),
    drawRect(18, 38, 36, 18, COLORS.gray, 3),
    drawRect(6, 58, 60, 11, COLORS.darkGray, 2),
    [16, 36, 56].map(x => drawCircle(x, 63.5, 2.5, COLORS.white)),
  ],
  scene_tell_adult: [
    mirrorLayers(
      drawFigure({ x: 16, person: 'mother', turn: 1, face: 'neutral' }),
    ),
    scaleFigure(
      16,
      0.68,
      drawFigure({ turn: 1, face: 'openMouth', rightArm: '47,38 56,33 open' }),
    ),
    drawSpeechBubble(26, 12, 0.9),
  ],
  shop_clerk: drawBust({
    person: 'sister',
    shirt: COLORS.white,
    rightArm: '58,52 61,37 open -80',
    held: [
      drawPath('M27 41V50H24.5V69H47.5V50H45V41H42V50H30V41Z', COLORS.green),
      drawRect(29, 53, 14, 8, COLORS.yellow),
      drawLine('M32 57H40'),
    ],
  }),
  horn: [
    fadeLayers(drawEmoji('🐮', 36, 53, 46)),
    drawWithReflection(
      drawPath('M26 45C6 42 0 20 13 3C13 20 20 31 32 37Z', COLORS.amber),
      drawLine('M8 22L15 19M12 35L20 28', COLORS.brown, 1.4),
    ),
  ],
};

module.exports = Object.fromEntries(
  Object.entries(SCENES).map(([pictureId, layers]) => [
    pictureId,
    createSvg(layers),
  ]),
);
