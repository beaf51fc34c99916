import { appendPoliteEnding, getDisplayForm, isNoun } from './lexemes';
import { formatNounPhrases } from './nounPhrases';
import { PARTICLES, attachCopula, attachParticle } from './particles';

const NEGATIVE_FORMS = {
  polite: { present: '아니에요', past: '아니었어요' },
  casual: { present: '아니야', past: '아니었어' },
};

/** A person before a thing owns it (엄마 가방이에요); any other nominal is the subject. */
function markCopulaCase(constituent, next) {
  const { lexeme } = constituent;
  const isOwner =
    lexeme.wordClass === 'person' &&
    isNoun(next.lexeme) &&
    next.lexeme.wordClass !== 'person';
  if (isOwner || (lexeme.wordClass && next.lexeme.isPosition)) {
    return { ...constituent, role: 'possessor', particle: PARTICLES.none };
  }
  return lexeme.wordClass
    ? { ...constituent, role: 'subject', particle: PARTICLES.subject }
    : { ...constituent, role: 'other', particle: PARTICLES.none };
}

function formatComplement({ lexeme, text }, { register, tense, negation }) {
  const forms = lexeme.pronounForms?.[register];
  if (negation) {
    const negativeForm =
      NEGATIVE_FORMS[register][tense === 'past' ? 'past' : 'present'];
    return `${forms?.subject ?? attachParticle(text, PARTICLES.subject)} ${negativeForm}`;
  }
  if (lexeme.partOfSpeech === 'adverb' && lexeme.isInterrogative) {
    return appendPoliteEnding(text, register);
  }
  return attachCopula(forms?.plain ?? text, { register, tense });
}

/** Formats a clause whose last leading constituent takes the copula: 이거 가방이에요. */
export function formatCopulaClause(clause) {
  const { head, leading, negation, register } = clause;
  if (leading.length === 0) {
    return negation
      ? NEGATIVE_FORMS[register].present
      : getDisplayForm(head, register);
  }
  const marked = leading
    .slice(0, -1)
    .map((constituent, index) =>
      markCopulaCase(constituent, leading[index + 1]),
    );
  return [
    ...formatNounPhrases(marked, clause),
    formatComplement(leading.at(-1), clause),
  ].join(' ');
}
