/**
 * Builds nouns from `[id, lemma, properties?]` rows. `sharedProperties` apply to every row.
 * docs/aac.md lists the properties.
 */
export function defineNouns(sharedProperties, rows) {
  return rows.map(([id, lemma, properties]) => ({
    id,
    lemma,
    partOfSpeech: 'noun',
    wordClass: 'thing',
    counter: '개',
    isHonorific: false,
    ...sharedProperties,
    ...properties,
  }));
}
