import { groupIntoRows } from './geometry';

/** Up to this many ungrouped targets are scanned one by one, not by rows. */
const LINEAR_SCAN_LIMIT = 5;

/**
 * Orders measured targets into scan steps, each an array of targets: the
 * content first, then each named group, in reading order.
 */
export function createScanPlan(entries) {
  const scanned = entries.filter(({ target }) => !target.isPlainTouch);
  const content = scanned.filter(({ target }) => !target.scanGroup);
  const contentRows = groupIntoRows(content).map(row =>
    row.map(({ target }) => target),
  );
  const contentSteps =
    content.length <= LINEAR_SCAN_LIMIT
      ? contentRows.flat().map(target => [target])
      : contentRows;

  const groups = new Map();
  const grouped = scanned.filter(({ target }) => target.scanGroup);
  for (const { target } of groupIntoRows(grouped).flat()) {
    const members = groups.get(target.scanGroup) ?? [];
    groups.set(target.scanGroup, [...members, target]);
  }
  return [...contentSteps, ...groups.values()];
}
