/** Sizes of the player's parts. Nothing scrolls, so each part is computed from its measured box. */
import { CHILD_TARGET_SIZE } from '../../../theme';

export const CARD_PADDING = 12;
export const CARD_GAP = 8;

const MAX_CHOICE_HEIGHT = 280;
/** A tile may be this much wider or taller than its visual's own proportions. */
const MAX_TILE_STRETCH = 1.25;
/** In a grid of several rows, larger tiles than this keep their proportions. */
const MAX_STRETCHED_SIZE = 130;
/** One row is easiest to compare, so it wins unless another grid is this much larger. */
const SINGLE_ROW_BIAS = 1.1;
const PAIR_ROW_BIAS = 1.6;
const MIN_SIDE_BY_SIDE_RATIO = 2;
const MAX_CARD_WIDTH = 760;
const MAX_ICON_SIZE = 104;
/** A sample at least this high stays centred, so that it favours no choice below it. */
const MIN_CENTERED_SAMPLE_HEIGHT = 120;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the grid with the largest tiles that shows all `count` choices in `width` x `height`. */
export function getChoiceLayout({ count, aspectRatio, width, height }) {
  const gap = Math.min(width, height) >= 300 ? 16 : 10;
  const rowBias = count === 2 ? PAIR_ROW_BIAS : SINGLE_ROW_BIAS;
  const candidates = Array.from({ length: count }, (_, index) => {
    const rowCount = index + 1;
    const columnCount = Math.ceil(count / rowCount);
    const cellWidth = (width - gap * (columnCount - 1)) / columnCount;
    const cellHeight = (height - gap * (rowCount - 1)) / rowCount;
    const size = Math.min(
      cellHeight,
      cellWidth / aspectRatio,
      MAX_CHOICE_HEIGHT,
    );
    const stretchedSize = clamp(
      size * MAX_TILE_STRETCH,
      CHILD_TARGET_SIZE,
      MAX_CHOICE_HEIGHT,
    );
    const tileHeight = Math.min(
      cellHeight,
      size < MAX_STRETCHED_SIZE || rowCount === 1 ? stretchedSize : size,
    );
    const isLargeEnough = Math.min(cellWidth, cellHeight) >= CHILD_TARGET_SIZE;
    return {
      columnCount,
      gap,
      tileWidth: Math.floor(Math.min(cellWidth, stretchedSize * aspectRatio)),
      tileHeight: Math.floor(tileHeight),
      score: size * (rowCount === 1 ? rowBias : 1) * (isLargeEnough ? 1 : 0.1),
    };
  });
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best,
  );
}

/** Returns the size of the instruction card: above the choices, or beside them on a low stage. */
export function getStageLayout({ width, height, hasSample, isEnlarged }) {
  if (width / height >= MIN_SIDE_BY_SIDE_RATIO && height < 400) {
    return {
      isSideBySide: true,
      cardSize: { width: Math.round(width * 0.38), height },
    };
  }
  const sampleRatio = width > height ? 0.44 : 0.37;
  const heightRatio =
    (hasSample ? sampleRatio : 0.24) + (isEnlarged ? 0.06 : 0);
  return {
    isSideBySide: false,
    cardSize: {
      width: Math.min(width, MAX_CARD_WIDTH),
      height: Math.round(
        clamp(height * heightRatio, hasSample ? 140 : 110, 360),
      ),
    },
  };
}

/**
 * Puts the picture above the text, or beside it on a card that is too low. `aspectRatio` is null
 * for the icon of a card with no sample, which leaves most of the room to the text.
 */
export function getCardLayout({ width, height, aspectRatio, textScale }) {
  const innerWidth = width - 2 * CARD_PADDING;
  const innerHeight = height - 2 * CARD_PADDING;
  const rowWidth = innerWidth - CHILD_TARGET_SIZE - CARD_GAP;
  const isIcon = aspectRatio === null;
  const ratio = aspectRatio ?? 1;
  const maxHeight = isIcon
    ? MAX_ICON_SIZE * Math.min(textScale, 1.3)
    : Infinity;

  const rowHeight = Math.max(
    CHILD_TARGET_SIZE,
    Math.min(
      innerHeight * (isIcon ? 0.55 : 0.36),
      64 * textScale * (isIcon ? 2 : 1),
    ),
  );
  const stackedHeight = Math.min(
    innerHeight - rowHeight - CARD_GAP,
    innerWidth / ratio,
    maxHeight,
  );
  const inlineHeight = Math.min(
    innerHeight,
    (rowWidth * (isIcon ? 0.34 : 0.46)) / ratio,
    maxHeight,
  );

  if (
    stackedHeight > inlineHeight ||
    (!isIcon && stackedHeight >= MIN_CENTERED_SAMPLE_HEIGHT)
  ) {
    return {
      isStacked: true,
      pictureSize: { width: stackedHeight * ratio, height: stackedHeight },
      textSize: { width: rowWidth, height: rowHeight },
    };
  }
  return {
    isStacked: false,
    pictureSize: { width: inlineHeight * ratio, height: inlineHeight },
    textSize: {
      width: rowWidth - inlineHeight * ratio - CARD_GAP,
      height: innerHeight,
    },
  };
}
