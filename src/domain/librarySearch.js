import { disassemble } from 'es-hangul';

const toSearchKey = text =>
  text.normalize('NFC').replace(/\s+/g, '').toLowerCase();

/** Best first. The last one matches a syllable that is still being typed: 삭 for 사과. */
const MATCHERS = [
  (key, query) => key === query,
  (key, query) => key.startsWith(query),
  (key, query) => key.includes(query),
  (key, query) => disassemble(key).startsWith(disassemble(query)),
];

export function isBlankQuery(query) {
  return toSearchKey(query) === '';
}

/** Lists the entries of `categories`, each id once. */
export function listEntries(categories) {
  const entries = categories.flatMap(({ sections }) =>
    sections.flatMap(section => section.entries),
  );
  return [...new Map(entries.map(entry => [entry.id, entry])).values()];
}

/** Ranks the entries whose `label` or `lemma` matches `query`, ignoring spaces, case and Unicode form. */
export function searchEntries(entries, query) {
  const queryKey = toSearchKey(query);
  const candidates = entries.map(entry => ({
    entry,
    keys: [entry.label, entry.lemma].filter(Boolean).map(toSearchKey),
  }));
  const matches = MATCHERS.flatMap(isMatch =>
    candidates.filter(({ keys }) => keys.some(key => isMatch(key, queryKey))),
  );
  return [...new Set(matches)].map(({ entry }) => entry);
}
