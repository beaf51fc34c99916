/**
 * An item is a `scheduleItems` record, or a built-in one that was never edited, plus
 * `builtInId` (null for an adult's own item) and `isTyped` (it has an adult's text).
 */
import { compareByOrder } from './lists';
import { createPictureRef } from './mediaRefs';
import { normalizeTypedText } from './typedText';

/** Shown for an adult's own item that has no picture, such as after consent is withdrawn. */
const DEFAULT_PICTURE_IDS = {
  schedule: 'calendar',
  nowNext: 'star',
  task: 'numbers',
  taskStep: 'star',
  sensory: 'couch',
  safety: 'ring_buoy',
};

/** The same on every device, so an edit of a built-in item is never duplicated. */
export const getBuiltInItemId = (kind, builtInId) => `${kind}:${builtInId}`;

export function createBuiltInItems(kind, entries, { taskId } = {}) {
  return entries.map(({ id, label, pictureId, spokenText = null }, order) => ({
    id: getBuiltInItemId(kind, id),
    kind,
    order,
    label,
    imageRef: createPictureRef(pictureId),
    spokenText,
    parentId: taskId ? getBuiltInItemId('task', taskId) : null,
    date: null,
    isHidden: false,
    builtInId: id,
    isTyped: false,
  }));
}

/** Returns all items in order, hidden ones included. A record replaces the built-in item with its id. */
export function mergeItems(builtInItems, records) {
  const itemsById = new Map(builtInItems.map(item => [item.id, item]));
  for (const record of records) {
    const builtIn = itemsById.get(record.id);
    itemsById.set(record.id, {
      ...record,
      imageRef:
        record.imageRef ??
        builtIn?.imageRef ??
        createPictureRef(DEFAULT_PICTURE_IDS[record.kind]),
      builtInId: builtIn?.builtInId ?? null,
      isTyped:
        record.label !== builtIn?.label ||
        (record.spokenText ?? null) !== builtIn.spokenText,
    });
  }
  return [...itemsById.values()].sort(compareByOrder);
}

/** The items of one list, hidden ones included. `parentId` names the task of a `taskStep` list. */
export function listSiblings(items, kind, parentId = null) {
  return items.filter(
    item => item.kind === kind && (item.parentId ?? null) === parentId,
  );
}

export function listVisibleItems(items, kind, parentId) {
  return listSiblings(items, kind, parentId).filter(item => !item.isHidden);
}

export const getSpokenText = item => item.spokenText || item.label;

/**
 * Moves a visible item by `offset` (-1 or 1) among the visible `siblings`, and returns
 * the items whose `order` changed. Renumbering separates orders that two devices both used.
 */
export function moveItem(siblings, itemId, offset) {
  const visibleItems = siblings.filter(item => !item.isHidden);
  const index = visibleItems.findIndex(item => item.id === itemId);
  const moved = visibleItems[index];
  const neighbor = visibleItems[index + offset];
  if (!moved || !neighbor) {
    return [];
  }
  const replacements = new Map([
    [moved, neighbor],
    [neighbor, moved],
  ]);
  return siblings
    .map(item => replacements.get(item) ?? item)
    .flatMap((item, order) =>
      item.order === order ? [] : [{ ...item, order }],
    );
}

export function createItemRecord(item, studentId) {
  return {
    id: item.id,
    studentId,
    kind: item.kind,
    order: item.order,
    label: normalizeTypedText(item.label),
    imageRef: item.imageRef ?? null,
    spokenText: normalizeTypedText(item.spokenText ?? '') || null,
    parentId: item.parentId ?? null,
    date: item.date ?? null,
    isHidden: item.isHidden ?? false,
  };
}
