/**
 * A sprite is a square Visual on the stage, with a centre (`x`, `y`) and a `size` in stage units. Optional:
 * `motion` (bounce, sway, float, pulse, spin, travel, rise or fall), `tempo` (a multiple of its speed),
 * `step` (the cue step that emphasises it), `transitionMs`, `opacity` and `frames` (Visuals shown in turn).
 */
import { createCardVisual, createPictureVisual } from '../visuals';

export const STAGE_WIDTH = 160;
export const STAGE_HEIGHT = 100;

const SCATTER_COLUMN_COUNT = 5;
const SCATTER_ROW_COUNT = 3;
/** Grid cells in an order that starts at the centre and keeps consecutive sprites apart. */
const SCATTER_CELLS = [7, 1, 13, 4, 10, 3, 11, 9, 0, 12, 6, 14, 2, 5, 8];
const SCATTER_JITTER = 3;
/** Sprites travel to the left, so these are mirrored. */
const RIGHT_FACING_PICTURE_IDS = ['airplane', 'rocket', 'wind'];

export function createSprite(visual, options) {
  return {
    visual,
    x: STAGE_WIDTH / 2,
    y: STAGE_HEIGHT / 2,
    size: 70,
    ...options,
  };
}

export function createPictureSprite(pictureId, options = {}) {
  const isMirrored =
    options.motion === 'travel' && RIGHT_FACING_PICTURE_IDS.includes(pictureId);
  return createSprite(createPictureVisual(pictureId, { isMirrored }), options);
}

/** The mascot points down at the tiles. A toy on the stage would draw the child's tap away from them. */
export function createInvitationSprites() {
  return [
    createPictureSprite('mascot', { x: 36, y: 58, size: 56, motion: 'sway' }),
    createPictureSprite('pointing_down', {
      x: 80,
      y: 74,
      size: 42,
      motion: 'float',
    }),
  ];
}

/** Returns the position of the `index`-th sprite of a scene that fills up evenly. */
export function getScatterPosition(index, random) {
  const cell = SCATTER_CELLS[index % SCATTER_CELLS.length];
  const getJitter = () => random.nextInteger(-SCATTER_JITTER, SCATTER_JITTER);
  return {
    x:
      22 +
      ((cell % SCATTER_COLUMN_COUNT) * (STAGE_WIDTH - 44)) /
        (SCATTER_COLUMN_COUNT - 1) +
      getJitter(),
    y:
      22 +
      (Math.floor(cell / SCATTER_COLUMN_COUNT) * (STAGE_HEIGHT - 44)) /
        (SCATTER_ROW_COUNT - 1) +
      getJitter(),
  };
}

/** Returns `count` copies of a picture in three sizes, spread over the stage. */
export function createSwarmSprites(pictureId, count, random, options) {
  return Array.from({ length: count }, (_, index) =>
    createPictureSprite(pictureId, {
      ...getScatterPosition(index, random),
      size: 36 - (index % 3) * 7,
      ...options,
    }),
  );
}

/** A centred row of cards, with null for a blank. Card `index` has `step: index`. */
export function createStripSprites(visuals, { y = 50, size = 46 } = {}) {
  return visuals.map((visual, step) =>
    createSprite(createCardVisual(visual), {
      id: `card-${step}`,
      x: STAGE_WIDTH / 2 + (step - (visuals.length - 1) / 2) * size * 1.08,
      y,
      size,
      step,
    }),
  );
}

/** Sparkles on both sides of the stage. */
export function createSparkleSprites() {
  return [
    createPictureSprite('sparkles', {
      x: 22,
      y: 28,
      size: 26,
      motion: 'pulse',
    }),
    createPictureSprite('sparkles', {
      x: 138,
      y: 66,
      size: 22,
      motion: 'pulse',
    }),
  ];
}
