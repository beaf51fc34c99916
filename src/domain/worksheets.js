/** Lengths are in CSS pixels. */
export const CARD_PADDING = 6;
export const CARD_GAP = 8;
export const SAMPLE_GAP = 20;

/** About 20 mm, the smallest picture that a child can tell apart and circle. */
const MIN_PICTURE_HEIGHT = 76;
const MIN_ITEM_COUNT = 3;

const ARRANGEMENTS = [
  { isStacked: false, choiceRowCount: 1 },
  { isStacked: true, choiceRowCount: 1 },
  { isStacked: false, choiceRowCount: 2 },
  { isStacked: true, choiceRowCount: 2 },
];

const getMaxAspectRatio = visuals =>
  Math.max(0, ...visuals.map(visual => visual?.aspectRatio ?? 0));

/** Returns what is left of `length` for the pictures of `cardCount` adjacent cards. */
const subtractSpacing = (length, cardCount) =>
  length - cardCount * 2 * CARD_PADDING - (cardCount - 1) * CARD_GAP;

function fitArrangement(items, { isStacked, choiceRowCount }, stage) {
  const choices = items.flatMap(item => item.choices);
  const choiceRatio = getMaxAspectRatio(choices.map(({ visual }) => visual));
  const sampleRatio = getMaxAspectRatio(items.map(({ sample }) => sample));
  const choiceCount = Math.max(...items.map(item => item.choices.length));
  const columnCount = Math.ceil(choiceCount / choiceRowCount);
  const isSampleBeside = sampleRatio > 0 && !isStacked;

  const rowCount = choiceRowCount + (isStacked ? 1 : 0);
  const rowWidth = isSampleBeside
    ? subtractSpacing(stage.width - SAMPLE_GAP, columnCount + 1)
    : subtractSpacing(stage.width, columnCount);
  const rowRatio =
    columnCount * choiceRatio + (isSampleBeside ? sampleRatio : 0);
  const height = Math.floor(
    Math.min(
      subtractSpacing(stage.height, rowCount) / rowCount,
      rowWidth / rowRatio,
    ),
  );
  return {
    isStacked,
    columnCount,
    choiceSize: { width: Math.floor(height * choiceRatio), height },
    sampleSize: {
      width: Math.floor(
        Math.min(height * sampleRatio, subtractSpacing(stage.width, 1)),
      ),
      height,
    },
  };
}

/**
 * Returns the arrangement with the largest pictures, and drops trailing items where that enlarges
 * pictures under MIN_PICTURE_HEIGHT. `getStageSize(itemCount)` is the box of one item's sample and choices.
 */
export function getWorksheetLayout(items, getStageSize) {
  const stage = getStageSize(items.length);
  const layout = ARRANGEMENTS.map(arrangement =>
    fitArrangement(items, arrangement, stage),
  ).reduce((best, candidate) =>
    candidate.choiceSize.height > best.choiceSize.height ? candidate : best,
  );
  const { height } = layout.choiceSize;
  if (height < MIN_PICTURE_HEIGHT && items.length > MIN_ITEM_COUNT) {
    const shorterLayout = getWorksheetLayout(items.slice(0, -1), getStageSize);
    if (shorterLayout.choiceSize.height > height) return shorterLayout;
  }
  return { ...layout, items };
}

/** Joins the speech of `cues` into the line that an adult reads. Narrated steps form one list. */
export function formatReadAloudText(cues) {
  const speechCues = cues.filter(cue => cue.speech);
  return speechCues
    .map(({ speech, step }, index) => {
      if (/[.?!]$/.test(speech)) return speech;
      const isListed = [step, speechCues[index + 1]?.step].every(
        Number.isInteger,
      );
      return `${speech}${isListed ? ',' : '.'}`;
    })
    .join(' ');
}
