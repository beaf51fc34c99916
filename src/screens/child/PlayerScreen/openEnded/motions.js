/** The duration of one cycle of each sprite motion at tempo 1. */
export const MOTION_PERIODS_MS = {
  bounce: 1000,
  sway: 2200,
  float: 3200,
  pulse: 2200,
  spin: 3600,
  travel: 5500,
  rise: 5000,
  fall: 6000,
};

/** Returns the offset that moves `start` by `progress` laps of `length`, re-entering from the opposite edge. */
function getWrappedOffset(start, progress, length, size) {
  'worklet';
  const lapLength = length + size;
  const position = start + size / 2 + progress * lapLength;
  return (((position % lapLength) + lapLength) % lapLength) - size / 2 - start;
}

/**
 * Returns the offsets of `motion` after `phase` cycles. Every motion is at rest at a whole `phase`.
 * `frame` is the sprite's `x`, `y` and `size` with the stage's `width` and `height`, in dp.
 */
export function getMotionPose(motion, phase, { x, y, size, width, height }) {
  'worklet';
  const wave = Math.sin(2 * Math.PI * phase);
  const rest = { offsetX: 0, offsetY: 0, rotation: 0, scale: 1 };
  switch (motion) {
    case 'bounce':
      return {
        ...rest,
        offsetY: -Math.abs(Math.sin(Math.PI * phase)) * size * 0.2,
      };
    case 'sway':
      return { ...rest, rotation: wave * 8 };
    case 'float':
      return { ...rest, offsetY: wave * size * 0.08, rotation: wave * 3 };
    case 'pulse':
      return { ...rest, scale: 1 + wave * 0.06 };
    case 'spin':
      return { ...rest, rotation: phase * 360 };
    case 'travel':
      return { ...rest, offsetX: getWrappedOffset(x, -phase, width, size) };
    case 'rise':
    case 'fall':
      return {
        ...rest,
        offsetX: wave * size * 0.25,
        offsetY: getWrappedOffset(
          y,
          motion === 'rise' ? -phase : phase,
          height,
          size,
        ),
      };
    default:
      return rest;
  }
}
