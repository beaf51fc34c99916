import { josa } from 'es-hangul';

export const BODY_PICTURE_ID = 'body_front';

/** `x` and `y` are fractions (0-1) of the square picture `BODY_PICTURE_ID`. */
export const BODY_PARTS = [
  ['head', '머리', 0.5, 0.11],
  ['eye', '눈', 0.44, 0.25],
  ['ear', '귀', 0.655, 0.26],
  ['tooth', '이', 0.5, 0.32],
  ['neck', '목', 0.5, 0.39],
  ['chest', '가슴', 0.5, 0.48],
  ['belly', '배', 0.5, 0.59],
  ['arm', '팔', 0.3, 0.52],
  ['hand', '손', 0.8, 0.58],
  ['leg', '다리', 0.42, 0.78],
  ['foot', '발', 0.62, 0.93],
].map(([id, label, x, y]) => ({
  id,
  label,
  spokenText: `${josa(label, '이/가')} 아파요.`,
  pictureId: `pain_${id}`,
  x,
  y,
}));
