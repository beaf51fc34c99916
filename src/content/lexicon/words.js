// The constructors of the lexicon's rows. docs/aac.md describes every property.
import { COLLOCATIONS } from './collocations';

export const TRANSITIVE = { valency: 'transitive' };
export const ACTS_ON_PERSON = { personParticle: '을/를', actsOnPerson: true };
export const EVALUATION_AUXILIARY = { role: 'evaluation', connective: '기' };

/** Builds words from `[id, lemma, properties?]` rows. `sharedProperties` apply to every row. */
export function defineWords(sharedProperties, rows) {
  return rows.map(([id, lemma, properties]) => ({
    id,
    lemma,
    ...sharedProperties,
    ...properties,
  }));
}

export function defineNouns(sharedProperties, rows) {
  return defineWords(
    {
      partOfSpeech: 'noun',
      wordClass: 'thing',
      counter: '개',
      isHonorific: false,
      ...sharedProperties,
    },
    rows,
  );
}

/** Builds predicates from `[id, lemma, present, past, future, properties?]` rows. */
function definePredicates(sharedProperties, rows) {
  return rows.map(([id, lemma, present, past, future, properties]) => ({
    id,
    lemma,
    stem: lemma.slice(0, -1),
    present,
    past,
    future,
    valency: 'intransitive',
    locationParticle: '에서',
    collocations: COLLOCATIONS[id],
    ...sharedProperties,
    ...properties,
  }));
}

export function defineVerbs(rows) {
  return definePredicates({ partOfSpeech: 'verb' }, rows);
}

export function defineAdjectives(rows) {
  return definePredicates(
    {
      partOfSpeech: 'adjective',
      personParticle: '이/가',
      takesSecondSubject: true,
      takesLocationAsThing: true,
    },
    rows,
  );
}
