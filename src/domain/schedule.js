import { listVisibleItems } from './scheduleItems';

/**
 * The Now/Next pair that an adult set for `date`, or an empty list. Both items share a
 * `parentId`; when two devices each set a pair, the newer one applies.
 */
function getAdultPair(items, date) {
  const candidates = items.filter(
    item => item.kind === 'nowNext' && item.date === date,
  );
  const [newest] = [...candidates].sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
  return candidates.filter(item => item.parentId === newest.parentId);
}

/** Each pair has new ids, so a late check of the previous pair cannot complete it. */
export function createAdultPair(entries, { pairId, date }) {
  return entries.map(({ label, imageRef }, order) => ({
    id: `${pairId}:${order}`,
    kind: 'nowNext',
    order,
    label,
    imageRef,
    parentId: pairId,
    date,
  }));
}

export function createCompletion({ scheduleItemId, date, isDone }, studentId) {
  return {
    id: `${scheduleItemId}:${date}`,
    studentId,
    scheduleItemId,
    date,
    isDone,
  };
}

/**
 * Returns `{steps, now, next}` for `date`. `steps` are the adult's pair, then the schedule,
 * each with `isDone`. `now` and `next` are the first two unchecked steps, or null.
 */
export function getDaySchedule(items, completions, date) {
  const doneIds = new Set(
    completions
      .filter(completion => completion.date === date && completion.isDone)
      .map(completion => completion.scheduleItemId),
  );
  const steps = [
    ...getAdultPair(items, date),
    ...listVisibleItems(items, 'schedule'),
  ].map(item => ({ ...item, isDone: doneIds.has(item.id) }));
  const [now = null, next = null] = steps.filter(step => !step.isDone);
  return { steps, now, next };
}

/** The first unchecked step other than `stepId`, whether or not that one is checked. */
export function findFollowingStep(steps, stepId) {
  return steps.find(step => !step.isDone && step.id !== stepId) ?? null;
}
