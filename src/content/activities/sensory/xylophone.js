import { createSprite } from '../../play';
import { createShapeLayer, createVisual, PALETTE } from '../../visuals';
import { createOption } from '../options';

const NOTE_NAMES = ['도', '레', '미', '파', '솔', '라', '시', '높은 도'];
const NOTE_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'red',
];
/** Any sequence of these degrees sounds consonant. */
const PENTATONIC_DEGREES = [1, 2, 3, 5, 6];

/** A xylophone bar: the higher the note, the shorter the bar. */
function createBarVisual(degree) {
  const height = 100 - degree * 6;
  return createVisual([
    createShapeLayer('rectangle', {
      width: 40,
      height,
      radius: 12,
      fill: PALETTE[NOTE_COLORS[degree - 1]],
      stroke: PALETTE.outline,
    }),
    ...[-1, 1].map(side =>
      createShapeLayer('circle', {
        y: 50 + side * (height / 2 - 12),
        size: 9,
        fill: PALETTE.paper,
      }),
    ),
  ]);
}

export function createNoteOptions() {
  return PENTATONIC_DEGREES.map(degree => ({
    ...createOption(
      `note_${degree}`,
      NOTE_NAMES[degree - 1],
      createBarVisual(degree),
    ),
    degree,
  }));
}

/** Draws a melody from left to right, with each bar as high as its note. */
export function createMelodySprites(degrees, firstNoteIndex = 0) {
  return degrees.map((degree, step) =>
    createSprite(createBarVisual(degree), {
      id: `bar-${firstNoteIndex + step}`,
      x: 80 + (step - (degrees.length - 1) / 2) * 18,
      y: 76 - degree * 6,
      size: 36,
      step,
      motion: 'float',
    }),
  );
}

export function createNoteCues(degrees) {
  return degrees.map((degree, step) => ({ sound: `note_${degree}`, step }));
}
