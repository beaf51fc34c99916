import {
  createPictureLayer,
  createShapeLayer,
  createVisual,
  PALETTE,
} from '../visuals';

const SCENE_ASPECT_RATIO = 1.8;

function createBubbleLayer(options) {
  return createShapeLayer('circle', {
    fill: PALETTE.paper,
    stroke: PALETTE.outline,
    strokeWidth: 1.5,
    ...options,
  });
}

/** A character beside a thing. With `isImagined`, the thing is in the character's thought bubble. */
export function createSituationScene(
  characterPictureId,
  subjectPictureId,
  isImagined = false,
) {
  const bubble = [
    createBubbleLayer({ x: 86, y: 62, size: 6 }),
    createBubbleLayer({ x: 95, y: 55, size: 9 }),
    createBubbleLayer({ x: 137, y: 45, size: 76 }),
  ];
  const subject = isImagined
    ? { x: 137, y: 45, size: 54 }
    : { x: 133, y: 52, size: 78 };
  return createVisual(
    [
      createShapeLayer('rectangle', {
        x: 90,
        width: 180,
        height: 100,
        radius: 12,
        fill: PALETTE.blank,
      }),
      ...(isImagined ? bubble : []),
      createPictureLayer(characterPictureId, { x: 45, y: 54, size: 84 }),
      createPictureLayer(subjectPictureId, subject),
    ],
    SCENE_ASPECT_RATIO,
  );
}
