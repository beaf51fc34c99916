import { markCases } from './caseMarking';
import { analyzeClause, resolveTense, splitClauses } from './clauses';
import { groupConstituents, joinConstituents } from './constituents';
import { formatCopulaClause } from './copula';
import { getDisplayForm, isPredicate } from './lexemes';
import { formatNounPhrases } from './nounPhrases';
import { findParticipants } from './participants';
import { PARTICLES } from './particles';
import { formatPredicates } from './predicates';

const END_PUNCTUATION_PATTERN = /[.?!…]$/;

const punctuate = (text, mood) => `${text}${mood === 'question' ? '?' : '.'}`;

function formatVerbalClause(clause) {
  const participants = findParticipants(clause);
  const marked = markCases(clause, participants);
  // In 할머니가 가방이 있어요 the predicate describes the second subject.
  const lastSubject = marked.findLast(
    ({ particle }) => particle === PARTICLES.subject,
  );
  const hasHonorificSubject = Boolean(lastSubject?.lexeme.isHonorific);
  return [
    ...formatNounPhrases(marked, clause),
    formatPredicates(clause, { hasHonorificSubject }),
  ].join(' ');
}

function formatClause(clause) {
  const text =
    clause.head.partOfSpeech === 'copula'
      ? formatCopulaClause(clause)
      : formatVerbalClause(clause);
  const trailingText =
    clause.trailing.length > 0 ? `, ${joinConstituents(clause.trailing)}` : '';
  return punctuate(`${text}${trailingText}`, clause.mood);
}

/** With no predicate the words stay as they are, except that a final interrogative takes the copula. */
function formatFragment(constituents, { register, tense, mood }) {
  const lexemes = constituents.map(({ lexeme }) => lexeme);
  const hasInterrogative = lexemes.some(lexeme => lexeme.isInterrogative);
  const text = lexemes.at(-1).isInterrogative
    ? formatCopulaClause({
        leading: constituents,
        register,
        hasInterrogative,
        tense: resolveTense(lexemes, tense),
      })
    : joinConstituents(constituents);
  return punctuate(text, hasInterrogative ? 'question' : mood);
}

function formatWords(lexemes, options) {
  const constituents = groupConstituents(lexemes, options.register);
  const clauses = splitClauses(constituents);
  if (clauses.length === 0) {
    return formatFragment(constituents, options);
  }
  // The mood toggle applies to the main clause: 배가 아파. 병원에 가자.
  return clauses
    .map(clause =>
      analyzeClause(
        clause,
        clause === clauses.at(-1) ? options : { ...options, mood: 'statement' },
      ),
    )
    .map(formatClause)
    .join(' ');
}

/** Splits `lexemes` into runs of words, with each fixed phrase in a run of its own. */
function splitAtPhrases(lexemes) {
  const isPhrase = lexeme => lexeme.partOfSpeech === 'phrase';
  const segments = [];
  lexemes.forEach((lexeme, index) => {
    if (index === 0 || isPhrase(lexeme) || isPhrase(lexemes[index - 1])) {
      segments.push({ isPhrase: isPhrase(lexeme), lexemes: [] });
    }
    segments.at(-1).lexemes.push(lexeme);
  });
  return segments;
}

/** A segment that is not a sentence runs into the next one: 엄마, 도와주세요. */
function formatSegment({ isPhrase, lexemes }, options, isLast) {
  if (isPhrase) {
    const phrase = getDisplayForm(lexemes[0], options.register);
    return END_PUNCTUATION_PATTERN.test(phrase)
      ? phrase
      : `${phrase}${isLast ? '.' : ','}`;
  }
  const text = formatWords(lexemes, options);
  return isLast || lexemes.some(isPredicate) ? text : text.replace(/\.$/, ',');
}

/**
 * Turns tiles into Korean text by adding particles and endings. It keeps the content words in
 * tile order and returns text for any sequence; an empty one gives ''.
 *
 * `register` is 'polite' or 'casual', `tense` is 'past', 'present' or 'future', and `mood` is
 * 'statement', 'question' or 'suggestion'.
 */
export function buildSentence(
  lexemes,
  { register = 'polite', tense = 'present', mood = 'statement' } = {},
) {
  const segments = splitAtPhrases(lexemes);
  return segments
    .map((segment, index) =>
      formatSegment(
        segment,
        { register, tense, mood },
        index === segments.length - 1,
      ),
    )
    .join(' ');
}

/** The 낱말 그대로 output mode: each tile as it is displayed, with no grammar added. */
export function buildWordSequence(lexemes, { register = 'polite' } = {}) {
  return lexemes.map(lexeme => getDisplayForm(lexeme, register)).join(' ');
}
