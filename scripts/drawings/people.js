const {
  COLORS,
  createSvg,
  drawBust,
  drawDot,
  drawFigure,
  drawHead,
  drawLine,
  drawObserver,
  drawRect,
  drawSnore,
  drawTube,
  fadeLayers,
  scaleFigure,
  transformLayers,
} = require('./parts');

const FACE_PEOPLE = ['boy', 'girl', 'father', 'grandmother'];
const EMOTIONS = [
  'happy',
  'sad',
  'angry',
  'scared',
  'surprised',
  'sleepy',
  'calm',
  'shy',
];

const EMOTION_MARKS = { sleepy: drawSnore(63, 9, 0.8) };

const createFace = (person, emotion) =>
  createSvg(
    drawHead({
      x: 36,
      y: 40,
      scale: person === 'girl' ? 1.6 : 1.8,
      person,
      face: emotion,
    }),
    EMOTION_MARKS[emotion],
  );

/** A relative beside the faded main character, whose height shows who is older. */
const createSibling = (person, siblingScale, childScale) =>
  createSvg(
    fadeLayers(scaleFigure(15, childScale, drawFigure())),
    scaleFigure(
      47,
      siblingScale,
      drawFigure({ person, rightArm: '49,37 53,28 open' }),
    ),
  );

module.exports = {
  person_boy: createSvg(drawBust()),
  person_girl: createSvg(drawBust({ person: 'girl' })),
  person_mother: createSvg(
    drawBust({
      person: 'mother',
      held: [
        drawLine('M30 42Q36 52 42 42', COLORS.yellow),
        drawDot(36, 48, 2, COLORS.yellow),
      ],
    }),
  ),
  person_father: createSvg(drawBust({ person: 'father' })),
  person_grandmother: createSvg(
    drawBust({ person: 'grandmother', face: 'content' }),
  ),
  person_grandfather: createSvg(
    drawBust({
      person: 'grandfather',
      rightArm: '52,58 59,53',
      held: drawTube('M56 52Q64 45 64 54V69', COLORS.wood, 2),
    }),
  ),
  person_older_brother: createSibling('brother', 1, 0.66),
  person_older_sister: createSibling('sister', 1, 0.66),
  person_younger_sibling: createSibling('baby', 0.72, 0.95),
  person_teacher: createSvg(
    drawRect(30, 6, 40, 36, COLORS.wood, 2),
    drawRect(33, 9, 34, 30, '#2F6B4F', 1),
    drawLine('M49 16H56Q56 22 50 25M60 14V27M60 20H63', COLORS.white),
    drawObserver({
      person: 'teacher',
      rightArm: '43,57 51,49',
      held: drawTube('M51 49L59 33', COLORS.white, 0.8),
    }),
  ),
  person_friend: createSvg(
    scaleFigure(20, 0.82, drawBust({ face: 'happy', tilt: 6 })),
    scaleFigure(
      49,
      0.82,
      drawBust({
        person: 'friend',
        face: 'happy',
        tilt: -6,
        rightArm: '54,54 56,41 open',
      }),
    ),
  ),
  person_family: createSvg(
    transformLayers(
      { x: -5, y: 2, scale: 0.72 },
      drawBust({ person: 'father' }),
    ),
    transformLayers(
      { x: 25, y: 2, scale: 0.72 },
      drawBust({ person: 'mother' }),
    ),
    scaleFigure(36, 0.6, drawBust({ face: 'happy' })),
  ),
  ...Object.fromEntries(
    FACE_PEOPLE.flatMap(person =>
      EMOTIONS.map(emotion => [
        `face_${person}_${emotion}`,
        createFace(person, emotion),
      ]),
    ),
  ),
};
