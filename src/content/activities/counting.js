import {
  attachCopula,
  formatCount,
  formatNativeNumeral,
} from '../../domain/grammar';
import { RUN_ITEM_COUNT } from '../../domain/runs';
import { createDottedNumeralVisual, listRange } from '../visuals';
import { parseLexemes } from './concepts';
import {
  createChoices,
  createOption,
  dealVariants,
  shuffleOthers,
} from './options';

/** Each picture shows exactly one compact object, in every style except `photo`. */
export const COUNTABLE_OBJECTS = parseLexemes(`
  apple strawberry tangerine tomato cookie doughnut soccer_ball star gift
  chick rabbit pig fish penguin ladybug butterfly duck`);

/**
 * Returns the other values of a random run of `choiceCount` consecutive integers around `value`.
 * The run stays within `[min, max]` where it fits. Centring it would make the middle value always correct.
 */
export function pickNeighborNumbers(
  value,
  [min, max],
  { choiceCount, random },
) {
  const lowest = Math.max(1, Math.min(min, max - choiceCount + 1));
  const highest = Math.max(max, choiceCount);
  const start = random.nextInteger(
    Math.max(lowest, value - choiceCount + 1),
    Math.min(value, highest - choiceCount + 1),
  );
  return shuffleOthers(
    listRange(start, start + choiceCount - 1),
    value,
    random,
  );
}

/** Returns 하나, 둘, 셋 ... up to `count`. */
export function listCountingWords(count) {
  return listRange(1, count).map(formatNativeNumeral);
}

/** Returns the choices of a question that is answered with a numeral and its dots. */
export function createCountChoices(count, counter, range, context) {
  return {
    ...createChoices(count, pickNeighborNumbers(count, range, context), value =>
      createOption(
        String(value),
        formatCount(value, counter),
        createDottedNumeralVisual(value),
      ),
    ),
    answerText: attachCopula(formatCount(count, counter)),
  };
}

/** Returns one `[object, count]` per item of a run, with different objects and counts spread over `range`. */
export function dealCountedObjects(range, random) {
  return dealVariants(
    random.pickMany(COUNTABLE_OBJECTS, RUN_ITEM_COUNT),
    listRange(...range),
    random,
  );
}
