import { normalizeTypedText } from './typedText';

export const MIN_WORD_COUNT = 2;
export const MAX_WORD_COUNT = 40;

const AREA_BY_KIND = { listen: 'language', match: 'visual' };
const STARTING_LEVEL = 1;

export const CUSTOM_ACTIVITY_KINDS = Object.keys(AREA_BY_KIND);

/**
 * Merges the students' copies of `activities` records into `{record, studentIds}`,
 * sorted by title. `record` is the most recently edited copy.
 */
export function groupActivityCopies(records) {
  return [...new Set(records.map(({ id }) => id))]
    .map(id => records.filter(record => record.id === id))
    .map(copies => ({
      record: copies.reduce((newest, copy) =>
        copy.updatedAt > newest.updatedAt ? copy : newest,
      ),
      studentIds: copies.map(({ studentId }) => studentId),
    }))
    .sort((a, b) => a.record.title.localeCompare(b.record.title));
}

/** Returns the editor's fields for `record`, or blank fields when it is undefined. */
export function createActivityDraft(record, studentIds) {
  return {
    title: record?.title ?? '',
    kind: record?.itemsJson.kind ?? CUSTOM_ACTIVITY_KINDS[0],
    lexemeIds: record?.itemsJson.lexemeIds ?? [],
    guideText: record?.guideText ?? '',
    studentIds,
  };
}

/**
 * Returns the names of the invalid fields of `draft`. Homophones count once in a listening
 * activity, where they could not be offered together; `getSpokenForm(lexemeId)` identifies them.
 */
export function listInvalidFields(draft, getSpokenForm) {
  const { title, kind, lexemeIds, studentIds } = draft;
  const words = kind === 'listen' ? lexemeIds.map(getSpokenForm) : lexemeIds;
  const hasValidWordCount =
    new Set(words).size >= MIN_WORD_COUNT && words.length <= MAX_WORD_COUNT;
  return [
    title.trim() === '' && 'title',
    !hasValidWordCount && 'lexemeIds',
    studentIds.length === 0 && 'studentIds',
  ].filter(Boolean);
}

/** Returns one `activities` record per student of `draft`, all with the same `id`. */
export function createActivityRecords(id, draft) {
  const { title, kind, lexemeIds, guideText, studentIds } = draft;
  return studentIds.map(studentId => ({
    id,
    studentId,
    area: AREA_BY_KIND[kind],
    title: normalizeTypedText(title),
    level: STARTING_LEVEL,
    itemsJson: { kind, lexemeIds },
    guideText: guideText.trim(),
  }));
}
