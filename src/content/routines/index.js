export { BODY_PARTS, BODY_PICTURE_ID } from './bodyParts';
export { SAFETY_CARDS } from './safetyCards';
export { TASKS } from './tasks';
