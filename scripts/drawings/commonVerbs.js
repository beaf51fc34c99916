const {
  COLORS,
  POSES,
  createSvg,
  drawArrow,
  drawBook,
  drawBubble,
  drawBust,
  drawChair,
  drawCircle,
  drawCrayon,
  drawDrop,
  drawEmoji,
  drawFigure,
  drawFoam,
  drawGlass,
  drawNote,
  drawPersonInBed,
  drawRect,
  drawRiceBowl,
  drawSink,
  drawSnore,
  drawSpeedLines,
  drawSpoon,
  drawTable,
  drawTube,
  drawWithReflection,
} = require('./parts');

// Each of these actions is drawn with three actors, for "who is doing what" items.
const ACTIONS = {
  eat: person =>
    drawBust({
      person,
      x: 33,
      face: 'openMouth',
      rightArm: '56,56 55,41',
      held: [
        drawTable(63),
        drawRiceBowl(31, 56, 1.2),
        drawSpoon(39, 35, 1.1, 18),
      ],
      leftArm: '14,55 16,62',
    }),
  drink: person => [
    drawBust({
      person,
      x: 29,
      face: 'blowing',
      turn: 1,
      rightArm: '47,64 57,56',
      held: [
        drawGlass(48, 48, 1.45),
        drawTube('M49 44L46 33H35', COLORS.red, 1),
      ],
    }),
    drawDrop(60, 14, 1.2),
  ],
  sleep: person => [
    drawPersonInBed({ person, face: 'calm' }),
    drawSnore(55, 17, 1.3),
  ],
  wash: person => [
    drawBust({
      person,
      face: 'content',
      leftArm: '17,57 31,53 open -35',
      rightArm: '55,57 41,53 open -145',
      held: drawSink(36, 61, 0.95),
    }),
    drawFoam(36, 54, 1.1),
    drawBubble(10, 42, 0.9),
    drawBubble(62, 40, 1),
    drawBubble(63, 27, 0.6),
    drawDrop(8, 29, 0.8),
  ],
  read: person =>
    drawBust({
      person,
      leftArm: '13,56 16,60 fist 0',
      rightArm: '59,56 56,60 fist 180',
      held: drawBook(36, 54, 1.15),
    }),
  run: person => [
    drawFigure({ ...POSES.getRunning(38), person, face: 'eager' }),
    drawSpeedLines(10, 32, 1.2),
  ],
  sit: person => [
    drawChair(29, 54),
    drawFigure({ ...POSES.getSitting(29), person }),
    drawArrow('9,26 9,50'),
  ],
  draw: person =>
    drawBust({
      person,
      x: 26,
      turn: 1,
      leftArm: '8,56 8,64',
      rightArm: '38,58 44,50',
      held: [
        drawTube('M47 50L43 68M62 50L66 68', COLORS.wood, 1.6),
        drawRect(42, 15, 28, 35, COLORS.white),
        drawEmoji('🌻', 58, 29, 25),
        drawCrayon(53, 42, 0.75, -135),
      ],
    }),
  cry: person => [
    drawBust({
      person,
      face: 'crying',
      leftArm: '15,53 22,39',
      rightArm: '57,53 50,39',
    }),
    drawWithReflection(drawDrop(8, 28, 0.9, 50), drawDrop(7, 40, 0.8, 25)),
  ],
  sing: person => [
    drawBust({
      person,
      x: 29,
      face: 'singing',
      rightArm: '52,60 45,51',
      held: [
        drawTube('M39 43L48 55', COLORS.night, 2.6),
        drawCircle(37.5, 41, 4.6, COLORS.gray),
      ],
    }),
    drawNote(61, 14, 1.1),
    drawNote(63, 36, 0.8),
  ],
};

module.exports = Object.fromEntries(
  Object.entries(ACTIONS).flatMap(([verb, drawAction]) => [
    [`verb_${verb}`, createSvg(drawAction('boy'))],
    [`verb_${verb}_girl`, createSvg(drawAction('girl'))],
    [`verb_${verb}_grandmother`, createSvg(drawAction('grandmother'))],
  ]),
);
