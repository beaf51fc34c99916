/**
 * A point is `{x, y}` in fractions of a photo. A hotspot stores its point on the unrotated
 * photo, so it stays on its object at every rotation and size.
 */

const SEARCH_STEPS_PER_MARKER = 4;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export const isSideways = rotation => rotation % 180 !== 0;

/** Returns where `point` lies after its photo turns clockwise by `rotation` degrees. */
export function rotatePoint({ x, y }, rotation) {
  return {
    0: { x, y },
    90: { x: 1 - y, y: x },
    180: { x: 1 - x, y: 1 - y },
    270: { x: y, y: 1 - x },
  }[rotation];
}

/** The size at which the rotated photo fits `box`, or with `isCover` fills it. */
export function getPhotoSize({ aspectRatio, rotation }, box, isCover = false) {
  const ratio = isSideways(rotation) ? 1 / aspectRatio : aspectRatio;
  const width = (isCover ? Math.max : Math.min)(box.width, box.height * ratio);
  return { width, height: width / ratio };
}

/** Converts `position`, in dp on the displayed photo, to a hotspot's point. */
export function toPhotoPoint(position, photoSize, rotation) {
  const point = {
    x: clamp(position.x / photoSize.width, 0, 1),
    y: clamp(position.y / photoSize.height, 0, 1),
  };
  return rotatePoint(point, (360 - rotation) % 360);
}

/** Converts a hotspot's `point` to dp on the displayed photo. */
export function toDisplayPosition(point, photoSize, rotation) {
  const { x, y } = rotatePoint(point, rotation);
  return { x: x * photoSize.width, y: y * photoSize.height };
}

function listNearbyPositions(origin, markerSize, markerCount) {
  const radius = SEARCH_STEPS_PER_MARKER * markerCount;
  const step = markerSize / SEARCH_STEPS_PER_MARKER;
  const offsets = Array.from(
    { length: 2 * radius + 1 },
    (_, index) => (index - radius) * step,
  );
  return offsets
    .flatMap(offsetY => offsets.map(offsetX => [offsetX, offsetY]))
    .sort((a, b) => Math.hypot(...a) - Math.hypot(...b))
    .map(([offsetX, offsetY]) => ({
      x: origin.x + offsetX,
      y: origin.y + offsetY,
    }));
}

/**
 * Returns a centre for each of `positions`. A square marker moves only as far as it
 * must to stay inside `box` and off the earlier ones, so that each can be selected.
 */
export function separateMarkers(positions, box, markerSize) {
  const margin = markerSize / 2;
  const centers = [];
  const keepInside = ({ x, y }) => ({
    x: clamp(x, margin, box.width - margin),
    y: clamp(y, margin, box.height - margin),
  });
  const isFree = ({ x, y }) =>
    centers.every(
      center =>
        Math.max(Math.abs(center.x - x), Math.abs(center.y - y)) >= markerSize,
    );

  for (const origin of positions.map(keepInside)) {
    const candidates = isFree(origin)
      ? []
      : listNearbyPositions(origin, markerSize, centers.length);
    centers.push(candidates.map(keepInside).find(isFree) ?? origin);
  }
  return centers;
}
