import { createPictureLayer, createVisual } from '../visuals';
import { parseLexemes } from './concepts';

/** Keys are those of PALETTE. The first five are the easiest to tell apart. */
export const COLOR_NAMES = {
  red: '빨간색',
  yellow: '노란색',
  blue: '파란색',
  green: '초록색',
  black: '검은색',
  purple: '보라색',
  orange: '주황색',
  pink: '분홍색',
  brown: '갈색',
};

/** Colours that leave the black outline of a tintable object visible. */
export const OBJECT_COLORS = [
  'red',
  'yellow',
  'blue',
  'green',
  'purple',
  'orange',
  'pink',
];

/** Each has the drawings `tintable_<id>_fill` and `tintable_<id>_line`. */
export const TINTABLE_OBJECTS = parseLexemes(
  'car umbrella t_shirt cup balloon hat socks fish',
);

/** `tint` is a colour value. The colour is exact in every image style. */
export function createTintedVisual(object, tint, size = 94) {
  return createVisual([
    createPictureLayer(`tintable_${object.id}_fill`, { size, tint }),
    createPictureLayer(`tintable_${object.id}_line`, { size }),
  ]);
}
