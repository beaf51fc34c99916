import { isPredicate } from './lexemes';
import { PARTICLES } from './particles';

const isNegation = ({ lexeme }) => Boolean(lexeme.negation);

/** 삼촌, 만지다, 싫다 may report harm, which 삼촌을 만지기 싫어요 would reverse. */
function isReactionToOthersAction({ leading, predicates }, lexeme) {
  const verb = predicates.at(-1);
  const actor = leading.find(other => other.lexeme.wordClass === 'person');
  return (
    lexeme.partOfSpeech === 'adjective' &&
    !lexeme.isBound &&
    (verb.actsOnPerson || verb.personParticle === PARTICLES.source) &&
    actor !== undefined &&
    !actor.lexeme.isSpeaker
  );
}

function canTakeAuxiliary(clause, lexeme) {
  const previous = clause.predicates.at(-1);
  return (
    Boolean(lexeme.auxiliary) &&
    previous.partOfSpeech === 'verb' &&
    !previous.isBound &&
    previous !== lexeme &&
    !isReactionToOthersAction(clause, lexeme)
  );
}

/**
 * Splits `constituents` into clauses `{leading, predicates, trailing}`, each of which ends at a
 * predicate and its auxiliaries. Only the last clause has trailing constituents.
 * Returns an empty array if there is no predicate.
 */
export function splitClauses(constituents) {
  const clauses = [];
  let pending = [];
  for (const constituent of constituents) {
    const { lexeme } = constituent;
    const clause = clauses.at(-1);
    if (
      clause &&
      pending.every(isNegation) &&
      canTakeAuxiliary(clause, lexeme)
    ) {
      clause.leading.push(...pending);
      clause.predicates.push(lexeme);
      pending = [];
    } else if (isPredicate(lexeme) && !lexeme.isBound) {
      clauses.push({ leading: pending, predicates: [lexeme], trailing: [] });
      pending = [];
    } else {
      pending.push(constituent);
    }
  }
  clauses.at(-1)?.trailing.push(...pending);
  return clauses;
}

function isRequestClause({ predicates, negation, tense, hasInterrogative }) {
  const role = predicates.at(-1).auxiliary?.role;
  if (role === 'prohibition') {
    return true;
  }
  // 안 줘요, 왜 줘요? and 줬어요 report an event.
  const isRequestTense =
    predicates.length > 1 ? tense !== 'past' : tense === 'present';
  return (
    role === 'benefactive' && isRequestTense && !negation && !hasInterrogative
  );
}

function resolveMood(
  { predicates, negation, tense, hasInterrogative, isRequest },
  mood,
) {
  if (hasInterrogative) {
    return 'question';
  }
  const canSuggest =
    predicates.at(-1).partOfSpeech === 'verb' &&
    tense !== 'past' &&
    negation?.negation !== 'inability' &&
    !isRequest;
  return mood === 'suggestion' && !canSuggest ? 'statement' : mood;
}

/** Returns the tense that a tile such as 어제 sets, or `defaultTense`. */
export function resolveTense(lexemes, defaultTense) {
  return lexemes.findLast(lexeme => lexeme.tense)?.tense ?? defaultTense;
}

/** Derives the grammatical features of a clause from its tiles and the toggles in `options`. */
export function analyzeClause({ leading, predicates, trailing }, options) {
  const lexemes = [...leading, ...trailing].map(({ lexeme }) => lexeme);
  const [head, ...auxiliaries] = predicates;
  const features = {
    head,
    predicates,
    auxiliaryRoles: auxiliaries.map(({ auxiliary }) => auxiliary.role),
    leading: leading.filter(constituent => !isNegation(constituent)),
    trailing: trailing.filter(constituent => !isNegation(constituent)),
    negation: lexemes.findLast(lexeme => lexeme.negation),
    hasInterrogative: lexemes.some(lexeme => lexeme.isInterrogative),
    register: options.register,
    tense: resolveTense(lexemes, options.tense),
  };
  const isRequest = isRequestClause(features);
  return {
    ...features,
    isRequest,
    mood: resolveMood({ ...features, isRequest }, options.mood),
  };
}
