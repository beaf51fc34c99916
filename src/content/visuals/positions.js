/** Scenes that show a subject in a spatial relation to a piece of furniture. */
import { createPictureLayer, createShapeLayer, createVisual } from './layers';
import { PALETTE } from './palette';

const SUBJECT_SIZE = 46;
const GROUND = createShapeLayer('rectangle', {
  y: 82,
  width: 100,
  height: 36,
  radius: 8,
  fill: PALETTE.grass,
});

/** The furniture's box in the scene, and the subject's centre. `isOccluded` puts the furniture's front over the subject. */
const ARRANGEMENTS = {
  inside: {
    prop: { x: 50, y: 54, size: 82 },
    subject: { x: 50, y: 52 },
    isOccluded: true,
  },
  above: { prop: { x: 50, y: 58, size: 78 }, subject: { x: 52, y: 28 } },
  below: {
    prop: { x: 50, y: 58, size: 78 },
    subject: { x: 50, y: 77, size: 43 },
  },
  left: { prop: { x: 71, y: 56, size: 58 }, subject: { x: 22, y: 65 } },
  right: { prop: { x: 29, y: 56, size: 58 }, subject: { x: 78, y: 65 } },
  front: {
    prop: { x: 50, y: 40, size: 78 },
    subject: { x: 50, y: 71, size: 54 },
  },
  behind: {
    prop: { x: 60, y: 55, size: 78 },
    subject: { x: 28, y: 53 },
    isOccluded: true,
  },
};

/** `prop` is `{backId?, frontId}`. A subject that is inside goes between the two pictures. */
export function createPositionVisual(subjectPictureId, prop, arrangementName) {
  const arrangement = ARRANGEMENTS[arrangementName];
  const subject = createPictureLayer(subjectPictureId, {
    size: SUBJECT_SIZE,
    ...arrangement.subject,
  });
  const [front, back] = [prop.frontId, prop.backId]
    .filter(Boolean)
    .map(pictureId => createPictureLayer(pictureId, arrangement.prop));
  const foreground = arrangement.isOccluded
    ? [subject, front]
    : [front, subject];
  return createVisual([GROUND, back, ...foreground].filter(Boolean));
}
