import { appendPoliteEnding } from './lexemes';

function inflect(forms, { register, tense }) {
  if (tense === 'future') {
    return `${forms.future} ${register === 'polite' ? '거예요' : '거야'}`;
  }
  if (tense === 'present' && register === 'polite' && forms.politePresent) {
    return forms.politePresent;
  }
  return appendPoliteEnding(forms[tense], register);
}

function formatRequest(predicate, { register, mood }) {
  const isQuestion =
    mood === 'question' && predicate.auxiliary.role === 'benefactive';
  return isQuestion
    ? appendPoliteEnding(`${predicate.future}래`, register)
    : predicate.imperative[register];
}

function formatSuggestion(predicate, { register, negation }) {
  if (negation) {
    return `${predicate.stem}지 ${register === 'polite' ? '마요' : '말자'}`;
  }
  return register === 'polite'
    ? inflect(predicate, { register, tense: 'present' })
    : `${predicate.stem}자`;
}

function formatFinalPredicate(clause) {
  const predicate = clause.predicates.at(-1);
  if (clause.isRequest) {
    return formatRequest(predicate, clause);
  }
  if (clause.mood === 'suggestion') {
    return formatSuggestion(predicate, clause);
  }
  // A wish about tomorrow is held today: 내일 가고 싶어요.
  const isCurrentWish =
    clause.tense === 'future' && clause.auxiliaryRoles.includes('desire');
  return inflect(predicate, {
    ...clause,
    tense: isCurrentWish ? 'present' : clause.tense,
  });
}

/** Returns the form of `predicate` before an auxiliary: '먹고 ', '열어 ', '도와'. */
function formatConnective(predicate, { auxiliary }) {
  if (auxiliary.connective) {
    return `${predicate.stem}${auxiliary.connective} `;
  }
  return predicate.joinsBenefactive
    ? predicate.present
    : `${predicate.present} `;
}

function insertNegation(text, { head, negation }) {
  // Korean has no 못 before an adjective.
  const adverb = head.partOfSpeech === 'adjective' ? '안' : negation.lemma;
  const prefix = head.nounPrefix ?? '';
  return [prefix, adverb, text.slice(prefix.length).trimStart()]
    .join(' ')
    .trimStart();
}

/** Returns the conjugated predicates of `clause`, with its negation. */
export function formatPredicates(clause, { hasHonorificSubject }) {
  const { head, predicates, negation, mood } = clause;
  const isSimple = predicates.length === 1 && mood !== 'suggestion';
  const honorific = isSimple && hasHonorificSubject && head.honorific;
  if (isSimple && negation && head.negative && !honorific) {
    return inflect(head.negative, clause);
  }
  const connectives = predicates
    .slice(0, -1)
    .map((predicate, index) =>
      formatConnective(predicate, predicates[index + 1]),
    );
  const text = honorific
    ? inflect(honorific, clause)
    : connectives.join('') + formatFinalPredicate(clause);
  return negation && mood !== 'suggestion'
    ? insertNegation(text, clause)
    : text;
}
