import { findContrastProblems } from './contrast';
import { findControlProblems } from './controls';
import { listUncoveredElements } from './elements';
import { findOverlapProblems, findTextProblems, measureTexts } from './text';

const ADULT_TARGET_SIZE = 44;
const CHILD_TARGET_SIZE = 56;
const MIN_CONTRAST = 4.5;
const MIN_HIGH_CONTRAST = 7;

/** Returns one line for each small or unlabelled control and each faint, clipped or overlapping text. */
export async function findScreenProblems(
  page,
  { isChildScreen = false, isHighContrast = false } = {},
) {
  const elements = await page.evaluateHandle(listUncoveredElements);
  const controlProblems = await elements.evaluate(findControlProblems, {
    screen: isChildScreen ? CHILD_TARGET_SIZE : ADULT_TARGET_SIZE,
    toolbar: ADULT_TARGET_SIZE,
  });
  const texts = await elements.evaluate(measureTexts);
  await elements.dispose();
  return [
    ...controlProblems,
    ...texts.flatMap(findTextProblems),
    ...findOverlapProblems(texts),
    ...(await findContrastProblems(
      page,
      texts,
      isHighContrast ? MIN_HIGH_CONTRAST : MIN_CONTRAST,
    )),
  ];
}
